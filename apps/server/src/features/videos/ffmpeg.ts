import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { MINUTE_MS } from '@hiking/domain/time';
import type { ImageSize } from '@hiking/terrain/camera';

const ENCODING_TIMEOUT_MS = 10 * MINUTE_MS;

export const MISSING_ENCODER_MESSAGE =
  'ffmpeg with libx264 was not found, so hike videos fail. Install it, set FFMPEG_PATH, or set VIDEO_RENDERING=off';

export interface EncoderOptions {
  ffmpegPath: string;
  frameRate: number;
  /** Absolute. An existing file is replaced. */
  outputPath: string;
}

export function isEncoderAvailable(ffmpegPath: string): Promise<boolean> {
  return promisify(execFile)(ffmpegPath, ['-hide_banner', '-encoders']).then(
    ({ stdout }) => stdout.includes('libx264'),
    () => false,
  );
}

/** Text reaches ffmpeg only as pixels, so no argument depends on a user. */
function listArguments(
  { width, height }: ImageSize,
  { frameRate, outputPath }: EncoderOptions,
): string[] {
  return [
    ...['-loglevel', 'error', '-y'],
    ...['-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${width}x${height}`],
    ...['-framerate', String(frameRate), '-i', 'pipe:0'],
    ...['-vf', 'scale=out_color_matrix=bt709:flags=fast_bilinear,format=yuv420p'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ...['-c:v', 'libx264', '-preset', 'superfast', '-crf', '24', '-threads', '2'],
    ...['-movflags', '+faststart', '-f', 'mp4', outputPath],
  ];
}

/**
 * Writes RGBA `frames` as an H.264 MP4, and reads the next frame only when ffmpeg can accept it.
 * If the calling thread is terminated, ffmpeg exits at the end of its input.
 */
export async function encodeFrames(
  frames: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  size: ImageSize,
  options: EncoderOptions,
): Promise<void> {
  const child = spawn(options.ffmpegPath, listArguments(size, options), {
    stdio: ['pipe', 'ignore', 'pipe'],
    timeout: ENCODING_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  const [[exitCode], errorOutput, [input]] = await Promise.all([
    once(child, 'close'),
    text(child.stderr),
    // When ffmpeg exits early, its output explains more than the broken pipe.
    Promise.allSettled([pipeline(frames, child.stdin)]),
  ]);
  const cause: unknown = input.status === 'rejected' ? input.reason : undefined;
  if (exitCode !== 0 || cause !== undefined) {
    throw new Error(`Encoding failed; ffmpeg exited with code ${exitCode}: ${errorOutput}`, {
      cause,
    });
  }
}
