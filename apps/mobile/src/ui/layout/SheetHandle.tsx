import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', paddingVertical: spacing.sm },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));
