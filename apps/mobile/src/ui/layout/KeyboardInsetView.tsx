import { useEffect, useState } from 'react';
import { Keyboard, Platform, View, type KeyboardEvent, type ViewProps } from 'react-native';

interface KeyboardInsetViewProps extends Omit<ViewProps, 'onLayout'> {
  /** The height at the bottom of the view that the keyboard may cover. */
  allowedOverlap?: number;
}

/**
 * Pads its content clear of the keyboard. Its parent must start at the top of the window.
 * KeyboardAvoidingView misses a keyboard that is already open when it mounts, as on Android when
 * one form leads to another.
 */
export function KeyboardInsetView({
  allowedOverlap = 0,
  style,
  ...viewProps
}: KeyboardInsetViewProps) {
  const keyboardTop = useKeyboardTop();
  const [viewBottom, setViewBottom] = useState(0);
  const overlap = keyboardTop === undefined ? 0 : viewBottom - keyboardTop;

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setViewBottom(layout.y + layout.height)}
      style={[style, { paddingBottom: Math.max(0, overlap - allowedOverlap) }]}
      {...viewProps}
    />
  );
}

/** Returns undefined while the keyboard is closed. */
function useKeyboardTop(): number | undefined {
  // iOS announces the keyboard again for each focused field, and its metrics lag behind a closing.
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Platform.OS === 'android' ? Keyboard.metrics()?.screenY : undefined,
  );

  useEffect(() => {
    function handleChange(event: KeyboardEvent, top: number | undefined) {
      Keyboard.scheduleLayoutAnimation(event);
      setKeyboardTop(top);
    }
    // Android has no event before the keyboard moves.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, (event) =>
        handleChange(event, event.endCoordinates.screenY),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, (event) => handleChange(event, undefined)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions", iOS can report a top of 0.
  return keyboardTop === 0 ? undefined : keyboardTop;
}
