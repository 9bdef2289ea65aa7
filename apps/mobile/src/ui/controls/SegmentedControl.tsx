import { View } from 'react-native';
import { Text } from '../content/Text';
import { useHasLargeText } from '../layout/use-has-large-text';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const widthStyle = useHasLargeText() ? styles.labelWidth : styles.equalWidth;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, widthStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="control" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radii.sheet, backgroundColor: colors.surfaceMuted },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  touchTarget: { minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
