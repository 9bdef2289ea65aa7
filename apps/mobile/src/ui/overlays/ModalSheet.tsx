import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { ActionBar } from '../layout/ActionBar';
import { SheetHandle } from '../layout/SheetHandle';
import { createThemedStyles, radii, spacing, TRANSITION_DURATION_MS } from '../theme';
import { ModalLayer } from './ModalLayer';
import { OverlayScrollView } from './OverlayScrollView';

const CLOSE_DRAG_DISTANCE = 80;

interface ModalSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The content of the ActionBar. */
  footer?: ReactNode;
}

/** A sheet above the whole app, as high as its content. */
export function ModalSheet({ isOpen, ...panelProps }: ModalSheetProps) {
  if (!isOpen) return null;
  return (
    <ModalLayer label={panelProps.title} justify="flex-end" onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}

function SheetPanel({ title, onClose, children, footer }: Omit<ModalSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.value }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.value = Math.max(translationY, 0);
    },
    onDeactivate: () => {
      'worklet';
      if (dragOffset.value > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.value = withSpring(0);
    },
  });

  return (
    <Animated.View
      entering={SlideInDown.duration(TRANSITION_DURATION_MS)}
      exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
      style={styles.container}
    >
      <Animated.View style={[styles.panel, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHandle />
            <View style={styles.header}>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <OverlayScrollView
          backgroundColor="background"
          contentStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </OverlayScrollView>
        {footer && <ActionBar>{footer}</ActionBar>}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
