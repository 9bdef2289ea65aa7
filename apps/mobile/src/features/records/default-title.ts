import type { Mountain } from '@hiking/domain/catalog';
import { getLocalizedName, type Language, type NamedEntity } from '@hiking/domain/locale';
import { findNearestLocality } from '@hiking/domain/locality';
import { decodeOutline, normalizeTitle, type TrackSummary } from '@hiking/domain/record';
import { getLocalDateParts } from '@hiking/domain/time-zone';
import type { i18n as I18n } from 'i18next';
import type { Services } from '../../platform/services';
import type { Catalog } from '../catalog/catalog';

/** A track that passes this close to a summit is on that mountain. */
const MOUNTAIN_RADIUS_M = 1500;

interface TitleDependencies extends Pick<Services, 'loadLocalityTable'> {
  catalog: Catalog;
  i18n: I18n;
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4 || hour >= 21) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

export function sortByFame(mountains: readonly Mountain[]): Mountain[] {
  return [...mountains].sort((first, second) => second.fame - first.fame);
}

/** Returns the best-known summit reached, else the best-known mountain passed, else a locality. */
async function findTitleEntity(
  { summitIds, outline }: TrackSummary,
  { catalog, loadLocalityTable }: TitleDependencies,
): Promise<NamedEntity | null> {
  const positions = decodeOutline(outline);
  const summits = summitIds.flatMap((summitId) => catalog.getMountain(summitId) ?? []);
  const [mountain] = sortByFame(
    summits.length > 0
      ? summits
      : positions.flatMap((position) => catalog.findSummitsNear(position, MOUNTAIN_RADIUS_M)),
  );
  if (mountain !== undefined) return mountain;
  const [start] = positions;
  return start === undefined ? null : findNearestLocality(await loadLocalityTable(), start);
}

/** Returns a title such as "Bukhansan morning hike", in the user's current language. */
export async function createDefaultTitle(
  summary: TrackSummary,
  dependencies: TitleDependencies,
): Promise<string> {
  const { i18n } = dependencies;
  const period = getDayPeriod(getLocalDateParts(summary.startedAt ?? 0, summary.timeZone).hour);
  const entity = await findTitleEntity(summary, dependencies);
  if (entity === null) return i18n.t(`records:defaultTitle.${period}`);
  const name = getLocalizedName(entity, i18n.language as Language);
  return normalizeTitle(i18n.t(`records:namedTitle.${period}`, { name }));
}
