import { getMountainEndpoint, getTrailEndpoint } from '@hiking/api/catalog';
import { ApiError } from '@hiking/api/errors';
import { consumeUseEndpoint } from '@hiking/api/quotas';
import { getBoundsAround, offsetPosition } from '@hiking/domain/geo';
import { createRoute } from '@hiking/domain/route';
import { buildMountain, buildPoi, buildTrail } from '@hiking/domain/test/catalog';
import { buildPolyline } from '@hiking/domain/test/track-builder';
import { getFlightView, getViewDepths } from '@hiking/terrain/flight';
import { encodeGrid } from '@hiking/terrain/grid';
import { createFrame, renderScene } from '@hiking/terrain/render';
import { buildLandform } from '@hiking/terrain/scene';
import { runSteps } from '@hiking/terrain/steps';
import { buildGrid, createCone } from '@hiking/terrain/test/grids';
import {
  FilterMode,
  MipmapMode,
  processUniforms,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { storeSession } from '../../../test/test-session';
import { copyToUiRuntime } from '../../../test/ui-runtime';
import { createFormatter } from '../../i18n';
import { createI18n } from '../../i18n/create-i18n';
import { navigationRef } from '../../navigation/navigation-ref';
import { downloadElevationGrids } from '../terrain/elevation-storage';
import { runInSlices } from '../terrain/run-in-slices';
import { findWaysidePoints } from '../trail/trail-points';
import { composeNarration } from './narration/compose-narration';
import { createFlightModel } from './scene/flight-model';
import { computeFrameGeometry } from './scene/frame-geometry';
import { loadTerrain } from './scene/load-terrain';
import { buildTerrainModel } from './scene/terrain-model';
import { createTrailProfile } from './trail-profile';

const MOUNTAIN = buildMountain({ names: { ko: '시험산', ja: '試験山' } });
const TRAIL = buildTrail({
  polyline: buildPolyline(
    [
      [0, -3000, 100],
      [0, -1500, 300],
      [0, -1000, 550],
      [0, 0, 700],
    ],
    MOUNTAIN,
  ),
});
const TRAIL_DETAIL = { trail: TRAIL, mountain: MOUNTAIN };
const TIMING = { durationSec: 60, departureSec: 5, arrivalSec: 55 };
const GRID_BOUNDS = getBoundsAround(MOUNTAIN, 30_000);

/** A server that has elevation grids, and no texture. */
async function fetchGridsOnly(url) {
  if (!url.includes('elevation-grid')) return new Response(null, { status: 503 });
  return new Response(encodeGrid(buildGrid(GRID_BOUNDS, 121, createCone(MOUNTAIN))));
}

describe('composeNarration', () => {
  function listCues({ trail = TRAIL, pois = [], language = 'en', units = 'metric' } = {}) {
    const route = createRoute(trail.polyline);
    const source = {
      trail,
      mountain: MOUNTAIN,
      profile: createTrailProfile(route),
      waysidePoints: findWaysidePoints(pois, route),
    };
    const t = createI18n(language).getFixedT(language, 'preview3d');
    return composeNarration(source, { t, formatter: createFormatter({ language, units }) }).cues;
  }
  const listSpeech = (options) => listCues(options).map((cue) => cue.speech);
  const buildSpring = (northM, name = '') =>
    buildPoi({ type: 'spring', name, ...offsetPosition(MOUNTAIN, 0, northM) });

  test.each([
    ['en', 'metric', 'Here is the summit of Test Mountain, at 700 meters.'],
    ['en', 'imperial', 'Here is the summit of Test Mountain, at 2,297 feet.'],
    ['ko', 'metric', '해발 700미터, 시험산 정상이에요.'],
    ['ja', 'metric', '標高700メートル、試験山の山頂です。'],
  ])('ends at the summit in %s with %s units', (language, units, expectedSpeech) => {
    expect(listSpeech({ language, units }).at(-1)).toBe(expectedSpeech);
  });

  test('describes the steepest climb', () => {
    expect(listSpeech()).toContain(
      'The steepest part starts here. It gains 250 meters in 500 meters.',
    );
  });

  test('names a spring beside the trail', () => {
    expect(listSpeech({ pois: [buildSpring(-2400, 'Cold Spring')] })).toContain(
      'There’s a spring here. It’s called Cold Spring.',
    );
  });

  test('omits a name in a script that the voice cannot read', () => {
    expect(listSpeech({ pois: [buildSpring(-2400, '찬샘')] })).toContain('There’s a spring here.');
  });

  test('calls the top the highest point when the trail reaches no summit', () => {
    const polyline = buildPolyline(
      [
        [0, -3000, 100],
        [0, -2000, 400],
        [900, -2500, 150],
        [0, -3000, 100],
      ],
      MOUNTAIN,
    );

    const speech = listSpeech({
      trail: buildTrail({ polyline, shape: 'loop', reachesSummit: false }),
    });

    expect(speech).toContainEqual(expect.stringContaining('This is the highest point'));
  });

  test('leaves time for each sentence on a trail with many points', () => {
    const cues = listCues({
      pois: Array.from({ length: 60 }, (_, index) => buildSpring(-50 * index)),
    });

    const gapsSec = cues.slice(1).map((cue, index) => cue.startSec - cues[index].endSec);

    expect(Math.min(...gapsSec)).toBeGreaterThanOrEqual(0);
  });
});

describe('loadTerrain', () => {
  test('uses the grids of a saved mountain offline', async () => {
    const services = createTestServices();
    await downloadElevationGrids({ ...services, fetch: fetchGridsOnly }, MOUNTAIN.id, {
      coarse: GRID_BOUNDS,
      fine: GRID_BOUNDS,
    });

    expect(await loadTerrain(services, TRAIL_DETAIL)).toMatchObject({
      isApproximate: false,
      textureBytes: null,
    });
  });

  test('approximates the terrain offline when nothing is saved', async () => {
    expect(await loadTerrain(createTestServices(), TRAIL_DETAIL)).toMatchObject({
      isApproximate: true,
    });
  });

  test('approximates the terrain where the server has no elevation', async () => {
    const services = createTestServices({ fetch: async () => new Response(null, { status: 204 }) });

    expect(await loadTerrain(services, TRAIL_DETAIL)).toMatchObject({ isApproximate: true });
  });
});

test('runInSlices lets a timer fire before its last step', async () => {
  let hasTimerFired = false;
  setTimeout(() => (hasTimerFired = true), 0);
  function* runUntilTimerFires() {
    const deadlineMs = Date.now() + 5000;
    while (!hasTimerFired && Date.now() < deadlineMs) yield;
    return hasTimerFired;
  }

  expect(await runInSlices(runUntilTimerFires())).toBe(true);
});

describe('the screen', () => {
  async function openPreview(trailResponse) {
    const server = new FakeApiServer();
    server.setHandler(getTrailEndpoint, () => trailResponse);
    server.setHandler(getMountainEndpoint, () => new ApiError('notFound', 'No mountain'));
    server.setHandler(consumeUseEndpoint, () => new ApiError('quotaExceeded', 'No preview left'));
    const services = createTestServices({ fetch: server.fetch });
    await storeSession(services);
    await renderApp(services);
    await act(async () => navigationRef.navigate('TrailPreview', { trailId: TRAIL.id }));
    return server;
  }

  test('counts no preview that fails to load', async () => {
    const server = await openPreview(new ApiError('unavailable', 'Overloaded'));

    await screen.findByText('Try again');

    expect(server.getRequests(consumeUseEndpoint)).toEqual([]);
  });

  test('opens the paywall at a limit that another phone reached', async () => {
    await openPreview(TRAIL_DETAIL);

    expect(await screen.findByText('Hike without limits')).toBeOnTheScreen();
  });
});

describe('a frame', () => {
  const VIEWPORT = { width: 390, height: 844, topFraction: 0.2, bottomFraction: 0.72 };

  async function loadCoarseTerrain() {
    const data = await loadTerrain(createTestServices({ fetch: fetchGridsOnly }), TRAIL_DETAIL);
    for (const layer of data.source.layers) layer.sideLength = 64;
    return data;
  }

  function createModel(landform, { peaks = [], viewport = VIEWPORT } = {}) {
    const profile = createTrailProfile(createRoute(TRAIL.polyline));
    const labeledPeaks = peaks.map((peak) => ({ ...peak, labelWidth: 120 }));
    return createFlightModel({
      landform,
      profile,
      peaks: labeledPeaks,
      timing: TIMING,
      viewport,
      minLabelY: 0,
    });
  }

  const loadModel = async (options) =>
    createModel(runSteps(buildLandform((await loadCoarseTerrain()).source)), options);

  function runShader(
    { effect, heightImage, colorImage, uniforms },
    cameraUniforms,
    { width, height },
  ) {
    const children = [heightImage, colorImage].map((image) =>
      image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None),
    );
    const paint = Skia.Paint();
    paint.setShader(
      effect.makeShaderWithChildren(
        processUniforms(effect, { ...uniforms, ...cameraUniforms }),
        children,
      ),
    );
    const surface = Skia.Surface.Make(width, height);
    surface.getCanvas().drawPaint(paint);
    return surface.makeImageSnapshot().readPixels();
  }

  test('is the same on the UI runtime', async () => {
    const model = await loadModel({ peaks: [MOUNTAIN] });

    expect(copyToUiRuntime(computeFrameGeometry)(model, 30)).toEqual(
      computeFrameGeometry(model, 30),
    );
  });

  test('omits the part of the route behind a ridge', async () => {
    const model = await loadModel();
    const countSteps = () => computeFrameGeometry(model, 35).walkedPath.split('L').length - 1;
    const unobstructedCount = countSteps();
    const { elevations, sideLength } = model.occluder;

    elevations.fill(1000, 31 * sideLength, 33 * sideLength);

    expect(countSteps()).toBeGreaterThan(0);
    expect(countSteps()).toBeLessThan(unobstructedCount);
  });

  test('shows only the first of two labels that would overlap', async () => {
    const model = await loadModel({ peaks: [MOUNTAIN, offsetPosition(MOUNTAIN, 100, 0)] });

    expect(computeFrameGeometry(model, 30).labels.map((label) => label.isVisible)).toEqual([
      true,
      false,
    ]);
  });

  test('from the shader matches that from the ray caster of the video', async () => {
    const terrain = runSteps(buildTerrainModel(await loadCoarseTerrain()));
    const viewport = { ...VIEWPORT, width: 39, height: 84 };
    const model = createModel(terrain.landform, { viewport });
    const view = getFlightView(model.flight, 30);
    const frame = createFrame(viewport);
    renderScene(frame, terrain.landform, view.camera, { ...getViewDepths(view), stepCount: 300 });
    const expectedBytes = new Uint8Array(frame.pixels.buffer);

    const bytes = runShader(terrain, computeFrameGeometry(model, 30).cameraUniforms, viewport);

    const errorSum = bytes.reduce(
      (sum, byte, index) => sum + Math.abs(byte - expectedBytes[index]),
      0,
    );
    expect(errorSum / bytes.length).toBeLessThan(3);
  });
});
