import { VIDEO_DURATION_SEC } from '@hiking/api/videos';
import type { Mountain } from '@hiking/domain/catalog';
import { createFormatter, type Formatter } from '@hiking/domain/format';
import { formatSummitLabel } from '@hiking/domain/summit';
import { toGroundPoint, type ScenePoint } from '@hiking/terrain/camera';
import {
  buildApproximateGrids,
  getPassingTimeSec,
  planFlight,
  SERVER_DETAIL,
  toSceneSource,
  type Flight,
  type FlightArea,
  type FlightTiming,
} from '@hiking/terrain/flight';
import type { ElevationGrid } from '@hiking/terrain/grid';
import { createScene, sampleSceneElevation, type Scene } from '@hiking/terrain/scene';
import type { Season } from '@hiking/terrain/season';
import { runSteps } from '@hiking/terrain/steps';
import { findNearestIndex, toSamplePolyline, type TrackSample } from '../track-samples';
import type { VideoContent } from '../video-content';
import { MESSAGES_BY_LANGUAGE, type VideoMessages } from './messages';

export const VIDEO_SIZE = { width: 720, height: 1280 };
export const SUMMIT_REST_SEC = 1.8;

const VIEWPORT = { ...VIDEO_SIZE, topFraction: 0.33, bottomFraction: 0.65 };
const TIMING: FlightTiming = { durationSec: VIDEO_DURATION_SEC, departureSec: 1.8, arrivalSec: 14 };

export interface VideoSource {
  content: VideoContent;
  samples: TrackSample[];
  area: FlightArea;
  /** Null where the server has no elevation data. */
  grids: ElevationGrid[] | null;
  season: Season;
  /** The best-known summit that the hiker reached. */
  summit: Mountain | null;
}

/** Everything that the frames of one video have in common. */
export interface VideoPlan {
  content: VideoContent;
  messages: VideoMessages;
  formatter: Formatter;
  samples: TrackSample[];
  /** One on the ground for each of `samples`. */
  points: ScenePoint[];
  scene: Scene;
  isApproximate: boolean;
  flight: Flight;
  summit: { label: string; point: ScenePoint; reachedSec: number } | null;
}

function planTiming({ samples, summit }: VideoSource): FlightTiming {
  if (summit === null) return TIMING;
  const routeFraction = findNearestIndex(samples, summit) / (samples.length - 1);
  return { ...TIMING, rest: { routeFraction, durationSec: SUMMIT_REST_SEC } };
}

export function planVideo(source: VideoSource): VideoPlan {
  const { content, samples, area, season, summit } = source;
  const grids = source.grids ?? runSteps(buildApproximateGrids(toSamplePolyline(samples), area));
  const scene = createScene(toSceneSource(area, grids, season, SERVER_DETAIL));
  const sampleGround = (eastM: number, northM: number) =>
    sampleSceneElevation(scene, eastM, northM);
  const points = samples.map((sample) => toGroundPoint(sample, area.origin, sampleGround));
  const timing = planTiming(source);
  const formatter = createFormatter(content);

  return {
    content,
    messages: MESSAGES_BY_LANGUAGE[content.language],
    formatter,
    samples,
    points,
    scene,
    isApproximate: source.grids === null,
    flight: planFlight({ points, sampleGround, timing, viewport: VIEWPORT }),
    summit: summit && {
      label: formatSummitLabel(summit, formatter),
      point: toGroundPoint(summit, area.origin, sampleGround),
      reachedSec: getPassingTimeSec(timing, timing.rest!.routeFraction),
    },
  };
}

export function getSampleAt({ samples }: VideoPlan, routeFraction: number): TrackSample {
  return samples[Math.round(routeFraction * (samples.length - 1))]!;
}
