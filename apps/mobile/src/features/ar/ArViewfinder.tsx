import { SECOND_MS } from '@hiking/domain/time';
import Compass from 'lucide-react-native/icons/compass';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../platform/services-context';
import {
  CloseButton,
  FloatingHeader,
  IconButton,
  ScreenStatusBar,
  sizes,
  spacing,
  themes,
} from '../../ui';
import { useMeasuredSize } from '../map/use-measured-size';
import { QuotaTag } from '../quota/QuotaTag';
import { ArPhotoSheet } from './ArPhotoSheet';
import { CompassTape } from './CompassTape';
import { LiveLabels } from './LiveLabels';
import { OrientationTracker } from './OrientationTracker';
import { PeakListSheet } from './PeakListSheet';
import { useShutter } from './use-shutter';
import { useViewfinder, type Viewfinder } from './use-viewfinder';
import { ViewfinderControls } from './ViewfinderControls';
import { ViewfinderNotice } from './ViewfinderNotice';

/** The camera reports only a failure, so it counts as open once it has had this long to fail. */
const CAMERA_START_TIMEOUT_MS = 1.5 * SECOND_MS;

function LabelOverlay({ viewfinder }: { viewfinder: Viewfinder }) {
  const { alignment, declinationDeg, dragGesture, orientation, peaks, setCompassStatus, size } =
    viewfinder;
  const headerHeight = useSafeAreaInsets().top + sizes.header;
  return (
    <>
      <OrientationTracker
        orientation={orientation}
        alignment={alignment}
        declinationDeg={declinationDeg}
        onStatusChange={setCompassStatus}
      />
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <LiveLabels
            peaks={peaks}
            orientation={orientation}
            size={size}
            headerHeight={headerHeight}
          />
        </View>
      </GestureDetector>
    </>
  );
}

interface ArViewfinderProps {
  /** Called when the camera, the compass, the position and the peaks all work. Must be stable. */
  onReady: () => void;
  onCameraError: () => void;
}

export function ArViewfinder({ onReady, onCameraError }: ArViewfinderProps) {
  const { t } = useTranslation('ar');
  const { CameraView } = useServices();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { measuredSize, onLayout } = useMeasuredSize();
  const viewfinder = useViewfinder(measuredSize ?? { width, height });
  const { cameraRef, snapshot, isCapturing, takePhoto, closeSnapshot } = useShutter(viewfinder);
  const [isHintOpen, setIsHintOpen] = useState(true);
  const [isListOpen, setIsListOpen] = useState(false);
  const { isActive, orientation, peaks, status } = viewfinder;
  const isReady = isActive && status === 'ready';

  useEffect(() => {
    if (!isReady) return;
    const timer = setTimeout(onReady, CAMERA_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onReady]);

  return (
    <View style={styles.screen} onLayout={onLayout}>
      <ScreenStatusBar content="light" />
      {isActive && <CameraView ref={cameraRef} isZoomEnabled={false} onError={onCameraError} />}
      {isActive && !snapshot && <LabelOverlay viewfinder={viewfinder} />}
      <FloatingHeader
        leading={<CloseButton variant="floating" />}
        actions={
          <IconButton
            variant="floating"
            icon={Compass}
            label={t('hint.action')}
            onPress={() => setIsHintOpen(!isHintOpen)}
          />
        }
      >
        <QuotaTag feature="ar" tone="imageOverlay" style={styles.quotaTag} />
      </FloatingHeader>
      <View style={[styles.footer, { bottom: insets.bottom + spacing.lg }]}>
        <ViewfinderNotice
          viewfinder={viewfinder}
          isHintOpen={isHintOpen}
          onCloseHint={() => setIsHintOpen(false)}
        />
        {isReady && <CompassTape orientation={orientation} />}
        <ViewfinderControls
          canCapture={isReady && !isCapturing}
          canListPeaks={peaks.length > 0}
          onCapture={takePhoto}
          onListPeaks={() => setIsListOpen(true)}
        />
      </View>
      {isListOpen && <PeakListSheet peaks={peaks} onClose={() => setIsListOpen(false)} />}
      {snapshot && <ArPhotoSheet snapshot={snapshot} onClose={closeSnapshot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.background },
  quotaTag: { alignSelf: 'center' },
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
