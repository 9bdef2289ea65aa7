import * as v from 'valibot';
import { uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

/** What a tap on a notification opens. */
const pushLinkSchema = v.object({
  type: v.picklist(['crew', 'crewAlert', 'crewChat', 'meetup', 'meetupComments']),
  id: uuidSchema,
});

/** The custom fields of a push on both platforms. FCM allows only strings. */
export const pushDataSchema = v.object({
  title: v.string(),
  body: v.string(),
  /** The Android notification channel. On iOS, `sos` is time-sensitive. */
  category: v.picklist(['sos', 'updates']),
  linkType: pushLinkSchema.entries.type,
  linkId: pushLinkSchema.entries.id,
  /** A notification replaces the visible one that has the same tag. */
  tag: v.optional(v.string()),
});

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

export type PushData = v.InferOutput<typeof pushDataSchema>;
export type PushCategory = PushData['category'];
export type PushLink = v.InferOutput<typeof pushLinkSchema>;
export type PushToken = v.InferOutput<typeof pushTokenSchema>;

export const registerPushTokenEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/push-token',
  summary: "Receive the user's pushes on this phone until the session ends",
  body: pushTokenSchema,
});
