import { isParticipantRole, type Meetup } from '@hiking/api/meetups';
import { computeMeetupEndMs } from '@hiking/domain/meetup';
import type { AccountDatabase } from '../../database/account-database';
import { defineTable } from '../../database/table';

/** Copies of the user's own meetups, so that the meeting point opens without a signal. */
export const meetupsTable = defineTable<{ id: string; meetup: Meetup }>('meetups', {
  meetup: { type: 'json' },
});

/** Keeps the meetups in which the user participates. A failed write leaves the older copies. */
export function storeMeetups(database: AccountDatabase, meetups: readonly Meetup[]): Promise<void> {
  return database
    .write((transaction) => {
      for (const meetup of meetups) {
        if (isParticipantRole(meetup.role))
          transaction.upsertRow(meetupsTable, { id: meetup.id, meetup });
        else transaction.deleteRow(meetupsTable, meetup.id);
      }
    })
    .catch(() => undefined);
}

export function deleteStoredMeetup(database: AccountDatabase, meetupId: string): Promise<void> {
  return database.write((transaction) => transaction.deleteRow(meetupsTable, meetupId));
}

/** Filters and orders stored meetups as the server does for `scope`. */
export function selectStoredMeetups(
  meetups: readonly Meetup[],
  scope: 'mine' | 'past',
  nowMs: number,
): Meetup[] {
  const isPast = scope === 'past';
  const hasEnded = (meetup: Meetup) => computeMeetupEndMs(meetup) <= nowMs;
  return meetups
    .filter((meetup) => hasEnded(meetup) === isPast)
    .sort((first, second) => (isPast ? second.date - first.date : first.date - second.date));
}
