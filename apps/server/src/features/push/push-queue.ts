import type { UserSettings } from '@hiking/api/users';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { defineJob, enqueueJob } from '../../jobs/job';
import type { PushContent } from './push-sender';
import * as repository from './repository';

export const MAX_PUSH_ATTEMPTS = 4;
// These keep a payload below the 4 KB limit of FCM and APNs.
const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 240;

/** Sends one notification to all of its phones in parallel. A retry skips those that have it. */
export const sendPushesJob = defineJob({
  name: 'sendPushes',
  runner: 'urgent',
  maxAttempts: MAX_PUSH_ATTEMPTS,
  payloadSchema: v.object({ pushIds: v.array(v.string()) }),
});

export interface PushRequest extends Omit<PushContent, 'title' | 'body'> {
  userIds: readonly string[];
  createText(recipient: UserSettings): { title: string; body: string };
}

/** Also replaces unpaired surrogates, which jsonb refuses. */
function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text.replace(/\p{Surrogate}/gu, '\uFFFD')];
  return codePoints.slice(0, maxLength).join('') + (codePoints.length > maxLength ? '…' : '');
}

/** Sends a push to each signed-in phone of `userIds`, if and only if `transaction` commits. */
export async function enqueuePush(
  transaction: Database,
  { userIds, createText, ...options }: PushRequest,
): Promise<void> {
  if (userIds.length === 0) return;
  const recipients = await repository.listRecipients(transaction, userIds);
  if (recipients.length === 0) return;

  // Otherwise the retry of an SOS could replace the notification of its withdrawal.
  if (options.collapseKey !== undefined) {
    const sessionIds = recipients.map(({ sessionId }) => sessionId);
    await repository.deleteReplacedPushes(transaction, sessionIds, options.collapseKey);
  }

  const pushes = recipients.map(({ sessionId, ...settings }) => {
    const text = createText(settings);
    const title = truncateText(text.title, MAX_TITLE_LENGTH);
    const body = truncateText(text.body, MAX_BODY_LENGTH);
    return { sessionId, content: { ...options, title, body } };
  });
  const pushIds = await repository.insertPendingPushes(transaction, pushes);
  await enqueueJob(
    transaction,
    sendPushesJob,
    { pushIds },
    { hasPriority: options.category === 'sos' },
  );
}
