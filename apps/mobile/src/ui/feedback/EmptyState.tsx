import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { useHasLargeText } from '../layout/use-has-large-text';
import { spacing } from '../theme';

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
  // With large text, the illustration would move the actions out of view.
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.container}>
      {!hasLargeText && illustration}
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

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  textColumn: { maxWidth: 320, gap: spacing.sm },
  actions: { minWidth: 200, gap: spacing.xs, marginTop: spacing.xs },
});
