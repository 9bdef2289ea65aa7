import type { ApiClient } from '@hiking/api/client';
import type { AccountDatabase } from '../../../database/account-database';
import type { Services } from '../../../platform/services';
import type { Outbox } from '../../../sync/outbox';
import type { BackgroundLocationDependencies } from '../../location/background-location-watch';
import type { RealtimeClient } from '../../realtime/realtime-client';
import type { Localization } from '../../recording/recorder/alerter';
import type { CrewStore } from './crew-store';

export interface CrewDependencies extends Services, BackgroundLocationDependencies, Localization {
  userId: string;
  api: ApiClient;
  crewStore: CrewStore;
  database: AccountDatabase;
  outbox: Outbox;
  realtime: RealtimeClient;
}
