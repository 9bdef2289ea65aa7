import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { requestSignInCodeEndpoint, signOutEndpoint } from '@hiking/api/auth';
import { getCrewEndpoint } from '@hiking/api/crews';
import { createUploadEndpoint } from '@hiking/api/media';
import {
  deleteAccountEndpoint,
  getAccountStatusEndpoint,
  getProfileEndpoint,
} from '@hiking/api/users';
import { sql } from 'kysely';
import { describe, expect, onTestFinished } from 'vitest';
import { MIGRATIONS } from '../src/database/migration-list';
import { SESSION_TTL_MS } from '../src/features/auth/session-service';
import { UNREFERENCED_MEDIA_TTL_MS } from '../src/features/media/media-store';
import { createTokenSigner } from '../src/signing';
import { findTablesContaining } from './support/database-schema';
import { test as serverTest } from './support/fixtures';
import { MESSAGE_TEXT, populateAccount, saveRecord, SHARED_FIX } from './support/populate-account';
import { createTestServer } from './support/test-server';
import { uploadMedia } from './support/upload-media';
import { uploadPhoto } from './support/upload-photo';

const test = serverTest.extend({
  server: ({ sharedServer }, use) => use(sharedServer),
  hiker: async ({ sharedServer }, use) => use(await sharedServer.signIn()),
});

function getAccountStatus(server, { sessionToken }) {
  return server.api.request(getAccountStatusEndpoint, { body: { sessionToken } });
}

async function isDeleted(server, account) {
  return (await getAccountStatus(server, account)).isDeleted;
}

describe('request', () => {
  test('revokes the sessions of all phones before the job runs', async ({ server, hiker }) => {
    const otherPhone = await server.signIn({ email: hiker.user.email });

    await hiker.api.request(deleteAccountEndpoint);

    await expect(otherPhone.api.request(getProfileEndpoint)).rejects.toHaveProperty(
      'code',
      'unauthorized',
    );
  });

  test('keeps a new account that takes the address before the job runs', async ({
    server,
    hiker,
  }) => {
    await hiker.api.request(deleteAccountEndpoint);
    const newAccount = await server.signIn({ email: hiker.user.email });

    await server.runPendingJobs();

    expect([await isDeleted(server, hiker), await isDeleted(server, newAccount)]).toEqual([
      true,
      false,
    ]);
  });

  test('refuses an upload path that was signed earlier', async ({ server, hiker }) => {
    const body = { contentType: 'image/jpeg', byteCount: 1 };
    const { uploadPath } = await hiker.api.request(createUploadEndpoint, {
      params: { mediaId: randomUUID() },
      body,
    });
    await hiker.api.request(deleteAccountEndpoint);

    const response = await fetch(server.url + uploadPath, {
      method: 'PUT',
      headers: { 'content-type': body.contentType },
      body: '0',
    });

    expect(response.status).toBe(410);
  });
});

describe('deletion record', () => {
  async function hasDeletionRecord(server, account) {
    return (await getAccountStatus(server, account)).hasDeletionRecord;
  }

  test('remains after the job', async ({ server, hiker }) => {
    await hiker.api.request(deleteAccountEndpoint);
    await server.runPendingJobs();

    expect(await hasDeletionRecord(server, hiker)).toBe(true);
  });

  test('is reported for an expired token', async ({ server, hiker }) => {
    await hiker.api.request(deleteAccountEndpoint);
    server.clock.advanceTime(SESSION_TTL_MS);

    expect(await hasDeletionRecord(server, hiker)).toBe(true);
  });

  test('does not exist for a revoked session', async ({ server, hiker }) => {
    await hiker.api.request(signOutEndpoint);

    expect(await hasDeletionRecord(server, hiker)).toBe(false);
  });

  test('does not exist for an account that a restored database lacks', async ({
    server,
    hiker,
  }) => {
    await server.database.deleteFrom('users').where('id', '=', hiker.user.id).execute();

    expect(await hasDeletionRecord(server, hiker)).toBe(false);
  });

  test('is not reported for a token of another SECRET_KEY', async ({ server, hiker }) => {
    const sessionToken = createTokenSigner('another key', 'session', server.clock).signToken(
      { sub: hiker.user.id },
      server.clock.getTimeMs() + SESSION_TTL_MS,
    );
    await hiker.api.request(deleteAccountEndpoint);

    expect(await hasDeletionRecord(server, { sessionToken })).toBe(false);
  });

  test('is created by the migration for a pending deletion', async ({ server, hiker }) => {
    await hiker.api.request(deleteAccountEndpoint);
    await sql`drop table deleted_accounts`.execute(server.database);

    await MIGRATIONS['0022-deleted-accounts'].up(server.database);

    expect(await hasDeletionRecord(server, hiker)).toBe(true);
  });
});

