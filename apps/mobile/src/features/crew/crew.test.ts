import { randomUUID } from 'node:crypto';
import {
  acknowledgeAlertEndpoint,
  deletePositionEndpoint,
  reportPositionEndpoint,
  sendAlertEndpoint,
  withdrawSosEndpoint,
} from '@hiking/api/crew-events';
import { getActiveCrewEndpoint } from '@hiking/api/crews';
import { ApiError } from '@hiking/api/errors';
import { STALE_AGE_MS } from '@hiking/domain/crew';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { CrewPhone, MEMBER_ID } from '../../../test/crew-phone';
import { getInitials } from './live/member-appearance';
import { listUnseenSos } from './state/crew-state';

async function launchPhone() {
  const phone = new CrewPhone();
  await phone.launchApp();
  return phone;
}

async function launchSharingPhone() {
  const phone = await launchPhone();
  await phone.setConsent(true);
  return phone;
}

function getMemberStatus(phone) {
  return phone.listMembers().find(({ userId }) => userId === MEMBER_ID).status;
}

describe('sharing', () => {
  test('neither watches nor uploads before consent', async () => {
    const phone = await launchPhone();

    await phone.walkThrough([0]);

    expect(phone.services.locationProvider.watches).toEqual([]);
    expect(phone.listBodies(reportPositionEndpoint)).toEqual([]);
  });

  test('uploads the first fix at once and then one every 30 s', async () => {
    const phone = await launchSharingPhone();

    await phone.walkThrough([0, 10, 20, 30, 40, 50, 60], 10 * SECOND_MS);

    expect(phone.listBodies(reportPositionEndpoint).map(({ progress }) => progress.alongM)).toEqual(
      [0, 30, 60],
    );
  });

  test('uploads at once over a socket that has connected', async () => {
    const phone = await launchSharingPhone();
    await phone.walkThrough([0], SECOND_MS);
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
    await phone.walkThrough([0]);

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
    await phone.walkThrough([1000, 1500, 2000, 1600], 4 * MINUTE_MS);
    await phone.restartApp();

    await phone.walkThrough([1500]);
    await phone.setOnline(true);

    expect(phone.listBodies(reportPositionEndpoint)).toMatchObject([
      { progress: { alongM: 2500 } },
    ]);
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
    expect(getMemberStatus(phone)).toBe('offRoute');
  });

  test.each([0, HOUR_MS, -HOUR_MS])(
    'turns a member stale after 5 minutes with a clock error of %d ms',
    async (errorMs) => {
      const phone = new CrewPhone();
      phone.services.clock.advanceTime(errorMs);
      phone.addMemberPosition(0, 500);
      await phone.launchApp();

      phone.advanceTime(STALE_AGE_MS - 1);
      expect(getMemberStatus(phone)).toBe('ok');
      phone.advanceTime(1);
      expect(getMemberStatus(phone)).toBe('stale');
    },
  );

  test('lists the most urgent of 20 members first', async () => {
    const phone = await launchSharingPhone();
    await phone.walkThrough([1000]);
    const offsetsM = [
      ...Array.from({ length: 16 }, () => [0, 900]),
      [0, 100],
      [300, 900],
      [0, 900],
      [0, 900],
    ];
    const positions = offsetsM.map(([eastM, northM]) => {
      phone.addMemberPosition(eastM, northM);
      return { ...phone.positions[0], userId: randomUUID() };
    });
    positions[18].t -= STALE_AGE_MS;
    phone.positions = positions;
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

describe('sending an SOS', () => {
  test('sends the SOS, and then only the latest of 40 queued positions', async () => {
    const phone = await launchSharingPhone();
    const alertCountsAtUpload = [];
    phone.server.setHandler(
      reportPositionEndpoint,
      () => void alertCountsAtUpload.push(phone.alerts.length),
    );
    await phone.setOnline(false);
    await phone.walkThrough(Array.from({ length: 40 }, (_, index) => index * 20));
    await phone.sendSos();

    await phone.setOnline(true);

    expect(alertCountsAtUpload).toEqual([1]);
    expect(phone.listBodies(reportPositionEndpoint)).toMatchObject([{ progress: { alongM: 780 } }]);
  });

  test('stays not sent across a restart, and then states its age', async () => {
    const phone = await launchSharingPhone();
    await phone.walkThrough([0]);
    await phone.setOnline(false);
    phone.advanceTime(20 * MINUTE_MS);
    await phone.sendSos();
    await phone.restartApp();
    expect(phone.ownSos.status).toBe('notSent');

    phone.advanceTime(MINUTE_MS);
    await phone.setOnline(true);

    expect(phone.listBodies(sendAlertEndpoint)).toMatchObject([
      { ageMs: MINUTE_MS, fix: { ageMs: 21 * MINUTE_MS } },
    ]);
    expect(phone.ownSos.status).toBe('sent');
  });

  test('goes without a fix, and shares the first one that follows', async () => {
    const phone = await launchPhone();

    await phone.sendSos();
    await phone.walkThrough([0]);

    expect(phone.listBodies(sendAlertEndpoint)).toMatchObject([{ fix: null }]);
    expect(phone.listBodies(reportPositionEndpoint)).toHaveLength(1);
  });

  test('carries an imprecise fix when there is no other', async () => {
    const phone = await launchSharingPhone();
    phone.services.locationProvider.emitFix({
      lat: 37,
      lon: 127,
      accM: 900,
      t: phone.services.clock.timeMs,
    });

    await phone.sendSos();

    expect(phone.listBodies(sendAlertEndpoint)).toMatchObject([{ fix: { accM: 900 } }]);
  });

  test('becomes seen when a member acknowledges it', async () => {
    const phone = await launchPhone();
    await phone.connectSocket();
    await phone.sendSos();

    phone.emitEvent({ type: 'alert', alert: { ...phone.alerts[0], seenByUserIds: [MEMBER_ID] } });

    expect(phone.ownSos).toMatchObject({ status: 'seen', seenByUserIds: [MEMBER_ID] });
  });

  test('waits for a sign-in when the session has expired', async () => {
    const phone = await launchPhone();
    phone.server.setHandler(sendAlertEndpoint, () => new ApiError('unauthorized', 'Expired'));
    await phone.sendSos();
    expect(phone.ownSos.status).toBe('signInRequired');

    phone.server.setHandler(sendAlertEndpoint, () => phone.acceptAlert({}));
    await phone.account.outbox.resume();

    expect(phone.ownSos.status).toBe('sent');
  });

  test('sends only the withdrawal when it is withdrawn offline', async () => {
    const phone = await launchPhone();
    await phone.setOnline(false);
    await phone.sendSos();

    await phone.account.crew.alerts.withdrawSos();
    await phone.setOnline(true);

    expect(phone.listBodies(sendAlertEndpoint)).toEqual([]);
    expect(phone.listBodies(withdrawSosEndpoint)).toHaveLength(1);
    expect(phone.ownSos).toBeNull();
  });

  test('stops the sharing that it started when it is withdrawn', async () => {
    const phone = await launchPhone();
    await phone.sendSos();

    await phone.account.crew.alerts.withdrawSos();
    await phone.waitUntilIdle();

    expect(phone.services.locationProvider.watches).toEqual([]);
    expect(phone.listBodies(deletePositionEndpoint)).toHaveLength(1);
  });

  test('is undeliverable when the user was just removed', async () => {
    const phone = await launchPhone();
    phone.crew = null;
    phone.server.setHandler(sendAlertEndpoint, () => new ApiError('notFound', 'No crew'));

    await phone.sendSos();

    expect(phone.ownSos.status).toBe('undeliverable');
  });

  test('notifies its sender when the crew ends after it was sent', async () => {
    const phone = await launchPhone();
    await phone.sendSos();

    phone.crew = null;
    await phone.refreshCrew();

    const titles = phone.services.localNotifier.shownNotifications.map(({ title }) => title);
    expect(titles).toContain('SOS not delivered');
  });

  test('does not follow the user into another crew', async () => {
    const phone = await launchPhone();
    phone.server.setHandler(sendAlertEndpoint, () => new ApiError('gone', 'Ended'));
    await phone.sendSos();

    phone.crew = { ...phone.crew, id: randomUUID() };
    await phone.refreshCrew();

    expect(phone.ownSos).toBeNull();
  });
});

describe('receiving an SOS', () => {
  test('vibrates and notifies once for an SOS that was sent during a disconnection', async () => {
    const phone = await launchPhone();
    phone.alerts.push(phone.buildAlert());

    await phone.connectSocket();
    await phone.refreshCrew();

    expect(phone.services.haptics.alertVibrationCount).toBeGreaterThan(0);
    expect(phone.services.localNotifier.shownNotifications).toMatchObject([
      { title: 'SOS from Hiker B', body: '37.65360, 126.95000' },
    ]);
  });

  test('polls for an SOS from its location fixes while it has no socket', async () => {
    const phone = await launchSharingPhone();
    phone.alerts.push(phone.buildAlert());
    const arrival = new Promise((resolve) => {
      phone.account.crew.crewStore.store.subscribe(({ snapshot }) => {
        if (snapshot.alerts.length > 0) resolve(snapshot.alerts);
      });
    });

    await phone.walkThrough([0]);

    expect(await arrival).toEqual(phone.alerts);
  });

  test('keeps an SOS that arrives while an older snapshot is in transit', async () => {
    const phone = await launchPhone();
    await phone.connectSocket();
    phone.server.setHandler(getActiveCrewEndpoint, () => {
      phone.emitEvent({ type: 'alert', alert: phone.buildAlert() });
      return { snapshot: phone.buildSnapshot() };
    });

    await phone.refreshCrew();

    expect(getMemberStatus(phone)).toBe('sos');
  });

  test('sends an acknowledgement that was made offline before a restart', async () => {
    const phone = await launchPhone();
    phone.alerts.push(phone.buildAlert());
    await phone.refreshCrew();
    await phone.setOnline(false);

    await phone.account.crew.alerts.dismissAlert(phone.alerts[0]);
    await phone.restartApp();
    await phone.setOnline(true);

    expect(listUnseenSos(phone.state, phone.account.userId)).toEqual([]);
    expect(phone.listBodies(acknowledgeAlertEndpoint)).toHaveLength(1);
  });
});

describe('a position alert', () => {
  test.each([
    ['sent', true, [0]],
    ['queued', false, [0]],
    ['noFix', true, []],
  ])('reports the outcome %s', async (expectedOutcome, isOnline, distancesM) => {
    const phone = await launchSharingPhone();
    await phone.walkThrough(distancesM);
    await phone.setOnline(isOnline);

    expect(await phone.account.crew.alerts.sendPositionAlert()).toBe(expectedOutcome);
  });
});

test.each([
  ['Hiker B', 'HB'],
  ['hiker', 'H'],
  ['등산객', '산객'],
  ['登山者', '登山'],
])('abbreviates %s as %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
