import { UNKNOWN_VALUE } from '@hiking/domain/format';
import type { SunTimes } from '@hiking/domain/sun';
import type { DayForecast } from '@hiking/domain/weather';
import type { FireRisk } from '@hiking/domain/wildfire';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import {
  Column,
  Icon,
  Row,
  Text,
  useHasLargeText,
  type ColorName,
  type IconComponent,
} from '../../ui';

const COLOR_BY_FIRE_RISK: Partial<Record<FireRisk, ColorName>> = {
  moderate: 'warning',
  high: 'danger',
  veryHigh: 'danger',
};

interface SafetyFiguresProps {
  sunTimes: SunTimes;
  timeZone: string;
  /** Undefined without a forecast; the sun times need none. */
  day: DayForecast | undefined;
}

export function SafetyFigures({ sunTimes, timeZone, day }: SafetyFiguresProps) {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();

  function formatSunTime(timeMs: number | null): string {
    return timeMs === null ? t('noSunEvent') : formatter.formatTime(timeMs, timeZone);
  }

  return (
    <Row canWrap justify="space-between" gap="sm">
      <Figure icon={Sunrise} label={t('sunrise')} value={formatSunTime(sunTimes.sunrise)} />
      <Figure icon={Sunset} label={t('sunset')} value={formatSunTime(sunTimes.sunset)} />
      <Figure icon={Droplets} label={t('rain')} value={day && formatter.formatRain(day.rainMm)} />
      <Figure
        icon={Flame}
        label={t('fireRisk')}
        value={day && t(`fireRisks.${day.fireRisk}`)}
        color={day && COLOR_BY_FIRE_RISK[day.fireRisk]}
      />
    </Row>
  );
}

interface FigureProps {
  icon: IconComponent;
  label: string;
  value: string | undefined;
  color?: ColorName;
}

function Figure({ icon, label, value, color }: FigureProps) {
  const { t } = useTranslation('weather');
  const hasLargeText = useHasLargeText();
  return (
    <Column
      style={hasLargeText && styles.halfWidth}
      accessible
      role="group"
      aria-label={`${label}: ${value ?? t('unknown')}`}
    >
      <Row gap="xs">
        <Icon icon={icon} size={16} color={color ?? 'textSecondary'} />
        <Text variant="control" weight="bold" color={color}>
          {value ?? UNKNOWN_VALUE}
        </Text>
      </Row>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ halfWidth: { flexBasis: '40%', flexGrow: 1 } });
