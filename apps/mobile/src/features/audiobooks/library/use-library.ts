import { CATEGORY_BY_STORY_ID, STORY_IDS, type StoryCategory } from '@hiking/domain/audiobook';
import type { Language } from '@hiking/domain/locale';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAppRuntime } from '../../../runtime/runtime-context';
import { describeEdition, getEditionKey, STORIES, type Edition } from '../editions';
import { useListeningHistory, usePlayer } from '../use-audiobooks';

export interface LibraryItem extends Edition {
  title: string;
  summary: string;
  category: StoryCategory;
  durationMin: number;
  hasNarration: boolean;
  /** The saved position; 1 means finished. */
  fraction: number;
  onPress: () => void;
}

/** `featuredItem` is the latest story if it is unfinished, or else the first unfinished one. */
export function useLibrary(language: Language) {
  const { i18n } = useAppRuntime();
  const navigation = useNavigation();
  const player = usePlayer();
  const { fractions, lastEditionKey } = useListeningHistory();
  const { data: narrations } = useQuery({
    queryKey: ['narrations'],
    queryFn: () => player.refreshNarrations(),
  });

  const items = STORY_IDS.map((storyId): LibraryItem => {
    const edition = { storyId, language };
    const narration = narrations?.find(({ id, lang }) => id === storyId && lang === language);
    return {
      ...edition,
      ...describeEdition(i18n, edition),
      category: CATEGORY_BY_STORY_ID[storyId],
      durationMin: narration ? Math.ceil(narration.durationSec / 60) : STORIES[storyId].durationMin,
      hasNarration: narration !== undefined,
      fraction: fractions[getEditionKey(edition)] ?? 0,
      onPress() {
        player.playEdition(edition);
        navigation.navigate('AudiobookPlayer');
      },
    };
  });
  const unfinishedItems = items.filter(({ fraction }) => fraction < 1);
  const latestItem = unfinishedItems.find((item) => getEditionKey(item) === lastEditionKey);
  return { items, featuredItem: latestItem ?? unfinishedItems[0] };
}
