import type { CrewAlert, CrewPosition, CrewProgress } from '@hiking/domain/crew';
import type { PolylinePoint } from '@hiking/domain/geo';
import type { LocalizedNames } from '@hiking/domain/locale';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { JsonColumn } from '../../database/columns';

export interface MemberKey {
  crewId: string;
  userId: string;
}

export interface CrewTables {
  crews: {
    id: string;
    name: string;
    pin: string;
    ownerId: string | null;
    active: Generated<boolean>;
    /** The expiry of `pin`. */
    expiresAt: number;
    createdAt: number;
    changedAt: number;
  };
  crewMembers: MemberKey & {
    /** Repeats `crews.active`, so that a unique index allows one active crew per user. */
    isCrewActive: Generated<boolean>;
    sequenceNumber: GeneratedAlways<number>;
  };
  crewInvitations: MemberKey;
  crewRoutes: {
    crewId: string;
    version: GeneratedAlways<number>;
    name: string;
    names: JsonColumn<LocalizedNames>;
    distanceM: number;
    outline: number[];
    polyline: JsonColumn<PolylinePoint[]>;
  };
  /** The latest position only. */
  crewPositions: Omit<CrewPosition, 'progress'> & {
    crewId: string;
    progress: JsonColumn<CrewProgress | null>;
    /** The transaction that wrote the row last. */
    transactionId: Generated<string>;
  };
  alerts: Omit<CrewAlert, 'sequenceNumber' | 'seenByUserIds'> & {
    sequenceNumber: GeneratedAlways<number>;
  };
  alertReceipts: { alertId: string; userId: string };
}

export type CrewRow = Selectable<CrewTables['crews']>;
