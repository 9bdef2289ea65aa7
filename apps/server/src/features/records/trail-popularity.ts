import { findTrail, setTrailPopularity } from '../catalog/repository';
import type { RecordListener } from './record-events';
import { countTrailHikes } from './repository';

/** A recording that was started from a trail and soon stopped is not a hike of that trail. */
const MIN_WALKED_FRACTION = 0.5;

export const updateTrailPopularity: RecordListener = async (transaction, { record }) => {
  const trail = record.trailId === null ? undefined : await findTrail(transaction, record.trailId);
  if (trail === undefined) return;
  const hikeCount = await countTrailHikes(
    transaction,
    trail.id,
    trail.distanceM * MIN_WALKED_FRACTION,
  );
  await setTrailPopularity(transaction, trail.id, hikeCount);
};
