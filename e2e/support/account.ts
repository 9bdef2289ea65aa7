import { randomUUID } from 'node:crypto';
import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@hiking/api/auth';
import { createApiClient } from '@hiking/api/client';
import { updateProfileEndpoint } from '@hiking/api/users';

export const TIME_ZONE = 'Asia/Seoul';

function createApi(sessionToken = null) {
  return createApiClient({
    baseUrl: process.env.E2E_BASE_URL,
    fetch,
    getSessionToken: () => sessionToken,
  });
}

export function createEmailAddress() {
  return `hiker-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the code in the newest e-mail to `email`. */
export async function readSignInCode(email) {
  const response = await fetch(`${process.env.E2E_BASE_URL}/dev/emails`);
  const { text } = (await response.json()).find(({ to }) => to === email);
  return text.match(/\d{6}/)[0];
}

/** Signs up through the API, with no browser. */
export async function createAccount({ displayName = 'Hiker A', language = 'en' } = {}) {
  const email = createEmailAddress();
  await createApi().request(requestSignInCodeEndpoint, { body: { email, lang: language } });
  const code = await readSignInCode(email);
  const { sessionToken } = await createApi().request(verifySignInCodeEndpoint, {
    body: { email, code, lang: language, units: 'metric', timeZone: TIME_ZONE },
  });

  const api = createApi(sessionToken);
  const user = await api.request(updateProfileEndpoint, { body: { displayName } });
  return { api, sessionToken, user };
}
