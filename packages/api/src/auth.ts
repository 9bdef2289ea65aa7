import * as v from 'valibot';
import { createTextSchema, languageSchema, timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';
import { userSchema, userSettingsSchema } from './users';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MIN = 10;
export const MAX_DEVICE_NAME_LENGTH = 100;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail(),
  // rfcEmail accepts a domain without a dot, which is always a typing error here.
  v.regex(/\.[^.@]+$/),
);

const signInCodeSchema = v.pipe(v.string(), v.trim(), v.digits(), v.length(SIGN_IN_CODE_LENGTH));

export const deviceNameSchema = createTextSchema(0, MAX_DEVICE_NAME_LENGTH);

export const sessionSchema = v.object({ sessionToken: v.string(), user: userSchema });
export type Session = v.InferOutput<typeof sessionSchema>;

/** Errors: rateLimited (with retryAfterSec), unavailable (the SMTP server refused). */
export const requestSignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/email-codes',
  summary: 'Send a sign-in code by e-mail',
  isPublic: true,
  body: v.object({ email: emailSchema, lang: languageSchema }),
  response: v.object({ resendAfterSec: v.number() }),
});

/** Errors: signInCodeInvalid (try again), signInCodeExpired (request a new code), rateLimited. */
export const verifySignInCodeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/email-sessions',
  summary: 'Exchange a sign-in code for a session, creating the account on first use',
  isPublic: true,
  body: v.object({
    email: emailSchema,
    code: signInCodeSchema,
    deviceName: v.optional(deviceNameSchema),
    ...userSettingsSchema.entries,
  }),
  response: sessionSchema,
});

export const signOutEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/auth/session',
  summary: 'Revoke the current session',
});

/** Earlier tokens of the session stay valid, so a lost response signs nobody out. */
export const renewSessionEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/session/renewals',
  summary: 'Extend the current session and get a token with the new expiry',
  response: v.object({ sessionToken: v.string() }),
});

const listedSessionSchema = v.object({
  id: uuidSchema,
  deviceName: v.string(),
  /** The app renews its session once on each day that it is used. */
  renewedAt: timeMsSchema,
  isCurrent: v.boolean(),
});

export type ListedSession = v.InferOutput<typeof listedSessionSchema>;

export const listSessionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/auth/sessions',
  summary: 'List the sessions of the signed-in user, the current one first',
  response: v.object({ sessions: v.array(listedSessionSchema) }),
});

export const revokeSessionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/auth/sessions/:sessionId',
  summary: 'Revoke one session of the signed-in user',
  params: v.object({ sessionId: uuidSchema }),
});
