import { View } from 'react-native';
import { createThemedStyles, radii } from '../theme';

export const SHEET_HANDLE_HEIGHT = 20;

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));
