import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, NoResultsIllustration, Screen, SkeletonList } from '../../../ui';
import type { LocalPlant } from '../storage/tables';
import { usePlant } from '../use-plants';

interface PlantLoaderProps {
  plantId: string;
  Content: ComponentType<{ plant: LocalPlant }>;
}

/** Renders `Content` with the live plant, or a screen that says why there is none. */
export function PlantLoader({ plantId, Content }: PlantLoaderProps) {
  const { t } = useTranslation('plants');
  const query = usePlant(plantId);

  if (query.data) return <Content plant={query.data} />;
  return (
    <Screen>
      {query.status === 'loading' && <SkeletonList rowCount={2} />}
      {query.status === 'error' && <ErrorState error={query.error} onRetry={query.retry} />}
      {query.status === 'ready' && (
        <EmptyState illustration={<NoResultsIllustration />} title={t('deletion.missing')} />
      )}
    </Screen>
  );
}
