import { buildMountain } from '@hiking/domain/test/catalog';
import {
  buildSwitchbackLegs,
  buildTrackPoints,
  TRACK_STARTED_AT,
} from '@hiking/domain/test/track-builder';
import { analyzeTrack } from '@hiking/domain/track';
import { planFlightArea } from '@hiking/terrain/flight';
import { sampleVisibleTrack, toSamplePolyline } from '../../src/features/videos/track-samples';

const ASCENT_LEGS = [
  { durationSec: 1200, speedMps: 1.3, bearingDeg: 20, climbM: 200 },
  ...buildSwitchbackLegs({ legCount: 8, legLengthM: 400 }),
];
const DESCENT_LEG = { durationSec: 2000, speedMps: 1, bearingDeg: 110, climbM: -600 };

/** Returns a 6.8 km hike over a summit, where there is no elevation grid. */
export function buildVideoSource() {
  const { path, stats } = analyzeTrack(buildTrackPoints([...ASCENT_LEGS, DESCENT_LEG]));
  const { lat, lon } = buildTrackPoints(ASCENT_LEGS).at(-1);
  const summit = buildMountain({ lat, lon });
  const samples = sampleVisibleTrack(path, summit);
  return {
    samples,
    summit,
    area: planFlightArea(toSamplePolyline(samples)),
    grids: null,
    season: 'autumn',
    content: {
      language: 'ko',
      units: 'metric',
      title: '아침 산행',
      startedAt: TRACK_STARTED_AT,
      timeZone: 'Asia/Seoul',
      distanceM: stats.distanceM,
      walkingSec: stats.movingSec,
      elevGainM: stats.elevGainM,
      summitIds: [summit.id],
    },
  };
}
