import type { PushToken } from '@hiking/api/push';
import type { Generated } from 'kysely';
import type { JsonColumn } from '../../database/columns';
import type { PushContent } from './push-sender';

export interface PushTables {
  pushTokens: { sessionId: string; provider: PushToken['provider']; token: string };
  /** One push to one phone, until it is accepted or has used all of its attempts. */
  pendingPushes: {
    id: Generated<string>;
    sessionId: string;
    content: JsonColumn<PushContent>;
    attemptCount: Generated<number>;
    updatedAt: Generated<number>;
  };
}
