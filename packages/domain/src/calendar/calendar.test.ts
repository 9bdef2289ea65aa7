import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { writeCalendarFile } from '.';

function writeFile(overrides = {}) {
  const event = {
    uid: 'event-1',
    revision: 2,
    startMs: Date.parse('2026-10-24T07:30+09:00'),
    timeZone: 'Asia/Seoul',
    durationMin: 250,
    summary: '북한산 산행',
    description: 'Bring water',
    location: '탐방지원센터',
    position: { lat: 37.6587, lon: 126.978 },
  };
  return writeCalendarFile({ ...event, ...overrides }, Date.parse('2026-10-17T00:00Z'));
}

function parseEvent(file) {
  return new ICAL.Event(new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent('vevent'));
}

const texts = fc.string({
  unit: fc.constantFrom('산', '山', 'a', 'n', ' ', ',', ';', ':', '\\', '\n', '"', '🥾'),
  maxLength: 200,
  size: 'max',
});

test('writes the event in the local time of its zone', () => {
  expect(writeFile().split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Hiking Map GPS//Meetups//EN',
    'BEGIN:VTIMEZONE',
    'TZID:Asia/Seoul',
    'BEGIN:STANDARD',
    'DTSTART:19700101T000000',
    'TZOFFSETFROM:+0900',
    'TZOFFSETTO:+0900',
    'END:STANDARD',
    'END:VTIMEZONE',
    'BEGIN:VEVENT',
    'UID:event-1',
    'SEQUENCE:2',
    'DTSTAMP:20261017T000000Z',
    'DTSTART;TZID=Asia/Seoul:20261024T073000',
    'DURATION:PT250M',
    'SUMMARY:북한산 산행',
    'DESCRIPTION:Bring water',
    'LOCATION:탐방지원센터',
    'GEO:37.658700;126.978000',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

test.each([
  ['Europe/Zurich', '2026-10-24T07:30+02:00'],
  ['Europe/Zurich', '2026-10-25T07:30+01:00'],
  ['America/St_Johns', '2027-01-09T07:30-03:30'],
])('preserves the instant in %s at %s', (timeZone, time) => {
  const file = writeFile({ timeZone, startMs: Date.parse(time) });

  expect(parseEvent(file).startDate.toUnixTime() * 1000).toBe(Date.parse(time));
});

test('escapes separators and line breaks', () => {
  expect(writeFile({ summary: '물, 김밥; a\\b\r\nEND:VEVENT' })).toContain(
    String.raw`SUMMARY:물\, 김밥\; a\\b\nEND:VEVENT`,
  );
});

test('removes control characters', () => {
  expect(writeFile({ summary: 'a\u0007b\u007f' })).toContain('SUMMARY:ab\r\n');
});

test('folds lines at 75 octets', () => {
  const property = fc.property(texts, (description) => {
    const byteCounts = writeFile({ description })
      .split('\r\n')
      .map((line) => Buffer.byteLength(line));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
  });
  fc.assert(property, { seed: 1 });
});

test('preserves text through UTF-8 encoding and parsing', () => {
  const property = fc.property(texts, (description) => {
    const file = Buffer.from(writeFile({ description })).toString();

    expect(parseEvent(file).description).toBe(description);
  });
  fc.assert(property, { seed: 1 });
});
