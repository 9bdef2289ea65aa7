import { useState } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The first is about 1.3 pixels a point on a phone; the texture has no finer detail. */
const PIXEL_BUDGETS = [560_000, 280_000, 140_000, 70_000];
const SLOW_FRAME_MS = 42;
/** Exceeds the slow frames that compiling the shader and uploading its textures cause. */
const MAX_SLOW_FRAME_COUNT = 8;

/** Returns the pixel count for the terrain shader, and halves it while consecutive frames are slow. */
export function usePixelBudget(timeSec: SharedValue<number>): number {
  const [budgetIndex, setBudgetIndex] = useState(0);
  const previousTimeSec = useSharedValue(0);
  const slowFrameCount = useSharedValue(0);
  const nextBudgetIndex = Math.min(budgetIndex + 1, PIXEL_BUDGETS.length - 1);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const isMoving = timeSec.get() !== previousTimeSec.get();
    const isSlow = isMoving && (timeSincePreviousFrame ?? 0) > SLOW_FRAME_MS;
    previousTimeSec.set(timeSec.get());
    slowFrameCount.set(isSlow ? slowFrameCount.get() + 1 : 0);
    if (slowFrameCount.get() < MAX_SLOW_FRAME_COUNT) return;
    slowFrameCount.set(0);
    scheduleOnRN(setBudgetIndex, nextBudgetIndex);
  });

  return PIXEL_BUDGETS[budgetIndex]!;
}
