import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { EmptyState, Screen } from '../../../ui';
import { PlantIllustration } from '../PlantIllustration';
import { useHikePlants } from '../use-plants';
import { PlantGrid } from './PlantGrid';

export function HikePlantsScreen({ route }: RootScreenProps<'HikePlants'>) {
  const { t } = useTranslation('plants');
  const plants = useHikePlants(route.params.recordId);
  return (
    <Screen title={t('hike.title')} isScrollable={false}>
      {plants && (
        <PlantGrid
          plants={plants}
          ListEmptyComponent={
            <EmptyState illustration={<PlantIllustration />} title={t('hike.empty')} />
          }
        />
      )}
    </Screen>
  );
}
