import type { LatLon } from '@hiking/domain/geo';
import { MAX_SUMMIT_ACCURACY_M } from '@hiking/domain/summit';
import { computeSunTimes } from '@hiking/domain/sun';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { getTimeZone } from '@hiking/domain/time-zone';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Moon from 'lucide-react-native/icons/moon';
import Satellite from 'lucide-react-native/icons/satellite';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Tag, useCurrentTimeMs } from '../../../ui';
import type { LocationStatus } from '../../location/use-current-position';

const MAX_FIX_AGE_MS = 30 * SECOND_MS;
const FIX_AGE_REFRESH_MS = 5 * SECOND_MS;

/** With less daylight than this, the tag shows minutes and becomes a warning. */
const SHORT_DAYLIGHT_MS = HOUR_MS;

export function useIsFixCurrent(fix: { t: number | null } | null): boolean {
  const nowMs = useCurrentTimeMs(FIX_AGE_REFRESH_MS);
  return nowMs - (fix?.t ?? -Infinity) <= MAX_FIX_AGE_MS;
}

export function GpsTag({ fix, errorCode }: LocationStatus) {
  const { t } = useTranslation('recording');
  const { formatDistance } = useFormatter();
  const isFixCurrent = useIsFixCurrent(fix);

  if (errorCode === 'permissionDenied' || errorCode === 'providerDisabled') {
    return <Tag icon={LocateOff} tone="danger" label={t('gps.off')} />;
  }
  if (fix === null || !isFixCurrent)
    return <Tag icon={Satellite} tone="warning" label={t('gps.searching')} />;
  const accuracy = formatDistance(fix.accM);
  if (fix.accM > MAX_SUMMIT_ACCURACY_M)
    return <Tag icon={Satellite} tone="warning" label={t('gps.weak', { accuracy })} />;
  return <Tag icon={Satellite} label={t('gps.accuracy', { accuracy })} />;
}

/** Rounds the position to about 1 km and the time to a minute, so that most fixes reuse a result. */
function useSunTimes(position: LatLon, nowMs: number) {
  const lat = Number(position.lat.toFixed(2));
  const lon = Number(position.lon.toFixed(2));
  const minuteMs = nowMs - (nowMs % MINUTE_MS);
  return useMemo(
    () => ({ ...computeSunTimes({ lat, lon }, minuteMs), timeZone: getTimeZone({ lat, lon }) }),
    [lat, lon, minuteMs],
  );
}

/** Renders nothing on a day without a sunset. */
export function DaylightTag({ position }: { position: LatLon }) {
  const { t } = useTranslation('recording');
  const { formatDuration, formatTime } = useFormatter();
  const nowMs = useCurrentTimeMs(MINUTE_MS);
  const { sunrise, sunset, timeZone } = useSunTimes(position, nowMs);

  if (sunrise !== null && nowMs < sunrise) {
    return (
      <Tag icon={Sunrise} label={t('daylight.sunrise', { time: formatTime(sunrise, timeZone) })} />
    );
  }
  if (sunset === null) return null;
  if (nowMs >= sunset) return <Tag icon={Moon} tone="warning" label={t('daylight.dark')} />;

  const remainingMs = sunset - nowMs;
  const isShort = remainingMs < SHORT_DAYLIGHT_MS;
  const shownMs = isShort ? remainingMs : remainingMs - (remainingMs % HOUR_MS);
  const label = t('daylight.remaining', { duration: formatDuration(shownMs / SECOND_MS) });
  return <Tag icon={Sunset} tone={isShort ? 'warning' : 'neutral'} label={label} />;
}
