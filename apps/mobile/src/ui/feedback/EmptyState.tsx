import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { VIGNETTE_HEIGHT } from '../illustrations/Vignette';
import { useHasLargeText } from '../layout/use-has-large-text';
import { useIsShortScreen } from '../layout/use-is-short-screen';
import { spacing } from '../theme';

const MIN_ILLUSTRATION_SCALE = 0.4;
/** With large text, no height is reserved. */
const RESERVED_ILLUSTRATION_HEIGHT = 0.6 * VIGNETTE_HEIGHT;

interface EmptyStateProps {
  /** Omit it where the state replaces only a section of a screen. */
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  // On a short screen, a full-size illustration would move the actions out of view.
  const isShortScreen = useIsShortScreen();

  return (
    <View style={styles.container}>
      {isShortScreen && illustration ? (
        <FittedIllustration>{illustration}</FittedIllustration>
      ) : (
        illustration
      )}
      <View style={styles.textColumn}>
        <Text role="heading" variant={illustration ? 'heading' : 'rowTitle'} align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

/** Scales `children` to the height that its siblings leave, and omits them when that is too small. */
function FittedIllustration({ children }: { children: ReactNode }) {
  const [scale, setScale] = useState(0);
  const minHeight = useHasLargeText() ? 0 : RESERVED_ILLUSTRATION_HEIGHT;
  return (
    <View
      onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.height / VIGNETTE_HEIGHT)}
      style={[styles.illustrationFrame, { minHeight }]}
    >
      {scale >= MIN_ILLUSTRATION_SCALE && (
        <View style={[styles.illustration, { transform: [{ scale }] }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  illustrationFrame: {
    flexGrow: 1,
    maxHeight: VIGNETTE_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -spacing.lg,
  },
  illustration: { position: 'absolute' },
  textColumn: { maxWidth: 320, gap: spacing.sm },
  actions: { minWidth: 200, gap: spacing.xs, marginTop: spacing.xs },
});
