import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../jobs/job';
import { MAX_PUSH_ATTEMPTS, sendPushesJob } from './push-queue';
import type { PushSender } from './push-sender';
import * as repository from './repository';

/** Exceeds the request timeouts plus the longest backoff, which is 20 s. */
const STALLED_PUSH_IDLE_SEC = 45;

/** The jobs of a killed instance stay locked for 4 hours, so their pushes need a new job. */
export const recoverPushesJob = defineJob({
  name: 'recoverPushes',
  runner: 'urgent',
  maxAttempts: 1,
  payloadSchema: v.object({}),
  cronSchedule: '* * * * *',
});

interface PushJobDependencies {
  database: Database;
  pushSender: PushSender;
  logger: Logger;
}

export function createPushJobHandlers({
  database,
  pushSender,
  logger,
}: PushJobDependencies): JobHandler[] {
  async function attemptPush(pushId: string): Promise<'finished' | 'pending'> {
    const push = await repository.recordAttempt(database, pushId);
    const pushToken = push && (await repository.findToken(database, push.sessionId));
    if (push !== undefined && pushToken !== undefined) {
      try {
        const result = await pushSender.sendPush({ ...pushToken, ...push.content });
        if (result === 'invalidToken') await repository.deleteToken(database, pushToken.token);
      } catch (error) {
        const isLastAttempt = push.attemptCount >= MAX_PUSH_ATTEMPTS;
        logger[isLastAttempt ? 'error' : 'warn'](
          { err: error },
          `push attempt ${push.attemptCount} failed`,
        );
        if (!isLastAttempt) return 'pending';
      }
    }
    await repository.deletePendingPush(database, pushId);
    return 'finished';
  }

  return [
    createJobHandler(sendPushesJob, async ({ pushIds }) => {
      const states = await Promise.all(pushIds.map(attemptPush));
      const pendingCount = states.filter((state) => state === 'pending').length;
      if (pendingCount > 0) throw new Error(`${pendingCount} of ${pushIds.length} pushes failed`);
    }),

    createJobHandler(recoverPushesJob, async () => {
      for (const pushId of await repository.listIdlePushIds(database, STALLED_PUSH_IDLE_SEC)) {
        await enqueueJob(database, sendPushesJob, { pushIds: [pushId] }, { jobKey: pushId });
      }
    }),
  ];
}
