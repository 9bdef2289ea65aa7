import type { Meetup } from '@hiking/api/meetups';
import { writeCalendarFile } from '@hiking/domain/calendar';
import { formatDecimalDegrees } from '@hiking/domain/rescue';
import { estimateTotalDurationMin } from '@hiking/domain/suggestion';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useServices } from '../../../platform/services-context';
import { useOverlays } from '../../../ui';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { useMeetupText } from '../use-meetup-text';

/** The length of the calendar event of a meetup without a trail. */
const DEFAULT_DURATION_MIN = 240;

function useFormatSchedule(): (meetup: Meetup) => string {
  const { t } = useTranslation('meetups');
  const { formatElevation, formatFullDate, formatTime, formatWeekday } = useFormatter();
  const { formatName, formatTrailFigures } = useCatalogText();
  const { formatHost } = useMeetupText();

  return (meetup) => {
    const { date, timeZone, mountain, trail, meetingPosition, description } = meetup;
    const day = `${formatFullDate(date, timeZone)} (${formatWeekday(date, timeZone)})`;
    const meetingPoint = joinDetails([
      meetup.meetingPoint,
      meetingPosition && formatDecimalDegrees(meetingPosition),
    ]);
    const lines = [
      t('schedule.when', {
        value: joinDetails([`${day} ${formatTime(date, timeZone)}`, timeZone]),
      }),
      t('schedule.mountain', {
        value: joinDetails([formatName(mountain), formatElevation(mountain.summitElevM)]),
      }),
      trail &&
        t('schedule.trail', { value: joinDetails([formatName(trail), formatTrailFigures(trail)]) }),
      meetingPoint && t('schedule.meetingPoint', { value: meetingPoint }),
      t('schedule.host', { value: formatHost(meetup) }),
      description && `\n${description}`,
    ];
    return lines.filter(Boolean).join('\n');
  };
}

/** Returns a function that offers the schedule as text and as a calendar file. Both work offline. */
export function useScheduleSharing(meetup: Meetup): () => void {
  const { t } = useTranslation('meetups');
  const { clock, fileSystem, shareSheet } = useServices();
  const { showActionSheet, showError } = useOverlays();
  const { formatName } = useCatalogText();
  const formatSchedule = useFormatSchedule();
  const title = useMeetupText().formatTitle(meetup);

  async function shareCalendarFile(): Promise<void> {
    const { id, revision, date, timeZone, mountain, trail, meetingPoint, meetingPosition } = meetup;
    const event = {
      uid: id,
      revision,
      startMs: date,
      timeZone,
      durationMin: trail ? estimateTotalDurationMin(trail) : DEFAULT_DURATION_MIN,
      summary: title,
      description: formatSchedule(meetup),
      location: joinDetails([meetingPoint, formatName(mountain)]),
      position: meetingPosition ?? trail?.trailhead ?? mountain,
    };
    const path = `${fileSystem.cacheDirectory}/calendar/meetup.ics`;
    await fileSystem.writeText(path, writeCalendarFile(event, clock.getTimeMs()));
    await shareSheet.shareFile({ path, contentType: 'text/calendar' });
  }

  const shareText = () => shareSheet.shareText(`${title}\n${formatSchedule(meetup)}`);

  return () =>
    showActionSheet({
      title: t('schedule.share'),
      actions: [
        {
          label: t('schedule.text'),
          icon: MessageSquareText,
          onPress: () => shareText().catch(showError),
        },
        {
          label: t('schedule.file'),
          description: t('schedule.fileDescription'),
          icon: CalendarPlus,
          onPress: () => shareCalendarFile().catch(showError),
        },
      ],
    });
}
