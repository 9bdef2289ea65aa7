import type { SystemEvent } from '@hiking/api/messages';
import type { Generated } from 'kysely';

export type ThreadKind = 'crew' | 'meetup';

export interface MessageTables {
  threads: {
    id: string;
    kind: ThreadKind;
    lastSequenceNumber: Generated<number>;
    revision: Generated<number>;
  };
  messages: {
    id: Generated<string>;
    threadId: string;
    userId: string | null;
    text: string;
    photoId: string | null;
    systemEvent: SystemEvent | null;
    isDeleted: Generated<boolean>;
    sequenceNumber: number;
    revision: number;
    t: number;
  };
  readMarkers: { threadId: string; userId: string; sequenceNumber: number };
}
