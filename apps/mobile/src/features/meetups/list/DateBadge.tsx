import type { Meetup } from '@hiking/api/meetups';
import { getLocalDateParts } from '@hiking/domain/time-zone';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { createThemedStyles, radii, spacing, Text } from '../../../ui';

/** A decorative calendar page with the weekday and the day of the month. */
export function DateBadge({ meetup: { date, timeZone } }: { meetup: Meetup }) {
  const { formatWeekday } = useFormatter();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" weight="bold" color="onBrand" align="center" style={styles.weekday}>
        {formatWeekday(date, timeZone).toUpperCase()}
      </Text>
      <Text variant="numeralSmall" align="center" isTabular style={styles.day}>
        {getLocalDateParts(date, timeZone).day}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 52,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  weekday: {
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.brand,
  },
  day: { paddingVertical: spacing.xs },
}));
