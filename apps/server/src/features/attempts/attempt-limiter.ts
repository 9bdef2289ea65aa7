import { createHash } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import { SECOND_MS, type Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import * as repository from './repository';

export interface AttemptLimit {
  name: string;
  maxAttempts: number;
  /** The window starts at the first attempt. */
  windowMs: number;
}

export type AttemptLimiter = ReturnType<typeof createAttemptLimiter>;

function createCounterKey(limit: AttemptLimit, subject: string): string {
  return `${limit.name}:${createHash('sha256').update(subject).digest('base64url')}`;
}

/**
 * Counts attempts per subject (a user id, e-mail or client address) across all instances. To limit
 * only failures, consume before the attempt and refund after a success; counting afterwards would
 * let concurrent attempts exceed the limit.
 */
export function createAttemptLimiter({ database, clock }: { database: Database; clock: Clock }) {
  return {
    /** Throws rateLimited when `subject` has no attempt left. */
    async consumeAttempt(limit: AttemptLimit, subject: string): Promise<void> {
      const nowMs = clock.getTimeMs();
      const key = createCounterKey(limit, subject);
      const counter = await repository.incrementCounter(database, key, nowMs, limit.windowMs);
      if (counter.attemptCount > limit.maxAttempts) {
        throw new ApiError('rateLimited', `${limit.name} exceeds ${limit.maxAttempts} attempts`, {
          retryAfterSec: Math.ceil((counter.expiresAt - nowMs) / SECOND_MS),
        });
      }
    },

    refundAttempt(limit: AttemptLimit, subject: string): Promise<void> {
      const key = createCounterKey(limit, subject);
      return repository.decrementCounter(database, key, limit.maxAttempts);
    },

    deleteExpiredCounters: () => repository.deleteExpiredCounters(database, clock.getTimeMs()),
  };
}
