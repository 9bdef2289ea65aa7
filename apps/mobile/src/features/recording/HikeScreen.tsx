import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Column, ErrorState, MenuButton, Screen } from '../../ui';
import { useLocationStatus, type LocationStatus } from '../location/use-current-position';
import { useMeasuredSize } from '../map/use-measured-size';
import { LocationExplainer, usePermission } from '../permissions';
import { HikeControls } from './hike/HikeControls';
import { HikeHeader } from './hike/HikeHeader';
import { HikeMap } from './hike/HikeMap';
import { HikeSheet } from './hike/HikeSheet';
import { MapControls } from './hike/MapControls';
import { useHikeCamera } from './hike/use-hike-camera';
import { StartRecordingButton } from './StartRecordingButton';
import { useRecorderState } from './use-recorder';

export function HikeScreen() {
  const { t } = useTranslation();
  const { recorder } = useAccountRuntime().hike;
  const { status, recordId, loadError } = useRecorderState();
  const { isGranted } = usePermission('location');
  const screenProps = { title: t('navigation.hike'), leading: <MenuButton /> };

  if (status === 'loadFailed') {
    return (
      <Screen {...screenProps}>
        <ErrorState error={loadError} onRetry={() => recorder.loadUnfinishedHike()} />
      </Screen>
    );
  }
  if (!isGranted && recordId === null) {
    return (
      <Screen {...screenProps}>
        <LocationExplainer />
        <StartRecordingButton />
      </Screen>
    );
  }
  return <HikeView />;
}

/** Reads the recorder's watch during a hike, and otherwise watches while the tab is visible. */
function useHikeLocation(): LocationStatus {
  const { status, latestFix } = useRecorderState();
  const { errorCode } = useStore(useAccountRuntime().hike.locationWatch.store);
  const isRecorderWatching = status === 'recording' || status === 'paused';
  const screenLocation = useLocationStatus(useIsFocused() && !isRecorderWatching);
  return isRecorderWatching ? { fix: latestFix ?? screenLocation.fix, errorCode } : screenLocation;
}

function HikeView() {
  const locationStatus = useHikeLocation();
  const { status, track } = useRecorderState();
  // The filtered position omits jumps, which would move the camera.
  const filteredPosition = status === 'recording' ? track.lastAcceptedPoint : null;
  const position = filteredPosition ?? locationStatus.fix;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const legend = useMeasuredSize();
  const buttons = useMeasuredSize();
  const controlSizes = { left: legend.measuredSize, right: buttons.measuredSize };
  const camera = useHikeCamera(position, { top: headerHeight, bottom: sheetHeight }, controlSizes);

  return (
    <Column flex={1}>
      <Column flex={1}>
        <HikeMap camera={camera} position={position} />
        <HikeHeader locationErrorCode={locationStatus.errorCode} onHeightChange={setHeaderHeight} />
        <HikeSheet
          locationStatus={locationStatus}
          accessory={
            <MapControls
              camera={camera}
              onLegendLayout={legend.onLayout}
              onButtonsLayout={buttons.onLayout}
            />
          }
          headerHeight={headerHeight}
          onHeightChange={setSheetHeight}
        />
      </Column>
      <HikeControls />
    </Column>
  );
}
