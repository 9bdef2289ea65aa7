import { getPassingTimeSec, getRouteFraction, type FlightTiming } from '@hiking/terrain/flight';
import { clamp, sampleSeries } from '@hiking/terrain/math';
import MountainIcon from 'lucide-react-native/icons/mountain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import {
  createThemedStyles,
  Icon,
  IconButton,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
  typography,
  useHasLargeText,
} from '../../../ui';
import type { TrailProfile } from '../trail-profile';
import { ScrubBar } from './ScrubBar';
import type { Playback } from './use-playback';
import { useTimeSelector } from './use-time-selector';

/** The figures change this many times over the trail, which is about four times a second. */
const FIGURE_STEP_COUNT = 200;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRACTION = 0.1;
/** Beyond this scale, the panel would cover more than half of a small screen. */
const MAX_FONT_SCALE = 1.3;
/** The panel's padding and its two rows of controls. */
const CONTROLS_HEIGHT =
  spacing.lg + spacing.sm + sizes.walkingTouchTarget + sizes.touchTarget + spacing.xs;
const TEXT_PROPS = { color: 'onImageOverlay', maxFontSizeMultiplier: MAX_FONT_SCALE } as const;

const BUTTON_BY_STATUS = {
  playing: { icon: Pause, labelKey: 'controls.pause' },
  paused: { icon: Play, labelKey: 'controls.play' },
  ended: { icon: RotateCcw, labelKey: 'controls.replay' },
} as const;

interface ProgressProps {
  profile: TrailProfile;
  timing: FlightTiming;
  playback: Playback;
}

/** The panel is not measured, because each new caption would then move the camera. */
export function useMaxPanelHeight(): number {
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const captionLineCount = fontScale > 1 ? 3 : 2;
  return CONTROLS_HEIGHT + captionLineCount * typography.body.lineHeight * fontScale;
}

function useProgress({ profile, timing, playback }: ProgressProps) {
  const { t } = useTranslation('preview3d');
  const { formatElevation, formatLongDistance } = useFormatter();
  const fraction = useTimeSelector(playback.timeSec, (timeSec) => {
    'worklet';
    return Math.round(getRouteFraction(timing, timeSec) * FIGURE_STEP_COUNT) / FIGURE_STEP_COUNT;
  });
  const [distance = ''] = formatLongDistance(fraction * profile.lengthM, 1).split(' ');
  const elevation = formatElevation(sampleSeries(profile.elevationsM, fraction));
  return {
    fraction,
    elevation,
    distanceText: t('controls.progress', {
      distance,
      length: formatLongDistance(profile.lengthM, 1),
    }),
    altitudeText: t('controls.altitude', { elevation }),
  };
}

function AccessibleSlider({ children, ...props }: ProgressProps & { children: ReactNode }) {
  const { t } = useTranslation('preview3d');
  const styles = useStyles();
  const { fraction, distanceText, altitudeText } = useProgress(props);
  return (
    <View
      accessible
      role="slider"
      aria-label={t('controls.position')}
      aria-valuetext={`${distanceText}, ${altitudeText}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const step =
          (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_FRACTION;
        props.playback.seekTo(getPassingTimeSec(props.timing, clamp(fraction + step, 0, 1)));
      }}
      style={styles.slider}
    >
      {children}
    </View>
  );
}

function ProgressFigures(props: ProgressProps) {
  const { distanceText, elevation, altitudeText } = useProgress(props);
  const hasLargeText = useHasLargeText();
  return (
    <Row flex={1} canWrap justify="space-between">
      <Text {...TEXT_PROPS} variant="control" isTabular>
        {distanceText}
      </Text>
      <Row gap="xs">
        {hasLargeText && <Icon icon={MountainIcon} size={16} color="onImageOverlay" />}
        <Text {...TEXT_PROPS} variant="control" isTabular>
          {hasLargeText ? elevation : altitudeText}
        </Text>
      </Row>
    </Row>
  );
}

export function PlaybackPanel({ caption, ...props }: ProgressProps & { caption: string }) {
  const { t } = useTranslation('preview3d');
  const styles = useStyles();
  const { profile, timing, playback } = props;
  const { icon, labelKey } = BUTTON_BY_STATUS[playback.status];

  return (
    <View style={styles.panel}>
      <Text {...TEXT_PROPS} weight="medium" style={styles.caption}>
        {caption}
      </Text>
      <Row gap="lg">
        <IconButton
          variant="accent"
          size="large"
          icon={icon}
          label={t(labelKey)}
          onPress={playback.togglePlayback}
        />
        <AccessibleSlider {...props}>
          <ScrubBar elevationsM={profile.elevationsM} timing={timing} playback={playback} />
        </AccessibleSlider>
      </Row>
      <Row gap="xl">
        <ProgressFigures {...props} />
        <Touchable
          aria-label={t('controls.speed', { speed: playback.speed })}
          onPress={playback.selectNextSpeed}
          style={styles.speedButton}
        >
          <View style={styles.speedPill}>
            <Text {...TEXT_PROPS} variant="control" weight="bold">
              {playback.speed}×
            </Text>
          </View>
        </Touchable>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.imageOverlay,
  },
  caption: { minHeight: 2 * typography.body.lineHeight, marginBottom: spacing.sm },
  slider: { flex: 1, marginRight: spacing.sm },
  speedButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  speedPill: {
    minWidth: sizes.walkingTouchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.fieldBorder,
  },
}));
