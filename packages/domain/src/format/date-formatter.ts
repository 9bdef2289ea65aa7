import type { Language, UnitSystem } from '../locale';
import { resolveTimeZone } from '../time-zone';

const LOCALE_BY_LANGUAGE: Record<Language, string> = { en: 'en-GB', ko: 'ko-KR', ja: 'ja-JP' };

/** `timeZone` is an IANA name and defaults to the zone of the device. */
type FormatFunction = (timeMs: number, timeZone?: string) => string;

/** English with imperial units uses the date order and the 12-hour clock of the United States. */
export function createDateFormatter(language: Language, units: UnitSystem) {
  const isAmerican = language === 'en' && units === 'imperial';
  const locale = isAmerican ? 'en-US' : LOCALE_BY_LANGUAGE[language];

  function createFormatFunction(options: Intl.DateTimeFormatOptions): FormatFunction {
    const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

    return (timeMs, timeZone) => {
      // The zone of the device can change while the app runs, so its format is not cached.
      if (timeZone === undefined) return new Intl.DateTimeFormat(locale, options).format(timeMs);

      const format =
        formatsByTimeZone.get(timeZone) ??
        new Intl.DateTimeFormat(locale, { ...options, timeZone: resolveTimeZone(timeZone) });
      formatsByTimeZone.set(timeZone, format);
      return format.format(timeMs);
    };
  }

  const formatDate = createFormatFunction({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatTime = createFormatFunction(
    isAmerican
      ? { hour: 'numeric', minute: '2-digit' }
      : { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  );
  const separator = language === 'en' ? ', ' : ' ';
  const formatDateTime: FormatFunction = (timeMs, timeZone) =>
    formatDate(timeMs, timeZone) + separator + formatTime(timeMs, timeZone);

  return {
    /** "17:48" */
    formatTime,
    /** "Sat 17 Oct" */
    formatDate,
    /** "Sat 17 Oct, 07:27" */
    formatDateTime,
    /** "17 Oct 2026" */
    formatFullDate: createFormatFunction({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** "October 2026" */
    formatMonth: createFormatFunction({ month: 'long', year: 'numeric' }),
    /** "Sat" */
    formatWeekday: createFormatFunction({ weekday: 'short' }),
  };
}
