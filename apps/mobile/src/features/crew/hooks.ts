import type { CrewAlert } from '@hiking/domain/crew';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useCurrentTimeMs, useIsOnline } from '../../ui';
import { useForegroundStore } from '../location/foreground';
import { useLocationStatus } from '../location/use-current-position';
import type { CrewState } from './state/crew-store';
import { POLL_INTERVAL_MS } from './state/crew-sync';
import { listMemberViews, type MemberView } from './state/member-views';
import { findOwnSos, type OwnSos } from './state/own-sos';

const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;
const POSITION_ALERT_TTL_MS = 30 * MINUTE_MS;

export function useCrewState(): CrewState {
  return useForegroundStore(useAccountRuntime().crew.crewStore.store);
}

/** Advances without new data, so that statuses and ages stay true while the phone is offline. */
export function useServerTimeMs(): number {
  return useCurrentTimeMs(AGE_REFRESH_INTERVAL_MS) + useCrewState().clockOffsetMs;
}

/** Returns the time of the latest data while no more is arriving, and else null. */
export function useDisconnectedDataTime(): number | null {
  const { isConnected } = useStore(useAccountRuntime().realtime.store);
  const isOnline = useIsOnline();
  const nowMs = useServerTimeMs();
  const dataTimeMs = useCrewState().snapshot?.serverTime ?? nowMs;
  const isPolling = nowMs - dataTimeMs < 3 * POLL_INTERVAL_MS;
  return isOnline && (isConnected || isPolling) ? null : dataTimeMs;
}

export function useMembers(): MemberView[] {
  return listMemberViews(useCrewState(), useAccountRuntime().userId, useServerTimeMs());
}

export function useOwnSos(): OwnSos | null {
  const { outbox, userId } = useAccountRuntime();
  return findOwnSos(useCrewState(), useForegroundStore(outbox.store), userId);
}

export function useIsSharing(): boolean {
  return useStore(useAccountRuntime().crew.sharer.store).isSharing;
}

/** Returns the recent position alerts of other members that were not dismissed, newest first. */
export function usePositionAlerts(): CrewAlert[] {
  const { userId } = useAccountRuntime();
  const { snapshot, dismissedAlertIds } = useCrewState();
  const nowMs = useServerTimeMs();
  return (snapshot?.alerts ?? [])
    .filter(({ type, fromUserId }) => type === 'position' && fromUserId !== userId)
    .filter(({ id, t }) => nowMs - t < POSITION_ALERT_TTL_MS && !dismissedAlertIds.includes(id))
    .sort((first, second) => second.t - first.t);
}

/** Supplies the fixes for distances and alerts while sharing, which has its own watch, is off. */
export function useForegroundFixes(isEnabled: boolean): void {
  const { sharer } = useAccountRuntime().crew;
  const { fix } = useLocationStatus(!useIsSharing() && isEnabled);
  useEffect(() => {
    if (fix !== null) sharer.addFix(fix);
  }, [fix, sharer]);
}

/** Returns why the crew gets no positions, or may stop getting them, although sharing is on. */
export function useSharingProblem() {
  const { errorCode, isForegroundOnly } = useStore(
    useAccountRuntime().crew.sharer.locationWatch.store,
  );
  if (!useIsSharing()) return null;
  if (errorCode === 'permissionDenied') return 'permissionDenied';
  if (errorCode === 'providerDisabled') return 'gpsOff';
  return isForegroundOnly ? 'foregroundOnly' : null;
}
