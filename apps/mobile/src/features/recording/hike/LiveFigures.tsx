import Leaf from 'lucide-react-native/icons/leaf';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Column, Row, Stat, StatRow, Tag } from '../../../ui';
import type { LocationStatus } from '../../location/use-current-position';
import { useElapsedSec, useRecorderState } from '../use-recorder';
import { DaylightTag, GpsTag, useIsFixCurrent } from './ConditionTags';

const UNKNOWN_VALUE = '–';

function formatOptional(value: number | null | undefined, format: (value: number) => string) {
  return typeof value === 'number' ? format(value) : UNKNOWN_VALUE;
}

export function MainFigures({ locationStatus }: { locationStatus: LocationStatus }) {
  const { t } = useTranslation('recording');
  const { formatElevation, formatLongDistance, formatSpeed } = useFormatter();
  const { status, track } = useRecorderState();
  const { fix } = locationStatus;
  const hasSpeed = useIsFixCurrent(fix) && status === 'recording';
  const speedMps = hasSpeed ? track.lastAcceptedPoint?.speedMps : null;

  return (
    <>
      <Row gap="sm" align="flex-start">
        <Stat
          size="large"
          label={t('figures.distance')}
          value={formatLongDistance(track.stats.distanceM)}
        />
        <Column flex={1} gap="xs" align="flex-end">
          <GpsTag {...locationStatus} />
          {fix && <DaylightTag position={fix} />}
          <ModeTag />
        </Column>
      </Row>
      <StatRow>
        <ElapsedTime />
        <Stat label={t('figures.speed')} value={formatOptional(speedMps, formatSpeed)} />
        <Stat label={t('figures.altitude')} value={formatOptional(track.altM, formatElevation)} />
      </StatRow>
    </>
  );
}

export function SecondaryFigures() {
  const { t } = useTranslation('recording');
  const { formatElevation, formatTimer } = useFormatter();
  const { stats } = useRecorderState().track;

  return (
    <StatRow>
      <Stat label={t('figures.movingTime')} value={formatTimer(stats.movingSec)} />
      <Stat label={t('figures.gain')} value={formatElevation(stats.elevGainM)} />
      <Stat label={t('figures.highest')} value={formatOptional(stats.maxAltM, formatElevation)} />
    </StatRow>
  );
}

function ElapsedTime() {
  const { t } = useTranslation('recording');
  const { formatTimer } = useFormatter();
  return <Stat label={t('figures.time')} value={formatTimer(useElapsedSec())} />;
}

function ModeTag() {
  const { t } = useTranslation('recording');
  const { status } = useRecorderState();
  const { isEnabled: isBatterySaving } = useStore(useAccountRuntime().hike.batterySaver.store);

  if (status !== 'recording') return <Tag icon={Pause} tone="warning" label={t('status.paused')} />;
  return isBatterySaving && <Tag icon={Leaf} tone="success" label={t('batterySaver.title')} />;
}
