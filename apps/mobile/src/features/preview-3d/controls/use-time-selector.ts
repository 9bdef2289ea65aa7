import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Runs the worklet `selectValue` on the UI thread, and renders only when its result changes. */
export function useTimeSelector<Value extends number | boolean>(
  timeSec: SharedValue<number>,
  selectValue: (timeSec: number) => Value,
): Value {
  const [value, setValue] = useState(() => selectValue(0));
  useAnimatedReaction(
    () => selectValue(timeSec.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setValue, current);
    },
  );
  return value;
}
