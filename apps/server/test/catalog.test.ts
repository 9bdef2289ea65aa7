import {
  getCatalogInfoEndpoint,
  getMountainContentEndpoint,
  getMountainEndpoint,
  getMountainIndexEndpoint,
  getTrailEndpoint,
  listForestTrailsEndpoint,
  searchTrailsEndpoint,
} from '@hiking/api/catalog';
import { decodeMountainIndex } from '@hiking/domain/catalog';
import { getBoundsAround } from '@hiking/domain/geo';
import { buildMountain, buildPoi, buildTrail } from '@hiking/domain/test/catalog';
import { describe, expect } from 'vitest';
import { listSupportedSummits, setTrailPopularity } from '../src/features/catalog/repository';
import { test } from './support/fixtures';
import { insertCatalog } from './support/insert-catalog';

const mountain = buildMountain({ trailCount: 1 });
const trail = buildTrail({ name: '북한산성 코스', names: { en: 'From Bukhansanseong Café' } });
const poi = buildPoi();
const catalog = { mountains: [mountain], trails: [trail], pois: [poi] };
const params = { mountainId: mountain.id };

describe('catalog index', () => {
  test('is empty before the first import', async ({ server }) => {
    expect(decodeMountainIndex(await server.api.request(getMountainIndexEndpoint)).ids).toEqual([]);
  });

  test('reports the counts', async ({ sharedServer: { api, database } }) => {
    await insertCatalog(database, catalog);

    expect(await api.request(getCatalogInfoEndpoint)).toMatchObject({
      mountainCount: 1,
      trailCount: 1,
      poiCount: 1,
      countryCount: 1,
    });
  });

  test('changes after an import', async ({ sharedServer: { api, database } }) => {
    await insertCatalog(database, catalog);
    await api.request(getMountainIndexEndpoint);
    await insertCatalog(database, { mountains: [buildMountain({ id: 'added' })] });

    expect(decodeMountainIndex(await api.request(getMountainIndexEndpoint)).ids).toEqual(['added']);
  });

  test('is plain JSON for a client without gzip', async ({ sharedServer: { app, database } }) => {
    const info = await insertCatalog(database, catalog);
    const response = await app.inject(getMountainIndexEndpoint.path);

    expect(response.json().info).toEqual(info);
  });
});

describe('mountains and trails', () => {
  test('returns trail summaries in the detail', async ({ sharedServer: { api, database } }) => {
    await insertCatalog(database, catalog);
    const { polyline, ...summary } = trail;

    expect(await api.request(getMountainEndpoint, { params })).toEqual({
      mountain,
      trails: [summary],
      pois: [poi],
    });
  });

  test('returns full trails in the content', async ({ sharedServer: { api, database } }) => {
    await insertCatalog(database, catalog);

    expect((await api.request(getMountainContentEndpoint, { params })).trails).toEqual([trail]);
  });

  test.for([
    ['unknown', 'notFound'],
    ['nul\u0000', 'invalidRequest'],
  ])('refuses mountainId %j with %s', async ([mountainId, code], { sharedServer: { api } }) => {
    await expect(
      api.request(getMountainEndpoint, { params: { mountainId } }),
    ).rejects.toMatchObject({ code });
  });

  test('resolves a trail that the last import omitted', async ({
    sharedServer: { api, database },
  }) => {
    await insertCatalog(database, catalog);
    await insertCatalog(database, { mountains: [] });

    expect(await api.request(getTrailEndpoint, { params: { trailId: trail.id } })).toMatchObject({
      trail,
      mountain: { id: mountain.id },
    });
  });

  test('does not list a trail that the last import omitted', async ({
    sharedServer: { api, database },
  }) => {
    await insertCatalog(database, catalog);
    await insertCatalog(database, { mountains: [mountain] });

    expect((await api.request(getMountainEndpoint, { params })).trails).toEqual([]);
  });

  test('keeps popularity across an import', async ({ sharedServer: { api, database } }) => {
    await setTrailPopularity(database, 'popular', 3);
    await insertCatalog(database, {
      mountains: [mountain],
      trails: [buildTrail({ id: 'popular' })],
    });
    const detail = await api.request(getTrailEndpoint, { params: { trailId: 'popular' } });

    expect(detail.trail.popularity).toBe(3);
  });

  test('lists only the forest trails that have sections', async ({
    sharedServer: { api, database },
  }) => {
    const forestTrails = ['empty', 'ridge'].map((id) => ({ id, name: id, names: {} }));
    const trails = ['first', 'second'].map((id) => buildTrail({ id, forestTrailId: 'ridge' }));
    await insertCatalog(database, { mountains: [mountain], trails, forestTrails });

    expect((await api.request(listForestTrailsEndpoint)).forestTrails).toMatchObject([
      { id: 'ridge', distanceM: 6000 },
    ]);
  });

  test('lists only the supported summits in bounds', async ({ sharedServer: { database } }) => {
    const unsupported = buildMountain({ id: 'unsupported', summitSupported: false });
    const distant = buildMountain({ id: 'distant', lat: 10 });
    await insertCatalog(database, { ...catalog, mountains: [mountain, unsupported, distant] });

    expect(await listSupportedSummits(database, getBoundsAround(mountain, 1000))).toEqual([
      mountain,
    ]);
  });
});

describe('trail search', () => {
  test.for([
    ['bukhan', 1],
    ['CAFE', 1],
    ['북하', 1],
    ['북한산성코스', 1],
    ['seorak', 0],
    ['%', 0],
  ])(
    'finds "%s" in %i trails',
    async ([text, expectedCount], { sharedServer: { api, database } }) => {
      await insertCatalog(database, catalog);

      expect((await api.request(searchTrailsEndpoint, { query: { text } })).results).toHaveLength(
        expectedCount,
      );
    },
  );
});
