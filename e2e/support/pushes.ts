import { registerPushTokenEndpoint } from '@hiking/api/push';

/** Lets an account without a phone receive pushes. It must precede the event that sends them. */
export async function enablePushes(account) {
  const body = { provider: 'fcm', token: account.user.id };
  await account.api.request(registerPushTokenEndpoint, { body });
  account.pushes = [];
}

/** Returns the pushes of a Phone, or of an account after `enablePushes`, newest first. */
export async function listPushes(recipient) {
  if (recipient.page) {
    return recipient.runInSimulator(({ pushService }) => pushService.store.getState().pushes);
  }
  const url = `${process.env.E2E_BASE_URL}/dev/pushes/${recipient.user.id}`;
  const newPushes = await (await fetch(url, { method: 'DELETE' })).json();
  recipient.pushes = [...newPushes.reverse(), ...recipient.pushes];
  return recipient.pushes;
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
