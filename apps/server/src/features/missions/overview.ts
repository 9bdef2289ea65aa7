import type { MissionOverview } from '@hiking/api/missions';
import { LANGUAGES } from '@hiking/domain/locale';
import { MISSIONS, type MissionDetails } from '@hiking/domain/mission';
import { readSnapshot, type Database } from '../../database/database';
import { getProgressVersion } from './mission-catalog';
import * as repository from './progress-repository';
import { enqueueMissionUpdate } from './update-job';

const NO_DETAILS: MissionDetails = { summits: [], countries: [], sections: [] };
const NO_PROGRESS = { value: 0, badgeAt: null, recordId: null };

// The server names the countries because Hermes has no Intl.DisplayNames.
const REGION_NAMES = LANGUAGES.map((language) => ({
  language,
  displayNames: new Intl.DisplayNames(language, { type: 'region' }),
}));

function getCountryNames(countryCode: string) {
  return Object.fromEntries(
    REGION_NAMES.map(({ language, displayNames }) => [language, displayNames.of(countryCode)]),
  );
}

async function readOverview(snapshot: Database, userId: string): Promise<MissionOverview> {
  const cursor = await repository.findRecordCursor(snapshot, userId);
  const summary = await repository.findSummary(snapshot, userId);
  const progress = await repository.listProgress(snapshot, userId);
  const version = await getProgressVersion(snapshot);
  const details = summary?.details ?? NO_DETAILS;
  return {
    ...details,
    countries: details.countries.map((country) => ({
      ...country,
      names: getCountryNames(country.countryCode),
    })),
    missions: MISSIONS.map((mission) => ({
      ...mission,
      ...(progress.find(({ missionId }) => missionId === mission.id) ?? NO_PROGRESS),
    })),
    isUpdating:
      cursor !== undefined && (summary?.changeNumber !== cursor || summary.version !== version),
  };
}

/** Also starts the update that is due after a change of the rules or the catalog, or a crash. */
export async function getMissionOverview(
  database: Database,
  userId: string,
): Promise<MissionOverview> {
  const overview = await readSnapshot(database, (snapshot) => readOverview(snapshot, userId));
  if (overview.isUpdating) await enqueueMissionUpdate(database, userId);
  return overview;
}
