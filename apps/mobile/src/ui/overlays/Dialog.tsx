import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Column, Row } from '../layout/Stack';
import { createThemedStyles, radii, spacing, TRANSITION_DURATION_MS } from '../theme';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  /** The main action is last. Actions that do not fit on one line stack, with it on top. */
  actions: readonly ButtonProps[];
  onClose: () => void;
}

export function Dialog({ isOpen, title, message, children, actions, onClose }: DialogProps) {
  const styles = useStyles();

  if (!isOpen) return null;
  return (
    <ModalLayer label={title} justify="center" onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={styles.panel}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
          </Column>
          {children}
          <Row gap="sm" style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} flex={1} style={styles.action} {...action} />
            ))}
          </Row>
        </ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  actions: { flexWrap: 'wrap-reverse', marginTop: spacing.xs },
  action: { minWidth: '45%' },
}));
