import * as account from '../features/account/locales';
import * as albums from '../features/albums/locales';
import * as ar from '../features/ar/locales';
import * as audiobooks from '../features/audiobooks/locales';
import * as catalog from '../features/catalog/locales';
import * as crew from '../features/crew/locales';
import * as explore from '../features/explore/locales';
import * as follow from '../features/follow/locales';
import * as gallery from '../features/gallery/locales';
import * as gpx from '../features/gpx/locales';
import * as map from '../features/map/locales';
import * as meetups from '../features/meetups/locales';
import * as messages from '../features/messages/locales';
import * as missions from '../features/missions/locales';
import * as moderation from '../features/moderation/locales';
import * as mountain from '../features/mountain/locales';
import * as offlineMaps from '../features/offline-maps/locales';
import * as onboarding from '../features/onboarding/locales';
import * as permissions from '../features/permissions/locales';
import * as photos from '../features/photos/locales';
import * as plants from '../features/plants/locales';
import * as premium from '../features/premium/locales';
import * as preview3d from '../features/preview-3d/locales';
import * as push from '../features/push/locales';
import * as rankings from '../features/rankings/locales';
import * as recording from '../features/recording/locales';
import * as records from '../features/records/locales';
import * as search from '../features/search/locales';
import * as settings from '../features/settings/locales';
import * as sharedRecords from '../features/shared-records/locales';
import * as sharing from '../features/sharing/locales';
import * as speech from '../features/speech/locales';
import * as trail from '../features/trail/locales';
import * as video from '../features/video/locales';
import * as weather from '../features/weather/locales';
import * as common from './locales';

/** Each i18next namespace with its `en`, `ko` and `ja` messages. */
export const localesByNamespace = {
  account,
  albums,
  ar,
  audiobooks,
  catalog,
  common,
  crew,
  explore,
  follow,
  gallery,
  gpx,
  map,
  meetups,
  messages,
  missions,
  moderation,
  mountain,
  offlineMaps,
  onboarding,
  permissions,
  premium,
  photos,
  plants,
  preview3d,
  push,
  rankings,
  recording,
  records,
  search,
  settings,
  sharedRecords,
  sharing,
  speech,
  trail,
  video,
  weather,
};

type LocalesByNamespace = typeof localesByNamespace;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof LocalesByNamespace]: LocalesByNamespace[Namespace]['en'] };
  }
}
