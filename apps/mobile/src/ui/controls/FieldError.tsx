import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/use-announcement';
import { spacing } from '../theme';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text role="alert" variant="label" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
