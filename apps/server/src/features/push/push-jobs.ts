import * as v from 'valibot';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import { createJobHandler, defineJob, type JobHandler } from '../../jobs/job';
import { MAX_PUSH_ATTEMPTS, sendPushesJob } from './push-queue';
import { PUSH_TTL_SEC, type PushSender } from './push-sender';
import * as repository from './repository';

/** A push stays pending when the last attempt of its job is interrupted. */
export const deleteExpiredPushesJob = defineJob({
  name: 'deleteExpiredPushes',
  runner: 'standard',
  maxAttempts: 1,
  payloadSchema: v.object({}),
  cronSchedule: '23 * * * *',
});

type PushAttempt = Awaited<ReturnType<typeof repository.recordAttempts>>[number];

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
  async function attemptPush({
    provider,
    token,
    content,
    attemptCount,
  }: PushAttempt): Promise<'finished' | 'pending'> {
    if (provider === null || token === null) return 'finished';
    try {
      const result = await pushSender.sendPush({ provider, token, ...content });
      if (result === 'invalidToken') await repository.deleteToken(database, token);
      return 'finished';
    } catch (error) {
      const isLastAttempt = attemptCount >= MAX_PUSH_ATTEMPTS;
      logger[isLastAttempt ? 'error' : 'warn'](
        { err: error },
        `push attempt ${attemptCount} failed`,
      );
      return isLastAttempt ? 'finished' : 'pending';
    }
  }

  return [
    createJobHandler(sendPushesJob, async ({ pushIds }) => {
      const attempts = await repository.recordAttempts(database, pushIds);
      const states = await Promise.all(attempts.map(attemptPush));
      const finishedIds = attempts
        .filter((_, index) => states[index] === 'finished')
        .map(({ id }) => id);
      await repository.deletePendingPushes(database, finishedIds);
      const pendingCount = attempts.length - finishedIds.length;
      if (pendingCount > 0) throw new Error(`${pendingCount} of ${attempts.length} pushes failed`);
    }),

    createJobHandler(deleteExpiredPushesJob, () =>
      repository.deleteIdlePushes(database, PUSH_TTL_SEC),
    ),
  ];
}
