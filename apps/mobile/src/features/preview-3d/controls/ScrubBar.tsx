import { getPassingTimeSec, getRouteFraction, type FlightTiming } from '@hiking/terrain/flight';
import { clamp, sampleSeries } from '@hiking/terrain/math';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, radii, sizes, useTheme } from '../../../ui';
import { useMeasuredSize } from '../../map/use-measured-size';
import type { Playback } from './use-playback';

const HEIGHT = sizes.walkingTouchTarget;
const THUMB_SIZE = 16;
/** Keeps a flat trail from looking like a mountain. */
const MIN_ELEVATION_RANGE_M = 100;

interface ScrubBarProps {
  elevationsM: number[];
  timing: FlightTiming;
  playback: Playback;
}

function listProfileRows(elevationsM: number[]): number[] {
  const minM = Math.min(...elevationsM);
  const rangeM = Math.max(MIN_ELEVATION_RANGE_M, Math.max(...elevationsM) - minM);
  return elevationsM.map(
    (elevationM) => THUMB_SIZE / 2 + (HEIGHT - THUMB_SIZE) * (1 - (elevationM - minM) / rangeM),
  );
}

function ProfileLine({ rows, width }: { rows: number[]; width: number }) {
  const { accent } = useTheme().colors;
  const line = `M${rows.map((y, index) => `${(width * index) / (rows.length - 1)} ${y}`).join('L')}`;
  return (
    <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="scrubBarFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={accent} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${HEIGHT}H0Z`} fill="url(#scrubBarFill)" />
      <Path d={line} fill="none" stroke={accent} strokeWidth={2.5} strokeLinejoin="round" />
    </Svg>
  );
}

/** The elevation profile as a slider. A drag moves the flight without involving the JavaScript thread. */
export function ScrubBar({ elevationsM, timing, playback }: ScrubBarProps) {
  const styles = useStyles();
  const { timeSec, startScrubbing, seekTo } = playback;
  const { measuredSize, onLayout } = useMeasuredSize();
  const width = measuredSize?.width ?? 1;
  const rows = useMemo(() => listProfileRows(elevationsM), [elevationsM]);

  const moveToTouch = ({ x }: { x: number }) => {
    'worklet';
    timeSec.set(getPassingTimeSec(timing, clamp(x / width, 0, 1)));
  };
  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: (event) => {
      'worklet';
      moveToTouch(event);
      scheduleOnRN(startScrubbing);
    },
    onUpdate: moveToTouch,
    onFinalize: () => {
      'worklet';
      scheduleOnRN(seekTo, timeSec.get());
    },
  });
  const thumbStyle = useAnimatedStyle(() => {
    const fraction = getRouteFraction(timing, timeSec.get());
    return {
      transform: [{ translateX: fraction * width }, { translateY: sampleSeries(rows, fraction) }],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.bar}>
        <ProfileLine rows={rows} width={width} />
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: HEIGHT },
  thumb: {
    position: 'absolute',
    top: -THUMB_SIZE / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 2.5,
    borderRadius: radii.pill,
    borderColor: colors.onImageOverlay,
    backgroundColor: colors.accent,
  },
}));
