import type { SunTimes } from '@hiking/domain/sun';
import type { DayForecast } from '@hiking/domain/weather';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { Icon, Row, spacing, Text, type IconComponent } from '../../ui';
import { POI_ICONS } from '../map/poi-icons';

interface DayDetailsProps {
  sunTimes: SunTimes;
  day: DayForecast | undefined;
  /** Null where the catalog has no points of interest. Undefined omits shelters. */
  shelterCount?: number | null;
}

export function DayDetails({ sunTimes, day, shelterCount }: DayDetailsProps) {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();

  function describeShelters(count: number | null): string {
    if (count === null) return t('sheltersUnknown');
    return count === 0 ? t('noShelters') : t('shelters', { count });
  }

  return (
    <Row canWrap style={styles.details}>
      {sunTimes.isPolarDay && <Detail icon={Sun} text={t('polarDay')} />}
      {sunTimes.isPolarNight && <Detail icon={Moon} text={t('polarNight')} />}
      {day && (
        <Detail
          icon={Wind}
          text={t('wind', { speed: formatter.formatWindSpeed(day.maxWindMps) })}
        />
      )}
      {shelterCount !== undefined && (
        <Detail icon={POI_ICONS.shelter} text={describeShelters(shelterCount)} />
      )}
    </Row>
  );
}

function Detail({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon icon={icon} size={16} color="textSecondary" />
      <Text variant="label" color="textSecondary" style={styles.shrinkable}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.lg, rowGap: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
