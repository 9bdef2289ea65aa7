import type { Unsubscribe } from '../../platform/subscription';
import type { Alerter, Localization } from '../recording/recorder/alerter';
import type { Recorder } from '../recording/recorder/recorder';
import type { RouteFollower } from './route-follower';

interface FollowAlertDependencies extends Localization {
  alerter: Alerter;
  follower: RouteFollower;
  recorder: Recorder;
}

/** Alerts once for each departure from the route, and once each way for an end after sunset. */
export function startFollowAlerts({
  alerter,
  follower,
  recorder,
  i18n,
  getFormatter,
}: FollowAlertDependencies): Unsubscribe {
  const shownWarnings = new Set<string>();

  return follower.store.subscribe(({ route, guidance }, previous) => {
    // An interrupted hike may be reopened days later, far from its last position.
    if (recorder.store.getState().status === 'interrupted') return;
    alerter.setCondition('offRoute', guidance?.status === 'offRoute', () => ({
      title: i18n.t('follow:offRoute.title'),
      body: i18n.t('follow:offRoute.notification'),
    }));

    if (route !== previous.route) shownWarnings.clear();
    if (guidance === null || guidance.missedSunsetAt === null) return;
    const { arrivalAt, returnAt, missedSunsetAt, timeZone } = guidance;
    const warning = returnAt === null ? 'lateArrival' : 'lateReturn';
    if (shownWarnings.has(warning)) return;
    shownWarnings.add(warning);
    const { formatTime } = getFormatter();
    alerter.showAlert({
      id: 'afterSunset',
      title: i18n.t(`follow:${warning}.title`),
      body: i18n.t(`follow:${warning}.notification`, {
        time: formatTime(returnAt ?? arrivalAt, timeZone),
        sunset: formatTime(missedSunsetAt, timeZone),
      }),
    });
  });
}
