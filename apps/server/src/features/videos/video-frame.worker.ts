import { workerData } from 'piscina';
import { FramePainter } from './drawing/frame-painter';
import { planVideo, type VideoSource } from './drawing/video-plan';

export type FrameTask = { type: 'frame'; timeSec: number } | { type: 'poster' };

const painter = new FramePainter(planVideo(workerData as VideoSource));

export default function paintImage(task: FrameTask): Uint8Array {
  return task.type === 'frame' ? painter.paintFrame(task.timeSec) : painter.paintPoster();
}
