import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography, type ColorName } from '../theme';
import { Text } from './Text';

const VARIANT_BY_SIZE = {
  small: 'numeralSmall',
  medium: 'numeral',
  large: 'numeralLarge',
} as const;
const MIN_UNIT_FONT_SIZE = 12;
const MAX_UNIT_FONT_SIZE = 24;

/** Captures the text after a number, so that `split` returns the units at odd indexes. */
export const UNIT_PATTERN = /([^\d.,:°+\-−–—±]+)/;

interface QuantityProps {
  /** A formatted value, such as "2 h 10 min". Its units are drawn at half size. */
  value: string;
  size?: keyof typeof VARIANT_BY_SIZE;
  /** Replaces both default text colors, for use on a colored surface. */
  color?: ColorName;
}

export function Quantity({ value, size = 'medium', color }: QuantityProps) {
  const variant = VARIANT_BY_SIZE[size];
  const halfFontSize = typography[variant].fontSize / 2;
  const fontSize = Math.min(Math.max(halfFontSize, MIN_UNIT_FONT_SIZE), MAX_UNIT_FONT_SIZE);

  return (
    <Text variant={variant} color={color} isTabular numberOfLines={1}>
      {value.split(UNIT_PATTERN).map((part, partIndex) =>
        partIndex % 2 === 0 ? (
          part
        ) : (
          <Text
            key={partIndex}
            variant={variant}
            weight="semiBold"
            color={color ?? 'textSecondary'}
            style={[styles.unit, { fontSize }]}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

/** A figure above its label. Its accessible name is "<label>: <value>". */
export function Stat({ label, ...quantityProps }: QuantityProps & { label: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${quantityProps.value}`}
      style={styles.stat}
    >
      <Quantity {...quantityProps} />
      <Text variant="label" color={quantityProps.color ?? 'textSecondary'}>
        {label}
      </Text>
    </View>
  );
}

/** Spreads Stats over the width, and wraps them when they do not fit. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { justifyContent: 'space-between' },
  unit: { letterSpacing: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.md },
});
