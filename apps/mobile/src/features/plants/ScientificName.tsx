import { Platform, StyleSheet } from 'react-native';
import { Text, type TextVariant } from '../../ui';

interface ScientificNameProps {
  name: string;
  variant?: TextVariant;
  numberOfLines?: number;
}

export function ScientificName({ name, ...textProps }: ScientificNameProps) {
  return (
    <Text color="textSecondary" style={styles.italic} {...textProps}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The app's typeface has no italic, and iOS does not synthesize one.
  italic: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
});
