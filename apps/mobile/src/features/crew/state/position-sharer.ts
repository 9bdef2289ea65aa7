import {
  FIX_GAP_MS,
  FixSelector,
  POSITION_UPLOAD_INTERVAL_MS,
  toUnconfirmedFix,
  trackRoute,
  type CrewFix,
} from '@hiking/domain/crew';
import { SECOND_MS } from '@hiking/domain/time';
import { isValidPosition } from '@hiking/domain/track';
import { createStore } from 'zustand/vanilla';
import type { LocationFix } from '../../../platform/location-provider';
import type { Unsubscribe } from '../../../platform/subscription';
import { BackgroundLocationWatch } from '../../location/background-location-watch';
import { DeadlineTimer } from '../../realtime/deadline-timer';
import type { AlertSender } from './alert-sender';
import type { CrewSync } from './crew-sync';
import type { CrewDependencies } from './dependencies';
import { PositionUploader } from './position-uploader';

const FIX_INTERVAL_MS = 10 * SECOND_MS;

/** A recording makes the receiver deliver a fix each second, and each one would redraw the crew. */
const MIN_FIX_INTERVAL_MS = 4500;

/** A fix that arrives slightly early must not postpone the upload by a whole fix interval. */
const UPLOAD_TOLERANCE_MS = 500;

/** Shares the position while the user consents, and for the duration of their SOS. */
export class PositionSharer {
  readonly store = createStore(() => ({ isSharing: false }));
  readonly locationWatch: BackgroundLocationWatch;

  private readonly uploader: PositionUploader;
  private readonly deferredFixTimer: DeadlineTimer;
  private fixSelector = new FixSelector();
  private lastFixTimeMs = -Infinity;
  private lastUploadAt = -Infinity;

  constructor(
    private readonly dependencies: CrewDependencies & { alerts: AlertSender; sync: CrewSync },
  ) {
    const { alerts, clock, outbox, realtime, sync } = dependencies;
    this.deferredFixTimer = new DeadlineTimer(clock);
    this.uploader = new PositionUploader(dependencies, () => this.isSharing);
    this.locationWatch = new BackgroundLocationWatch(dependencies, (fix) => {
      if (Math.abs(fix.t - this.lastFixTimeMs) < MIN_FIX_INTERVAL_MS) return;
      this.lastFixTimeMs = fix.t;
      this.addFix(fix);
      // Timers stop in the background, so fixes drive the periodic work.
      this.deferredFixTimer.checkDeadline();
      realtime.checkConnection();
      sync.pollCrew();
      void alerts.sendUnstoredSos();
      void outbox.flush();
    });
  }

  start(): Unsubscribe {
    const { crewStore, outbox, sync } = this.dependencies;
    const subscriptions = [
      crewStore.store.subscribe(({ snapshot }, previous) => {
        if (snapshot?.crew.id !== previous.snapshot?.crew.id) this.fixSelector = new FixSelector();
        this.updateSharing();
        this.uploader.deleteLatePosition(snapshot, previous.snapshot);
      }),
      outbox.store.subscribe(() => this.updateSharing()),
      sync.connectionListeners.add(() => {
        if (this.isSharing) void this.uploader.enqueueUpload();
      }),
      this.locationWatch.start(),
      () => this.deferredFixTimer.cancel(),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  setConsent(isGranted: boolean): Promise<void> {
    return this.dependencies.crewStore.updateState({ consent: isGranted ? 'granted' : 'refused' });
  }

  /** While sharing is off, the fix stays on the phone, for distances and for an alert. */
  addFix(fix: LocationFix): void {
    const { clock, crewStore } = this.dependencies;
    if (!isValidPosition(fix)) return;
    const nowMs = clock.getTimeMs();
    const unconfirmedFix = toUnconfirmedFix(fix, nowMs);
    const hadDeferredFix = this.fixSelector.hasDeferredFix;
    const ownFix = this.fixSelector.addFix(fix, nowMs, crewStore.store.getState());
    if (ownFix !== null) return this.storeFixes({ ownFix, unconfirmedFix });

    crewStore.publishState({ unconfirmedFix });
    if (this.fixSelector.hasDeferredFix && !hadDeferredFix) {
      this.deferredFixTimer.schedule(FIX_GAP_MS, () => this.flushDeferredFix());
    }
  }

  /** A fix that no other has contradicted may be the only evidence of a real move. */
  private flushDeferredFix(): void {
    const ownFix = this.fixSelector.flushDeferredFix();
    if (ownFix !== null) this.storeFixes({ ownFix });
  }

  private storeFixes(fixes: { ownFix: CrewFix; unconfirmedFix?: CrewFix }): void {
    const { clock, crewStore } = this.dependencies;
    const nowMs = clock.getTimeMs();
    const { route, tracking } = crewStore.store.getState();
    const changes = { ...fixes, tracking: route && trackRoute(route, fixes.ownFix, tracking) };
    const elapsedMs = Math.abs(nowMs - this.lastUploadAt);
    if (elapsedMs < POSITION_UPLOAD_INTERVAL_MS - UPLOAD_TOLERANCE_MS) {
      return crewStore.publishState(changes);
    }
    this.lastUploadAt = nowMs;
    void crewStore.updateState(changes);
    if (this.isSharing) void this.uploader.enqueueUpload();
  }

  private get isSharing(): boolean {
    return this.store.getState().isSharing;
  }

  private updateSharing(): void {
    const { alerts, crewStore, i18n } = this.dependencies;
    const { snapshot, consent } = crewStore.store.getState();
    const hasSos = Boolean(alerts.getOwnSos()?.key);
    const isSharing = snapshot !== null && (consent === 'granted' || hasSos);
    if (isSharing === this.isSharing) return;

    this.store.setState({ isSharing });
    this.lastUploadAt = -Infinity;
    void this.uploader.enqueueUpload();
    if (!isSharing) return this.locationWatch.setRequest(null);
    const notification = { title: snapshot.crew.name, body: i18n.t('crew:sharing.notification') };
    this.locationWatch.setRequest({ intervalMs: FIX_INTERVAL_MS, notification });
  }
}
