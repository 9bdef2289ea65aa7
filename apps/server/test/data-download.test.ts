import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { create as createArchive } from 'tar';
import { test as baseTest, beforeEach, describe, expect, vi } from 'vitest';
import { prepareCatalogDirectory } from '../dev/catalog-directory';
import { readPeakList } from '../src/features/catalog-import/mountains/peak-list';
import { downloadRegion, runDownloads } from '../src/features/data-download/download-data';
import { listTileNames } from '../src/features/data-download/elevation-tiles';
import { downloadOpenPeaks } from '../src/features/data-download/open-peaks';
import { downloadPlantModel, PLANT_MODEL_PATH } from '../src/features/data-download/plant-model';
import { downloadWikidataPeaks } from '../src/features/data-download/wikidata';
import { startLocalHttpServer } from './support/local-http-server';

const { FIXTURE_DIRECTORY } = process.env;
const EXTRACT = 'extract content';
const MODEL = 'model content';
const TILE_PATH = '/tiles/N42/N42E001.hgt.gz';

function computeDigest(algorithm, content) {
  return createHash(algorithm).update(content).digest('hex');
}

function buildGeofabrikIndex(url) {
  const ring = [
    [1.4, 42.4],
    [1.8, 42.4],
    [1.6, 42.7],
    [1.4, 42.4],
  ];
  const features = ['andorra', 'us/colorado'].map((id) => ({
    properties: { id, urls: { pbf: `${url}/extract.osm.pbf` } },
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
  }));
  return JSON.stringify({ features });
}

function buildOpenPeaksIndex(name) {
  const feature = {
    geometry: { coordinates: [1.4437, 42.5917] },
    properties: { name, meters: 2942 },
  };
  return JSON.stringify({ features: [feature] });
}

function buildSparqlResponse(names) {
  const values = {
    peak: 'http://www.wikidata.org/entity/Q1',
    lat: '35.3606',
    lon: '138.7274',
    elevationM: '3775.6',
    ...names,
  };
  const binding = Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, { value }]),
  );
  return JSON.stringify({ results: { bindings: [binding] } });
}

