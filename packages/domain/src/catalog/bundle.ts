import type { MountainContent } from './catalog';
import type { EncodedMountainIndex } from './mountain-index';
import type { ForestTrail } from './trail';

/**
 * The catalog that ships in the phone build. Each part is a JSON string, because Metro compiles
 * JSON to an object literal that would construct every trail vertex when the module is loaded.
 */
export interface CatalogBundle {
  indexJson: string;
  forestTrailsJson: string;
  contentJsonByMountainId: Record<string, string>;
  mountainIdByTrailId: Record<string, string>;
}

export function encodeCatalogBundle(
  index: EncodedMountainIndex,
  forestTrails: ForestTrail[],
  contents: MountainContent[],
): CatalogBundle {
  return {
    indexJson: JSON.stringify(index),
    forestTrailsJson: JSON.stringify(forestTrails),
    contentJsonByMountainId: Object.fromEntries(
      contents.map((content) => [content.mountain.id, JSON.stringify(content)]),
    ),
    mountainIdByTrailId: Object.fromEntries(
      contents.flatMap(({ trails }) => trails.map((trail) => [trail.id, trail.mountainId])),
    ),
  };
}

export function readBundledIndex(bundle: CatalogBundle): EncodedMountainIndex {
  return JSON.parse(bundle.indexJson) as EncodedMountainIndex;
}

export function readBundledForestTrails(bundle: CatalogBundle): ForestTrail[] {
  return JSON.parse(bundle.forestTrailsJson) as ForestTrail[];
}

/** Returns null when `mountainId` is not a featured mountain. */
export function readBundledContent(
  bundle: CatalogBundle,
  mountainId: string,
): MountainContent | null {
  const contentJson = bundle.contentJsonByMountainId[mountainId];
  return contentJson === undefined ? null : (JSON.parse(contentJson) as MountainContent);
}
