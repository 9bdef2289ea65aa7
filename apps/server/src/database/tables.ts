import type { AlbumTables } from '../features/albums/tables';
import type { AttemptTables } from '../features/attempts/tables';
import type { AuthTables } from '../features/auth/tables';
import type { CatalogTables } from '../features/catalog/tables';
import type { CrewTables } from '../features/crews/tables';
import type { ElevationTables } from '../features/elevation/tables';
import type { GalleryTables } from '../features/gallery/tables';
import type { MediaTables } from '../features/media/tables';
import type { MeetupTables } from '../features/meetups/tables';
import type { MessageTables } from '../features/messages/tables';
import type { MissionTables } from '../features/missions/tables';
import type { ModerationTables } from '../features/moderation/tables';
import type { PasskeyTables } from '../features/passkeys/tables';
import type { PhotoTables } from '../features/photos/tables';
import type { PlantTables } from '../features/plants/tables';
import type { PurchaseTables } from '../features/purchases/tables';
import type { PushTables } from '../features/push/tables';
import type { QuotaTables } from '../features/quotas/tables';
import type { RankingTables } from '../features/rankings/tables';
import type { RecordTables } from '../features/records/tables';
import type { SharedRecordTables } from '../features/shared-records/tables';
import type { UserTables } from '../features/users/tables';
import type { VideoTables } from '../features/videos/tables';
import type { WeatherTables } from '../features/weather/tables';

export type Tables = AlbumTables &
  AttemptTables &
  AuthTables &
  CatalogTables &
  CrewTables &
  ElevationTables &
  GalleryTables &
  MediaTables &
  MeetupTables &
  MessageTables &
  MissionTables &
  ModerationTables &
  PhotoTables &
  PlantTables &
  PushTables &
  PasskeyTables &
  PurchaseTables &
  QuotaTables &
  RankingTables &
  RecordTables &
  SharedRecordTables &
  UserTables &
  VideoTables &
  WeatherTables;
