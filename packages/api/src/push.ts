import * as v from 'valibot';
import { uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

/** What a tap on a notification opens. */
export const pushLinkSchema = v.object({
  type: v.picklist(['crew', 'crewAlert', 'crewChat', 'meetup', 'meetupComments']),
  id: uuidSchema,
});

/** The Android notification channel. On iOS, `sos` is time-sensitive. */
export type PushCategory = 'sos' | 'updates';

const pushTokenSchema = v.variant('provider', [
  v.object({
    provider: v.literal('fcm'),
    token: v.pipe(v.string(), v.regex(/^[\x21-\x7e]{1,1024}$/)),
  }),
  v.object({
    provider: v.literal('apns'),
    token: v.pipe(v.string(), v.regex(/^[\da-f]{16,512}$/i), v.toLowerCase()),
  }),
]);

export type PushLink = v.InferOutput<typeof pushLinkSchema>;
export type PushToken = v.InferOutput<typeof pushTokenSchema>;

export const registerPushTokenEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/push-token',
  summary: "Receive the user's pushes on this phone until the session ends",
  body: pushTokenSchema,
});
