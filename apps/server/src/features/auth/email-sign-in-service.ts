import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MIN, type Session } from '@hiking/api/auth';
import { ApiError } from '@hiking/api/errors';
import type { UserSettings } from '@hiking/api/users';
import type { Language } from '@hiking/domain/locale';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from '@hiking/domain/time';
import type { Config } from '../../config';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import { deriveKey } from '../../signing';
import type { AttemptLimit, AttemptLimiter } from '../attempts/attempt-limiter';
import { findOrInsertUser } from '../users/repository';
import type { EmailSender } from './email-sender';
import type { SessionService } from './session-service';
import * as repository from './sign-in-code-repository';
import { buildSignInEmail } from './sign-in-email';

const MAX_ATTEMPTS_PER_CODE = 5;
const RESEND_DELAY_SEC = 30;

const CODE_LIMITS_PER_EMAIL: AttemptLimit[] = [
  { name: 'signInCodeResend', maxAttempts: 1, windowMs: RESEND_DELAY_SEC * SECOND_MS },
  { name: 'signInCodesPerHour', maxAttempts: 5, windowMs: HOUR_MS },
  { name: 'signInCodesPerDay', maxAttempts: 10, windowMs: DAY_MS },
];

interface EmailSignInDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  emailSender: EmailSender;
  attemptLimiter: AttemptLimiter;
  sessions: SessionService;
}

interface CodeSubmission extends UserSettings {
  email: string;
  code: string;
}

export type EmailSignInService = ReturnType<typeof createEmailSignInService>;

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function createEmailSignInService(dependencies: EmailSignInDependencies) {
  const { config, database, clock, logger, emailSender, attemptLimiter, sessions } = dependencies;
  const hashKey = deriveKey(config.secretKey, 'signInCode');
  const addressLimit: AttemptLimit = {
    name: 'signInPerAddress',
    maxAttempts: config.maxAddressAttemptsPerHour,
    windowMs: HOUR_MS,
  };

  // The hash is keyed because an unkeyed hash of 6 digits is reversed by enumeration.
  function hashCode(email: string, code: string): Buffer {
    return createHmac('sha256', hashKey).update(`${email}:${code}`).digest();
  }

  async function sendCode(email: string, code: string, language: Language): Promise<void> {
    for (const limit of CODE_LIMITS_PER_EMAIL) await attemptLimiter.consumeAttempt(limit, email);
    try {
      await emailSender.sendEmail(buildSignInEmail(email, code, language));
    } catch (error) {
      logger.error({ err: error }, 'sign-in e-mail failed');
      for (const limit of CODE_LIMITS_PER_EMAIL) await attemptLimiter.refundAttempt(limit, email);
      throw new ApiError('unavailable', 'The SMTP server did not accept the sign-in e-mail');
    }
  }

  async function consumeCode(email: string, code: string): Promise<void> {
    const attemptCount = await repository.incrementAttemptCount(database, email, clock.getTimeMs());
    if (attemptCount === undefined || attemptCount > MAX_ATTEMPTS_PER_CODE) {
      throw new ApiError('signInCodeExpired', 'The code is expired, used or out of attempts');
    }
    if (!(await repository.deleteMatchingCode(database, email, hashCode(email, code)))) {
      throw new ApiError('signInCodeInvalid', 'The code does not match');
    }
    // A used code is not abuse, so it does not delay signing in on another phone.
    for (const limit of CODE_LIMITS_PER_EMAIL) await attemptLimiter.refundAttempt(limit, email);
  }

  return {
    async requestCode(email: string, language: Language, clientAddress: string) {
      await attemptLimiter.consumeAttempt(addressLimit, clientAddress);
      const code = generateCode();
      // Sending first keeps the previous code valid when the SMTP server fails.
      await sendCode(email, code, language);
      const expiresAt = clock.getTimeMs() + SIGN_IN_CODE_TTL_MIN * MINUTE_MS;
      await repository.upsertCode(database, email, hashCode(email, code), expiresAt);
      return { resendAfterSec: RESEND_DELAY_SEC };
    },

    async verifyCode(submission: CodeSubmission, clientAddress: string): Promise<Session> {
      const { email, code, ...settings } = submission;
      await attemptLimiter.consumeAttempt(addressLimit, clientAddress);
      await consumeCode(email, code);
      const user = await findOrInsertUser(database, email, settings, clock.getTimeMs());
      return { sessionToken: await sessions.createSession(user.id), user };
    },

    deleteExpiredCodes: () => repository.deleteExpiredCodes(database, clock.getTimeMs()),
  };
}
