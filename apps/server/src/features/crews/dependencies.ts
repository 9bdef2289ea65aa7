import type { Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import type { AttemptLimiter } from '../attempts/attempt-limiter';
import type { MessageService } from '../messages/service';
import type { RealtimeHub } from '../realtime/realtime-hub';

export interface CrewDependencies {
  attemptLimiter: AttemptLimiter;
  clock: Clock;
  database: Database;
  logger: Logger;
  messages: MessageService;
  realtime: RealtimeHub;
}
