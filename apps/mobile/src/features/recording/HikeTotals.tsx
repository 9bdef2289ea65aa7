import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { Stat, StatRow, useHasLargeText } from '../../ui';
import { useElapsedSec, useRecorderState } from './use-recorder';

/** The main figures of the hike in progress, at the size of a dialog. */
export function HikeTotals() {
  const { t } = useTranslation('recording');
  const { formatElevation, formatLongDistance, formatTimer } = useFormatter();
  const { stats } = useRecorderState().track;
  const elapsedSec = useElapsedSec();
  const hasLargeText = useHasLargeText();

  return (
    <StatRow>
      <Stat
        size="small"
        label={t('figures.distance')}
        value={formatLongDistance(stats.distanceM)}
      />
      <Stat size="small" label={t('figures.time')} value={formatTimer(elapsedSec)} />
      {!hasLargeText && (
        <Stat size="small" label={t('figures.gain')} value={formatElevation(stats.elevGainM)} />
      )}
    </StatRow>
  );
}
