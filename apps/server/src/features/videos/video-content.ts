import { createHash } from 'node:crypto';
import type { Language, UnitSystem } from '@hiking/domain/locale';
import { getWalkingDurationSec, type HikeRecord } from '@hiking/domain/record';

/** Incrementing it marks every stored video as outdated. */
const VIDEO_DESIGN_VERSION = 2;

export type VideoContent = ReturnType<typeof getVideoContent>;

/** Returns what a video shows besides the track, which never changes. */
export function getVideoContent(record: HikeRecord, user: { lang: Language; units: UnitSystem }) {
  const { title, startedAt, timeZone, distanceM, elevGainM, summitIds } = record;
  return {
    language: user.lang,
    units: user.units,
    title,
    startedAt,
    timeZone,
    distanceM,
    walkingSec: getWalkingDurationSec(record),
    elevGainM: record.maxAltM === null ? null : elevGainM,
    summitIds,
  };
}

export function hashVideoContent(content: VideoContent): string {
  return createHash('sha256')
    .update(JSON.stringify([VIDEO_DESIGN_VERSION, content]))
    .digest('base64url');
}
