import type { Mountain, Poi } from '@hiking/domain/catalog';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/services-context';
import {
  ErrorNotice,
  HeroScreen,
  IconButton,
  SectionHeader,
  SkeletonList,
  useOverlays,
} from '../../ui';
import { useMountain, useMountainDetail } from '../catalog/hooks';
import { QueryFallback } from '../catalog/QueryFallback';
import { useCatalogText } from '../catalog/use-catalog-text';
import { MountainMeetupsSection } from '../meetups/list/MountainMeetupsSection';
import { SaveMountainButton } from '../offline-maps/SaveMountainButton';
import { MountainReliefImage } from '../terrain/ReliefImage';
import { WeatherSection } from '../weather/WeatherSection';
import { MountainHeader } from './MountainHeader';
import { PointsSection } from './points/PointsSection';
import { SeasonalNotes } from './SeasonalNotes';
import { TrailsSection } from './TrailsSection';

/** The header comes from the phone's index, so it shows before the details and without them. */
export function MountainDetailScreen({ route }: RootScreenProps<'MountainDetail'>) {
  const { mountainId, filter } = route.params;
  const { t } = useTranslation('mountain');
  const { formatName } = useCatalogText();
  const indexedMountain = useMountain(mountainId);
  const query = useMountainDetail(mountainId);
  const detail = query.data;
  const mountain = detail?.mountain ?? indexedMountain;

  if (mountain === undefined) return <QueryFallback query={query} />;

  return (
    <HeroScreen
      title={formatName(mountain)}
      hero={<MountainReliefImage mountain={mountain} size="hero" />}
      actions={
        <>
          <SaveMountainButton mountain={mountain} />
          <ShareButton mountain={mountain} />
        </>
      }
    >
      <MountainHeader mountain={mountain} />
      <WeatherSection mountain={mountain} shelterCount={detail && countShelters(detail.pois)} />
      {detail ? (
        <>
          <TrailsSection
            key={JSON.stringify(route.params)}
            detail={detail}
            initialFilter={filter}
          />
          <PointsSection detail={detail} />
        </>
      ) : (
        <>
          <SectionHeader title={t('trails.title')} />
          {query.error ? (
            <ErrorNotice error={query.error} onRetry={query.refetch} />
          ) : (
            <SkeletonList rowCount={3} />
          )}
        </>
      )}
      <MountainMeetupsSection mountainId={mountain.id} />
      <SeasonalNotes mountain={mountain} />
    </HeroScreen>
  );
}

/** Returns null where no points are mapped, because the count is then unknown, not zero. */
function countShelters(pois: readonly Poi[]): number | null {
  return pois.length === 0 ? null : pois.filter(({ type }) => type === 'shelter').length;
}

function ShareButton({ mountain }: { mountain: Mountain }) {
  const { t } = useTranslation(['mountain', 'common']);
  const { shareSheet } = useServices();
  const { showError } = useOverlays();
  const { formatElevation } = useFormatter();
  const { formatName } = useCatalogText();
  const text = t('shareText', {
    name: formatName(mountain),
    elevation: formatElevation(mountain.summitElevM),
    url: `https://www.openstreetmap.org/?mlat=${mountain.lat}&mlon=${mountain.lon}&zoom=14`,
  });

  return (
    <IconButton
      variant="floating"
      icon={Share}
      label={t('common:actions.share')}
      onPress={() => shareSheet.shareText(text).catch(showError)}
    />
  );
}
