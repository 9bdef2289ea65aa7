import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../controls/Button';
import { spacing } from '../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the end of the row, such as a count. */
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
