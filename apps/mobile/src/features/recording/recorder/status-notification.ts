import type { BackgroundNotification } from '../../../platform/background-task';
import type { Alerter, Localization } from './alerter';
import type { Recorder } from './recorder';
import { getElapsedSec, type RecorderState } from './recorder-state';

interface ActionDependencies extends Localization {
  alerter: Alerter;
  recorder: Recorder;
}

/** Finish requires a pause and is the second button, so that a double tap cannot end a hike. */
function listActionIds({ status, track }: RecorderState) {
  if (status === 'recording') return ['pause'] as const;
  return track.lastAcceptedPoint === null ? (['resume'] as const) : (['resume', 'finish'] as const);
}

/** Returns the persistent notification, whose text changes about every 10 m. */
export function buildStatusNotification(
  state: RecorderState,
  nowMs: number,
  { i18n, getFormatter }: Localization,
): BackgroundNotification {
  const formatter = getFormatter();
  const { distanceM, elevGainM } = state.track.stats;
  return {
    title: i18n.t(
      `recording:notification.${state.status === 'recording' ? 'recording' : 'paused'}`,
    ),
    body: [
      formatter.formatLongDistance(distanceM),
      formatter.formatDuration(getElapsedSec(state, nowMs)),
      `↑ ${formatter.formatElevation(elevGainM)}`,
    ].join(' · '),
    controls: {
      title: i18n.t('recording:notification.controls'),
      actions: listActionIds(state).map((id) => ({ id, label: i18n.t(`recording:actions.${id}`) })),
    },
  };
}

/** No screen may be mounted, so an alert reports the outcome. */
async function finishHike({ alerter, i18n, recorder }: ActionDependencies): Promise<void> {
  const outcome = await recorder.finishRecording().then(
    () => 'saved' as const,
    () => 'storageFull' as const,
  );
  alerter.showAlert({
    id: outcome,
    title: i18n.t(`recording:alerts.${outcome}.title`),
    body: i18n.t(`recording:alerts.${outcome}.message`),
  });
}

/** Ignores a button of a notification that outlived its hike or its process. */
export function runNotificationAction(actionId: string, dependencies: ActionDependencies): void {
  const { recorder } = dependencies;
  const isPaused = recorder.store.getState().status === 'paused';
  if (actionId === 'pause') recorder.pauseRecording();
  if (actionId === 'resume' && isPaused) recorder.resumeRecording();
  if (actionId === 'finish' && isPaused) void finishHike(dependencies);
}
