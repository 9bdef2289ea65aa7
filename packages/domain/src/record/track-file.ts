import { Gunzip, Gzip, strFromU8, strToU8 } from 'fflate';
import type { TrackPoint } from '../track';
import { forEachSlice, type SliceListener } from './slices';
import { decodeBlock, encodeBlock, type TrackBlock } from './track-block';

// A track file is gzip-compressed JSON Lines: a header, then one TrackBlock per line. It is lossless,
// so the phone and the server analyze identical input.

export const TRACK_FILE_CONTENT_TYPE = 'application/gzip';

const TRACK_FILE_VERSION = 1;
const COMPRESSED_SLICE_BYTES = 16 * 1024;
const MAX_LINE_LENGTH = 256 * 1024;
const MAX_BYTES_PER_POINT = 160;

interface TrackFileHeader {
  version: number;
  pointCount: number;
}

function parseHeader(line: string, maxPointCount: number): TrackFileHeader {
  const { version, pointCount } = JSON.parse(line) as TrackFileHeader;
  if (version !== TRACK_FILE_VERSION) {
    throw new Error(
      `Track file version ${version} is not TRACK_FILE_VERSION (${TRACK_FILE_VERSION})`,
    );
  }
  if (!Number.isInteger(pointCount) || pointCount > maxPointCount) {
    throw new Error(`Track file pointCount ${pointCount} is not an integer up to ${maxPointCount}`);
  }
  return { version, pointCount };
}

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function encodeTrackFile(
  points: readonly TrackPoint[],
  onSlice?: SliceListener,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  const writeLine = (value: unknown) => gzip.push(strToU8(`${JSON.stringify(value)}\n`));

  writeLine({ version: TRACK_FILE_VERSION, pointCount: points.length });
  await forEachSlice(points, (slice) => writeLine(encodeBlock(slice)), onSlice);
  gzip.push(new Uint8Array(), true);
  return concatenateBytes(chunks);
}

/** Rejects when `bytes` is not a complete track file of at most `maxPointCount` points. */
export async function decodeTrackFile(
  bytes: Uint8Array,
  { maxPointCount = Infinity, onSlice }: { maxPointCount?: number; onSlice?: SliceListener } = {},
): Promise<TrackPoint[]> {
  const points: TrackPoint[] = [];
  let header: TrackFileHeader | undefined;
  let partialLine = '';
  let inflatedByteCount = 0;

  const gunzip = new Gunzip((chunk) => {
    // The content is ASCII, for which Latin-1 is the fastest decoding.
    const lines = (partialLine + strFromU8(chunk, true)).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      if (header === undefined) header = parseHeader(line, maxPointCount);
      else points.push(...decodeBlock(JSON.parse(line) as TrackBlock));
    }
    inflatedByteCount += chunk.length;
    const pointCount = header?.pointCount ?? 0;
    const maxByteCount = MAX_LINE_LENGTH + pointCount * MAX_BYTES_PER_POINT;
    if (
      points.length > pointCount ||
      partialLine.length > MAX_LINE_LENGTH ||
      inflatedByteCount > maxByteCount
    ) {
      throw new Error(`Track file content exceeds its pointCount (${pointCount})`);
    }
  });

  for (let offset = 0; offset < bytes.length; offset += COMPRESSED_SLICE_BYTES) {
    const endOffset = Math.min(offset + COMPRESSED_SLICE_BYTES, bytes.length);
    gunzip.push(bytes.subarray(offset, endOffset), endOffset === bytes.length);
    await onSlice?.(endOffset / bytes.length);
  }
  if (points.length !== header?.pointCount) {
    throw new Error(`Track file has ${points.length} points, but pointCount ${header?.pointCount}`);
  }
  return points;
}
