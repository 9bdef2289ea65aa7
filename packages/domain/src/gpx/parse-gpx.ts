import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { normalizeTitle } from '../record/hike-record';
import type { SliceListener } from '../record/slices';
import type { TrackPoint } from '../track';
import { GpxError } from './gpx-error';
import { GpxReader, type GpxContent } from './gpx-reader';

export const MAX_GPX_BYTES = 10 * 1024 * 1024;

/** A yield waits for the next frame on a phone, so a slice holds at least one frame of work. */
const SLICE_BYTES = 256 * 1024;

interface GpxFile {
  name: string;
  getByteCount(): Promise<number>;
  readBytes(): Promise<Uint8Array>;
}

export interface GpxTrack {
  title: string;
  /** The points of every track. Each segment that has a point gets the next `segmentIndex`. */
  points: readonly TrackPoint[];
}

function assertSizeIsAllowed(byteCount: number): void {
  if (byteCount > MAX_GPX_BYTES) {
    throw new GpxError(
      'tooLarge',
      `GPX size ${byteCount} exceeds MAX_GPX_BYTES (${MAX_GPX_BYTES})`,
    );
  }
}

function assertHasTrackPoints({ points, routePointCount, waypointCount }: GpxContent): void {
  if (points.length > 0) return;
  const message = 'GPX has no track points';
  if (routePointCount > 0)
    throw new GpxError('routeOnly', `${message}, only ${routePointCount} route points`);
  if (waypointCount > 0)
    throw new GpxError('waypointsOnly', `${message}, only ${waypointCount} waypoints`);
  throw new GpxError('noTrackPoints', `${message} with valid coordinates`);
}

function decodeSlice(
  decoder: InstanceType<typeof TextDecoder>,
  slice: Uint8Array,
  isLast: boolean,
): string {
  try {
    return decoder.decode(slice, { stream: !isLast });
  } catch {
    throw new GpxError(
      'invalidEncoding',
      `File content is not text in its encoding, ${decoder.encoding}`,
    );
  }
}

async function readContent(bytes: Uint8Array, onSlice?: SliceListener): Promise<GpxContent> {
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }), {
    fatal: true,
  });
  const reader = new GpxReader();
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    const endOffset = Math.min(offset + SLICE_BYTES, bytes.length);
    reader.readChunk(
      decodeSlice(decoder, bytes.subarray(offset, endOffset), endOffset === bytes.length),
    );
    await onSlice?.(endOffset / bytes.length);
  }
  return reader.finishReading();
}

/**
 * Returns the track of a GPX file, titled by its track name, else its document name, else its file
 * name. Rejects with GpxError when it cannot be imported; the size is checked before reading.
 */
export async function parseGpx(file: GpxFile, onSlice?: SliceListener): Promise<GpxTrack> {
  assertSizeIsAllowed(await file.getByteCount());
  const bytes = await file.readBytes();
  assertSizeIsAllowed(bytes.length);

  const content = await readContent(bytes, onSlice);
  assertHasTrackPoints(content);
  const titles = [content.trackName, content.documentName, file.name.replace(/(.)\.gpx$/i, '$1')];
  return {
    title: titles.map(normalizeTitle).find((title) => title !== '') ?? 'GPX',
    points: content.points,
  };
}
