import * as v from 'valibot';
import { deviceNameSchema, sessionSchema } from './auth';
import { timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const MAX_PASSKEYS_PER_USER = 20;

const base64UrlSchema = v.pipe(v.string(), v.maxLength(16_384), v.regex(/^[\w-]+={0,2}$/));
// WebAuthn limits a credential id to 1,023 bytes.
const credentialIdSchema = v.pipe(base64UrlSchema, v.maxLength(1364));
const credentialTypeSchema = v.literal('public-key');

// The options and credentials are the parts of the WebAuthn JSON types that the app uses.
const creationOptionsSchema = v.object({
  challenge: v.string(),
  rp: v.object({ id: v.string(), name: v.string() }),
  user: v.object({ id: v.string(), name: v.string(), displayName: v.string() }),
  pubKeyCredParams: v.array(v.object({ type: credentialTypeSchema, alg: v.number() })),
  excludeCredentials: v.array(v.object({ type: credentialTypeSchema, id: v.string() })),
  authenticatorSelection: v.object({
    residentKey: v.literal('required'),
    requireResidentKey: v.literal(true),
    userVerification: v.literal('required'),
  }),
});

const requestOptionsSchema = v.object({
  challenge: v.string(),
  rpId: v.string(),
  userVerification: v.literal('required'),
});

const registrationSchema = v.object({
  id: credentialIdSchema,
  response: v.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});

const assertionSchema = v.object({
  id: credentialIdSchema,
  response: v.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});

const passkeySchema = v.object({
  id: uuidSchema,
  /** The phone that created the passkey. */
  deviceName: v.string(),
  createdAt: timeMsSchema,
  lastUsedAt: v.nullable(timeMsSchema),
});

export type PasskeyCreationOptions = v.InferOutput<typeof creationOptionsSchema>;
export type PasskeyRequestOptions = v.InferOutput<typeof requestOptionsSchema>;
export type PasskeyRegistration = v.InferOutput<typeof registrationSchema>;
export type PasskeyAssertion = v.InferOutput<typeof assertionSchema>;
export type Passkey = v.InferOutput<typeof passkeySchema>;

export const listPasskeysEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/passkeys',
  summary: 'List the passkeys of the signed-in user',
  response: v.object({ passkeys: v.array(passkeySchema) }),
});

export const startPasskeyRegistrationEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/passkeys/challenges',
  summary: 'Get a single-use challenge for creating a passkey',
  response: v.object({ challengeId: uuidSchema, options: creationOptionsSchema }),
});

/** Errors: passkeyInvalid, conflict (the account has MAX_PASSKEYS_PER_USER). */
export const registerPasskeyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/passkeys',
  summary: 'Add a passkey to the account',
  body: v.object({
    challengeId: uuidSchema,
    credential: registrationSchema,
    deviceName: deviceNameSchema,
  }),
});

export const deletePasskeyEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/passkeys/:passkeyId',
  summary: 'Remove a passkey from the account',
  params: v.object({ passkeyId: uuidSchema }),
});

export const startPasskeySignInEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/passkey-challenges',
  summary: 'Get a single-use challenge for signing in with a passkey',
  isPublic: true,
  response: v.object({ challengeId: uuidSchema, options: requestOptionsSchema }),
});

/** Errors: notFound (no account has the passkey), passkeyInvalid. */
export const signInWithPasskeyEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/auth/passkey-sessions',
  summary: 'Exchange a signed challenge for a session',
  isPublic: true,
  body: v.object({
    challengeId: uuidSchema,
    credential: assertionSchema,
    deviceName: deviceNameSchema,
  }),
  response: sessionSchema,
});
