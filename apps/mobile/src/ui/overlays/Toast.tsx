import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../feedback/Notice';
import { useAnnouncement } from '../feedback/use-announcement';
import { sizes, spacing, TRANSITION_DURATION_MS } from '../theme';

const ICON_BY_TONE = { success: CircleCheck, danger: CircleAlert, surface: Info };

export interface ToastOptions {
  title?: string;
  message: string;
  tone?: keyof typeof ICON_BY_TONE;
}

/** Appears below the header, where neither the keyboard nor a sheet covers it. */
export function Toast({ title, message, tone = 'surface' }: ToastOptions) {
  const insets = useSafeAreaInsets();
  useAnnouncement(title === undefined ? message : `${title}. ${message}`);

  return (
    <Animated.View
      entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + sizes.header }]}
    >
      <Notice isFloating icon={ICON_BY_TONE[tone]} tone={tone} title={title} message={message} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});
