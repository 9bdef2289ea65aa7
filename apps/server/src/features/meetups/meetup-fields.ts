import { ApiError } from '@hiking/api/errors';
import type { MeetupInput } from '@hiking/api/meetups';
import { computeMeetupEndMs, resolveLocalDateTime } from '@hiking/domain/meetup';
import { getTimeZone } from '@hiking/domain/time-zone';
import type { Database } from '../../database/database';
import { findMountain, findTrail } from '../catalog/repository';
import type { MeetupFields } from './tables';

/** Throws invalidRequest for an unknown mountain, and for a trail of another mountain. */
export async function resolveFields(database: Database, input: MeetupInput): Promise<MeetupFields> {
  const { localStart, meetingPosition, ...copiedFields } = input;
  const { mountainId, trailId } = input;
  const mountain = await findMountain(database, mountainId);
  if (mountain === undefined) {
    throw new ApiError('invalidRequest', `mountainId ${mountainId} is not in the catalog`);
  }
  if (trailId !== null && (await findTrail(database, trailId))?.mountainId !== mountainId) {
    throw new ApiError('invalidRequest', `trailId ${trailId} is not on mountain ${mountainId}`);
  }

  const timeZone = getTimeZone(mountain);
  const date = resolveLocalDateTime(localStart, timeZone);
  return {
    ...copiedFields,
    lat: mountain.lat,
    lon: mountain.lon,
    date,
    timeZone,
    endsAt: computeMeetupEndMs({ date, timeZone }),
    meetingLat: meetingPosition?.lat ?? null,
    meetingLon: meetingPosition?.lon ?? null,
  };
}
