import * as v from 'valibot';
import { uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const VIDEO_DURATION_SEC = 18;

/** `trackTooShort`: nothing remains once the ends are hidden. `encoderMissing`: no usable ffmpeg. */
const VIDEO_FAILURES = ['trackTooShort', 'encoderMissing', 'renderError'] as const;
export type VideoFailure = (typeof VIDEO_FAILURES)[number];

export const recordVideoSchema = v.variant('videoState', [
  v.object({ videoState: v.literal('none') }),
  v.object({ videoState: v.literal('queued') }),
  v.object({ videoState: v.literal('failed'), failure: v.picklist(VIDEO_FAILURES) }),
  v.object({
    videoState: v.literal('ready'),
    /** Changes with each rendering. */
    videoId: uuidSchema,
    /** Both URLs are relative to the API origin, need no session and last at least an hour. */
    videoUrl: v.string(),
    posterUrl: v.string(),
    /** True when the title, figures, language or units have changed since the rendering. */
    isOutdated: v.boolean(),
  }),
]);

export type RecordVideo = v.InferOutput<typeof recordVideoSchema>;
export type ReadyVideo = Extract<RecordVideo, { videoState: 'ready' }>;

const videoParamsSchema = v.object({ recordId: uuidSchema });

export const getVideoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/records/:recordId/video',
  summary: "Get the state of a record's video",
  params: videoParamsSchema,
  response: recordVideoSchema,
});

export const requestVideoEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/records/:recordId/video',
  summary: "Queue a record's video, unless it is already queued or up to date",
  params: videoParamsSchema,
  response: recordVideoSchema,
});
