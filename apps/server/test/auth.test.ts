import { randomUUID } from 'node:crypto';
import {
  listSessionsEndpoint,
  renewSessionEndpoint,
  requestSignInCodeEndpoint,
  revokeSessionEndpoint,
  signOutEndpoint,
  verifySignInCodeEndpoint,
} from '@hiking/api/auth';
import { getProfileEndpoint, updateProfileEndpoint } from '@hiking/api/users';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import jwt from 'jsonwebtoken';
import { describe, expect, onTestFinished } from 'vitest';
import { startSmtpInbox } from '../dev/smtp-inbox';
import { createSmtpEmailSender } from '../src/adapters/smtp-email-sender';
import { SESSION_TTL_MS } from '../src/features/auth/session-service';
import { buildSignInEmail } from '../src/features/auth/sign-in-email';
import { test } from './support/fixtures';
import { createTestServer } from './support/test-server';

function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Returns the code from the e-mail. */
async function requestCode(server, email, lang = 'en') {
  await server.api.request(requestSignInCodeEndpoint, { body: { email, lang } });
  return server.emailSender.emails.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(server, email, code, settings = {}) {
  const body = { email, code, lang: 'en', units: 'metric', timeZone: 'Asia/Seoul', ...settings };
  return server.api.request(verifySignInCodeEndpoint, { body });
}

async function signInByEmail(server, email, settings = {}) {
  return verifyCode(server, email, await requestCode(server, email), settings);
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Returns the error code of each concurrent call, or 'ok', sorted. */
async function runConcurrently(callCount, sendRequest) {
  const results = await Promise.allSettled(Array.from({ length: callCount }, sendRequest));
  return results.map((result) => result.reason?.code ?? 'ok').sort();
}

describe('e-mail sign-in', () => {
  test('creates an account with the settings of the phone', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    const settings = { lang: 'ja', units: 'imperial', timeZone: 'Asia/Tokyo' };

    const { user } = await signInByEmail(server, email, settings);

    expect(user).toMatchObject({
      email,
      ...settings,
      displayName: '',
      createdAt: server.clock.getTimeMs(),
    });
  });

  test('finds the account whatever the case of the address', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    const first = await signInByEmail(server, email);

    const second = await signInByEmail(server, ` ${email.toUpperCase()} `, { lang: 'ko' });

    expect(second.user).toEqual(first.user);
  });

  test('writes the e-mail in the requested language', async ({ sharedServer: server }) => {
    await requestCode(server, createEmailAddress(), 'ko');

    expect(server.emailSender.emails.at(-1).subject).toContain('인증 코드');
  });

  test.for(['hiker@example', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email, { sharedServer: server }) => {
      await expect(requestCode(server, email)).rejects.toMatchObject({ code: 'invalidRequest' });
    },
  );

  test('stores the code only as a hash', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    const { codeHash } = await server.database
      .selectFrom('signInCodes')
      .select('codeHash')
      .where('email', '=', email)
      .executeTakeFirst();

    expect(codeHash).toHaveLength(32);
    expect(codeHash.includes(code)).toBe(false);
  });

  test('accepts the right code after a wrong one', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    await expect(verifyCode(server, email, getWrongCode(code))).rejects.toMatchObject({
      code: 'signInCodeInvalid',
    });

    await expect(verifyCode(server, email, code)).resolves.toHaveProperty('sessionToken');
  });

  test('refuses a code after 10 minutes', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    server.clock.advanceTime(10 * MINUTE_MS);

    await expect(verifyCode(server, email, code)).rejects.toMatchObject({
      code: 'signInCodeExpired',
    });
  });

  test('accepts a code once under concurrent requests', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    const outcomes = await runConcurrently(4, () => verifyCode(server, email, code));

    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });

  test('checks only 5 of 20 concurrent guesses', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    const code = await requestCode(server, email);

    const outcomes = await runConcurrently(20, () => verifyCode(server, email, getWrongCode(code)));

    expect(outcomes.filter((outcome) => outcome === 'signInCodeInvalid')).toHaveLength(5);
    await expect(verifyCode(server, email, code)).rejects.toMatchObject({
      code: 'signInCodeExpired',
    });
  });
});

describe('code request limits', () => {
  test('sends one e-mail for concurrent requests', async ({ sharedServer: server }) => {
    const email = createEmailAddress();

    const outcomes = await runConcurrently(3, () => requestCode(server, email));

    expect(outcomes).toEqual(['ok', 'rateLimited', 'rateLimited']);
  });

  test('reports the time left before a resend', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    await requestCode(server, email);

    server.clock.advanceTime(10 * SECOND_MS);

    await expect(requestCode(server, email)).rejects.toMatchObject({ retryAfterSec: 20 });
  });

  test('refuses a sixth unused code in an hour', async ({ sharedServer: server }) => {
    const email = createEmailAddress();
    for (let index = 0; index < 5; index++) {
      await requestCode(server, email);
      server.clock.advanceTime(MINUTE_MS);
    }

    await expect(requestCode(server, email)).rejects.toMatchObject({ retryAfterSec: 55 * 60 });
  });

  test('allows an immediate retry after an SMTP failure', async ({ server }) => {
    const email = createEmailAddress();
    server.emailSender.isFailing = true;
    await expect(requestCode(server, email)).rejects.toMatchObject({ code: 'unavailable' });

    server.emailSender.isFailing = false;

    await expect(signInByEmail(server, email)).resolves.toHaveProperty('sessionToken');
  });

  test('limits a client address across e-mail addresses', async () => {
    const server = await createTestServer({ environment: { MAX_ADDRESS_ATTEMPTS_PER_HOUR: '2' } });
    onTestFinished(server.close);

    const outcomes = await runConcurrently(3, () => requestCode(server, createEmailAddress()));

    expect(outcomes).toEqual(['ok', 'ok', 'rateLimited']);
  });
});

