import type { Language } from '@hiking/domain/locale';
import { SECOND_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../jobs/job';
import { listBlockerIds } from '../moderation/repository';
import { enqueuePush, type PushRequest } from '../push/push-queue';
import { findMessage } from './repository';
import type { ThreadDirectory } from './thread-directory';
import { listReaderIds } from './thread-repository';

/** The time in which a phone that shows the thread reports the message as read. */
const PUSH_DELAY_MS = 3 * SECOND_MS;
const PHOTO_LABELS: Record<Language, string> = { en: 'Photo', ko: '사진', ja: '写真' };

const pushMessageJob = defineJob({
  name: 'pushMessage',
  runner: 'urgent',
  maxAttempts: 4,
  payloadSchema: v.object({ messageId: v.string() }),
});

export function scheduleMessagePush(transaction: Database, messageId: string): Promise<void> {
  return enqueueJob(transaction, pushMessageJob, { messageId }, { delayMs: PUSH_DELAY_MS });
}

/** Notifies the audience, except the author and those who have read the message or block them. */
export function createMessagePushHandler(database: Database, threads: ThreadDirectory): JobHandler {
  return createJobHandler(pushMessageJob, async ({ messageId }) => {
    const message = await findMessage(database, messageId);
    const audience = message && (await threads.findAudience(message.threadId));
    if (!audience || message.userId === null || message.isDeleted) return;

    const { threadId, userId, displayName, text, sequenceNumber } = message;
    const excludedUserIds = new Set([
      userId,
      ...(await listReaderIds(database, threadId, sequenceNumber)),
      ...(await listBlockerIds(database, userId)),
    ]);
    const request: PushRequest = {
      userIds: audience.userIds.filter((id) => !excludedUserIds.has(id)),
      category: 'updates',
      link: audience.link,
      collapseKey: `thread:${threadId}`,
      createText: ({ lang }) => ({
        title: audience.getTitle(lang),
        body: `${displayName}: ${text || PHOTO_LABELS[lang]}`,
      }),
    };
    await database.transaction().execute((transaction) => enqueuePush(transaction, request));
  });
}
