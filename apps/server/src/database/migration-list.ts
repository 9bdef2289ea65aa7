import type { Migration } from 'kysely';
import * as users from './migrations/0001-users';
import * as auth from './migrations/0002-auth';
import * as media from './migrations/0003-media';
import * as catalog from './migrations/0004-catalog';
import * as records from './migrations/0005-records';
import * as elevation from './migrations/0006-elevation';
import * as weather from './migrations/0007-weather';
import * as push from './migrations/0008-push';
import * as messages from './migrations/0009-messages';
import * as crews from './migrations/0010-crews';
import * as quotas from './migrations/0011-quotas';
import * as purchases from './migrations/0012-purchases';
import * as passkeys from './migrations/0013-passkeys';
import * as accountSettings from './migrations/0014-account-settings';
import * as videos from './migrations/0015-videos';
import * as gallery from './migrations/0016-gallery';
import * as plants from './migrations/0017-plants';
import * as jobs from './migrations/0018-jobs';
import * as meetups from './migrations/0019-meetups';
import * as albums from './migrations/0020-albums';
import * as missions from './migrations/0021-missions';
import * as deletedAccounts from './migrations/0022-deleted-accounts';

/** Applied in key order. The list is static so that the production bundle includes it. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-users': users,
  '0002-auth': auth,
  '0003-media': media,
  '0004-catalog': catalog,
  '0005-records': records,
  '0006-elevation': elevation,
  '0007-weather': weather,
  '0008-push': push,
  '0009-messages': messages,
  '0010-crews': crews,
  '0011-quotas': quotas,
  '0012-purchases': purchases,
  '0013-passkeys': passkeys,
  '0014-account-settings': accountSettings,
  '0015-videos': videos,
  '0016-gallery': gallery,
  '0017-plants': plants,
  '0018-jobs': jobs,
  '0019-meetups': meetups,
  '0020-albums': albums,
  '0021-missions': missions,
  '0022-deleted-accounts': deletedAccounts,
};