describe('sessions', () => {
  const UNAUTHORIZED = { code: 'unauthorized' };

  test('uses the user id as the JWT subject', async ({ sharedServer: server }) => {
    const { sessionToken, user } = await signInByEmail(server, createEmailAddress());

    expect(jwt.decode(sessionToken).sub).toBe(user.id);
  });

  test('revokes only the session that signs out', async ({ sharedServer: server }) => {
    const first = await server.signIn();
    const second = await server.signIn({ email: first.user.email });

    await first.api.request(signOutEndpoint);

    await expect(first.api.request(getProfileEndpoint)).rejects.toMatchObject(UNAUTHORIZED);
    await expect(second.api.request(getProfileEndpoint)).resolves.toEqual(first.user);
  });

  test('accepts a renewed token after the first expiry', async ({ sharedServer: server }) => {
    const { api, user } = await server.signIn();
    server.clock.advanceTime(SESSION_TTL_MS - MINUTE_MS);

    const { sessionToken } = await api.request(renewSessionEndpoint);
    server.clock.advanceTime(2 * MINUTE_MS);
    await server.services.sessions.deleteExpiredSessions();

    expect(await server.createClient(sessionToken).request(getProfileEndpoint)).toHaveProperty(
      'id',
      user.id,
    );
  });

  test('revokes a renewed token through the earlier one', async ({ sharedServer: server }) => {
    const { api } = await server.signIn();
    const { sessionToken } = await api.request(renewSessionEndpoint);

    await api.request(signOutEndpoint);

    await expect(
      server.createClient(sessionToken).request(getProfileEndpoint),
    ).rejects.toHaveProperty('code', 'unauthorized');
  });

  test('lists the current session first', async ({ sharedServer: server }) => {
    const { api, user } = await server.signIn();
    server.clock.advanceTime(MINUTE_MS);
    await signInByEmail(server, user.email, { deviceName: 'Phone B' });

    const { sessions } = await api.request(listSessionsEndpoint);

    expect(sessions).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, deviceName: 'Phone B' },
    ]);
  });

  test('revokes another session of the user', async ({ sharedServer: server }) => {
    const lostPhone = await server.signIn();
    const { api } = await server.signIn({ email: lostPhone.user.email });

    await api.request(revokeSessionEndpoint, {
      params: { sessionId: jwt.decode(lostPhone.sessionToken).sid },
    });

    await expect(lostPhone.api.request(renewSessionEndpoint)).rejects.toHaveProperty(
      'code',
      'unauthorized',
    );
  });

  test('refuses to revoke the session of another user', async ({ sharedServer: server }) => {
    const params = { sessionId: jwt.decode((await server.signIn()).sessionToken).sid };
    const { api } = await server.signIn();

    await expect(api.request(revokeSessionEndpoint, { params })).rejects.toHaveProperty(
      'code',
      'notFound',
    );
  });

  test('refuses an expired token', async ({ sharedServer: server }) => {
    const { api } = await server.signIn();

    server.clock.advanceTime(SESSION_TTL_MS);

    await expect(api.request(getProfileEndpoint)).rejects.toMatchObject(UNAUTHORIZED);
  });

  test('refuses a token signed with another key', async ({ sharedServer: server }) => {
    const { sessionToken } = await server.signIn();

    const api = server.createClient(jwt.sign(jwt.decode(sessionToken), 'another-key'));

    await expect(api.request(getProfileEndpoint)).rejects.toMatchObject(UNAUTHORIZED);
  });
});

describe('profile', () => {
  test('stores a trimmed display name', async ({ sharedServer: server }) => {
    const { api, user } = await server.signIn();

    await api.request(updateProfileEndpoint, { body: { displayName: ' 등산객 B ' } });

    expect(await api.request(getProfileEndpoint)).toEqual({ ...user, displayName: '등산객 B' });
  });

  test('ignores fields that the user may not set', async ({ sharedServer: server }) => {
    const { api, user } = await server.signIn();

    expect(await api.request(updateProfileEndpoint, { body: { isPremium: true } })).toEqual(user);
  });

  test.for([{ displayName: ' ' }, { lang: 'fr' }, { timeZone: 'Asia/Nowhere' }])(
    'refuses %j',
    async (body, { sharedServer: server }) => {
      const { api } = await server.signIn();

      await expect(api.request(updateProfileEndpoint, { body })).rejects.toMatchObject({
        code: 'invalidRequest',
        message: expect.stringContaining(`body.${Object.keys(body)[0]}`),
      });
    },
  );
});

describe('createSmtpEmailSender', () => {
  test.for(['ko', 'en', 'ja'])('delivers the %s e-mail unchanged', async (language) => {
    const inbox = await startSmtpInbox();
    onTestFinished(inbox.close);
    const sender = createSmtpEmailSender({ smtpUrl: inbox.url, mailFrom: 'app@example.com' });
    const email = buildSignInEmail('hiker@example.com', '012345', language);

    await sender.sendEmail(email);

    expect(inbox.emails).toMatchObject([{ ...email, text: expect.stringContaining(email.text) }]);
  });
});
