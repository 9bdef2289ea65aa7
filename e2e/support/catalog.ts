import {
  getMountainEndpoint,
  getMountainIndexEndpoint,
  getTrailEndpoint,
} from '@hiking/api/catalog';
import { decodeMountainIndex, getMountainAt, NAME_SEPARATOR } from '@hiking/domain/catalog';

export const SAMPLE_MOUNTAIN_NAME = 'Sample Mountain';

/** Returns the most famous mountain that has `name` in any language. */
export async function findMountain(phone, name = SAMPLE_MOUNTAIN_NAME) {
  const index = decodeMountainIndex(await phone.account.api.request(getMountainIndexEndpoint, {}));
  const rowIndex = index.nameLines.findIndex((line) => line.split(NAME_SEPARATOR).includes(name));
  if (rowIndex === -1) throw new Error(`The catalog has no mountain named "${name}"`);
  return getMountainAt(index, rowIndex);
}

/**
 * Returns `{ trail, mountain }` for the shortest one-way route to the summit whose English name
 * contains `trailName`. The trail has its full `polyline`.
 */
export async function findTrail(phone, { mountainName, trailName = '' } = {}) {
  const { api } = phone.account;
  const { id: mountainId } = await findMountain(phone, mountainName);
  const { trails } = await api.request(getMountainEndpoint, { params: { mountainId } });
  const [trail] = trails
    .filter(
      ({ source, name, names }) => source === 'routed' && (names.en ?? name).includes(trailName),
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  if (!trail) throw new Error(`Mountain ${mountainId} has no routed trail matching "${trailName}"`);
  return api.request(getTrailEndpoint, { params: { trailId: trail.id } });
}

/** Opens Mountain detail and returns the mountain. */
export async function openMountain(phone, name) {
  const mountain = await findMountain(phone, name);
  await phone.openScreen('MountainDetail', { mountainId: mountain.id });
  return mountain;
}

/** Opens Trail detail for the result of `findTrail`, and returns that result. */
export async function openTrail(phone, options) {
  const detail = await findTrail(phone, options);
  await phone.openScreen('TrailDetail', { trailId: detail.trail.id });
  return detail;
}
