import { SECOND_MS } from '@hiking/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useServices } from '../../../platform/services-context';
import { useIsForeground } from '../../location/foreground';
import { useTimeSelector } from './use-time-selector';

const SPEEDS = [1, 2, 4, 0.5];

export type Playback = ReturnType<typeof usePlayback>;
type PlaybackStatus = 'playing' | 'paused' | 'ended';

/** Advances `timeSec` on the UI thread. With reduced motion, the flight waits for a tap on Play. */
export function usePlayback(durationSec: number) {
  const { keepScreenAwake } = useServices();
  const timeSec = useSharedValue(0);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isScrubbing, setIsScrubbing] = useState(false);
  // Setting `timeSec` cancels its animation, so each seek must start a new one.
  const [seekCount, setSeekCount] = useState(0);
  const [speed, setSpeed] = useState(1);
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const hasEnded = useTimeSelector(timeSec, (currentSec) => {
    'worklet';
    return currentSec >= durationSec;
  });
  const isRunning = !isPaused && !isScrubbing && isForeground && isFocused;

  useEffect(() => {
    if (!isRunning) return undefined;
    scheduleOnUI(() => {
      'worklet';
      const duration = ((durationSec - timeSec.get()) * SECOND_MS) / speed;
      timeSec.set(
        withTiming(durationSec, {
          duration,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    });
    return () => cancelAnimation(timeSec);
  }, [durationSec, isRunning, seekCount, speed, timeSec]);

  useEffect(
    () => (isRunning && !hasEnded ? keepScreenAwake() : undefined),
    [hasEnded, isRunning, keepScreenAwake],
  );

  function seekTo(targetSec: number) {
    timeSec.set(targetSec);
    setIsScrubbing(false);
    setSeekCount((count) => count + 1);
  }

  function togglePlayback() {
    if (hasEnded) seekTo(0);
    setIsPaused(!hasEnded && !isPaused);
  }

  const unfinishedStatus = isPaused ? 'paused' : 'playing';
  const status: PlaybackStatus = hasEnded ? 'ended' : unfinishedStatus;
  return {
    timeSec,
    status,
    /** Stays true at the end, so that the last sentence is not cut off. */
    isRunning,
    speed,
    seekTo,
    togglePlayback,
    /** Holds the playback until the next `seekTo`. */
    startScrubbing: () => setIsScrubbing(true),
    selectNextSpeed: () => setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length]!),
  };
}
