import type { RouteGeometry, RouteSource } from '@hiking/api/crews';
import { ApiError } from '@hiking/api/errors';
import { simplifyCrewRoute } from '@hiking/domain/crew';
import { toLatLon } from '@hiking/domain/geo';
import { encodeOutline } from '@hiking/domain/record';
import { createRoute } from '@hiking/domain/route';
import type { Database } from '../../database/database';
import { findTrail } from '../catalog/repository';

async function resolveRoute(database: Database, source: RouteSource) {
  if (source.type === 'track') {
    return { ...source, names: {}, distanceM: createRoute(source.polyline).lengthM };
  }
  const trail = await findTrail(database, source.trailId);
  if (trail === undefined) throw new ApiError('notFound', `Trail ${source.trailId} does not exist`);
  return { ...trail, polyline: simplifyCrewRoute(trail.polyline) };
}

/** Stores a copy of the line, so that a catalog update does not change a crew's route. */
export async function replaceRoute(
  transaction: Database,
  crewId: string,
  source: RouteSource | null,
): Promise<void> {
  await transaction.deleteFrom('crewRoutes').where('crewId', '=', crewId).execute();
  if (source === null) return;

  const { name, names, distanceM, polyline } = await resolveRoute(transaction, source);
  await transaction
    .insertInto('crewRoutes')
    .values({
      crewId,
      name,
      names: JSON.stringify(names),
      distanceM,
      outline: encodeOutline(polyline.map(toLatLon)),
      polyline: JSON.stringify(polyline),
    })
    .execute();
}

export function findRoute(database: Database, crewId: string): Promise<RouteGeometry | undefined> {
  return database
    .selectFrom('crewRoutes')
    .select(['crewId', 'version', 'polyline'])
    .where('crewId', '=', crewId)
    .executeTakeFirst();
}