describe('job', () => {
  test('leaves no row and no file of the user', async ({ server }) => {
    const { api, user } = await server.signIn({ displayName: 'Deleted hiker' });
    const { pushToken } = await populateAccount(server, api);

    await api.request(deleteAccountEndpoint);
    await server.runPendingJobs();

    for (const text of [
      user.id,
      user.email,
      user.displayName,
      pushToken,
      MESSAGE_TEXT,
      String(SHARED_FIX.lat),
    ]) {
      expect(await findTablesContaining(server.database, text), text).toEqual([]);
    }
    expect(
      String(await readdir(server.config.storageDirectory, { recursive: true })),
    ).not.toContain(user.id);
  });

  test('transfers the crew to another member', async ({ server, hiker }) => {
    const { crewId, crewMember } = await populateAccount(server, hiker.api);

    await hiker.api.request(deleteAccountEndpoint);
    await server.runPendingJobs();

    expect(await crewMember.api.request(getCrewEndpoint, { params: { crewId } })).toMatchObject({
      active: true,
      ownerId: crewMember.user.id,
    });
  });

  test('resumes a deletion whose job failed permanently', async ({ server, hiker }) => {
    await hiker.api.request(deleteAccountEndpoint);
    await sql`
      select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))
    `.execute(server.database);

    await server.services.accountDeletion.resumeDeletions();
    await server.runPendingJobs();

    expect(await findTablesContaining(server.database, hiker.user.id)).toEqual([]);
  });
});

describe('file sweep', () => {
  const uploadUnusedFile = (server, api) => uploadMedia(server, api, Buffer.from('0'));

  async function storeThumbnail(server, api) {
    const { id } = await uploadPhoto(server, api);
    const photo = await server.database
      .selectFrom('photos')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    return photo.thumbnailMediaId;
  }

  test.for([
    ['deletes an old unreferenced upload', uploadUnusedFile, UNREFERENCED_MEDIA_TTL_MS + 1, false],
    ['keeps a recent unreferenced upload', uploadUnusedFile, UNREFERENCED_MEDIA_TTL_MS - 1, true],
    ['keeps the track of a record', saveRecord, UNREFERENCED_MEDIA_TTL_MS + 1, true],
    [
      'keeps a file that a foreign key refers to',
      storeThumbnail,
      UNREFERENCED_MEDIA_TTL_MS + 1,
      true,
    ],
  ])('%s', async ([, createFile, ageMs, expectedExistence], { server, hiker }) => {
    const { mediaStore } = server.services;
    const { filePath } = await mediaStore.getMedia(
      hiker.user.id,
      await createFile(server, hiker.api),
    );
    server.clock.advanceTime(ageMs);

    await mediaStore.deleteUnreferencedMedia();

    expect(existsSync(filePath)).toBe(expectedExistence);
  });
});

describe('web pages', () => {
  async function submitForm(server, fields) {
    const response = await fetch(`${server.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    return response.text();
  }

  const readCode = (server) => server.emailSender.emails.at(-1).text.match(/\d{6}/)[0];

  test('deletes the account after the e-mailed code', async ({ server, hiker }) => {
    const { email } = hiker.user;
    await submitForm(server, { email });

    await submitForm(server, { email, code: readCode(server) });

    expect(await isDeleted(server, hiker)).toBe(true);
  });

  test('refuses the deletion code of another user', async ({ server, hiker }) => {
    await submitForm(server, { email: 'hiker-b@example.com' });

    await submitForm(server, { email: hiker.user.email, code: readCode(server) });

    expect(await isDeleted(server, hiker)).toBe(false);
  });

  test('refuses a sign-in code', async ({ server, hiker }) => {
    const { email } = hiker.user;
    await server.api.request(requestSignInCodeEndpoint, { body: { email, lang: 'en' } });

    expect(await submitForm(server, { email, code: readCode(server) })).toContain(
      'That code isn’t right',
    );
  });

  test('escapes the text that it shows again', async ({ server }) => {
    expect(await submitForm(server, { email: '"><b>' })).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  test.for([
    ['/terms?lang=ko', 'ja', '이용약관'],
    ['/privacy', 'fr, ja-JP;q=0.8', 'プライバシーポリシー'],
    ['/terms', 'fr', 'sign-in@example.com'],
  ])('%s for Accept-Language %s contains %s', async ([url, language, expectedText], { server }) => {
    const response = await server.app.inject({ url, headers: { 'accept-language': language } });

    expect(response.body).toContain(expectedText);
  });

  test('redirects to TERMS_URL', async () => {
    const server = await createTestServer({
      environment: { TERMS_URL: 'https://example.com/terms' },
    });
    onTestFinished(server.close);

    expect(await server.app.inject('/terms')).toHaveProperty(
      'headers.location',
      'https://example.com/terms',
    );
  });
});
