import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../time';
import {
  findStartProblem,
  getDefaultStart,
  getMeetupPhase,
  isLocalDateTime,
  resolveLocalDateTime,
  toLocalDateTime,
} from '.';

describe('resolveLocalDateTime', () => {
  test.each([
    ['Asia/Seoul', '2026-10-24T07:30', '+09:00'],
    ['Asia/Kathmandu', '2026-10-24T00:00', '+05:45'],
    ['Europe/Zurich', '2026-10-24T07:30', '+02:00'],
    ['Europe/Zurich', '2026-10-25T07:30', '+01:00'],
    ['America/Denver', '2027-03-14T03:00', '-06:00'],
    ['Pacific/Auckland', '2026-09-27T01:59', '+12:00'],
  ])('in %s, %s has offset %s', (timeZone, localDateTime, offset) => {
    expect(resolveLocalDateTime(localDateTime, timeZone)).toBe(Date.parse(localDateTime + offset));
  });

  test('returns the first occurrence of a repeated time', () => {
    expect(resolveLocalDateTime('2026-10-25T02:30', 'Europe/Zurich')).toBe(
      Date.parse('2026-10-25T02:30+02:00'),
    );
  });

  test('inverts toLocalDateTime around daylight saving changes', () => {
    const changes = fc.constantFrom(
      ['Europe/Zurich', '2026-10-25T01:00Z'],
      ['Europe/Zurich', '2027-03-28T01:00Z'],
      ['America/Santiago', '2026-09-06T04:00Z'],
      ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
    );
    const property = fc.property(
      changes,
      fc.integer({ min: -1800, max: 1800 }),
      ([timeZone, changeTime], offsetMin) => {
        const localDateTime = toLocalDateTime(
          Date.parse(changeTime) + offsetMin * MINUTE_MS,
          timeZone,
        );

        expect(toLocalDateTime(resolveLocalDateTime(localDateTime, timeZone), timeZone)).toBe(
          localDateTime,
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test.each([
  '2027-02-30T09:00',
  '2027-13-01T09:00',
  '2027-01-01T24:00',
  '2027-01-01',
  '0001-01-01T09:00',
  '',
])('isLocalDateTime refuses "%s"', (text) => {
  expect(isLocalDateTime(text)).toBe(false);
});

test.each([
  ['2026-10-17T02:01', null],
  ['2026-10-17T02:00', 'past'],
  ['2027-03-28T02:30', 'skipped'],
  ['2027-10-19T09:00', 'tooDistant'],
])('findStartProblem of %s in Zurich is %s', (localStart, expectedProblem) => {
  expect(findStartProblem(localStart, 'Europe/Zurich', Date.parse('2026-10-17T00:00Z'))).toBe(
    expectedProblem,
  );
});

describe('getMeetupPhase', () => {
  const buildMeetup = (localStart) => ({
    date: Date.parse(`${localStart}+09:00`),
    timeZone: 'Asia/Seoul',
    isCanceled: false,
  });

  test.each([
    ['2026-10-23T23:59', 'upcoming'],
    ['2026-10-24T00:00', 'today'],
    ['2026-10-24T23:59', 'today'],
    ['2026-10-25T00:00', 'past'],
  ])('at %s at the mountain, a meetup on 24 October is %s', (localTime, expectedPhase) => {
    expect(getMeetupPhase(buildMeetup('2026-10-24T09:00'), Date.parse(`${localTime}+09:00`))).toBe(
      expectedPhase,
    );
  });

  test('stays today after midnight for a late start', () => {
    const meetup = buildMeetup('2026-10-24T23:00');

    expect(getMeetupPhase(meetup, meetup.date + 8 * HOUR_MS)).toBe('today');
  });

  test('is today before midnight for an early start', () => {
    const meetup = buildMeetup('2026-10-24T01:00');

    expect(getMeetupPhase(meetup, meetup.date - 2 * HOUR_MS)).toBe('today');
  });
});

test.each([
  ['2026-10-16T14:00Z', '2026-10-17T09:00'],
  ['2026-10-16T15:00Z', '2026-10-24T09:00'],
])('getDefaultStart at %s in Seoul is %s', (time, expectedStart) => {
  expect(getDefaultStart(Date.parse(time), 'Asia/Seoul')).toBe(expectedStart);
});
