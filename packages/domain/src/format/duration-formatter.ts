import type { Language } from '../locale';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const JUST_NOW_THRESHOLD_MS = 10 * SECOND_MS;

/** Hermes has neither Intl.DurationFormat nor Intl.RelativeTimeFormat. */
const LABELS_BY_LANGUAGE = {
  en: { second: ' s', minute: ' min', hour: ' h', day: ' d', ago: ' ago', justNow: 'just now' },
  ko: { second: '초', minute: '분', hour: '시간', day: '일', ago: ' 전', justNow: '방금' },
  ja: { second: '秒', minute: '分', hour: '時間', day: '日', ago: '前', justNow: 'たった今' },
};

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createDurationFormatter(language: Language) {
  const labels = LABELS_BY_LANGUAGE[language];
  const separator = language === 'ja' ? '' : ' ';

  /** "45 min", "2 h" or "2 h 10 min", to the nearest minute */
  function formatDuration(durationSec: number): string {
    const totalMinutes = Math.round(Math.max(durationSec, 0) / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return `${minutes}${labels.minute}`;
    if (minutes === 0) return `${hours}${labels.hour}`;
    return `${hours}${labels.hour}${separator}${minutes}${labels.minute}`;
  }

  /** "2:14:08" */
  function formatTimer(durationSec: number): string {
    const totalSeconds = Math.floor(Math.max(durationSec, 0));
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    return `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(totalSeconds % 60)}`;
  }

  function formatAge(ageMs: number): string {
    if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)}${labels.second}`;
    if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)}${labels.minute}`;
    if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)}${labels.hour}`;
    return `${Math.floor(ageMs / DAY_MS)}${labels.day}`;
  }

  /** "20 s ago" or "3 h ago". A `timeMs` after `nowMs` is "just now", because clocks differ. */
  function formatRelativeTime(timeMs: number, nowMs: number): string {
    const ageMs = nowMs - timeMs;
    return ageMs < JUST_NOW_THRESHOLD_MS ? labels.justNow : `${formatAge(ageMs)}${labels.ago}`;
  }

  return { formatDuration, formatTimer, formatRelativeTime };
}
