import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { validateXML } from 'xmllint-wasm';
import { MAX_GPX_BYTES, parseGpx, toTrackPoints, writeGpx } from '.';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const POINT =
  '<trkpt lat="37.5" lon="127.25"><ele>12.5</ele><time>2026-10-09T18:00:00Z</time></trkpt>';

function parseContent(content, name = 'walk.gpx', onSlice = undefined) {
  const bytes = Buffer.from(content);
  return parseGpx(
    { name, getByteCount: async () => bytes.length, readBytes: async () => bytes },
    onSlice,
  );
}

function buildGpx(segmentContent = POINT, trackName = '북한산') {
  return `<?xml version="1.0"?><gpx><trk><name>${trackName}</name><trkseg>${segmentContent}</trkseg></trk></gpx>`;
}

async function parsePoints(segmentContent) {
  return (await parseContent(buildGpx(segmentContent))).points;
}

describe('parseGpx', () => {
  test('reads the position, elevation and time of a point', async () => {
    expect(await parsePoints(POINT)).toEqual([
      {
        lat: 37.5,
        lon: 127.25,
        altM: 12.5,
        t: Date.UTC(2026, 9, 9, 18),
        accM: null,
        segmentIndex: 0,
      },
    ]);
  });

  test.each([
    ['a UTF-8 byte order mark', `\ufeff${buildGpx()}`],
    ['UTF-16', Buffer.from(`\ufeff${buildGpx()}`, 'utf16le')],
    ['blank lines before the declaration', `\r\n\r\n${buildGpx()}`],
    ['namespace prefixes', buildGpx().replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['lon before lat', buildGpx(POINT.replace(/(lat="\S+") (lon="\S+")/, '$2 $1'))],
    ['single quotes', buildGpx().replaceAll('"', "'")],
    ['decimal commas', buildGpx(POINT.replaceAll('.', ','))],
    ['CDATA', buildGpx(POINT.replace('12.5', '<![CDATA[12.5]]>'), '<![CDATA[북한산]]>')],
  ])('gives the same track with %s', async (_description, content) => {
    expect(await parseContent(content)).toEqual({
      title: '북한산',
      points: await parsePoints(POINT),
    });
  });

  test.each([
    ['EUC-KR', '\xba\xcf\xc7\xd1\xbb\xea', '북한산'],
    ['Shift_JIS', '\x95\x78\x8e\x6d\x8e\x52', '富士山'],
    ['ISO-8859-1', 'Pe\xf1alara', 'Peñalara'],
  ])('decodes a title in the declared encoding %s', async (encoding, nameBytes, expectedTitle) => {
    const text = buildGpx(POINT, nameBytes).replace('?>', ` encoding="${encoding}"?>`);

    expect((await parseContent(Buffer.from(text, 'latin1'))).title).toBe(expectedTitle);
  });

  test.each([
    ['2022-03-27T22:32:01.137+02:00', '2022-03-27T20:32:01.137Z'],
    ['2022-03-27T22:32:01+0200', '2022-03-27T20:32:01.000Z'],
    ['2022-03-27T20:32:01.1234567Z', '2022-03-27T20:32:01.123Z'],
    ['2022-03-27 20:32:01', '2022-03-27T20:32:01.000Z'],
    ['\n 2022-03-27T20:32:01.5Z\n', '2022-03-27T20:32:01.500Z'],
  ])('reads the time %j', async (text, expectedTime) => {
    const [point] = await parsePoints(`<trkpt lat="1" lon="2"><time>${text}</time></trkpt>`);

    expect(point.t).toBe(Date.parse(expectedTime));
  });

  test.each(['', 'noon', '0001-01-01T00:00:00Z', '2022-13-01T00:00:00Z'])(
    'gives no time for %j',
    async (text) => {
      const [point] = await parsePoints(`<trkpt lat="1" lon="2"><time>${text}</time></trkpt>`);

      expect(point.t).toBeNull();
    },
  );

  test('skips points without valid coordinates', async () => {
    const invalidPoints = '<trkpt lon="1"/><trkpt lat="" lon="1"/><trkpt lat="91" lon="1"/>';

    expect(await parsePoints(invalidPoints + POINT)).toHaveLength(1);
  });

  test('ignores points inside a comment', async () => {
    expect(await parsePoints(`${POINT}<!-- ${POINT}${POINT} -->`)).toHaveLength(1);
  });

  test('numbers only the segments that have points', async () => {
    const points = await parsePoints(['', POINT, '', POINT].join('</trkseg><trkseg>'));

    expect(points.map((point) => point.segmentIndex)).toEqual([0, 1]);
  });

  test('uses the file name for an unnamed track', async () => {
    expect((await parseContent(buildGpx(POINT, ' '), 'Ridge.GPX')).title).toBe('Ridge');
  });

  test('keeps every point across slices', async () => {
    const fractions = [];

    const { points } = await parseContent(buildGpx(POINT.repeat(5000)), 'a.gpx', (fraction) =>
      fractions.push(fraction),
    );

    expect(points).toEqual(Array(5000).fill((await parsePoints(POINT))[0]));
    expect(fractions.length).toBeGreaterThan(1);
  });

  test('rejects an oversized file without reading it', async () => {
    const file = {
      name: 'a.gpx',
      getByteCount: async () => MAX_GPX_BYTES + 1,
      readBytes: expect.unreachable,
    };

    await expect(parseGpx(file)).rejects.toMatchObject({ code: 'tooLarge' });
  });

  test.each([
    ['an empty file', '', 'notGpx'],
    ['a KML file', '<kml/>', 'notGpx'],
    ['invalid UTF-8', Buffer.from(buildGpx(POINT, 'Peñalara'), 'latin1'), 'invalidEncoding'],
    ['a truncated file', buildGpx().slice(0, -6), 'malformed'],
    [
      'a mismatched tag in a point',
      buildGpx(POINT.replace('</trkpt>', '<a></b></trkpt>')),
      'malformed',
    ],
    ['a custom entity', buildGpx(POINT, '&name;'), 'malformed'],
    ['excessive nesting', buildGpx('<a>'.repeat(100) + '</a>'.repeat(100)), 'malformed'],
    ['a route', '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>', 'routeOnly'],
    ['waypoints', '<gpx><wpt lat="1" lon="2"/></gpx>', 'waypointsOnly'],
    ['an empty track', buildGpx(''), 'noTrackPoints'],
  ])('rejects %s', async (_description, content, expectedCode) => {
    await expect(parseContent(content)).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('the XML parser bypass', () => {
  const WELL_FORMED_FRAGMENTS = [
    ...['<ele>1</ele>', '<ele> </ele>', '<ele/>', '<g.1:ele>7</g.1:ele>', '<ele>1<!--2-->3</ele>'],
    ...['<ele><![CDATA[4]]>5</ele>', '<ele>&#54;</ele>', '<a><ele>9</ele></a>', '<ele\n>8</ele >'],
    ...['<time>2026-01-01T00:00:00Z</time>', '<b>2;é🏔&lt;</b>', `<b c="1" d = '>'/>`, '\r\n'],
    '</trkpt><trkpt lon="4" lat="3">',
    '</trkpt></trkseg><name>a &amp;lt; <![CDATA[&lt;]]></name><trkseg><trkpt lat="5" lon="6">',
  ];
  const MALFORMED_FRAGMENTS = [
    ...['<a>', '</a>', '&', '&b;', '<b>]]></b>', '<b>\u0001</b>', '<!-- -- -->', '<!--a--->'],
    ...['<b c="1" c="2"/>', '<b c="1"d="2"/>', '<b c="<"/>', '<b c/>', '<b/ >', '<1/>', '</trkpt>'],
  ];
  const fragmentArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom(...WELL_FORMED_FRAGMENTS), weight: 4 },
    fc.constantFrom(...MALFORMED_FRAGMENTS),
  );
  const readResult = (content) => parseContent(content).catch((error) => error.code);

  /** No element that contains a processing instruction, or follows one, can bypass saxes. */
  const preventBypass = (content) => content.replace(/<\/?(?:trk|name|ele|time)/g, '<?pi?>$&');

  test('gives the same result as the XML parser', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(fragmentArbitrary, { maxLength: 5 }), async (fragments) => {
        const content = buildGpx(`<trkpt lat="1" lon="2">${fragments.join('')}</trkpt>`, '');
        expect(await readResult(content)).toEqual(await readResult(preventBypass(content)));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
  });

  test.each(['<a/>', '<a><b/></a> ', '&amp;', '<!--a-b-->', ' '])(
    'rejects an unclosed point with 50,000 repetitions of %j without excessive backtracking',
    async (fragment) => {
      const content = buildGpx(`<trkpt lat="1" lon="2">${fragment.repeat(50_000)}`);

      expect(await readResult(content)).toBe('malformed');
    },
  );
});

describe('writeGpx', () => {
  const point = { lat: 37.5, lon: 127, altM: 100, t: null, accM: null, segmentIndex: 0 };

  test('writes times in UTC', async () => {
    const points = [{ ...point, t: Date.parse('2026-10-10T03:00:00+09:00') }];

    expect(await writeGpx({ title: 'a', points })).toContain('<time>2026-10-09T18:00:00Z</time>');
  });

  test('writes no time for a trail', async () => {
    expect(await writeGpx({ title: 'a', points: toTrackPoints([[37.5, 127, 100]]) })).not.toContain(
      '<time>',
    );
  });

  test('keeps markup characters in the title as text', async () => {
    const title = 'Tom & <Jerry> ]]> 🏔';

    expect((await parseContent(await writeGpx({ title, points: [point] }))).title).toBe(title);
  });

  test('preserves every point and segment through a round trip', async () => {
    const createDecimal = (limit) =>
      fc.integer({ min: -limit * 1e5, max: limit * 1e5 - 1 }).map((units) => units / 1e5);
    const pointArbitrary = fc.record({
      lat: createDecimal(90),
      lon: createDecimal(180),
      altM: fc.option(createDecimal(9000)),
      t: fc.option(fc.integer({ min: 0, max: 4e12 })),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(pointArbitrary, { minLength: 1 }), { minLength: 1 }),
        async (segments) => {
          const points = segments.flatMap((segment, segmentIndex) =>
            segment.map((fields) => ({ ...fields, accM: null, segmentIndex })),
          );
          expect((await parseContent(await writeGpx({ title: 'a', points }))).points).toEqual(
            points,
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe.skipIf(!process.env.FIXTURE_DIRECTORY)('third-party files', () => {
  const readFixture = (path) => readFileSync(join(process.env.FIXTURE_DIRECTORY, 'gpx', path));
  const parseFixture = (path) => parseContent(readFixture(path), basename(path));
  const references = process.env.FIXTURE_DIRECTORY
    ? Object.entries(JSON.parse(readFixture('expected.json')).files)
    : [];
  const trackFiles = references.filter(([, { libxml2 }]) => libxml2.trackPointCount > 0);

  async function listSchemaErrors(tracks) {
    const texts = await Promise.all(tracks.map((track) => writeGpx(track)));
    const xml = texts.map((contents, index) => ({ fileName: `${index}.gpx`, contents }));
    return (await validateXML({ xml, schema: String(readFixture('schema/gpx-1.1.xsd')) })).errors;
  }

  test.each(trackFiles)('reads the same points as libxml2 from %s', async (path, { libxml2 }) => {
    const { points } = await parseFixture(path);

    expect(libxml2).toMatchObject({
      trackPointCount: points.length,
      nonEmptySegmentCount: points.at(-1).segmentIndex + 1,
      elevationCount: points.filter((point) => point.altM !== null).length,
    });
  });

  test.each(references.filter((reference) => !trackFiles.includes(reference)))(
    'rejects %s',
    async (path) => {
      await expect(parseFixture(path)).rejects.toMatchObject({ name: 'GpxError' });
    },
  );

  test('exports every format sample as valid GPX 1.1', async () => {
    const paths = trackFiles.map(([path]) => path).filter((path) => path.startsWith('format/'));

    expect(await listSchemaErrors(await Promise.all(paths.map(parseFixture)))).toEqual([]);
  });

  test('exports markup, control characters and extreme numbers as valid GPX 1.1', async () => {
    const points = toTrackPoints([
      [1e-9, 180, 1e-8],
      [-90, -180, 1e25],
      [90, 0, null],
    ]);

    expect(await listSchemaErrors([{ title: 'A &< B \u0001 \ud800', points }])).toEqual([]);
  });
});
