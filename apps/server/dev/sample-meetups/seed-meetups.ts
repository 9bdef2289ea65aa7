import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hiking/domain/time';
import { getLocalDate } from '@hiking/domain/time-zone';
import type { Dependencies } from '../../src/dependencies';
import { listTrailSummaries } from '../../src/features/catalog/repository';
import { resolveFields } from '../../src/features/meetups/meetup-fields';
import { insertMeetup, replaceFields } from '../../src/features/meetups/meetup-repository';
import { upsertRequest } from '../../src/features/meetups/request-repository';
import type { Services } from '../../src/services';
import { findOrCreateSampleAccount } from '../sample-accounts';
import { drawSamplePhotos } from './sample-photos';
import { PAST_SAMPLE, UPCOMING_SAMPLES, type SampleMeetup } from './samples';

type SeedDependencies = Pick<Dependencies, 'clock' | 'database'> & { services: Services };

async function resolveSampleFields(
  { clock, database }: SeedDependencies,
  sample: SampleMeetup,
  mountainId: string,
) {
  const { title, description, meetingPoint, capacity } = sample;
  const trails = await listTrailSummaries(database, mountainId);
  const trail = trails.find(({ reachesSummit }) => reachesSummit);
  const date = getLocalDate(clock.getTimeMs() + sample.dayOffset * DAY_MS, 'UTC');
  return resolveFields(database, {
    title,
    description,
    meetingPoint,
    capacity,
    mountainId,
    trailId: trail?.id ?? null,
    meetingPosition: trail?.trailhead ?? null,
    localStart: `${date}T${sample.startTime}`,
  });
}

async function addMemories(
  { services }: SeedDependencies,
  threadId: string,
  userId: string,
): Promise<void> {
  const { albums, mediaStore, messages, moderation, photos } = services;
  await moderation.acceptTerms(userId);
  for (const jpeg of await drawSamplePhotos()) {
    const photoId = randomUUID();
    const media = { id: photoId, userId, contentType: 'image/jpeg', byteCount: jpeg.length };
    await mediaStore.storeMedia(media, [jpeg]);
    await photos.storePhoto(userId, photoId);
    await albums.addPhoto({ threadId, userId, photoId });
  }
  const text = 'Thanks for coming! Add your photos to the album.';
  await messages.postMessage({ id: randomUUID(), threadId, userId, text, photoId: null });
}

/** It writes through the repositories, because the services refuse a start in the past. */
async function seedMeetup(
  dependencies: SeedDependencies,
  sample: SampleMeetup,
  mountainId: string,
): Promise<void> {
  const { database, services } = dependencies;
  const { id: meetupId, hostNumber, hikerNumbers } = sample;
  const fields = await resolveSampleFields(dependencies, sample, mountainId);
  const host = await findOrCreateSampleAccount(dependencies, hostNumber);
  const hikers = await Promise.all(
    hikerNumbers.map((number) => findOrCreateSampleAccount(dependencies, number)),
  );

  const isCreated = await database.transaction().execute(async (transaction) => {
    if (!(await insertMeetup(transaction, { id: meetupId, hostId: host.id, ...fields }))) {
      return false;
    }
    await services.messages.createThread(transaction, meetupId, 'meetup');
    for (const { id } of hikers) {
      await upsertRequest(transaction, { meetupId, userId: id }, 'approved');
    }
    return true;
  });
  if (!isCreated) await replaceFields(database, meetupId, fields);
  else if (sample === PAST_SAMPLE) await addMemories(dependencies, meetupId, host.id);
}

/** Puts the samples on the mountains with the most trails. A repeat only renews their dates. */
export async function seedSampleMeetups(dependencies: SeedDependencies): Promise<void> {
  const samples = [...UPCOMING_SAMPLES, PAST_SAMPLE];
  const mountains = await dependencies.database
    .selectFrom('mountains')
    .select('id')
    .where('isRetired', '=', false)
    .orderBy('trailCount', 'desc')
    .orderBy('id')
    .limit(samples.length)
    .execute();
  for (const [sampleIndex, sample] of samples.entries()) {
    const mountain = mountains[sampleIndex % mountains.length];
    if (mountain) await seedMeetup(dependencies, sample, mountain.id);
  }
}
