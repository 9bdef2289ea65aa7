import type { TrailDetail } from '@hiking/domain/catalog';
import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MountainIcon from 'lucide-react-native/icons/mountain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { IconButton, Row, useHasLargeText, useOverlays, type SheetAction } from '../../ui';
import { useTrail } from '../catalog/hooks';
import { MapSheetScreen } from '../catalog/MapSheetScreen';
import { QueryFallback } from '../catalog/QueryFallback';
import { useCatalogText } from '../catalog/use-catalog-text';
import { useOpenDirections } from '../mountain/points/poi-hooks';
import { SaveMountainButton } from '../offline-maps/SaveMountainButton';
import { LocationNotice } from '../permissions';
import { PreviewButton } from '../preview-3d/PreviewButton';
import { StartRecordingButton } from '../recording/StartRecordingButton';
import { TrailSheetContent } from './TrailSheetContent';
import { useTrailView } from './use-trail-view';

export function TrailDetailScreen({ route }: RootScreenProps<'TrailDetail'>) {
  const query = useTrail(route.params.trailId);
  if (query.data === undefined) return <QueryFallback query={query} />;
  return <LoadedTrailDetail key={query.data.trail.id} detail={query.data} />;
}

function LoadedTrailDetail({ detail }: { detail: TrailDetail }) {
  const { trail } = detail;
  const { map, ...contentProps } = useTrailView(detail);
  const name = useCatalogText().formatName(trail);
  // With large text, a notice in the footer would cover the map.
  const isNoticeInSheet = useHasLargeText();

  return (
    <MapSheetScreen
      map={map}
      footer={
        <>
          {!isNoticeInSheet && <LocationNotice />}
          <Row gap="sm">
            {trail.has3d && <PreviewButton trailId={trail.id} />}
            <StartRecordingButton
              flex={1}
              route={{ name, trailId: trail.id, polyline: trail.polyline }}
            />
          </Row>
        </>
      }
      actions={
        <>
          <SaveMountainButton mountain={detail.mountain} />
          <TrailMenuButton detail={detail} />
        </>
      }
    >
      {isNoticeInSheet && <LocationNotice />}
      <TrailSheetContent detail={detail} {...contentProps} />
    </MapSheetScreen>
  );
}

function TrailMenuButton({ detail: { trail, mountain } }: { detail: TrailDetail }) {
  const { t } = useTranslation(['trail', 'mountain', 'common']);
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();
  const { formatName } = useCatalogText();
  const openDirections = useOpenDirections();
  const title = formatName(trail);
  const mountainId = mountain.id;

  const actions: SheetAction[] = [
    {
      label: t('directions'),
      icon: Navigation,
      onPress: () => openDirections(trail.trailhead, title),
    },
    {
      label: t('openMountain', { name: formatName(mountain) }),
      icon: MountainIcon,
      onPress: () => navigation.navigate('MountainDetail', { mountainId }, { pop: true }),
    },
  ];
  if (mountain.trailCount > 1) {
    actions.push({
      label: t('mountain:comparison.title'),
      icon: Columns2,
      onPress: () =>
        navigation.navigate('TrailComparison', { mountainId, trailIds: [trail.id] }, { pop: true }),
    });
  }

  return (
    <IconButton
      variant="floating"
      icon={Ellipsis}
      label={t('common:actions.more')}
      onPress={() => showActionSheet({ title, actions })}
    />
  );
}
