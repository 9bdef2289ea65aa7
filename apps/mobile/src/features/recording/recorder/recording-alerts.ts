import { formatSummitLabel } from '@hiking/domain/summit';
import { LONG_STOP_MIN } from '@hiking/domain/track';
import type { Unsubscribe } from '../../../platform/subscription';
import type { Catalog } from '../../catalog/catalog';
import type { BackgroundLocationWatch } from '../../location/background-location-watch';
import type { Alerter, Localization } from './alerter';
import type { BatterySaver } from './battery-saver';
import type { Recorder } from './recorder';

interface AlertDependencies extends Localization {
  alerter: Alerter;
  batterySaver: BatterySaver;
  catalog: Catalog;
  locationWatch: BackgroundLocationWatch;
  recorder: Recorder;
}

function announceSummit(
  summitId: string,
  { alerter, catalog, i18n, getFormatter }: AlertDependencies,
): void {
  const mountain = catalog.getMountain(summitId);
  if (mountain === undefined) return;
  alerter.showAlert({
    id: `summit-${summitId}`,
    title: i18n.t('recording:summit.title'),
    body: formatSummitLabel(mountain, getFormatter()),
  });
}

function updateConditions({
  alerter,
  batterySaver,
  locationWatch,
  recorder,
  i18n,
}: AlertDependencies): void {
  const { status, track, isStorageFailing } = recorder.store.getState();
  const { errorCode } = locationWatch.store.getState();
  const isRecording = status === 'recording';
  const conditions = [
    ['longStop', isRecording && track.isLongStop],
    ['permissionLost', isRecording && errorCode === 'permissionDenied'],
    ['gpsOff', isRecording && errorCode === 'providerDisabled'],
    ['storageFull', isStorageFailing],
    ['lowBattery', batterySaver.store.getState().offer === 'open'],
  ] as const;

  for (const [id, isActive] of conditions) {
    alerter.setCondition(id, isActive, () => ({
      title: i18n.t(`recording:alerts.${id}.title`),
      body: i18n.t(`recording:alerts.${id}.message`, { minutes: LONG_STOP_MIN }),
    }));
  }
}

/** Alerts the hiker to summits, long stops and conditions that can interrupt the recording. */
export function startRecordingAlerts(dependencies: AlertDependencies): Unsubscribe {
  const { batterySaver, locationWatch, recorder } = dependencies;
  const subscriptions = [
    batterySaver.store.subscribe(() => updateConditions(dependencies)),
    locationWatch.store.subscribe(() => updateConditions(dependencies)),
    recorder.store.subscribe((state, previous) => {
      updateConditions(dependencies);
      // The summits of a reopened hike were announced before it was interrupted.
      if (state.recordId !== previous.recordId) return;
      const newSummitIds = state.track.summitIds.slice(previous.track.summitIds.length);
      for (const summitId of newSummitIds) announceSummit(summitId, dependencies);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
