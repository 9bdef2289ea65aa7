import type { MissionOverview } from '@hiking/api/missions';
import type { ForestTrail, Mountain, TrailSummary } from '@hiking/domain/catalog';
import { COMPLETE_SECTION_SHARE, type HikeReference } from '@hiking/domain/mission';

/** Omits the sections that a hike only crossed or touched at one end. */
const MIN_LISTED_SHARE = 0.05;

export type DetailItem = { key: string } & (
  | {
      type: 'heading';
      titleKey: 'climbed' | 'notClimbed' | 'countries' | 'walkedSections' | 'forestTrails';
      count: number;
    }
  | { type: 'mountain'; mountain: Mountain; firstHike?: HikeReference }
  | { type: 'country'; country: MissionOverview['countries'][number] }
  | { type: 'section'; forestTrail: ForestTrail; section: TrailSummary; share: number }
  | { type: 'forestTrail'; forestTrail: ForestTrail; completeCount: number }
);

export type ItemOfType<Type extends DetailItem['type']> = Extract<DetailItem, { type: Type }>;

function addHeading(
  titleKey: ItemOfType<'heading'>['titleKey'],
  items: DetailItem[],
): DetailItem[] {
  if (items.length === 0) return [];
  return [{ type: 'heading', key: titleKey, titleKey, count: items.length }, ...items];
}

/** Lists the climbed `mountains`, latest first, and then the others in their given order. */
export function listMountainItems(
  { summits }: MissionOverview,
  mountains: readonly Mountain[],
): DetailItem[] {
  const hikesByMountainId = new Map(summits.map((summit) => [summit.mountainId, summit]));
  const items = mountains.map((mountain): ItemOfType<'mountain'> => ({
    type: 'mountain',
    key: mountain.id,
    mountain,
    firstHike: hikesByMountainId.get(mountain.id),
  }));
  const climbedItems = items
    .filter((item) => item.firstHike)
    .sort((first, second) => second.firstHike!.hikedAt - first.firstHike!.hikedAt);
  const otherItems = items.filter((item) => !item.firstHike);
  return [...addHeading('climbed', climbedItems), ...addHeading('notClimbed', otherItems)];
}

export function listCountryItems({ countries }: MissionOverview): DetailItem[] {
  return addHeading(
    'countries',
    countries.map((country) => ({ type: 'country', key: country.countryCode, country })),
  );
}

/** Lists the sections that were walked at least in part, and then every forest trail. */
export function listForestItems(
  { sections }: MissionOverview,
  forestTrails: readonly ForestTrail[],
): DetailItem[] {
  const getShare = (section: TrailSummary) =>
    sections.find(({ trailId }) => trailId === section.id)?.share ?? 0;
  const sectionItems = forestTrails
    .flatMap((forestTrail) =>
      forestTrail.sections.map((section): ItemOfType<'section'> => ({
        type: 'section',
        key: section.id,
        forestTrail,
        section,
        share: getShare(section),
      })),
    )
    .filter(({ share }) => share >= MIN_LISTED_SHARE)
    .sort((first, second) => second.share - first.share);
  const trailItems = forestTrails.map((forestTrail): DetailItem => ({
    type: 'forestTrail',
    key: forestTrail.id,
    forestTrail,
    completeCount: forestTrail.sections.filter(
      (section) => getShare(section) >= COMPLETE_SECTION_SHARE,
    ).length,
  }));
  return [...addHeading('walkedSections', sectionItems), ...addHeading('forestTrails', trailItems)];
}
