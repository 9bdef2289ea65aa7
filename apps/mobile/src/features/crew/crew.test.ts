import { randomUUID } from 'node:crypto';
import { deletePositionEndpoint, reportPositionEndpoint } from '@hiking/api/crew-events';
import { FIX_GAP_MS, STALE_AGE_MS } from '@hiking/domain/crew';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { CrewPhone, launchPhone, launchSharingPhone } from '../../../test/crew-phone';

describe('sharing', () => {
  test('neither watches nor uploads before consent', async () => {
    const phone = await launchPhone();

    await phone.emitFixesAtDistances([0]);

    expect(phone.services.locationProvider.watches).toEqual([]);
    expect(phone.listBodies(reportPositionEndpoint)).toEqual([]);
  });

  test('uploads the first fix at once and then one every 30 s', async () => {
    const phone = await launchSharingPhone();

    await phone.emitFixesAtDistances([0, 10, 20, 30, 40, 50, 60], 10 * SECOND_MS);

    expect(phone.listBodies(reportPositionEndpoint).map(({ progress }) => progress.alongM)).toEqual(
      [0, 30, 60],
    );
  });

  test('uploads at once over a socket that has connected', async () => {
    const phone = await launchSharingPhone();
    await phone.emitFixesAtDistances([0], SECOND_MS);
    const socket = phone.services.sockets.latestSocket;
    const command = new Promise((resolve) => {
      const { sendText } = socket;
      socket.sendText = (text) => {
        sendText(text);
        if (JSON.parse(text).type === 'command') resolve(JSON.parse(text).command);
      };
    });

    socket.acceptConnection();

    expect(await command).toMatchObject({ lat: 37.65, batteryPercent: 80 });
  });

  test('holds the background task without a recording', async () => {
    const phone = await launchSharingPhone();

    expect(phone.services.backgroundTask.notification).toEqual({
      title: 'Saturday club',
      body: 'Sharing your position with the crew',
    });
  });

  test('deletes the position instead of sending a queued one after sharing stops', async () => {
    const phone = await launchSharingPhone();
    await phone.setOnline(false);
    await phone.emitFixesAtDistances([0]);

    await phone.setConsent(false);
    await phone.setOnline(true);

    expect(phone.listBodies(reportPositionEndpoint)).toEqual([]);
    expect(phone.listBodies(deletePositionEndpoint)).toHaveLength(1);
  });

  test('stops when the user is removed', async () => {
    const phone = await launchSharingPhone();

    phone.crew = null;
    await phone.refreshCrew();

    expect(phone.services.locationProvider.watches).toEqual([]);
    expect(phone.services.backgroundTask.isRunning).toBe(false);
  });

  test('needs new consent in another crew', async () => {
    const phone = await launchSharingPhone();

    phone.crew = { ...phone.crew, id: randomUUID() };
    await phone.refreshCrew();

    expect(phone.services.locationProvider.watches).toEqual([]);
  });

  test('reports the way back after a turnaround offline and a restart', async () => {
    const phone = await launchSharingPhone();
    await phone.setOnline(false);
    await phone.emitFixesAtDistances([1000, 1500, 2000, 1600], 4 * MINUTE_MS);
    await phone.restartApp();

    await phone.emitFixesAtDistances([1500]);
    await phone.setOnline(true);

    expect(phone.listBodies(reportPositionEndpoint)).toMatchObject([
      { progress: { alongM: 2500 } },
    ]);
  });
});

describe('an own position that appears after sharing has stopped', () => {
  test.each([
    ['is deleted when it matches a failed upload', 100, 2],
    ['is kept when it has other coordinates', 300, 1],
  ])('%s', async (_title, northM, expectedDeletionCount) => {
    const phone = await launchSharingPhone();
    phone.server.isReachable = false;
    await phone.emitFixesAtDistances([100]);
    await phone.setConsent(false);
    phone.server.isReachable = true;
    await phone.account.outbox.resume();

    phone.addMemberPosition(0, northM, phone.account.userId);
    await phone.refreshCrew();

    expect(phone.listBodies(deletePositionEndpoint)).toHaveLength(expectedDeletionCount);
  });
});

describe('a fix off the route after a restart and a gap', () => {
  async function emitFixAfterGap() {
    const phone = await launchSharingPhone();
    await phone.emitFixesAtDistances([0]);
    await phone.restartApp();
    await phone.emitFix({ eastM: 600, delayMs: 20 * MINUTE_MS });
    return phone;
  }

  function listReportedOffsetsM(phone) {
    return phone.listBodies(reportPositionEndpoint).map(({ progress }) => progress.offsetM);
  }

  test('is not uploaded when the next fix is on the route', async () => {
    const phone = await emitFixAfterGap();

    await phone.emitFix({ northM: 500, delayMs: 10 * SECOND_MS });

    expect(new Set(listReportedOffsetsM(phone))).toEqual(new Set([0]));
  });

  test('is uploaded when no accurate fix follows within FIX_GAP_MS', async () => {
    const phone = await emitFixAfterGap();

    await phone.emitFix({ accM: 900, delayMs: FIX_GAP_MS });

    expect(listReportedOffsetsM(phone).at(-1)).toBe(600);
  });
});

describe('statuses', () => {
  test('shows the crew, its route and its flags after a launch offline', async () => {
    const phone = await launchPhone();
    phone.addMemberPosition(300, 500);
    await phone.refreshCrew();

    await phone.setOnline(false);
    await phone.restartApp();

    expect(phone.state.route.polyline).toHaveLength(3);
    expect(phone.getMemberStatus()).toBe('offRoute');
  });

  test.each([0, HOUR_MS, -HOUR_MS])(
    'turns a member stale after 5 minutes with a clock error of %d ms',
    async (errorMs) => {
      const phone = new CrewPhone();
      phone.services.clock.advanceTime(errorMs);
      phone.addMemberPosition(0, 500);
      await phone.launchApp();

      phone.advanceTime(STALE_AGE_MS - 1);
      expect(phone.getMemberStatus()).toBe('ok');
      phone.advanceTime(1);
      expect(phone.getMemberStatus()).toBe('stale');
    },
  );

  test('lists the member who is furthest behind first', async () => {
    const phone = await launchSharingPhone();
    await phone.emitFixesAtDistances([1000]);
    const userId = randomUUID();
    phone.crew.members.push({ userId, displayName: 'Hiker C' });
    phone.addMemberPosition(0, 400);
    phone.addMemberPosition(0, 100, userId);

    await phone.refreshCrew();

    expect(phone.listMembers()[0].displayName).toBe('Hiker C');
  });

  test('lists the most urgent of 20 members first', async () => {
    const phone = await launchSharingPhone();
    await phone.emitFixesAtDistances([1000]);
    const offsetsM = [
      ...Array.from({ length: 16 }, () => [0, 900]),
      [0, 100],
      [300, 900],
      [0, 900],
      [0, 900],
    ];
    for (const [eastM, northM] of offsetsM) phone.addMemberPosition(eastM, northM, randomUUID());
    const { positions } = phone;
    positions[18].t -= STALE_AGE_MS;
    phone.crew.members.push(...positions.map(({ userId }) => ({ userId, displayName: 'Hiker' })));
    phone.alerts.push(phone.buildAlert({ fromUserId: positions[19].userId }));

    await phone.refreshCrew();

    const statuses = phone.listMembers().map(({ status }) => status);
    expect(statuses.slice(0, 6)).toEqual([
      'sos',
      'stale',
      'offRoute',
      'lagging',
      'noPosition',
      'ok',
    ]);
  });
});
