import { randomUUID } from 'node:crypto';
import { registerPushTokenEndpoint } from '@hiking/api/push';

/** Returns the token, for `server.pushSender.listPushes`. */
export async function registerPushToken(api, token = randomUUID()) {
  await api.request(registerPushTokenEndpoint, { body: { provider: 'fcm', token } });
  return token;
}
