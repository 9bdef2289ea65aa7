import { act, renderHook } from '@testing-library/react-native';
import { makeMutable, useFrameCallback } from 'react-native-reanimated';
import { usePixelBudget } from './use-pixel-budget';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useFrameCallback: jest.fn(),
}));

const listSlowFrames = (frameCount) => Array(frameCount).fill(50);

async function getBudgetAfter(frameDurationsMs, { isPlaying = true } = {}) {
  const timeSec = makeMutable(0);
  const { result } = renderHook(() => usePixelBudget(timeSec));
  for (const timeSincePreviousFrame of frameDurationsMs) {
    if (isPlaying) timeSec.set(timeSec.get() + 1);
    const [handleFrame] = useFrameCallback.mock.lastCall;
    await act(async () => handleFrame({ timeSincePreviousFrame }));
  }
  return result.current;
}

test.each([
  [7, 560_000],
  [8, 280_000],
  [40, 70_000],
])('after %i slow frames the budget is %i pixels', async (frameCount, expectedBudget) => {
  expect(await getBudgetAfter(listSlowFrames(frameCount))).toBe(expectedBudget);
});

test('a fast frame resets the count of slow frames', async () => {
  expect(await getBudgetAfter([...listSlowFrames(7), 16, ...listSlowFrames(7)])).toBe(560_000);
});

test('slow frames do not count while the flight is paused', async () => {
  expect(await getBudgetAfter(listSlowFrames(8), { isPlaying: false })).toBe(560_000);
});
