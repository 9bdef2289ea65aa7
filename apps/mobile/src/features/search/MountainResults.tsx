import type { Mountain } from '@hiking/domain/catalog';
import { sortByDistance } from '@hiking/domain/suggestion';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../runtime/runtime-context';
import { EmptyState, ErrorState, NoResultsIllustration, SkeletonList } from '../../ui';
import { useCatalogState } from '../catalog/hooks';
import { MountainSection } from '../catalog/MountainSection';
import { useUserPosition } from '../catalog/use-user-position';
import { useSavedCamera } from '../explore/use-saved-camera';
import { useRecentMountains } from './use-recent-mountains';
import { useMountainSearch } from './use-search-results';

const SUGGESTION_COUNT = 6;

interface MountainResultsProps {
  /** Trimmed. While it is empty, recent and well-known mountains are listed. */
  query: string;
  /** Hides the "nothing found" state, for a parent that has results of its own. */
  hasOtherResults?: boolean;
  onSelect: (mountain: Mountain) => void;
  onClearQuery: () => void;
}

/** Offline mountain search results. With a SearchField, it is a mountain picker. */
export function MountainResults({
  query,
  hasOtherResults,
  onSelect,
  onClearQuery,
}: MountainResultsProps) {
  const { t } = useTranslation('search');
  const { catalog } = useAppRuntime();
  const { mountains, updateError } = useCatalogState();
  const userPosition = useUserPosition();
  const { savedCamera } = useSavedCamera();
  const origin = savedCamera?.center ?? userPosition;
  const results = useMountainSearch(query, origin);
  const { recentMountains, addRecentMountain, clearRecentMountains } = useRecentMountains();
  const suggestions = useMemo(() => {
    const featured = mountains?.listByTag('featured') ?? [];
    return (origin ? sortByDistance(featured, origin) : featured).slice(0, SUGGESTION_COUNT);
  }, [mountains, origin]);

  const sectionProps = {
    userPosition,
    onPress(mountain: Mountain) {
      addRecentMountain(mountain);
      onSelect(mountain);
    },
  };

  if (mountains === null && updateError !== null) {
    return <ErrorState error={updateError} onRetry={() => catalog.updateIndex()} />;
  }
  if (mountains !== null && query === '') {
    const clearAction = { label: t('clearRecent'), onPress: clearRecentMountains };
    const otherSuggestions = suggestions.filter(
      ({ id }) => !recentMountains.some((recent) => recent.id === id),
    );
    return (
      <>
        <MountainSection
          {...sectionProps}
          title={t('recent')}
          mountains={recentMountains}
          action={clearAction}
        />
        <MountainSection
          {...sectionProps}
          hasImages
          title={t('suggestions')}
          mountains={otherSuggestions}
        />
      </>
    );
  }
  if (results === undefined) return <SkeletonList />;
  if (results.length === 0 && !hasOtherResults) {
    return (
      <EmptyState
        illustration={<NoResultsIllustration />}
        title={t('noResults.title', { query })}
        message={t('noResults.message')}
        action={{ label: t('clearText'), variant: 'secondary', onPress: onClearQuery }}
      />
    );
  }
  return <MountainSection {...sectionProps} title={t('mountains')} mountains={results} />;
}
