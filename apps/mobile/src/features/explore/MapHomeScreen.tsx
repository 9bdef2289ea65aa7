import { EMPTY_MOUNTAIN_FILTER } from '@hiking/domain/filter';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppRuntime } from '../../runtime/runtime-context';
import { createThemedStyles, MapSheet } from '../../ui';
import { useOpenMountain } from '../catalog/use-open-mountain';
import { useUserPosition } from '../catalog/use-user-position';
import { TopoMap, type MapLayer } from '../map/TopoMap';
import { useMapArtwork } from '../map/use-map-artwork';
import { MapControls } from './MapControls';
import { MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { SheetContent } from './sheet/SheetContent';
import { useFilteredMountains } from './use-filtered-mountains';
import { useHomeCamera } from './use-home-camera';
import { useLocateUser } from './use-locate-user';
import { useMountainMarkers } from './use-mountain-markers';
import { useSavedCamera } from './use-saved-camera';

const TITLE_SHEET_HEIGHT = 88;
const CARD_SHEET_HEIGHT = 262;
const SNAP_POINTS = [TITLE_SHEET_HEIGHT, CARD_SHEET_HEIGHT, '100%'];
/** On a shorter screen, the sheet starts at its title to leave room for the map. */
const MIN_CARD_WINDOW_HEIGHT = 700;

export function MapHomeScreen() {
  const styles = useStyles();
  const { catalog } = useAppRuntime();
  const { savedCamera } = useSavedCamera();
  // Repeats a download that failed before the user could sign in.
  useEffect(() => void catalog.updateIndex(), [catalog]);

  return <View style={styles.screen}>{savedCamera !== undefined && <MapHome />}</View>;
}

function MapHome() {
  const insets = useSafeAreaInsets();
  const artwork = useMapArtwork();
  const initialSheetHeight =
    useWindowDimensions().height < MIN_CARD_WINDOW_HEIGHT ? TITLE_SHEET_HEIGHT : CARD_SHEET_HEIGHT;
  const [sheetHeight, setSheetHeight] = useState(initialSheetHeight);
  const [filter, setFilter] = useState(EMPTY_MOUNTAIN_FILTER);
  const [layer, setLayer] = useState<MapLayer>('topographic');

  const userPosition = useUserPosition();
  const mountains = useFilteredMountains(filter);
  const openMountain = useOpenMountain(filter);
  const { viewport, center, moveCamera, mapProps } = useHomeCamera({
    userPosition,
    padding: {
      top: insets.top + MAP_HEADER_HEIGHT,
      bottom: Math.min(sheetHeight, CARD_SHEET_HEIGHT),
    },
  });
  const locateUser = useLocateUser(userPosition, moveCamera);
  const mountainMarkers = useMountainMarkers({ mountains, viewport, moveCamera, openMountain });
  const markers = useMemo(
    () =>
      userPosition
        ? [...mountainMarkers, artwork.createPositionMarker(userPosition)]
        : mountainMarkers,
    [mountainMarkers, userPosition, artwork],
  );

  return (
    <>
      <TopoMap {...mapProps} layer={layer} markers={markers} />
      <MapHeader filter={filter} onFilterChange={setFilter} />
      <MapSheet
        snapPoints={SNAP_POINTS}
        initialIndex={SNAP_POINTS.indexOf(initialSheetHeight)}
        onHeightChange={setSheetHeight}
        accessory={
          <MapControls
            center={center}
            layer={layer}
            onLayerChange={setLayer}
            onLocate={locateUser}
          />
        }
      >
        <SheetContent
          mountains={mountains}
          center={center}
          userPosition={userPosition}
          filter={filter}
          isExpanded={Math.floor(sheetHeight) > CARD_SHEET_HEIGHT}
          onClearFilter={() => setFilter(EMPTY_MOUNTAIN_FILTER)}
          onOpenMountain={openMountain}
        />
      </MapSheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
