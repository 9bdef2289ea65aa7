import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text } from '../../ui';

/** Text that lies on a photo or on the camera image. */
export function OverlayPill({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Text variant="control" color="onImageOverlay" align="center">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.imageOverlay,
  },
}));
