import type { TrailDetail } from '@hiking/domain/catalog';
import { useNavigation } from '@react-navigation/native';
import MountainIcon from 'lucide-react-native/icons/mountain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui';
import { useTrail } from '../catalog/hooks';
import { MapSheetScreen } from '../catalog/MapSheetScreen';
import { QueryFallback } from '../catalog/QueryFallback';
import { useCatalogText } from '../catalog/use-catalog-text';
import { useOpenDirections } from '../mountain/points/poi-hooks';
import { LocationNotice } from '../permissions';
import { StartRecordingButton } from '../recording/StartRecordingButton';
import { TrailSheetContent } from './TrailSheetContent';
import { useTrailView } from './use-trail-view';

export function TrailDetailScreen({ route }: RootScreenProps<'TrailDetail'>) {
  const query = useTrail(route.params.trailId);
  if (query.data === undefined) return <QueryFallback query={query} />;
  return <LoadedTrailDetail key={query.data.trail.id} detail={query.data} />;
}

function LoadedTrailDetail({ detail }: { detail: TrailDetail }) {
  const { trail, mountain } = detail;
  const { t } = useTranslation('trail');
  const navigation = useNavigation();
  const { formatName } = useCatalogText();
  const openDirections = useOpenDirections();
  const { map, ...contentProps } = useTrailView(detail);
  const name = formatName(trail);

  return (
    <MapSheetScreen
      map={map}
      footer={
        <>
          <LocationNotice />
          <StartRecordingButton route={{ name, trailId: trail.id, polyline: trail.polyline }} />
        </>
      }
      actions={
        <>
          <IconButton
            variant="floating"
            icon={MountainIcon}
            label={t('openMountain', { name: formatName(mountain) })}
            onPress={() =>
              navigation.navigate('MountainDetail', { mountainId: mountain.id }, { pop: true })
            }
          />
          <IconButton
            variant="floating"
            icon={Navigation}
            label={t('directions')}
            onPress={() => openDirections(trail.trailhead, name)}
          />
        </>
      }
    >
      <TrailSheetContent detail={detail} {...contentProps} />
    </MapSheetScreen>
  );
}
