import 'reflect-metadata';
import { generateKeyPairSync, KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createSecureServer } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json as readJson, text as readText } from 'node:stream/consumers';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApnsPushSender } from '../src/adapters/apns-push-sender';
import { createFcmPushSender } from '../src/adapters/fcm-push-sender';
import { FakeClock } from './support/fake-clock';
import { startLocalHttpServer } from './support/local-http-server';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' };
const CREW_ID = '00000000-0000-4000-8000-000000000001';
const SOS_PUSH = {
  token: 'abcdef0123456789',
  title: 'SOS',
  body: '37.65000, 126.95000',
  category: 'sos',
  link: { type: 'crew', id: CREW_ID },
};
const CHAT_PUSH = { ...SOS_PUSH, category: 'updates', collapseKey: 'thread' };

describe('FCM', () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

  async function startFcm(status = 200, responseText = '{}') {
    const { url, requests } = await startLocalHttpServer(async (request, response) => {
      request.text = await readText(response.req);
      const isTokenRequest = request.url.pathname === '/token';
      response.writeHead(isTokenRequest ? 200 : status, { 'content-type': 'application/json' });
      response.end(isTokenRequest ? '{"access_token":"access","expires_in":3600}' : responseText);
    });
    const directory = await mkdtemp(join(tmpdir(), 'hiking-test-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const keyFilePath = join(directory, 'service-account.json');
    const keyFile = {
      project_id: 'sample',
      client_email: 'push@example.com',
      private_key: privateKey.export(PEM_FORMAT),
      token_uri: `${url}/token`,
    };
    await writeFile(keyFilePath, JSON.stringify(keyFile));
    return { sender: createFcmPushSender(url, keyFilePath), requests };
  }

  test('requests an access token with a signed assertion', async () => {
    const { sender, requests } = await startFcm();

    await sender.sendPush(SOS_PUSH);

    const assertion = new URLSearchParams(requests[0].text).get('assertion');
    expect(jwt.verify(assertion, publicKey)).toMatchObject({
      iss: 'push@example.com',
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  test('reuses the access token', async () => {
    const { sender, requests } = await startFcm();

    await sender.sendPush(SOS_PUSH);
    await sender.sendPush(SOS_PUSH);

    expect(requests.map(({ url, headers }) => [url.pathname, headers.authorization])).toEqual([
      ['/token', undefined],
      ['/v1/projects/sample/messages:send', 'Bearer access'],
      ['/v1/projects/sample/messages:send', 'Bearer access'],
    ]);
  });

  test('sends an SOS as a high-priority notification on its channel', async () => {
    const { sender, requests } = await startFcm();

    await sender.sendPush(SOS_PUSH);

    expect(JSON.parse(requests[1].text).message).toMatchObject({
      token: SOS_PUSH.token,
      data: { linkType: 'crew', linkId: CREW_ID },
      android: { priority: 'high', notification: { body: SOS_PUSH.body, channel_id: 'sos' } },
    });
  });

  test('sends chat as data, so that it cannot collapse an SOS', async () => {
    const { sender, requests } = await startFcm();

    await sender.sendPush(CHAT_PUSH);

    expect(JSON.parse(requests[1].text).message.android).toEqual({
      priority: 'high',
      ttl: '86400s',
      collapse_key: 'updates',
    });
  });

  test('reports UNREGISTERED as an invalid token', async () => {
    const { sender } = await startFcm(404, '{"error":{"details":[{"errorCode":"UNREGISTERED"}]}}');

    expect(await sender.sendPush(SOS_PUSH)).toBe('invalidToken');
  });

  test.for([404, 502])('rejects on status %i without an error code', async (status) => {
    const { sender } = await startFcm(status, '<html></html>');

    await expect(sender.sendPush(SOS_PUSH)).rejects.toThrow(`status ${status}`);
  });
});

describe('APNs', () => {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  async function createLoopbackCertificate() {
    const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
    const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
    const certificate = await X509CertificateGenerator.createSelfSigned({
      keys,
      name: 'CN=127.0.0.1',
      signingAlgorithm: algorithm,
      extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
    });
    return {
      cert: certificate.toString(),
      key: KeyObject.from(keys.privateKey).export(PEM_FORMAT),
    };
  }

  async function startApns(status = 200, reason) {
    const requests = [];
    const certificate = await createLoopbackCertificate();
    const server = createSecureServer(certificate, async (request, response) => {
      requests.push({ headers: request.headers, body: await readJson(request) });
      response.writeHead(status).end(reason && JSON.stringify({ reason }));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const options = {
      url: `https://127.0.0.1:${server.address().port}`,
      ca: [certificate.cert],
      bundleId: 'com.example.app',
      token: { key: privateKey.export(PEM_FORMAT), keyId: 'KEY', teamId: 'TEAM' },
    };
    const sender = createApnsPushSender(options, new FakeClock(0));
    onTestFinished(async () => {
      await sender.close();
      server.close();
    });
    return { sender, requests };
  }

  test('authenticates with a signed provider token', async () => {
    const { sender, requests } = await startApns();

    await sender.sendPush(SOS_PUSH);

    const providerToken = requests[0].headers.authorization.replace('bearer ', '');
    expect(jwt.verify(providerToken, publicKey, { complete: true })).toMatchObject({
      header: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM' },
    });
  });

  test('sends an SOS as a time-sensitive alert that is kept for a day', async () => {
    const { sender, requests } = await startApns();

    await sender.sendPush(SOS_PUSH);

    expect(requests[0]).toMatchObject({
      headers: {
        ':path': `/3/device/${SOS_PUSH.token}`,
        'apns-topic': 'com.example.app',
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-expiration': '86400',
      },
      body: {
        aps: { alert: { body: SOS_PUSH.body }, 'interruption-level': 'time-sensitive' },
        linkId: CREW_ID,
      },
    });
  });

  test('does not let APNs store chat, which would replace a stored SOS', async () => {
    const { sender, requests } = await startApns();

    await sender.sendPush(CHAT_PUSH);

    expect(requests[0].headers['apns-expiration']).toBe('0');
  });

  test('reports status 410 as an invalid token', async () => {
    const { sender } = await startApns(410, 'Unregistered');

    expect(await sender.sendPush(SOS_PUSH)).toBe('invalidToken');
  });

  test.for([
    [400, 'BadDeviceToken'],
    [503, 'ServiceUnavailable'],
  ])('rejects on status %i with reason %s', async ([status, reason]) => {
    const { sender } = await startApns(status, reason);

    await expect(sender.sendPush(SOS_PUSH)).rejects.toThrow(reason);
  });
});
