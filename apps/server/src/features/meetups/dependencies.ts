import type { Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { AlbumService } from '../albums/service';
import type { AttemptLimiter } from '../attempts/attempt-limiter';
import type { CrewServices } from '../crews/crew-services';
import type { MessageService } from '../messages/service';
import type { ModerationService } from '../moderation/service';
import type { RealtimeHub } from '../realtime/realtime-hub';

export interface MeetupDependencies {
  database: Database;
  clock: Clock;
  albums: AlbumService;
  attemptLimiter: AttemptLimiter;
  crews: CrewServices;
  messages: MessageService;
  moderation: ModerationService;
  realtime: RealtimeHub;
}
