import type { MountainDetail } from '@hiking/domain/catalog';
import { doesTrailMatch, EMPTY_MOUNTAIN_FILTER, type MountainFilter } from '@hiking/domain/filter';
import {
  getInitialGroup,
  SUGGESTION_GROUPS,
  suggestTrails,
  type SuggestionGroup,
} from '@hiking/domain/suggestion';
import { useNavigation } from '@react-navigation/native';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import {
  Column,
  EmptyState,
  Notice,
  SectionHeader,
  SegmentedControl,
  TrailIllustration,
} from '../../ui';
import { useHikes } from '../records/use-hikes';
import { SuggestionList } from './SuggestionList';

interface TrailsSectionProps {
  detail: MountainDetail;
  initialFilter?: MountainFilter;
}

export function TrailsSection({
  detail: { mountain, trails },
  initialFilter = EMPTY_MOUNTAIN_FILTER,
}: TrailsSectionProps) {
  const { t } = useTranslation('mountain');
  const navigation = useNavigation();
  const hikes = useHikes();
  const [filter, setFilter] = useState(initialFilter);
  const [selectedGroup, setSelectedGroup] = useState<SuggestionGroup>();
  const suggestions = useMemo(
    () => suggestTrails(trails, hikes, (trail) => doesTrailMatch(trail, filter)),
    [trails, hikes, filter],
  );

  if (trails.length === 0) return <NoTrailsState />;
  const group = selectedGroup ?? getInitialGroup(suggestions);
  const matchCount = suggestions.short.length + suggestions.long.length;

  function openComparison(): void {
    const trailIds = suggestions[group].slice(0, 2).map(({ trail }) => trail.id);
    navigation.navigate('TrailComparison', { mountainId: mountain.id, trailIds });
  }

  return (
    <Column gap="md">
      <SectionHeader
        title={t('trails.title')}
        detail={t('trails.routeCount', { count: trails.length })}
      />
      {matchCount < trails.length && (
        <Notice
          icon={ListFilter}
          message={t('trails.filtered', { matchCount, totalCount: trails.length })}
          action={{ label: t('trails.showAll'), onPress: () => setFilter(EMPTY_MOUNTAIN_FILTER) }}
        />
      )}
      <SegmentedControl
        label={t('trails.groupLabel')}
        options={SUGGESTION_GROUPS.map((value) => ({ value, label: t(`trails.groups.${value}`) }))}
        value={group}
        onChange={setSelectedGroup}
      />
      <SuggestionList
        key={group}
        suggestions={suggestions}
        group={group}
        onCompare={trails.length > 1 ? openComparison : undefined}
      />
    </Column>
  );
}

function NoTrailsState() {
  const { t } = useTranslation('mountain');
  const openTab = useOpenTab();
  return (
    <Column>
      <SectionHeader title={t('trails.title')} />
      <EmptyState
        illustration={<TrailIllustration />}
        title={t('trails.noTrails.title')}
        message={t('trails.noTrails.message')}
        action={{ label: t('trails.noTrails.action'), onPress: () => openTab('Hike') }}
      />
    </Column>
  );
}
