import type { PolylinePoint } from '../geo';
import { forEachSlice, type SliceListener } from '../record/slices';
import type { TrackPoint } from '../track';
import type { GpxTrack } from './parse-gpx';

export const GPX_CONTENT_TYPE = 'application/gpx+xml';

const GPX_NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const ROOT_START_TAG =
  `<gpx version="1.1" creator="Hiking Map GPS" xmlns="${GPX_NAMESPACE}"` +
  ' xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"' +
  ` xsi:schemaLocation="${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd">`;

/** The characters that XML 1.0 cannot represent, including unpaired surrogates. */
const NON_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const MIN_PLAIN_NOTATION_VALUE = 1e-6;
const SMALL_VALUE_DIGIT_COUNT = 12;
const MAX_ELEVATION_M = 1e9;

function escapeText(text: string): string {
  return text
    .replace(NON_XML_CHARACTER_PATTERN, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

/** xsd:decimal has no exponent notation, which String uses for small values. */
function formatDecimal(value: number): string {
  const isSmall = value !== 0 && Math.abs(value) < MIN_PLAIN_NOTATION_VALUE;
  return isSmall ? value.toFixed(SMALL_VALUE_DIGIT_COUNT) : String(value);
}

function formatPoint({ t, lat, lon, altM }: TrackPoint): string {
  // The schema's longitude range excludes 180.
  const position = `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon === 180 ? -180 : lon)}"`;
  // Garmin devices write 1e25 for an unknown elevation.
  const elevation =
    altM === null || Math.abs(altM) > MAX_ELEVATION_M ? '' : `<ele>${formatDecimal(altM)}</ele>`;
  const time = t === null ? '' : `<time>${new Date(t).toISOString().replace('.000Z', 'Z')}</time>`;
  return `<trkpt ${position}>${elevation}${time}</trkpt>`;
}

export function toTrackPoints(polyline: readonly PolylinePoint[]): TrackPoint[] {
  return polyline.map(([lat, lon, altM]) => ({
    t: null,
    lat,
    lon,
    altM,
    accM: null,
    segmentIndex: 0,
  }));
}

/** Returns a GPX 1.1 document with every point, and one `trkseg` for each segment. */
export async function writeGpx(
  { title, points }: GpxTrack,
  onSlice?: SliceListener,
): Promise<string> {
  const name = `<name>${escapeText(title)}</name>`;
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    ROOT_START_TAG,
    `<metadata>${name}</metadata>`,
    `<trk>${name}`,
    '<trkseg>',
  ];
  let segmentIndex = points[0]?.segmentIndex;

  function writePoints(slice: readonly TrackPoint[]): void {
    for (const point of slice) {
      if (point.segmentIndex !== segmentIndex) lines.push('</trkseg>', '<trkseg>');
      segmentIndex = point.segmentIndex;
      lines.push(formatPoint(point));
    }
  }

  await forEachSlice(points, writePoints, onSlice);
  lines.push('</trkseg>', '</trk>', '</gpx>', '');
  return lines.join('\n');
}
