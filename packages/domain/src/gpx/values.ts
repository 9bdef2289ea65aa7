const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d{1,3})\d*)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

const DECIMAL_COMMA_PATTERN = /^\s*-?\d+,\d+\s*$/;

const UTC_SECONDS_LENGTH = 'YYYY-MM-DDThh:mm:ssZ'.length;
const UTC_MILLISECONDS_LENGTH = 'YYYY-MM-DDThh:mm:ss.sssZ'.length;

const MAX_TIME_MS = Date.UTC(2200, 0, 1);

/** Returns null when `text` is missing, blank or not a finite number. */
export function parseDecimal(text: string | undefined): number | null {
  const value = Number(text);
  // Number converts blank text to 0.
  if (value === 0) return text?.trim() === '' ? null : 0;
  if (Number.isFinite(value)) return value;
  // Some exporters format numbers in the phone's locale. GPX has no digit grouping.
  return text !== undefined && DECIMAL_COMMA_PATTERN.test(text)
    ? parseDecimal(text.replace(',', '.'))
    : null;
}

/** Returns `text` in the only format that Date.parse must accept in every engine, or ''. */
function toEcmaScriptDateTime(text: string): string {
  const { length } = text;
  const hasUtcLength =
    length === UTC_SECONDS_LENGTH || (length === UTC_MILLISECONDS_LENGTH && text[19] === '.');
  if (hasUtcLength && text[10] === 'T' && text[length - 1] === 'Z') return text;

  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (match === null) return '';
  const [, date, time, seconds = ':00', fraction = '', offsetHours, offsetMinutes = '00'] = match;
  const zone = offsetHours === undefined ? 'Z' : `${offsetHours}:${offsetMinutes}`;
  return `${date}T${time}${seconds}.${fraction.padEnd(3, '0')}${zone}`;
}

/**
 * Returns Unix milliseconds. A time without a zone is UTC, as GPX defines it. Returns null for an
 * invalid time and for the placeholders that some apps write, such as the year 1.
 */
export function parseTime(text: string | undefined): number | null {
  if (text === undefined) return null;
  const timeMs = Date.parse(toEcmaScriptDateTime(text));
  return timeMs >= 0 && timeMs < MAX_TIME_MS ? timeMs : null;
}
