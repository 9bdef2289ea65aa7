import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardInsetView } from '../layout/KeyboardInsetView';
import { createThemedStyles, spacing, TRANSITION_DURATION_MS } from '../theme';
import { Portal } from './Portal';

interface ModalLayerProps {
  children: ReactNode;
  /** The accessible name of the dialog. */
  label: string;
  justify: 'center' | 'flex-end';
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
}

/** The backdrop and the dismissal behavior that dialogs and modal sheets share. */
export function ModalLayer({ children, label, justify, onClose }: ModalLayerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Otherwise a field behind the layer keeps the focus. This runs before `children` mount.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // The newest listener runs first, so subscribing once keeps stacked layers in order.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, styles.layer]}
      >
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={styles.backdrop}
          />
        </Animated.View>
        <KeyboardInsetView
          style={[styles.content, { justifyContent: justify, paddingTop: insets.top + spacing.sm }]}
        >
          {children}
        </KeyboardInsetView>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { overflow: 'hidden' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
