import type { Meetup } from '@hiking/api/meetups';
import { getUtcOffsetMin } from '@hiking/domain/time-zone';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useCatalogText } from '../catalog/use-catalog-text';

/** Returns formatters of a meetup in the user's language. Times are those at the mountain. */
export function useMeetupText() {
  const { t } = useTranslation('meetups');
  const { formatDateTime, formatFullDate } = useFormatter();
  const { formatName } = useCatalogText();

  return {
    formatTitle: ({ title, mountain }: Meetup) => title || formatName(mountain),
    formatHost: ({ hostId, hostName }: Meetup) => (hostId === null ? t('formerHost') : hostName),
    formatStart: ({ date, timeZone, phase }: Meetup) =>
      phase === 'past' ? formatFullDate(date, timeZone) : formatDateTime(date, timeZone),
    formatAttendance: ({ participantCount, capacity, phase }: Meetup) =>
      phase === 'past' || phase === 'canceled'
        ? t('hikerCount', { count: participantCount })
        : t('attendance', { participantCount, capacity }),

    /** Returns null when the device's clock shows the same time as one at the mountain. */
    formatTimeZoneNote(timeMs: number, timeZone: string): string | null {
      const deviceOffsetMin = -new Date(timeMs).getTimezoneOffset();
      return getUtcOffsetMin(timeMs, timeZone) === deviceOffsetMin
        ? null
        : t('localTime', { timeZone });
    },
  };
}
