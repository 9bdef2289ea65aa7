import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type Action,
} from '../../../ui';

/** A pill on the picture of Record summary. */
export function HeroButton({ icon, label, onPress }: Required<Action>) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} onPress={() => onPress()}>
      <Icon icon={icon} size={16} color="onImageOverlay" />
      <Text variant="control" color="onImageOverlay">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
