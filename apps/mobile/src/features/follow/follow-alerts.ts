import type { Unsubscribe } from '../../platform/subscription';
import type { Alerter, Localization } from '../recording/recorder/alerter';
import type { RouteFollower } from './route-follower';

interface FollowAlertDependencies extends Localization {
  alerter: Alerter;
  follower: RouteFollower;
}

/** Alerts once for each departure from the route, and once per route for a late arrival. */
export function startFollowAlerts({
  alerter,
  follower,
  i18n,
  getFormatter,
}: FollowAlertDependencies): Unsubscribe {
  let hasWarnedOfSunset = false;

  return follower.store.subscribe(({ route, guidance }, previous) => {
    alerter.setCondition('offRoute', guidance?.status === 'offRoute', () => ({
      title: i18n.t('follow:offRoute.title'),
      body: i18n.t('follow:offRoute.notification'),
    }));

    if (route !== previous.route) hasWarnedOfSunset = false;
    if (hasWarnedOfSunset || guidance === null || guidance.missedSunsetAt === null) return;
    hasWarnedOfSunset = true;
    const { formatTime } = getFormatter();
    alerter.showAlert({
      id: 'afterSunset',
      title: i18n.t('follow:afterSunset.title'),
      body: i18n.t('follow:afterSunset.notification', {
        arrival: formatTime(guidance.arrivalAt, guidance.timeZone),
        sunset: formatTime(guidance.missedSunsetAt, guidance.timeZone),
      }),
    });
  });
}
