import { registerPushTokenEndpoint } from '@hiking/api/push';

/** Returns the pushes in the phone's notification tray, newest first. */
export function listPushes(phone) {
  return phone.runInSimulator(({ pushService }) => pushService.store.getState().pushes);
}

export async function tapLatestPush(phone) {
  await phone.runInSimulator(({ pushService }) => pushService.tapPush(0));
}

/** A signed-in phone sends its token at launch. */
export async function waitForPushRegistration({ pendingRequests }) {
  await [...pendingRequests]
    .find((request) => request.url().endsWith(registerPushTokenEndpoint.path))
    ?.response();
}
