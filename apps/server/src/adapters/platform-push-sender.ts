import { APP_ID } from '@hiking/api/purchases';
import type { Clock } from '@hiking/domain/time';
import type { Config } from '../config';
import type { PushSender } from '../features/push/push-sender';
import { UsageError } from '../usage-error';
import { createApnsPushSender } from './apns-push-sender';
import { createFcmPushSender } from './fcm-push-sender';

function createConfiguredApnsSender(config: Config, clock: Clock): PushSender | null {
  const { apnsUrl: url, apnsKeyFile: key, apnsKeyId: keyId, appleTeamId: teamId } = config;
  if (key === undefined) return null;
  if (keyId === undefined || teamId === undefined) {
    throw new UsageError('APNS_KEY_FILE requires APNS_KEY_ID and APPLE_TEAM_ID.');
  }
  return createApnsPushSender({ url, bundleId: APP_ID, token: { key, keyId, teamId } }, clock);
}

/** Sends each push through the provider of its token. A provider without credentials fails. */
export function createPlatformPushSender(config: Config, clock: Clock): PushSender {
  const { fcmUrl, fcmServiceAccountFile } = config;
  const senders = {
    fcm: fcmServiceAccountFile ? createFcmPushSender(fcmUrl, fcmServiceAccountFile) : null,
    apns: createConfiguredApnsSender(config, clock),
  };

  return {
    async sendPush(push) {
      const sender = senders[push.provider];
      if (sender === null) throw new Error(`Push provider ${push.provider} is not configured`);
      return sender.sendPush(push);
    },

    close: async () => senders.apns?.close?.(),
  };
}
