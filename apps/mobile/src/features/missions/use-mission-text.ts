import type { MissionStatus } from '@hiking/api/missions';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';

export function useMissionText() {
  const { t } = useTranslation('missions');
  const { formatDistance, formatLongDistance, formatNumber, units } = useFormatter();

  function formatTarget({ series, target }: MissionStatus): string {
    if (series !== 'distance') return formatNumber(target);
    return units === 'metric' ? formatLongDistance(target, 0) : formatDistance(target);
  }

  function formatValue({ series }: MissionStatus, value: number): string {
    if (series !== 'distance') return formatNumber(value);
    return value === 0 ? formatLongDistance(0, 0) : formatDistance(value);
  }

  return {
    formatTarget,

    /** "Peak collector · Gold" */
    formatName: ({ series, tier }: MissionStatus) =>
      t('badgeName', { series: t(`series.${series}.title`), tier: t(`tiers.${tier}`) }),

    /** "Reach 5 different summits" */
    formatGoal: (mission: MissionStatus) =>
      mission.series === 'distance'
        ? t('series.distance.goal', { distance: formatTarget(mission) })
        : t(`series.${mission.series}.goal`, { count: mission.target }),

    /** "32.4 km / 50 km" */
    formatProgress: (mission: MissionStatus) =>
      `${formatValue(mission, mission.value)} / ${formatTarget(mission)}`,

    /** "17.6 km to go" */
    formatRemainder: (mission: MissionStatus) =>
      t(`series.${mission.series}.remainder`, {
        amount: formatValue(mission, mission.target - mission.value),
      }),
  };
}
