import {
  requestSignInCodeEndpoint,
  signOutEndpoint,
  verifySignInCodeEndpoint,
} from '@hiking/api/auth';
import { expect, onTestFinished } from 'vitest';
import { test } from './support/fixtures';
import { MESSAGE_TEXT, populateAccount, SHARED_FIX } from './support/populate-account';
import { createTestServer } from './support/test-server';

const PUBLIC_ROUTES = [
  // Public data
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /api/audiobooks/audio/:fileName',
  'GET /api/catalog',
  'GET /api/catalog/index',
  'GET /api/elevation-grid',
  'GET /api/forecast',
  'GET /api/forest-trails',
  'GET /api/health',
  'GET /api/mountains/:mountainId',
  'GET /api/mountains/:mountainId/content',
  'GET /api/mountains/:mountainId/forecast',
  'GET /api/mountains/:mountainId/relief',
  'GET /api/tiles/:theme/:z/:x/:y',
  'GET /api/trails',
  'GET /api/trails/:trailId',
  'GET /api/trails/:trailId/texture',
  'GET /delete-account',
  'GET /privacy',
  'GET /terms',
  // Sign-in
  'POST /api/auth/email-codes',
  'POST /api/auth/email-sessions',
  'POST /api/auth/passkey-challenges',
  'POST /api/auth/passkey-sessions',
  // Authenticated by a signature, a secret or a code instead of the Authorization header
  'GET /api/media-content',
  'GET /api/realtime',
  'POST /api/account-status',
  'POST /api/store-notifications/:store',
  'POST /delete-account',
  'PUT /api/media-content',
];

/** Requests every registered route, and returns those that do not respond with 401. */
async function listAccessibleRoutes({ app, routes }, headers) {
  const routeNames = new Set();
  for (const { method, url } of routes) {
    const { statusCode } = await app.inject({ method, url, headers });
    if (statusCode !== 401) routeNames.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
  }
  return [...routeNames].sort();
}

test('refuses a missing session on every route outside the public list', async ({
  sharedServer,
}) => {
  expect(await listAccessibleRoutes(sharedServer, {})).toEqual(PUBLIC_ROUTES.toSorted());
});

test('refuses a revoked session on every route outside the public list', async ({
  sharedServer,
}) => {
  const { api, sessionToken } = await sharedServer.signIn();
  await api.request(signOutEndpoint);

  const routeNames = await listAccessibleRoutes(sharedServer, {
    authorization: `Bearer ${sessionToken}`,
  });

  expect(routeNames).toEqual(PUBLIC_ROUTES.toSorted());
});

test('logs no token, code, address, message or position', async () => {
  const server = await createTestServer({ environment: { LOG_LEVEL: 'debug' } });
  onTestFinished(server.close);
  const { lat, lon } = SHARED_FIX;
  const account = { email: 'hiker-a@example.com', lang: 'en', units: 'metric', timeZone: 'UTC' };
  await server.api.request(requestSignInCodeEndpoint, { body: account });
  const [code] = server.emailSender.emails[0].text.match(/\d{6}/);
  const { sessionToken } = await server.api.request(verifySignInCodeEndpoint, {
    body: { ...account, code },
  });
  const { pushToken } = await populateAccount(server, server.createClient(sessionToken));
  await fetch(`${server.url}/api/forecast?lat=${lat}&lon=${lon}`);
  await fetch(`${server.url}/api/unknown/${lat}?token=${sessionToken}`);
  await server.runPendingJobs();

  // A process id or a host name could contain the digits of the code.
  const logText = JSON.stringify(
    server.logLines.map((line) => JSON.parse(line)).map(({ pid, hostname, ...entry }) => entry),
  );

  expect(logText).toContain('/api/crews/:crewId/position');
  // Every JWT starts with eyJ, so this covers session tokens and signed paths.
  for (const privateValue of [
    'eyJ',
    new RegExp(`\\b${code}\\b`),
    account.email,
    pushToken,
    MESSAGE_TEXT,
    String(lat),
    String(lon),
  ]) {
    expect(logText).not.toMatch(privateValue);
  }
});