/** `publisher.responses` maps a path to its body, or to a function that writes the response. */
const test = baseTest.extend({
  async directory({ onTestFinished }, use) {
    const directory = await mkdtemp(join(tmpdir(), 'hiking-download-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await use(directory);
  },

  async publisher({ directory }, use) {
    const server = await startLocalHttpServer(({ url }, response) => {
      const body = responses[url.pathname];
      if (typeof body === 'function') body(response);
      else response.writeHead(body === undefined ? 404 : 200).end(body);
    });
    await writeFile(join(directory, '3.tflite'), MODEL);
    const responses = {
      '/index.json': buildGeofabrikIndex(server.url),
      '/extract.osm.pbf': (response) => response.end(EXTRACT),
      '/extract.osm.pbf.md5': `${computeDigest('md5', EXTRACT)}  extract.osm.pbf\n`,
      [TILE_PATH]: gzipSync('tile content'),
      '/peaks.geojson': buildOpenPeaksIndex('Coma Pedrosa'),
      '/sparql': buildSparqlResponse({ nameEn: 'Mount Fuji', nameKo: '후지산' }),
      '/model.tar.gz': await createArchive({ gzip: true, cwd: directory }, ['3.tflite']).concat(),
      '/labels.txt': 'label',
    };
    await use({ ...server, responses });
  },

  async context({ directory, publisher: { url } }, use) {
    const sources = {
      geofabrikIndexUrl: `${url}/index.json`,
      elevationTilesUrl: `${url}/tiles`,
      openPeaksUrl: `${url}/peaks.geojson`,
      wikidataSparqlUrl: `${url}/sparql`,
      plantModelUrl: `${url}/model.tar.gz`,
      plantModelSha256: computeDigest('sha256', MODEL),
      plantLabelsUrl: `${url}/labels.txt`,
    };
    await use({ sources, outputDirectory: directory, idleTimeoutMs: 60_000, onProgress() {} });
  },
});

describe('region', () => {
  test('writes the extract and its elevation tiles', async ({ context, directory }) => {
    await downloadRegion(context, 'us/colorado');

    expect(await readFile(join(directory, 'osm/us-colorado.osm.pbf'), 'utf8')).toBe(EXTRACT);
    expect(await readdir(join(directory, 'elevation'))).toEqual(['N42E001.hgt.gz']);
  });

  test('reports the progress of the extract in bytes', async ({ context }) => {
    const reports = [];

    await downloadRegion({ ...context, onProgress: (report) => reports.push(report) }, 'andorra');

    expect(reports.at(-1)).toMatchObject({
      completedCount: EXTRACT.length,
      totalCount: EXTRACT.length,
    });
  });

  test('suggests similar ids for an unknown one', async ({ context }) => {
    await expect(downloadRegion(context, 'Colorado')).rejects.toThrow('Try us/colorado');
  });

  test('does not download a tile twice', async ({ context, publisher }) => {
    await downloadRegion(context, 'andorra');
    await downloadRegion(context, 'andorra');

    expect(publisher.requests.filter(({ url }) => url.pathname === TILE_PATH)).toHaveLength(1);
  });

  test('refuses a tile that is not gzip', async ({ context, publisher }) => {
    publisher.responses[TILE_PATH] = '<html>Sign in to this network</html>';

    await expect(downloadRegion(context, 'andorra')).rejects.toThrow('not a complete gzip file');
  });

  test.for([
    ['the checksum differs', 'other content'],
    ['the connection breaks', (response) => response.write('extr', () => response.destroy())],
  ])('keeps the previous extract when %s', async ([, body], { context, publisher, directory }) => {
    await downloadRegion(context, 'andorra');
    publisher.responses['/extract.osm.pbf'] = body;

    await expect(downloadRegion(context, 'andorra')).rejects.toHaveProperty('name', 'UsageError');

    expect(await readdir(join(directory, 'osm'))).toEqual(['andorra.osm.pbf']);
    expect(await readFile(join(directory, 'osm/andorra.osm.pbf'), 'utf8')).toBe(EXTRACT);
  });

  test('times out when the server never responds', async ({ context, publisher }) => {
    publisher.responses['/index.json'] = () => {};

    await expect(downloadRegion({ ...context, idleTimeoutMs: 20 }, 'andorra')).rejects.toThrow(
      'no data for 20 ms',
    );
  });

  test('lists only the tiles that a diagonal boundary reaches', () => {
    const triangle = [
      [-0.9, -0.9],
      [-0.9, 0.7],
      [0.7, -0.9],
      [-0.9, -0.9],
    ].map(([lat, lon]) => ({ lat, lon }));

    expect(listTileNames([triangle])).toEqual(['S01W001', 'S01E000', 'N00W001']);
  });
});

describe('peak lists', () => {
  const OPEN_PEAKS_PATH = 'peaks/world-open-peaks.csv';
  const WIKIDATA_PATH = 'peaks/world-wikidata.csv';

  test('keeps commas and quotes in a name', async ({ context, publisher, directory }) => {
    const name = 'Pic "Alt", Nord';
    publisher.responses['/peaks.geojson'] = buildOpenPeaksIndex(name);

    await downloadOpenPeaks(context);

    expect(await readPeakList(join(directory, OPEN_PEAKS_PATH))).toMatchObject([
      { name, lat: 42.5917, lon: 1.4437, elevM: 2942, countryCode: 'AD' },
    ]);
  });

  test.skipIf(!FIXTURE_DIRECTORY)(
    'converts the published Open Peaks index',
    async ({ context, publisher, directory }) => {
      const compressedIndex = await readFile(
        join(FIXTURE_DIRECTORY, 'sources/open-peaks-index.geojson.gz'),
      );
      publisher.responses['/peaks.geojson'] = gunzipSync(compressedIndex);

      await downloadOpenPeaks(context);

      expect(await readPeakList(join(directory, OPEN_PEAKS_PATH))).toHaveLength(11_812);
    },
  );

  test('writes one row for a Wikidata item that several queries return', async ({
    context,
    directory,
  }) => {
    await downloadWikidataPeaks(context);

    expect(await readPeakList(join(directory, WIKIDATA_PATH))).toMatchObject([
      { id: 'wikidata-q1', elevM: 3776, countryCode: 'JP', names: { ko: '후지산' } },
    ]);
  });

  test('retries a throttled Wikidata query', async ({
    context,
    publisher: { responses },
    directory,
  }) => {
    const body = responses['/sparql'];
    responses['/sparql'] = (response) => {
      responses['/sparql'] = body;
      response.writeHead(429, { 'retry-after': '0' }).end();
    };

    await downloadWikidataPeaks(context);

    expect(existsSync(join(directory, WIKIDATA_PATH))).toBe(true);
  });

  test('continues with the next publisher after a truncated response', async ({
    context,
    publisher,
    directory,
  }) => {
    publisher.responses['/sparql'] = '{"results":';

    const failureMessages = await runDownloads(context, [downloadWikidataPeaks, downloadOpenPeaks]);

    expect(failureMessages).toEqual([expect.stringContaining('/sparql')]);
    expect(await readdir(join(directory, 'peaks'))).toEqual(['world-open-peaks.csv']);
  });
});

describe('plant model', () => {
  test('extracts the model from its archive', async ({ context, directory }) => {
    await downloadPlantModel(context);

    expect(await readFile(join(directory, PLANT_MODEL_PATH), 'utf8')).toBe(MODEL);
  });

  test('writes no model when its SHA-256 differs', async ({ context, directory }) => {
    context.sources.plantModelSha256 = computeDigest('sha256', 'another model');

    await expect(downloadPlantModel(context)).rejects.toThrow('sha256');

    expect(existsSync(join(directory, PLANT_MODEL_PATH))).toBe(false);
  });

  test.for([
    ['a web page', '<html>Sign in</html>'],
    ['a truncated archive', gzipSync(MODEL).subarray(0, 15)],
  ])('refuses %s', async ([, body], { context, publisher }) => {
    publisher.responses['/model.tar.gz'] = body;

    await expect(downloadPlantModel(context)).rejects.toHaveProperty('name', 'UsageError');
  });
});

describe('development data', () => {
  beforeEach(() => {
    vi.spyOn(console, 'log').mockReturnValue();
    vi.spyOn(console, 'warn').mockReturnValue();
    vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    return () => vi.restoreAllMocks();
  });

  function prepareDirectory({ outputDirectory, sources }) {
    const config = {
      dataDirectory: join(outputDirectory, 'data'),
      storageDirectory: outputDirectory,
    };
    return prepareCatalogDirectory(config, sources);
  }

  test('fills an empty DATA_DIRECTORY with the starter set', async ({ context }) => {
    const catalogDirectory = await prepareDirectory(context);

    expect(await readdir(catalogDirectory)).toEqual(['elevation', 'osm', 'peaks', 'plant-model']);
  });

  test('downloads nothing when DATA_DIRECTORY has data', async ({ context, publisher }) => {
    await prepareDirectory(context);
    const expectedRequestCount = publisher.requests.length;

    await prepareDirectory(context);

    expect(publisher.requests).toHaveLength(expectedRequestCount);
  });

  test('uses the sample region when the download fails', async ({
    context,
    publisher,
    directory,
  }) => {
    delete publisher.responses['/index.json'];

    expect(await prepareDirectory(context)).toBe(join(directory, 'sample-region'));
  });
});
