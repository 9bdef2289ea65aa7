import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createImageViews } from './image-views';
import { parseLabels } from './labels';
import { createLiteRtPlantIdentifier } from './litert-plant-identifier';
import { selectMatch } from './select-match';

const { DATA_DIRECTORY, FIXTURE_DIRECTORY } = process.env;
const LABELS = parseLabels(`Acer rubrum (Red maple)
Acer rubrum trilobum (Carolina red maple)
Acer saccharum (Sugar maple)
Taxus baccata (Yew)
background
`);

function createIdentifier(config, timeoutMs?: number) {
  const identifier = createLiteRtPlantIdentifier(
    { dataDirectory: import.meta.dirname, ...config },
    timeoutMs,
  );
  onTestFinished(() => identifier.close());
  return identifier;
}

describe('parseLabels', () => {
  test.each([
    ['Urtica dioica (Stinging nettle)', 'Urtica dioica', 'Stinging nettle'],
    ['Urtica dioica', 'Urtica dioica', null],
    ['Urtica dioica ()', 'Urtica dioica', null],
    ['Sambucus nigra caerulea (Blue Elderberry)', 'Sambucus nigra', null],
    ['Crocosmia \\xd7 crocosmiiflora (Montbretia)', 'Crocosmia ×crocosmiiflora', 'Montbretia'],
  ])('parses %s', (line, species, labelName) => {
    expect(parseLabels(line)).toEqual([{ species, labelName }]);
  });

  test('ignores a byte order mark and CRLF line endings', () => {
    expect(parseLabels('\ufeffAcer rubrum\r\nbackground\r\n')).toEqual([
      { species: 'Acer rubrum', labelName: null },
      null,
    ]);
  });
});

describe('selectMatch', () => {
  test('adds the probability of a subspecies to its species', () => {
    expect(selectMatch(LABELS, [0.5, 0.25, 0, 0, 0.25])).toMatchObject({
      taxonRank: 'species',
      species: 'Acer rubrum',
      labelName: 'Red maple',
      confidence: 0.75,
    });
  });

  test('names the genus when its species share the probability', () => {
    expect(selectMatch(LABELS, [0.5, 0, 0.25, 0, 0.25])).toMatchObject({
      taxonRank: 'genus',
      species: 'Acer',
      labelName: null,
      confidence: 0.75,
    });
  });

  test('returns null when two genera share the probability', () => {
    expect(selectMatch(LABELS, [0.5, 0, 0, 0.5, 0])).toBeNull();
  });

  test('returns null for the background class', () => {
    expect(selectMatch(LABELS, [0.1, 0, 0, 0, 0.9])).toBeNull();
  });

  test.each([
    [0.05, ['Taxus']],
    [0.04, []],
  ])('lists the runners-up for a probability of %f', (probability, expectedGenera) => {
    expect(selectMatch(LABELS, [0.9, 0, 0, probability, 0]).runnerUpGenera).toEqual(expectedGenera);
  });

  test('returns a confidence from 0.6 to 1 for any quantized output', () => {
    const outputs = fc.array(fc.nat(255), { minLength: LABELS.length, maxLength: LABELS.length });

    fc.assert(
      fc.property(outputs, (values) => {
        const match = selectMatch(
          LABELS,
          values.map((value) => value / 256),
        );
        return match === null || (match.confidence >= 0.6 && match.confidence <= 1);
      }),
      { seed: 1 },
    );
  });
});

describe('createImageViews', () => {
  const createImage = (width, height) =>
    sharp({ create: { width, height, channels: 4, background: 'black' } });

  test.each([
    ['a single pixel', createImage(1, 1).jpeg()],
    ['a panorama', createImage(4000, 20).jpeg()],
    ['a grayscale JPEG', createImage(40, 30).toColorspace('b-w').jpeg()],
    ['a CMYK JPEG', createImage(40, 30).toColorspace('cmyk').jpeg()],
    ['a 16-bit PNG with alpha', createImage(40, 30).toColorspace('rgb16').png()],
  ])('returns six RGB views of %s', async (_name, image) => {
    const views = await createImageViews(await image.toBuffer(), 8);

    expect(views.map((view) => view.length)).toEqual(Array(6).fill(8 * 8 * 3));
  });

  test('applies the EXIF orientation', async () => {
    const upsideDownImage = createImage(16, 8)
      .extend({ bottom: 8, background: 'white' })
      .withMetadata({ orientation: 3 });

    const [[topLeftRed]] = await createImageViews(await upsideDownImage.jpeg().toBuffer(), 8);

    expect(topLeftRed).toBeGreaterThan(240);
  });
});

describe('the LiteRT identifier', () => {
  test('is unavailable without a model file', async () => {
    const identifier = createIdentifier({});

    expect(identifier.isAvailable()).toBe(false);
    await expect(identifier.identifyPlant(Buffer.alloc(1), 'en')).rejects.toMatchObject({
      code: 'plantModelUnavailable',
    });
  });

  test('identifies no plant after timeoutMs', async () => {
    // No worker thread starts within 1 ms, so the content of the files is never read.
    const identifier = createIdentifier(
      { plantModelFile: import.meta.filename, plantLabelsFile: import.meta.filename },
      1,
    );

    await expect(identifier.identifyPlant(Buffer.alloc(1), 'en')).rejects.toMatchObject({
      code: 'plantNotIdentified',
      message: 'Identification exceeded timeoutMs (1)',
    });
  });
});

describe.skipIf(!DATA_DIRECTORY || !FIXTURE_DIRECTORY)(
  'the published model',
  { timeout: 60_000 },
  () => {
    const getPhotoPath = (name) => join(FIXTURE_DIRECTORY, 'plants/photos', `${name}_1.jpg`);

    test('gives plants:identify one JSON line for each file, in order', async () => {
      const filePaths = [
        ...[
          'known_species/digitalis_purpurea',
          'known_species/rosa_canina',
          'non_plant/amanita_muscaria',
          'missing',
        ].map(getPhotoPath),
        import.meta.filename,
      ];
      const commandPath = join(import.meta.dirname, '../../cli/identify-plants.ts');

      const { stdout } = await promisify(execFile)(process.execPath, [
        '--import',
        'tsx',
        commandPath,
        ...filePaths,
      ]);

      const confidence = expect.any(Number);
      expect(
        stdout
          .trimEnd()
          .split('\n')
          .map((line) => JSON.parse(line)),
      ).toEqual([
        {
          filePath: filePaths[0],
          taxonRank: 'species',
          taxonName: 'Digitalis purpurea',
          confidence,
        },
        { filePath: filePaths[1], taxonRank: 'genus', taxonName: 'Rosa', confidence },
        { filePath: filePaths[2], error: expect.stringContaining('No genus reaches') },
        { filePath: filePaths[3], error: expect.stringContaining('ENOENT') },
        { filePath: filePaths[4], error: expect.stringContaining('Image decoding failed') },
      ]);
    });

    test("refuses an operator's label file with another number of lines", async () => {
      const identifier = createIdentifier({
        dataDirectory: DATA_DIRECTORY,
        plantLabelsFile: import.meta.filename,
      });
      const image = await readFile(getPhotoPath('known_species/digitalis_purpurea'));

      await expect(identifier.identifyPlant(image, 'en')).rejects.toThrow(
        'the model has 2102 classes',
      );
    });
  },
);
