import type { Meetup } from '@hiking/api/meetups';
import { computeSunTimes } from '@hiking/domain/sun';
import { getLocalDate } from '@hiking/domain/time-zone';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import MountainIcon from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { ListGroup, ListRow, Text } from '../../../ui';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { useForecast } from '../../weather/use-forecast';
import { useMeetupText } from '../use-meetup-text';

/** Renders nothing until the forecast reaches the meetup's day. */
function ForecastLine({ meetup: { date, mountain, timeZone } }: { meetup: Meetup }) {
  const { t } = useTranslation(['meetups', 'weather']);
  const { formatTemperature } = useFormatter();
  const { forecast } = useForecast({ mountainId: mountain.id });
  const day = forecast?.days.find((candidate) => candidate.date === getLocalDate(date, timeZone));

  if (!forecast || !day) return null;
  return (
    <Text variant="label" color="textSecondary">
      {t(forecast.isSample ? 'detail.sampleForecast' : 'detail.forecast', {
        sourceName: forecast.sourceName,
        condition: t(`weather:conditions.${day.condition}`),
        low: formatTemperature(day.minTemperatureC),
        high: formatTemperature(day.maxTemperatureC),
      })}
    </Text>
  );
}

/** The start time, the meeting point and the mountain. */
export function PlanCard({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const { formatElevation, formatTime } = useFormatter();
  const { formatName } = useCatalogText();
  const { formatStart, formatTimeZoneNote } = useMeetupText();
  const { id: meetupId, date, timeZone, mountain, meetingPoint, meetingPosition } = meetup;
  const { sunset } = computeSunTimes(mountain, date);
  const timeDetails = joinDetails([
    formatTimeZoneNote(date, timeZone),
    sunset !== null && t('detail.sunset', { time: formatTime(sunset, timeZone) }),
  ]);

  return (
    <ListGroup>
      <ListRow
        icon={CalendarDays}
        title={formatStart(meetup)}
        subtitle={timeDetails || undefined}
      />
      {(meetingPoint !== '' || meetingPosition !== null) && (
        <ListRow
          icon={MapPin}
          title={t('detail.meetingPoint')}
          subtitle={meetingPoint || undefined}
          onPress={
            meetingPosition ? () => navigation.navigate('MeetingPoint', { meetupId }) : undefined
          }
        />
      )}
      <ListRow
        icon={MountainIcon}
        title={joinDetails([formatName(mountain), formatElevation(mountain.summitElevM)])}
        onPress={() => navigation.navigate('MountainDetail', { mountainId: mountain.id })}
      >
        <ForecastLine meetup={meetup} />
      </ListRow>
    </ListGroup>
  );
}
