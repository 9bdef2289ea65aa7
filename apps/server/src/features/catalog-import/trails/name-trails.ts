import type { Trail } from '@hiking/domain/catalog';
import { describeTrail, listViaLabels, type NamingContext } from '../names/describe-trail';
import { createLocalEntity } from '../names/localize-name';
import { formatNumberedName, formatViaName, type Translations } from '../names/trail-name-formats';
import type { MeasuredTrail } from './measure-trail';

export type ImportedTrail = Omit<Trail, 'popularity'>;

/** The trail that has each name, in any language. */
type TrailByName = Map<string, MeasuredTrail>;

function findTrailByName(trailByName: TrailByName, { en, ko, ja }: Translations) {
  return trailByName.get(en) ?? trailByName.get(ko) ?? trailByName.get(ja);
}

function createUniqueName(
  trail: MeasuredTrail,
  context: NamingContext,
  trailByName: TrailByName,
): Translations {
  const baseName = describeTrail(trail, context);
  const sameNameTrail = findTrailByName(trailByName, baseName);
  if (sameNameTrail === undefined) return baseName;

  const sharedLabels = listViaLabels(sameNameTrail, context).map(({ en }) => en);
  const viaName = listViaLabels(trail, context)
    .filter(({ en }) => !sharedLabels.includes(en) && !baseName.en.includes(en))
    .map((label) => formatViaName(baseName, label))
    .find((name) => !findTrailByName(trailByName, name));
  if (viaName) return viaName;

  let ordinal = 2;
  while (findTrailByName(trailByName, formatNumberedName(baseName, ordinal))) ordinal++;
  return formatNumberedName(baseName, ordinal);
}

/** Gives each trail of one mountain a name that is unique on that mountain in every language. */
export function assignTrailNames(
  trails: readonly MeasuredTrail[],
  context: NamingContext,
): ImportedTrail[] {
  const trailByName: TrailByName = new Map();
  // The shortest summit trail gets the unqualified name.
  const orderedTrails = trails.toSorted(
    (first, second) =>
      Number(second.reachesSummit) - Number(first.reachesSummit) ||
      first.distanceM - second.distanceM,
  );
  return orderedTrails.map((trail) => {
    const translations = createUniqueName(trail, context, trailByName);
    for (const name of Object.values(translations)) trailByName.set(name, trail);
    const { title, route, ...figures } = trail;
    return { ...figures, ...createLocalEntity(translations, context.mountain.countryCode) };
  });
}
