import type { ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Column, Row } from '../layout/Stack';
import { useHasLargeText } from '../layout/use-has-large-text';
import { createThemedStyles, radii, spacing, TRANSITION_DURATION_MS } from '../theme';
import { ModalLayer } from './ModalLayer';
import { OverlayScrollView } from './OverlayScrollView';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  /** The main action is last. Actions that do not fit on one line stack, with it on top. */
  actions: readonly ButtonProps[];
  onClose: () => void;
}

/** Long content scrolls, and `actions` stay visible below it. */
export function Dialog({ isOpen, title, message, children, actions, onClose }: DialogProps) {
  const styles = useStyles();
  const marginHorizontal = useHasLargeText() ? spacing.sm : spacing.xl;

  if (!isOpen) return null;
  return (
    <ModalLayer label={title} justify="center" onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={[styles.panel, { marginHorizontal }]}
      >
        <OverlayScrollView backgroundColor="surface" contentStyle={styles.content}>
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </Column>
          {children}
        </OverlayScrollView>
        <Row gap="sm" style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} flex={1} style={styles.action} {...action} />
          ))}
        </Row>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    marginBottom: spacing.xxl,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  actions: { flexWrap: 'wrap-reverse', marginTop: spacing.xs, paddingHorizontal: spacing.xl },
  action: { minWidth: '45%' },
}));
