import { POI_TYPES, type MountainDetail, type Poi, type PoiType } from '@hiking/domain/catalog';
import { computeBounds, computeDistanceM, getBoundsAround, type LatLon } from '@hiking/domain/geo';
import { sortByDistance } from '@hiking/domain/suggestion';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  Button,
  Chip,
  Column,
  IconButton,
  ListRow,
  Notice,
  Row,
  SectionHeader,
  Text,
  type MapSheetHandle,
} from '../../../ui';
import { useMountainDetail } from '../../catalog/hooks';
import { HorizontalList } from '../../catalog/HorizontalList';
import { INITIAL_SNAP_INDEX, MapSheetScreen } from '../../catalog/MapSheetScreen';
import { QueryFallback } from '../../catalog/QueryFallback';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { POI_ICONS } from '../../map/poi-icons';
import type { TopoMapHandle } from '../../map/TopoMap';
import { usePagedRows } from '../use-paged-rows';
import { isRoadAccessible, useFormatPoiName, useOpenDirections } from './poi-hooks';
import { usePoiMarkers } from './use-poi-markers';

const FIT_MARGIN = { top: 20, right: 24, bottom: 32, left: 24 };
const POINT_ZOOM = 16;
const SUMMIT_AREA_RADIUS_M = 3000;

export function MountainPointsScreen({ route }: RootScreenProps<'MountainPoints'>) {
  const query = useMountainDetail(route.params.mountainId);
  if (query.data === undefined) return <QueryFallback query={query} />;
  return <MountainPoints detail={query.data} initialType={route.params.type} />;
}

function MountainPoints({
  detail,
  initialType,
}: {
  detail: MountainDetail;
  initialType?: PoiType;
}) {
  const { mountain } = detail;
  const { t } = useTranslation('mountain');
  const { formatName } = useCatalogText();
  const mapRef = useRef<TopoMapHandle>(null);
  const sheetRef = useRef<MapSheetHandle>(null);
  const [selectedType, setSelectedType] = useState(initialType);
  const pois = useMemo(
    () =>
      sortByDistance(
        detail.pois.filter(({ type }) => selectedType === undefined || type === selectedType),
        mountain,
      ),
    [detail.pois, selectedType, mountain],
  );
  const bounds = useMemo(
    () =>
      pois.length > 0
        ? computeBounds([mountain, ...pois])!
        : getBoundsAround(mountain, SUMMIT_AREA_RADIUS_M),
    [mountain, pois],
  );
  useEffect(() => mapRef.current?.fitBounds(bounds), [bounds]);
  const markers = usePoiMarkers(mountain, pois);
  const { visibleRows, showMore } = usePagedRows(pois);

  function showOnMap(poi: Poi): void {
    sheetRef.current?.snapToIndex(INITIAL_SNAP_INDEX);
    mapRef.current?.moveTo(poi, POINT_ZOOM);
  }

  return (
    <MapSheetScreen
      sheetRef={sheetRef}
      map={{ ref: mapRef, initialView: bounds, fitMargin: FIT_MARGIN, markers }}
    >
      <Column gap="sm">
        <SectionHeader title={t('points.title')} detail={formatName(mountain)} />
        {detail.pois.length === 0 ? (
          <Text color="textSecondary">{t('points.none')}</Text>
        ) : (
          <TypeChips
            pois={detail.pois}
            firstType={initialType}
            selectedType={selectedType}
            onSelect={setSelectedType}
          />
        )}
        {selectedType === 'spring' && (
          <Notice icon={TriangleAlert} tone="warning" message={t('points.springWarning')} />
        )}
        <Column>
          {visibleRows.map((poi) => (
            <PointRow key={poi.id} poi={poi} summit={mountain} onPress={() => showOnMap(poi)} />
          ))}
        </Column>
        {showMore && <Button {...showMore} size="small" variant="secondary" />}
      </Column>
    </MapSheetScreen>
  );
}

interface TypeChipsProps {
  pois: readonly Poi[];
  /** Listed first, so that it is in view when the screen opens with it selected. */
  firstType: PoiType | undefined;
  selectedType: PoiType | undefined;
  onSelect: (type: PoiType | undefined) => void;
}

function TypeChips({ pois, firstType, selectedType, onSelect }: TypeChipsProps) {
  const { t } = useTranslation('mountain');
  const types = POI_TYPES.filter(
    (type) => type !== firstType && pois.some((poi) => poi.type === type),
  );
  if (firstType) types.unshift(firstType);

  return (
    <HorizontalList>
      <Chip
        label={t('points.all')}
        isSelected={selectedType === undefined}
        onPress={() => onSelect(undefined)}
      />
      {types.map((type) => (
        <Chip
          key={type}
          icon={POI_ICONS[type]}
          label={t(`points.types.${type}`)}
          isSelected={type === selectedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </HorizontalList>
  );
}

function PointRow({ poi, summit, onPress }: { poi: Poi; summit: LatLon; onPress: () => void }) {
  const { t } = useTranslation('mountain');
  const name = useFormatPoiName()(poi);
  const typeName = t(`points.types.${poi.type}`);
  const openDirections = useOpenDirections();
  const distance = useFormatter().formatDistance(computeDistanceM(summit, poi));

  return (
    <Row gap="sm">
      <Column flex={1}>
        <ListRow
          icon={POI_ICONS[poi.type]}
          title={name}
          subtitle={joinDetails([
            name !== typeName && typeName,
            t('points.fromSummit', { distance }),
          ])}
          hasChevron={false}
          onPress={onPress}
        />
      </Column>
      {isRoadAccessible(poi) && (
        <IconButton
          variant="muted"
          icon={Navigation}
          label={t('points.directions', { name })}
          onPress={() => openDirections(poi, name)}
        />
      )}
    </Row>
  );
}
