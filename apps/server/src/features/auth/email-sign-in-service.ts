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
import { applyCurrentEntitlement } from '../users/entitlement';
import { findOrInsertUser } from '../users/repository';
import { buildDeletionEmail } from './deletion-email';
import type { Email, EmailSender } from './email-sender';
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

const BUILD_EMAIL_BY_PURPOSE = { signIn: buildSignInEmail, deletion: buildDeletionEmail };

/** A code is accepted only for the purpose that its e-mail states. */
type CodePurpose = keyof typeof BUILD_EMAIL_BY_PURPOSE;

interface EmailSignInDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  emailSender: EmailSender;
  attemptLimiter: AttemptLimiter;
  sessions: SessionService;
}

interface CodeSubmission {
  email: string;
  code: string;
}

interface SignInRequest extends CodeSubmission, UserSettings {
  deviceName?: string;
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
  function hashCode(purpose: CodePurpose, email: string, code: string): Buffer {
    return createHmac('sha256', hashKey).update(`${purpose}:${email}:${code}`).digest();
  }

  async function sendLimitedEmail(message: Email): Promise<void> {
    const { to: email } = message;
    for (const limit of CODE_LIMITS_PER_EMAIL) await attemptLimiter.consumeAttempt(limit, email);
    try {
      await emailSender.sendEmail(message);
    } catch (error) {
      logger.error({ err: error }, 'code e-mail failed');
      for (const limit of CODE_LIMITS_PER_EMAIL) await attemptLimiter.refundAttempt(limit, email);
      throw new ApiError('unavailable', 'The SMTP server did not accept the code e-mail');
    }
  }

  async function consumeCode(
    purpose: CodePurpose,
    { email, code }: CodeSubmission,
    clientAddress: string,
  ): Promise<void> {
    await attemptLimiter.consumeAttempt(addressLimit, clientAddress);
    const attemptCount = await repository.incrementAttemptCount(database, email, clock.getTimeMs());
    if (attemptCount === undefined || attemptCount > MAX_ATTEMPTS_PER_CODE) {
      throw new ApiError('signInCodeExpired', 'The code is expired, used or out of attempts');
    }
    if (!(await repository.deleteMatchingCode(database, email, hashCode(purpose, email, code)))) {
      throw new ApiError('signInCodeInvalid', 'The code does not match');
    }
    // A used code is not abuse, so it does not delay signing in on another phone.
    for (const limit of CODE_LIMITS_PER_EMAIL) await attemptLimiter.refundAttempt(limit, email);
  }

  return {
    consumeCode,

    async requestCode(
      purpose: CodePurpose,
      { email, lang }: { email: string; lang: Language },
      clientAddress: string,
    ) {
      await attemptLimiter.consumeAttempt(addressLimit, clientAddress);
      const code = generateCode();
      // Sending first keeps the previous code valid when the SMTP server fails.
      await sendLimitedEmail(BUILD_EMAIL_BY_PURPOSE[purpose](email, code, lang));
      const expiresAt = clock.getTimeMs() + SIGN_IN_CODE_TTL_MIN * MINUTE_MS;
      await repository.upsertCode(database, email, hashCode(purpose, email, code), expiresAt);
      return { resendAfterSec: RESEND_DELAY_SEC };
    },

    async signIn(request: SignInRequest, clientAddress: string): Promise<Session> {
      const { email, code, deviceName, ...settings } = request;
      await consumeCode('signIn', { email, code }, clientAddress);
      const user = await findOrInsertUser(database, email, settings, clock.getTimeMs());
      return {
        sessionToken: await sessions.createSession(user.id, deviceName),
        user: applyCurrentEntitlement(user, clock.getTimeMs()),
      };
    },

    deleteExpiredCodes: () => repository.deleteExpiredCodes(database, clock.getTimeMs()),
  };
}
