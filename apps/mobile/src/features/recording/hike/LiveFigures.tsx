import { UNKNOWN_VALUE } from '@hiking/domain/format';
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
import { useHikeLayout } from './use-hike-layout';

function formatOptional(value: number | null | undefined, format: (value: number) => string) {
  return typeof value === 'number' ? format(value) : UNKNOWN_VALUE;
}

interface FigureProps {
  locationStatus: LocationStatus;
}

/** True while recording, when no fix has been accepted recently. */
function useIsGpsLost(): boolean {
  const { status, track } = useRecorderState();
  return !useIsFixCurrent(track.lastAcceptedPoint) && status === 'recording';
}

/** The figures that show while the sheet is collapsed. */
export function MainFigures({ locationStatus }: FigureProps) {
  const isMinimal = useHikeLayout() === 'minimal';
  const isGpsLost = useIsGpsLost();

  if (isMinimal) {
    return (
      <>
        <StatRow>
          <Distance size="medium" />
          <ElapsedTime />
        </StatRow>
        {isGpsLost && <GpsTag {...locationStatus} />}
      </>
    );
  }
  return (
    <>
      <Row gap="sm" align="flex-start">
        <Distance size="large" />
        <Column flex={1} gap="xs" align="flex-end">
          <StatusTags locationStatus={locationStatus} hasGpsTag />
        </Column>
      </Row>
      <StatRow>
        <ElapsedTime />
        <SpeedAndAltitude />
      </StatRow>
    </>
  );
}

export function SecondaryFigures({ locationStatus }: FigureProps) {
  const { t } = useTranslation('recording');
  const { formatElevation, formatTimer } = useFormatter();
  const { stats } = useRecorderState().track;
  const isMinimal = useHikeLayout() === 'minimal';
  const isGpsLost = useIsGpsLost();

  return (
    <>
      {isMinimal && (
        <Row gap="sm" canWrap>
          <StatusTags locationStatus={locationStatus} hasGpsTag={!isGpsLost} />
        </Row>
      )}
      <StatRow>
        {isMinimal && <SpeedAndAltitude />}
        <Stat label={t('figures.movingTime')} value={formatTimer(stats.movingSec)} />
        <Stat label={t('figures.gain')} value={formatElevation(stats.elevGainM)} />
        <Stat label={t('figures.highest')} value={formatOptional(stats.maxAltM, formatElevation)} />
      </StatRow>
    </>
  );
}

function Distance({ size }: { size: 'medium' | 'large' }) {
  const { t } = useTranslation('recording');
  const { formatLongDistance } = useFormatter();
  const { distanceM } = useRecorderState().track.stats;
  return <Stat size={size} label={t('figures.distance')} value={formatLongDistance(distanceM)} />;
}

function SpeedAndAltitude() {
  const { t } = useTranslation('recording');
  const { formatElevation, formatSpeed } = useFormatter();
  const { status, track } = useRecorderState();
  const hasSpeed = useIsFixCurrent(track.lastAcceptedPoint) && status === 'recording';
  const speedMps = hasSpeed ? track.lastAcceptedPoint?.speedMps : null;

  return (
    <>
      <Stat label={t('figures.speed')} value={formatOptional(speedMps, formatSpeed)} />
      <Stat label={t('figures.altitude')} value={formatOptional(track.altM, formatElevation)} />
    </>
  );
}

function StatusTags({ locationStatus, hasGpsTag }: FigureProps & { hasGpsTag: boolean }) {
  return (
    <>
      {hasGpsTag && <GpsTag {...locationStatus} />}
      {locationStatus.fix && <DaylightTag position={locationStatus.fix} />}
      <ModeTag />
    </>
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
