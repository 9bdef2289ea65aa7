import type { SunTimes } from '@hiking/domain/sun';
import type { DayForecast } from '@hiking/domain/weather';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { Icon, Row, spacing, Text, type ColorName, type IconComponent } from '../../ui';
import { POI_ICONS } from '../map/poi-icons';

// Beaufort force 7, at which walking against the wind becomes difficult.
const STRONG_WIND_MPS = 13.9;

interface DayDetailsProps {
  sunTimes: SunTimes;
  day: DayForecast | undefined;
  /** Null where the catalog has no points of interest. Undefined omits shelters. */
  shelterCount?: number | null;
}

export function DayDetails({ sunTimes, day, shelterCount }: DayDetailsProps) {
  const { t } = useTranslation('weather');

  function describeShelters(count: number | null): string {
    if (count === null) return t('sheltersUnknown');
    return count === 0 ? t('noShelters') : t('shelters', { count });
  }

  return (
    <Row canWrap style={styles.details}>
      {sunTimes.isPolarDay && <Detail icon={Sun} text={t('polarDay')} />}
      {sunTimes.isPolarNight && <Detail icon={Moon} text={t('polarNight')} />}
      {day && <WindDetail speedMps={day.maxWindMps} />}
      {shelterCount !== undefined && (
        <Detail icon={POI_ICONS.shelter} text={describeShelters(shelterCount)} />
      )}
    </Row>
  );
}

function WindDetail({ speedMps }: { speedMps: number }) {
  const { t } = useTranslation('weather');
  const speed = useFormatter().formatWindSpeed(speedMps);
  if (speedMps < STRONG_WIND_MPS) return <Detail icon={Wind} text={t('wind', { speed })} />;
  return <Detail icon={Wind} text={t('strongWind', { speed })} color="danger" />;
}

interface DetailProps {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

function Detail({ icon, text, color = 'textSecondary' }: DetailProps) {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.shrinkable}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: spacing.lg, rowGap: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
