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
import { MINUTE_MS } from '@hiking/domain/time';
import { launchPhone, launchSharingPhone, MEMBER_ID } from '../../../test/crew-phone';
import { waitForState } from '../../../test/wait-for-state';
import { listUnseenSos } from './state/crew-state';

function waitForAlert({ account }) {
  return waitForState(account.crew.crewStore.store, ({ snapshot }) => snapshot.alerts.length > 0);
}

describe('sending an SOS', () => {
  test('sends the SOS, and then only the latest of 40 queued positions', async () => {
    const phone = await launchSharingPhone();
    const alertCountsAtUpload = [];
    phone.server.setHandler(
      reportPositionEndpoint,
      () => void alertCountsAtUpload.push(phone.alerts.length),
    );
    await phone.setOnline(false);
    await phone.emitFixesAtDistances(Array.from({ length: 40 }, (_, index) => index * 20));
    await phone.sendSos();

    await phone.setOnline(true);

    expect(alertCountsAtUpload).toEqual([1]);
    expect(phone.listBodies(reportPositionEndpoint)).toMatchObject([{ progress: { alongM: 780 } }]);
  });

  test('is sent while a position upload is still in flight', async () => {
    const phone = await launchSharingPhone();
    let statusDuringUpload;
    phone.server.setHandler(reportPositionEndpoint, async () => {
      await phone.account.crew.alerts.sendSos();
      await waitForAlert(phone);
      statusDuringUpload = phone.ownSos.status;
    });

    await phone.emitFixesAtDistances([0]);

    expect(statusDuringUpload).toBe('sent');
  });

  test('reports that the crew has no other member', async () => {
    const phone = await launchPhone();
    phone.crew.members.pop();
    await phone.refreshCrew();

    await phone.sendSos();

    expect(phone.ownSos.status).toBe('noRecipients');
  });

  test('keeps the status notSent across a restart', async () => {
    const phone = await launchPhone();
    await phone.setOnline(false);
    await phone.sendSos();

    await phone.restartApp();

    expect(phone.ownSos.status).toBe('notSent');
  });

  test('states its age and that of its fix when it is sent after a restart', async () => {
    const phone = await launchSharingPhone();
    await phone.emitFixesAtDistances([0]);
    await phone.setOnline(false);
    phone.advanceTime(20 * MINUTE_MS);
    await phone.sendSos();
    await phone.restartApp();

    phone.advanceTime(MINUTE_MS);
    await phone.setOnline(true);

    expect(phone.listBodies(sendAlertEndpoint)).toMatchObject([
      { ageMs: MINUTE_MS, fix: { ageMs: 21 * MINUTE_MS } },
    ]);
  });

  test('is sent without a fix', async () => {
    const phone = await launchPhone();

    await phone.sendSos();

    expect(phone.listBodies(sendAlertEndpoint)).toMatchObject([{ fix: null }]);
  });

  test('shares the position although sharing was off', async () => {
    const phone = await launchPhone();

    await phone.sendSos();
    await phone.emitFixesAtDistances([0]);

    expect(phone.listBodies(reportPositionEndpoint)).toHaveLength(1);
  });

  test('carries an imprecise fix when there is no other', async () => {
    const phone = await launchSharingPhone();
    await phone.emitFix({ accM: 900 });

    await phone.sendSos();

    expect(phone.listBodies(sendAlertEndpoint)).toMatchObject([{ fix: { accM: 900 } }]);
  });

  test('carries the first fix after a gap without waiting for a second', async () => {
    const phone = await launchSharingPhone();
    await phone.emitFixesAtDistances([0]);
    await phone.emitFix({ eastM: 600, delayMs: 20 * MINUTE_MS });

    await phone.sendSos();

    expect(phone.listBodies(sendAlertEndpoint)).toMatchObject([{ fix: { ageMs: 0 } }]);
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

    phone.server.setHandler(sendAlertEndpoint, ({ url }) => phone.acceptAlert(url));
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

  test('is discarded when the user joins another crew', async () => {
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

  test('notifies for the SOS of a blocked member', async () => {
    const phone = await launchPhone();
    await phone.account.moderation.setBlock({ id: MEMBER_ID, displayName: 'Hiker B' }, true);
    phone.alerts.push(phone.buildAlert());

    await phone.refreshCrew();

    expect(phone.services.localNotifier.shownNotifications).toMatchObject([
      { title: 'SOS from Hiker B' },
    ]);
  });

  test('polls for an SOS from its location fixes while it has no socket', async () => {
    const phone = await launchSharingPhone();
    phone.alerts.push(phone.buildAlert());

    await phone.emitFixesAtDistances([0]);
    await waitForAlert(phone);

    expect(phone.state.snapshot.alerts).toEqual(phone.alerts);
  });

  test('keeps an SOS that arrives while an older snapshot is in transit', async () => {
    const phone = await launchPhone();
    await phone.connectSocket();
    phone.server.setHandler(getActiveCrewEndpoint, () => {
      phone.emitEvent({ type: 'alert', alert: phone.buildAlert() });
      return { snapshot: phone.buildSnapshot() };
    });

    await phone.refreshCrew();

    expect(phone.getMemberStatus()).toBe('sos');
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

describe('on a full disk', () => {
  test('retries an SOS from memory at the next fix', async () => {
    const phone = await launchPhone();
    phone.failDatabaseWrites();
    await phone.setOnline(false);
    await phone.sendSos();
    expect(phone.ownSos.status).toBe('notSent');

    await phone.setOnline(true);
    await phone.emitFixesAtDistances([0]);
    await waitForAlert(phone);

    expect(phone.ownSos.status).toBe('sent');
  });

  test('withdraws an SOS', async () => {
    const phone = await launchPhone();
    await phone.sendSos();
    phone.failDatabaseWrites();

    await phone.account.crew.alerts.withdrawSos();

    expect(phone.ownSos).toBeNull();
  });

  test('acknowledges an SOS', async () => {
    const phone = await launchPhone();
    phone.failDatabaseWrites();

    await phone.account.crew.alerts.dismissAlert(phone.buildAlert());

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
    await phone.emitFixesAtDistances(distancesM);
    await phone.setOnline(isOnline);

    expect(await phone.account.crew.alerts.sendPositionAlert()).toBe(expectedOutcome);
  });
});
