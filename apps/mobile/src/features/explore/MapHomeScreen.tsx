import { EMPTY_MOUNTAIN_FILTER } from '@hiking/domain/filter';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppRuntime } from '../../runtime/runtime-context';
import { createThemedStyles, MapSheet } from '../../ui';
import { useOpenMountain } from '../catalog/use-open-mountain';
import { useUserPosition } from '../catalog/use-user-position';
import { TopoMap, type MapLayer } from '../map/TopoMap';
import { useMapArtwork } from '../map/use-map-artwork';
import { useMeasuredSize } from '../map/use-measured-size';
import { MapControls } from './MapControls';
import { DEFAULT_MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { SheetContent } from './sheet/SheetContent';
import { useSheetLayout } from './sheet/use-sheet-layout';
import { useFilteredMountains } from './use-filtered-mountains';
import { useHomeCamera } from './use-home-camera';
import { useLocateUser } from './use-locate-user';
import { useMountainMarkers } from './use-mountain-markers';
import { useSavedCamera } from './use-saved-camera';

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
  const { sheetProps, coveredHeight, isExpanded } = useSheetLayout();
  const header = useMeasuredSize();
  const weatherChip = useMeasuredSize();
  const buttons = useMeasuredSize();
  const [filter, setFilter] = useState(EMPTY_MOUNTAIN_FILTER);
  const [layer, setLayer] = useState<MapLayer>('topographic');

  const userPosition = useUserPosition();
  const mountains = useFilteredMountains(filter);
  const openMountain = useOpenMountain(filter);
  const { viewport, center, moveCamera, mapProps } = useHomeCamera({
    userPosition,
    padding: {
      top: insets.top + (header.measuredSize?.height ?? DEFAULT_MAP_HEADER_HEIGHT),
      bottom: coveredHeight,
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
      <TopoMap
        {...mapProps}
        layer={layer}
        markers={markers}
        controlSizes={{ left: weatherChip.measuredSize, right: buttons.measuredSize }}
      />
      <MapHeader filter={filter} onFilterChange={setFilter} onLayout={header.onLayout} />
      <MapSheet
        {...sheetProps}
        accessory={
          <MapControls
            center={center}
            layer={layer}
            onLayerChange={setLayer}
            onLocate={locateUser}
            onWeatherLayout={weatherChip.onLayout}
            onButtonsLayout={buttons.onLayout}
          />
        }
      >
        <SheetContent
          mountains={mountains}
          center={center}
          userPosition={userPosition}
          filter={filter}
          isExpanded={isExpanded}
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
