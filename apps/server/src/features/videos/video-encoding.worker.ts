import { FramePainter } from './drawing/frame-painter';
import { planVideo, VIDEO_SIZE, type VideoSource } from './drawing/video-plan';
import { encodeFrames, type EncoderOptions } from './ffmpeg';

export interface EncodingTask {
  source: VideoSource;
  encoder: EncoderOptions;
}

/** Writes the video to `encoder.outputPath`, and returns its poster as a JPEG. */
export default async function encodeVideo({ source, encoder }: EncodingTask): Promise<Uint8Array> {
  const painter = new FramePainter(planVideo(source));
  await encodeFrames(painter.generateFrames(encoder.frameRate), VIDEO_SIZE, encoder);
  return painter.paintPoster();
}
