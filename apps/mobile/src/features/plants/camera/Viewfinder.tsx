import { useIsFocused } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import type { CameraViewHandle } from '../../../platform/camera-view';
import { useServices } from '../../../platform/services-context';
import {
  CloseButton,
  createThemedStyles,
  FloatingHeader,
  IconButton,
  radii,
  Row,
  ScreenStatusBar,
  sizes,
  spacing,
  themes,
  Touchable,
  useIsOnline,
  useTheme,
} from '../../../ui';
import { OverlayPill } from '../OverlayPill';
import { ScansLeftPill } from '../ScansLeftPill';
import type { PhotoScan } from './use-photo-scan';

const SHUTTER_SIZE = 78;

/** Marks the center of the image, which is the part that the classifier sees. */
function FrameCorners() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d="M1 18V9Q1 1 9 1H18M82 1H91Q99 1 99 9V18M99 82V91Q99 99 91 99H82M18 99H9Q1 99 1 91V82"
          stroke={colors.onImageOverlay}
          strokeWidth={1.4}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

function ShutterButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }) {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('chooser.camera')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.shutterRing}
    >
      <View style={styles.shutterDisc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

export function Viewfinder({
  scan,
  onCameraError,
}: {
  scan: PhotoScan;
  onCameraError: () => void;
}) {
  const { t } = useTranslation(['plants', 'photos']);
  const { CameraView } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const cameraRef = useRef<CameraViewHandle>(null);

  function capturePhoto(): void {
    if (cameraRef.current) void scan.capturePhoto(cameraRef.current);
  }

  return (
    <View style={styles.screen}>
      <ScreenStatusBar content="light" />
      <View style={styles.cameraImage}>
        {isFocused && <CameraView ref={cameraRef} isZoomEnabled onError={onCameraError} />}
        <View style={styles.guide}>
          <FrameCorners />
          <OverlayPill label={t(isOnline ? 'camera.hint' : 'camera.offlineHint')} />
        </View>
      </View>
      <FloatingHeader leading={<CloseButton variant="floating" />} actions={<ScansLeftPill />} />
      <Row
        justify="space-evenly"
        style={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <IconButton
          icon={Images}
          label={t('photos:chooser.library')}
          variant="floating"
          size="large"
          isDisabled={scan.isBusy}
          onPress={scan.pickPhoto}
        />
        <ShutterButton isBusy={scan.isBusy} onPress={capturePhoto} />
        <View style={styles.spacer} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: themes.dark.colors.background },
  // With the aspect ratio of the sensor, the user sees all of the photo that is classified.
  cameraImage: { width: '100%', aspectRatio: 3 / 4, marginBottom: spacing.xxl },
  guide: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
  frame: { width: '84%', maxWidth: 360, aspectRatio: 1 },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    backgroundColor: colors.imageOverlay,
  },
  spacer: { width: sizes.walkingTouchTarget },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onImageOverlay,
    borderRadius: radii.pill,
  },
  shutterDisc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
