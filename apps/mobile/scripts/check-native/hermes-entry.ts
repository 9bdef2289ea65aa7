// Bundled by Metro and run on the Hermes VM, which lacks globals that Node and Chromium provide.
import type { LatLon } from '@hiking/domain/geo';
import { parseGpx } from '@hiking/domain/gpx';
import { SearchIndex } from '@hiking/domain/search';
import { analyzeTrack } from '@hiking/domain/track';

declare function print(text: string): void;

// The app's Hermes has this method; the older command-line VM does not.
Array.prototype.at ??= function (this: unknown[], index: number) {
  return this[index < 0 ? this.length + index : index];
};

const TITLE_BYTES_BY_ENCODING = {
  'UTF-8': [0xec, 0x82, 0xb0],
  'EUC-KR': [0xbb, 0xea],
  Shift_JIS: [0x8e, 0x52],
};

function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

/** Returns a walk of 0.009° (1 km) due north in 20 minutes. */
function buildGpxFile(encoding: string, titleBytes: number[]) {
  const points = Array.from({ length: 101 }, (_point, index) => {
    const time = new Date(Date.UTC(2026, 9, 10) + index * 12_000).toISOString();
    return `<trkpt lat="${37 + index * 0.00009}" lon="127"><ele>500</ele><time>${time}</time></trkpt>`;
  });
  const bytes = Uint8Array.from([
    ...encodeAscii(`<?xml version="1.0" encoding="${encoding}"?><gpx><trk><name>`),
    ...titleBytes,
    ...encodeAscii(`</name><trkseg>${points.join('')}</trkseg></trk></gpx>`),
  ]);
  return { name: 'walk.gpx', getByteCount: async () => bytes.length, readBytes: async () => bytes };
}

async function computeResults() {
  const tracks = await Promise.all(
    Object.entries(TITLE_BYTES_BY_ENCODING).map(([encoding, titleBytes]) =>
      parseGpx(buildGpxFile(encoding, titleBytes)),
    ),
  );
  const { distanceM, movingSec, maxAltM } = analyzeTrack(tracks[0]!.points).stats;
  const index = new SearchIndex((peak: LatLon & { name: string }) => [peak.name]);
  index.addItems(['북한산', 'Pedraforça'].map((name) => ({ name, lat: 37, lon: 127 })));
  const findName = (query: string) =>
    index.findItems(query, { maxCount: 1, origin: { lat: 37, lon: 127 } })[0]?.name;
  return {
    titles: tracks.map((track) => track.title),
    stats: { distanceM: Math.round(distanceM), movingSec, maxAltM },
    searchResults: ['ㅂㅎㅅ', '북하', 'pedraforca'].map(findName),
  };
}

computeResults().then(
  (results) => print(JSON.stringify(results)),
  (error: Error) => print(JSON.stringify({ error: error.stack })),
);
