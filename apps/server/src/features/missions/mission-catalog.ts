import { hash } from 'node:crypto';
import type { Bounds } from '@hiking/domain/geo';
import { computeSectionBounds, MISSION_RULE_VERSION } from '@hiking/domain/mission';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { getCatalogInfo } from '../catalog/repository';

export interface ForestSection {
  trailId: string;
  bounds: Bounds;
  /** Text is far cheaper than arrays to copy to a worker thread. */
  polylineJson: string;
}

/** The parts of the catalog on which missions depend. */
interface MissionCatalog {
  /** See `getProgressVersion`. */
  progressVersion: string;
  /** Changes with the rules and the sections, after which tracks must be measured again. */
  hikeVersion: string;
  sections: ForestSection[];
  top100Ids: Set<string>;
}

/** Changes with the rules and the catalog, after which progress must be computed again. */
export async function getProgressVersion(database: Database): Promise<string> {
  return `${MISSION_RULE_VERSION}:${(await getCatalogInfo(database)).version}`;
}

async function readCatalog(database: Database, progressVersion: string): Promise<MissionCatalog> {
  const trails = await database
    .selectFrom('trails')
    .select(['id', 'polyline'])
    .where('forestTrailId', 'is not', null)
    .where('isRetired', '=', false)
    .orderBy('id')
    .execute();
  const top100Mountains = await database
    .selectFrom('mountains')
    .select('id')
    .where(sql<boolean>`'top100' = any(tags)`)
    .where('isRetired', '=', false)
    .execute();
  const sections = trails.map(({ id, polyline }) => ({
    trailId: id,
    bounds: computeSectionBounds(polyline),
    polylineJson: JSON.stringify(polyline),
  }));
  return {
    progressVersion,
    hikeVersion: `${MISSION_RULE_VERSION}:${hash('sha1', JSON.stringify(sections))}`,
    sections,
    top100Ids: new Set(top100Mountains.map(({ id }) => id)),
  };
}

/** Returns a loader that reads each version of the catalog once. */
export function createCatalogLoader(): (database: Database) => Promise<MissionCatalog> {
  let catalog: MissionCatalog | undefined;
  return async (database) => {
    const progressVersion = await getProgressVersion(database);
    if (catalog?.progressVersion !== progressVersion) {
      catalog = await readCatalog(database, progressVersion);
    }
    return catalog;
  };
}
