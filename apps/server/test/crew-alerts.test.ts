import { randomUUID } from 'node:crypto';
import {
  acknowledgeAlertEndpoint,
  sendAlertEndpoint,
  withdrawSosEndpoint,
} from '@hiking/api/crew-events';
import {
  listThreadChangesEndpoint,
  sendMessageEndpoint,
  threadChannel,
} from '@hiking/api/messages';
import { acceptContentTermsEndpoint } from '@hiking/api/moderation';
import { MINUTE_MS } from '@hiking/domain/time';
import { describe, expect } from 'vitest';
import { ALERT_LIMIT } from '../src/features/crews/alert-service';
import { subscribeHiker, test } from './support/crew-fixtures';
import { createTestCrew, FIX_REPORT } from './support/crew-hiker';
import { registerPushToken } from './support/register-push-token';
import { startServerProcess } from './support/server-process';

describe('alerts', () => {
  async function listLeaderPushes(server, { leader }, sendAlerts) {
    const token = await registerPushToken(leader.api);
    await sendAlerts();
    await server.runPendingJobs();
    return server.pushSender.listPushes(token);
  }

  function withdrawSos({ api }, crew, alertId) {
    return api.request(withdrawSosEndpoint, { params: { crewId: crew.id, alertId } });
  }

  test('pushes an SOS with its coordinates and the time of the fix', async ({
    sharedServer,
    group,
  }) => {
    const fix = { ...FIX_REPORT, ageMs: 55 * MINUTE_MS };

    const pushes = await listLeaderPushes(sharedServer, group, () =>
      group.member.sendAlert(group.crew, { fix }),
    );

    expect(pushes).toMatchObject([
      {
        category: 'sos',
        title: 'SOS from Hiker B',
        body: '37.46609, 126.96184 · 다사 5241 4090 · Position at 8:05',
      },
    ]);
  });

  test('pushes an SOS that has no fix', async ({ sharedServer, group }) => {
    const pushes = await listLeaderPushes(sharedServer, group, () =>
      group.member.sendAlert(group.crew, { fix: null }),
    );

    expect(pushes).toMatchObject([
      { category: 'sos', body: 'Their phone has no GPS position yet.' },
    ]);
  });

  test('pushes a repeated SOS once', async ({ sharedServer, group }) => {
    const alertId = randomUUID();
    const sendSos = () => group.member.sendAlert(group.crew, {}, alertId);

    expect(
      await listLeaderPushes(sharedServer, group, () => Promise.all([sendSos(), sendSos()])),
    ).toHaveLength(1);
  });

  test('pushes nothing to the sender', async ({ sharedServer, group }) => {
    expect(
      await listLeaderPushes(sharedServer, group, () => group.leader.sendAlert(group.crew)),
    ).toEqual([]);
  });

  test('pushes a position alert as an ordinary update', async ({ sharedServer, group }) => {
    const pushes = await listLeaderPushes(sharedServer, group, () =>
      group.member.sendAlert(group.crew, { type: 'position' }),
    );

    expect(pushes).toMatchObject([{ category: 'updates', title: 'Hiker B shared their position' }]);
  });

  test('pushes the withdrawal of an SOS', async ({ sharedServer, group }) => {
    const { id } = await group.member.sendAlert(group.crew);

    const pushes = await listLeaderPushes(sharedServer, group, () =>
      withdrawSos(group.member, group.crew, id),
    );

    expect(pushes).toMatchObject([{ title: 'Hiker B is OK' }]);
  });

  test('raises no alert when the withdrawal arrives before its SOS', async ({
    sharedServer,
    group,
  }) => {
    const alertId = randomUUID();

    const pushes = await listLeaderPushes(sharedServer, group, async () => {
      await withdrawSos(group.member, group.crew, alertId);
      await group.member.sendAlert(group.crew, {}, alertId);
    });

    expect(pushes).toEqual([]);
    expect((await group.leader.getSnapshot()).alerts).toMatchObject([
      { withdrawnAt: expect.any(Number) },
    ]);
  });

  test('lists a new SOS that was tapped before an earlier one was withdrawn', async ({
    group: { crew, leader, member },
  }) => {
    await withdrawSos(member, crew, randomUUID());

    const alert = await member.sendAlert(crew, { ageMs: 10 * MINUTE_MS });

    expect((await leader.getSnapshot()).alerts).toEqual([alert]);
  });

  test('does not let another user withdraw an SOS', async ({ group: { crew, leader, member } }) => {
    const { id } = await member.sendAlert(crew);

    await expect(withdrawSos(leader, crew, id)).rejects.toMatchObject({ code: 'conflict' });
  });

  test('tells the sender who has seen an SOS', async ({
    sharedServer,
    group: { crew, leader, member, params },
  }) => {
    const { id: alertId } = await member.sendAlert(crew);
    const socket = await subscribeHiker(sharedServer, member, crew);

    await leader.api.request(acknowledgeAlertEndpoint, { params: { ...params, alertId } });

    const { alert } = await socket.waitForEvent((event) => event.alert?.seenByUserIds.length > 0);
    expect(alert.seenByUserIds).toEqual([leader.user.id]);
  });

  test('accepts an SOS after position alerts have reached their limit', async ({
    group: { crew, member },
  }) => {
    const sendPosition = () => member.sendAlert(crew, { type: 'position' });
    await Promise.all(Array.from({ length: ALERT_LIMIT.maxAttempts }, sendPosition));

    await expect(sendPosition()).rejects.toMatchObject({ code: 'rateLimited' });
    await expect(member.sendAlert(crew)).resolves.toMatchObject({ type: 'sos' });
  });
});

describe('two instances', () => {
  test('loses no accepted SOS or message when one is killed', async ({ server }) => {
    // The other process has the real clock.
    server.clock.setTime(Date.now());
    const { crew, leader, member, params } = await createTestCrew(server);
    await member.api.request(acceptContentTermsEndpoint);
    const socket = await subscribeHiker(server, leader, crew);
    await socket.subscribe(threadChannel, crew.id);
    const { url, killProcess } = await startServerProcess(server);
    const api = server.createClient(member.sessionToken, url);
    const sendMessage = () =>
      api.request(sendMessageEndpoint, {
        params: { threadId: crew.id, messageId: randomUUID() },
        body: { text: 'Help', photoId: null },
      });

    const messageRequests = [await sendMessage(), ...Array.from({ length: 3 }, sendMessage)];
    const sosRequest = api.request(sendAlertEndpoint, {
      params: { ...params, alertId: randomUUID() },
      body: { type: 'sos', ageMs: 0, fix: FIX_REPORT },
    });
    messageRequests.push(...Array.from({ length: 20 }, sendMessage));
    const messageResults = Promise.allSettled(messageRequests);
    const sos = await sosRequest;
    await killProcess();

    const acceptedIds = (await messageResults).flatMap(({ value }) => value?.id ?? []);
    const { messages } = await leader.api.request(listThreadChangesEndpoint, {
      params: { threadId: crew.id },
      query: {},
    });
    expect(messages.map(({ id }) => id)).toEqual(expect.arrayContaining(acceptedIds));
    expect((await leader.getSnapshot()).alerts).toEqual([sos]);
    await expect
      .poll(() => socket.listEvents().map((event) => event.alert?.id ?? event.id))
      .toEqual(expect.arrayContaining([sos.id, ...acceptedIds]));
  });
});
