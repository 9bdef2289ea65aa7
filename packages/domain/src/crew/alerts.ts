import type { CrewFix } from './crew';

export const ALERT_TYPES = ['sos', 'position'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export interface CrewAlert {
  id: string;
  crewId: string;
  fromUserId: string;
  type: AlertType;
  /** `lat`, `lon`, `accM` and `fixedAt` are null when the sender had no fix. */
  lat: number | null;
  lon: number | null;
  accM: number | null;
  fixedAt: number | null;
  /** When the sender pressed the button, which can be long before the server accepted the alert. */
  t: number;
  /** Increases in the order in which the server accepted the alerts. */
  sequenceNumber: number;
  withdrawnAt: number | null;
  seenByUserIds: string[];
}

export function getAlertFix({ lat, lon, accM, fixedAt }: CrewAlert): CrewFix | null {
  if (lat === null || lon === null || accM === null || fixedAt === null) return null;
  return { lat, lon, accM, t: fixedAt };
}

export function isActiveSos(alert: CrewAlert): boolean {
  return alert.type === 'sos' && alert.withdrawnAt === null;
}

function mergeAlertPair(first: CrewAlert, second: CrewAlert): CrewAlert {
  if (first.id !== second.id) return first.sequenceNumber > second.sequenceNumber ? first : second;
  return {
    ...first,
    withdrawnAt: first.withdrawnAt ?? second.withdrawnAt,
    seenByUserIds: [...new Set([...first.seenByUserIds, ...second.seenByUserIds])],
  };
}

/** Returns each member's latest alert of each type, whatever the order of arrival. */
export function mergeAlerts(alerts: readonly CrewAlert[]): CrewAlert[] {
  const alertsByKey = new Map<string, CrewAlert>();
  for (const alert of alerts) {
    const key = `${alert.fromUserId}/${alert.type}`;
    const knownAlert = alertsByKey.get(key);
    alertsByKey.set(key, knownAlert ? mergeAlertPair(knownAlert, alert) : alert);
  }
  return [...alertsByKey.values()];
}
