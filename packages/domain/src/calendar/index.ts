import ICAL from 'ical.js';
import type { LatLon } from '../geo';
import { toLocalDateTime } from '../meetup';
import { getUtcOffsetMin } from '../time-zone';

const PRODUCT_ID = '-//Hiking Map GPS//Meetups//EN';
/** RFC 5545 allows 75 octets a line, and ical.js does not count the space of a continuation. */
const FOLD_LENGTH_OCTETS = 74;

interface CalendarEvent {
  uid: string;
  /** A calendar replaces its copy of `uid` with one that has a higher revision. */
  revision: number;
  startMs: number;
  timeZone: string;
  durationMin: number;
  summary: string;
  description: string;
  location: string;
  position: LatLon;
}

/** The TEXT type allows no control character but the tab and an escaped line feed. */
function removeControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/(?![\t\n])\p{Cc}/gu, '');
}

/** The event has one local time, so the offset at that time defines the zone sufficiently. */
function createTimeZoneComponent({ startMs, timeZone }: CalendarEvent) {
  const offset = ICAL.UtcOffset.fromSeconds(getUtcOffsetMin(startMs, timeZone) * 60).toString();
  const observance = [
    ['dtstart', {}, 'date-time', '1970-01-01T00:00:00'],
    ['tzoffsetfrom', {}, 'utc-offset', offset],
    ['tzoffsetto', {}, 'utc-offset', offset],
  ];
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], [['standard', observance, []]]];
}

function createEventComponent(event: CalendarEvent, nowMs: number) {
  const { startMs, timeZone, position } = event;
  const properties = [
    ['uid', {}, 'text', event.uid],
    ['sequence', {}, 'integer', event.revision],
    ['dtstamp', {}, 'date-time', ICAL.Time.fromJSDate(new Date(nowMs), true).toString()],
    ['dtstart', { tzid: timeZone }, 'date-time', `${toLocalDateTime(startMs, timeZone)}:00`],
    ['duration', {}, 'duration', `PT${event.durationMin}M`],
    ['summary', {}, 'text', removeControlCharacters(event.summary)],
    ['description', {}, 'text', removeControlCharacters(event.description)],
    ['location', {}, 'text', removeControlCharacters(event.location)],
    ['geo', {}, 'float', [position.lat.toFixed(6), position.lon.toFixed(6)]],
  ];
  return ['vevent', properties, []];
}

/** Returns an iCalendar (RFC 5545) file. The components above are in jCal (RFC 7265) form. */
export function writeCalendarFile(event: CalendarEvent, nowMs: number): string {
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', PRODUCT_ID],
  ];
  const components = [createTimeZoneComponent(event), createEventComponent(event, nowMs)];
  ICAL.foldLength = FOLD_LENGTH_OCTETS;
  return ICAL.stringify(['vcalendar', properties, components]);
}
