import type { LatLon } from '@hiking/domain/geo';
import { getStartAdvice } from '@hiking/domain/sun';
import { MINUTE_MS } from '@hiking/domain/time';
import { getTimeZone } from '@hiking/domain/time-zone';
import Sunset from 'lucide-react-native/icons/sunset';
import { Trans, useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { Notice, Text, useCurrentTimeMs } from '../../ui';

interface StartByNoticeProps {
  position: LatLon;
  /** The whole hike, including the way back. */
  durationMin: number;
}

export function StartByNotice({ position, durationMin }: StartByNoticeProps) {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();
  const advice = getStartAdvice(position, durationMin, useCurrentTimeMs(MINUTE_MS));
  if (advice.kind === 'noSunset') return null;

  const time =
    'startBy' in advice ? formatter.formatTime(advice.startBy, getTimeZone(position)) : '';
  const message = (
    <Trans
      t={t}
      i18nKey={`startAdvice.${advice.kind}`}
      values={{ time }}
      components={{ bold: <Text variant="control" weight="bold" color="warning" /> }}
    />
  );
  return <Notice icon={Sunset} tone="warning" message={message} />;
}
