import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ListGroup, spacing, Text } from '../../ui';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text role="heading" variant="control" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <ListGroup>{children}</ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginLeft: spacing.xs },
});
