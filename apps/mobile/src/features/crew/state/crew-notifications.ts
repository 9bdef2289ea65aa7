import { getAlertFix, type CrewAlert } from '@hiking/domain/crew';
import { formatDecimalDegrees } from '@hiking/domain/rescue';
import { SECOND_MS } from '@hiking/domain/time';
import type { Unsubscribe } from '../../../platform/subscription';
import { Alerter } from '../../recording/recorder/alerter';
import type { AlertSender } from './alert-sender';
import { findMemberName, listUnseenSos } from './crew-state';
import type { CrewDependencies } from './dependencies';

const SOS_VIBRATION_INTERVAL_MS = 20 * SECOND_MS;

/** Vibrates and notifies for an incoming SOS, a failed own SOS and the end of the membership. */
export function startCrewNotifications(
  dependencies: CrewDependencies & { alerts: AlertSender },
): Unsubscribe {
  const { alerts, crewStore, haptics, i18n, outbox, userId } = dependencies;
  const alerter = new Alerter(dependencies);
  let unseenAlerts: CrewAlert[] = [];
  let vibrationTimer: ReturnType<typeof setInterval> | undefined;

  function buildSosText(alert: CrewAlert) {
    const name = findMemberName(crewStore.store.getState(), alert.fromUserId);
    const fix = getAlertFix(alert);
    return {
      title: i18n.t('crew:incoming.title', { name: name ?? i18n.t('crew:member.unknown') }),
      body: fix ? formatDecimalDegrees(fix) : i18n.t('crew:location.noFix'),
    };
  }

  function setVibrating(isVibrating: boolean): void {
    if (isVibrating) {
      vibrationTimer ??= setInterval(() => haptics.playAlertVibration(), SOS_VIBRATION_INTERVAL_MS);
    } else {
      clearInterval(vibrationTimer);
      vibrationTimer = undefined;
    }
  }

  function updateNotifications(): void {
    const previousAlerts = unseenAlerts;
    unseenAlerts = listUnseenSos(crewStore.store.getState(), userId);
    for (const alert of [...previousAlerts, ...unseenAlerts]) {
      const isUnseen = unseenAlerts.some(({ id }) => id === alert.id);
      // The push has the same id, so one notification replaces the other.
      alerter.setCondition(alert.id, isUnseen, () => buildSosText(alert));
    }
    setVibrating(unseenAlerts.length > 0);

    const status = alerts.getOwnSos()?.status;
    for (const failure of ['undeliverable', 'signInRequired'] as const) {
      alerter.setCondition(`sos-${failure}`, status === failure, () => ({
        title: i18n.t(`crew:sos.${failure}.title`),
        body: i18n.t(`crew:sos.${failure}.message`),
      }));
    }
  }

  const subscriptions = [
    crewStore.store.subscribe(({ departure }, previous) => {
      updateNotifications();
      if (departure === null || previous.snapshot === null) return;
      const title = i18n.t('crew:departure.title', departure);
      alerter.showAlert({ id: 'crew-departure', title, body: i18n.t('crew:departure.message') });
    }),
    outbox.store.subscribe(updateNotifications),
    () => setVibrating(false),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
