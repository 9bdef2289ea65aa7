import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_CREW_NAME_LENGTH } from '@hiking/api/crews';
import { ApiError } from '@hiking/api/errors';
import type { MeetupInput } from '@hiking/api/meetups';
import { findStartProblem, type LocalDateTime } from '@hiking/domain/meetup';
import { HOUR_MS } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { AttemptLimit } from '../attempts/attempt-limiter';
import { findMountain } from '../catalog/repository';
import { findCrew } from '../crews/crew-repository';
import { getUser } from '../users/repository';
import type { MeetupDependencies } from './dependencies';
import {
  changeMeetup,
  checkActive,
  checkHost,
  listParticipantIds,
  listRequesterIds,
  type MeetupState,
} from './meetup-access';
import { resolveFields } from './meetup-fields';
import { formatTitle, notifyHikers } from './meetup-pushes';
import * as repository from './meetup-repository';
import type { MeetupFields, MeetupUserKey } from './tables';

const MEETUP_SAVE_LIMIT: AttemptLimit = {
  name: 'meetupSaves',
  maxAttempts: 30,
  windowMs: HOUR_MS,
};

function listRecipientIds(meetup: MeetupState): string[] {
  return listRequesterIds(meetup, ['pending', 'approved']);
}

/** The meetup must be locked. */
export async function markMeetupCanceled(
  transaction: Database,
  meetup: MeetupState,
): Promise<void> {
  await repository.updateMeetup(transaction, meetup.id, { isCanceled: true });
  await notifyHikers(transaction, meetup, 'canceled', listRecipientIds(meetup));
}

/** What a host does with a meetup. */
export class HostingService {
  constructor(private readonly dependencies: MeetupDependencies) {}

  /** Creates or edits. A repeat changes nothing and sends no push. */
  async saveMeetup(host: MeetupUserKey, input: MeetupInput): Promise<void> {
    const { attemptLimiter, database, messages, moderation } = this.dependencies;
    const { meetupId, userId } = host;
    await attemptLimiter.consumeAttempt(MEETUP_SAVE_LIMIT, userId);
    await moderation.checkPost(userId, [input.title, input.description, input.meetingPoint]);
    const fields = await resolveFields(database, input);

    const isCreated = await database.transaction().execute(async (transaction) => {
      const meetup = { id: meetupId, hostId: userId, ...fields };
      if (!(await repository.insertMeetup(transaction, meetup))) return false;
      this.checkStart(input.localStart, fields.timeZone);
      await messages.createThread(transaction, meetupId, 'meetup');
      return true;
    });
    if (!isCreated) await this.editMeetup(host, fields, input.localStart);
  }

  cancelMeetup({ meetupId, userId }: MeetupUserKey): Promise<void> {
    return changeMeetup(this.dependencies, meetupId, async (transaction, meetup) => {
      checkHost(meetup, userId);
      if (meetup.isCanceled) return;
      checkActive(meetup);
      await markMeetupCanceled(transaction, meetup);
    });
  }

  /** Holds the meetup's lock, so that a hiker who is approved meanwhile is invited too. */
  startCrew({ meetupId, userId }: MeetupUserKey): Promise<void> {
    return changeMeetup(this.dependencies, meetupId, async (transaction, meetup) => {
      checkHost(meetup, userId);
      checkActive(meetup);
      if (meetup.crewId !== null && (await findCrew(transaction, meetup.crewId))?.active) return;
      if (meetup.phase !== 'today') {
        throw new ApiError(
          'conflict',
          `Meetup ${meetupId} has phase ${meetup.phase}; expected today`,
        );
      }

      const { lang } = await getUser(transaction, userId);
      const mountain = await findMountain(transaction, meetup.mountainId);
      const leader = { crewId: randomUUID(), userId };
      await this.dependencies.crews.lifecycle.insertCrew(transaction, leader, {
        name: formatTitle(meetup, mountain, lang).slice(0, MAX_CREW_NAME_LENGTH),
        trailId: meetup.trailId,
        invitedUserIds: listRequesterIds(meetup, ['approved']),
      });
      await repository.updateMeetup(transaction, meetupId, { crewId: leader.crewId });
    });
  }

  private editMeetup(
    { meetupId, userId }: MeetupUserKey,
    fields: MeetupFields,
    localStart: LocalDateTime,
  ): Promise<void> {
    return changeMeetup(this.dependencies, meetupId, async (transaction, meetup) => {
      checkHost(meetup, userId);
      checkActive(meetup);
      const editedMeetup = { ...meetup, ...fields };
      if (isDeepStrictEqual(editedMeetup, meetup)) return;

      const isRescheduled = fields.date !== meetup.date;
      if (isRescheduled) this.checkStart(localStart, fields.timeZone);
      const participantCount = listParticipantIds(meetup).length;
      if (fields.capacity < participantCount) {
        throw new ApiError(
          'meetupFull',
          `capacity ${fields.capacity} is below participantCount ${participantCount}`,
        );
      }
      await repository.replaceFields(transaction, meetupId, fields);
      const change = isRescheduled ? 'rescheduled' : 'edited';
      await notifyHikers(transaction, editedMeetup, change, listRecipientIds(meetup));
    });
  }

  private checkStart(localStart: LocalDateTime, timeZone: string): void {
    const problem = findStartProblem(localStart, timeZone, this.dependencies.clock.getTimeMs());
    if (problem !== null) {
      throw new ApiError('invalidRequest', `localStart ${localStart} in ${timeZone} is ${problem}`);
    }
  }
}
