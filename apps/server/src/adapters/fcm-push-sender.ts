import * as v from 'valibot';
import { PUSH_TTL_SEC, toPushData, type Push, type PushSender } from '../features/push/push-sender';
import { loadGoogleServiceAccount } from './google-service-account';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const REQUEST_TIMEOUT_MS = 10_000;

const errorBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    error: v.object({ details: v.array(v.object({ errorCode: v.optional(v.string()) })) }),
  }),
);

function findErrorCode(responseText: string): string | undefined {
  const result = v.safeParse(errorBodySchema, responseText);
  if (!result.success) return undefined;
  return result.output.error.details.find(({ errorCode }) => errorCode)?.errorCode;
}

/**
 * For a phone without signal, FCM keeps only the latest message that has a `notification`. Only an
 * SOS has one, so that no chat message replaces it; the app displays the others from `data`.
 */
function toFcmMessage(push: Push) {
  const { token, title, body, category, collapseKey } = push;
  const options =
    category === 'sos'
      ? { notification: { title, body, channel_id: category, tag: collapseKey } }
      : // FCM keeps at most 4 collapse keys for a phone, so all threads share one.
        { collapse_key: collapseKey === undefined ? undefined : category };
  return {
    token,
    data: toPushData(push),
    android: { priority: 'high', ttl: `${PUSH_TTL_SEC}s`, ...options },
  };
}

/** Sends through the FCM HTTP v1 API. */
export function createFcmPushSender(fcmUrl: string, serviceAccountPath: string): PushSender {
  const serviceAccount = loadGoogleServiceAccount(serviceAccountPath, MESSAGING_SCOPE);
  const sendUrl = new URL(`/v1/projects/${serviceAccount.projectId}/messages:send`, fcmUrl);

  return {
    async sendPush(push) {
      const accessToken = await serviceAccount.getAccessToken();
      const response = await fetch(sendUrl, {
        method: 'POST',
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify({ message: toFcmMessage(push) }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const errorCode = findErrorCode(await response.text());
      if (response.ok) return 'accepted';
      if (errorCode === 'UNREGISTERED') return 'invalidToken';
      throw new Error(`FCM returned status ${response.status} with errorCode ${errorCode}`);
    },
  };
}
