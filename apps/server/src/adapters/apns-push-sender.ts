import { SECOND_MS, type Clock } from '@hiking/domain/time';
import apn, { type ProviderOptions, type ProviderToken } from '@parse/node-apn';
import { PUSH_TTL_SEC, toPushData, type Push, type PushSender } from '../features/push/push-sender';

const UNREGISTERED_STATUS = 410;
const REQUEST_TIMEOUT_MS = 10_000;

interface ApnsOptions extends Pick<ProviderOptions, 'ca'> {
  url: string;
  bundleId: string;
  /** `key` is the path or the content of the .p8 file. */
  token: ProviderToken;
}

export function createApnsPushSender(
  { url, bundleId, ...options }: ApnsOptions,
  clock: Clock,
): PushSender {
  const { host, port } = new URL(url);
  const provider = new apn.Provider({
    ...options,
    address: host,
    port: Number(port || 443),
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The job queue retries, with a backoff.
    connectionRetryLimit: 0,
  });

  function createNotification(push: Push) {
    const isSos = push.category === 'sos';
    // APNs keeps only the latest push for a phone without signal. The frequent kinds get expiry 0,
    // which is not stored, so that they do not replace an SOS.
    const isStored = isSos || push.link.type === 'meetup';
    return new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      expiry: isStored ? Math.floor(clock.getTimeMs() / SECOND_MS) + PUSH_TTL_SEC : 0,
      collapseId: push.collapseKey,
      alert: { title: push.title, body: push.body },
      sound: 'default',
      threadId: `${push.link.type}:${push.link.id}`,
      interruptionLevel: isSos ? 'time-sensitive' : 'active',
      payload: toPushData(push),
    });
  }

  return {
    async sendPush(push) {
      const [failure] = (await provider.send(createNotification(push), push.token)).failed;
      if (failure === undefined) return 'accepted';
      // BadDeviceToken is a failure instead, because a wrong APNS_URL causes it for every token.
      if (failure.status === UNREGISTERED_STATUS) return 'invalidToken';
      const reason = failure.response?.reason ?? failure.error?.message;
      throw new Error(`APNs request failed with status ${failure.status}: ${reason}`);
    },

    close: () => provider.shutdown(),
  };
}
