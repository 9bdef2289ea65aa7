import type { RankingEntry } from '@hiking/api/rankings';
import type { RankingMetric } from '@hiking/domain/mission';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable, useOverlays } from '../../ui';
import { useModerationActions } from '../moderation';
import { useRankingText } from './use-ranking-text';

export interface EntryProps {
  entry: RankingEntry;
  metric: RankingMetric;
}

/** Offers Report and Block for another hiker. The user's own entry is static. */
export function EntryButton({
  entry,
  metric,
  ...viewProps
}: EntryProps & { children: ReactNode; style: StyleProp<ViewStyle> }) {
  const { showActionSheet } = useOverlays();
  const label = useRankingText(metric).formatEntry(entry);
  const listModerationActions = useModerationActions();
  const actions = listModerationActions({
    contentType: 'rankingEntry',
    contentId: entry.userId,
    authorId: entry.userId,
    authorName: entry.displayName,
  });

  if (actions.length === 0)
    return <View accessible role="group" aria-label={label} {...viewProps} />;
  return (
    <Touchable
      aria-label={label}
      onPress={() => showActionSheet({ title: entry.displayName, actions })}
      {...viewProps}
    />
  );
}
