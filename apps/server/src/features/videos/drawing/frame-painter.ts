import { getFlightView, getRouteFraction, getViewDepths } from '@hiking/terrain/flight';
import { createFrame, doubleFrameSize, renderScene } from '@hiking/terrain/render';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import { createClosingCard, createOpeningTitle } from './cards';
import { createLiveFigures } from './live-figures';
import { drawFadingPanel, type Panel } from './panel';
import { createSummitBanner, createSummitMarker } from './summit';
import { drawTrackLine } from './track-line';
import { VIDEO_SIZE, type VideoPlan } from './video-plan';

/** A texel covers two or more pixels of the video, so only the overlays need its full size. */
const TERRAIN_SIZE = { width: VIDEO_SIZE.width / 2, height: VIDEO_SIZE.height / 2 };
const RAY_STEP_COUNT = 420;
const POSTER_QUALITY = 80;

export class FramePainter {
  private readonly plan: VideoPlan;
  private readonly frame = createFrame(TERRAIN_SIZE);
  private readonly terrainImage = new ImageData(VIDEO_SIZE.width, VIDEO_SIZE.height);
  private readonly canvas = createCanvas(VIDEO_SIZE.width, VIDEO_SIZE.height);
  private readonly context = this.canvas.getContext('2d');
  private readonly panels: Panel[];
  private readonly drawSummitMarker: ReturnType<typeof createSummitMarker> | null;

  constructor(plan: VideoPlan) {
    const { context } = this;
    const { summit } = plan;
    this.plan = plan;
    this.drawSummitMarker = summit && createSummitMarker(context, summit);
    this.panels = [
      createOpeningTitle(context, plan),
      createLiveFigures(context, plan),
      ...(summit ? [createSummitBanner(context, plan, summit)] : []),
      createClosingCard(context, plan),
    ];
  }

  /** Returns RGBA bytes. */
  paintFrame(timeSec: number): Uint8Array {
    const routeFraction = getRouteFraction(this.plan.flight.timing, timeSec);
    this.paintLandscape(timeSec, routeFraction);
    for (const panel of this.panels) drawFadingPanel(this.context, panel, timeSec, routeFraction);
    return this.canvas.data();
  }

  /** Returns the last frame without its panels, as a JPEG. */
  paintPoster(): Uint8Array {
    this.paintLandscape(this.plan.flight.timing.durationSec, 1);
    return this.canvas.encodeSync('jpeg', POSTER_QUALITY);
  }

  private paintLandscape(timeSec: number, routeFraction: number): void {
    const { context, frame, plan, terrainImage } = this;
    const view = getFlightView(plan.flight, timeSec);
    const { camera } = view;
    renderScene(frame, plan.scene, camera, { ...getViewDepths(view), stepCount: RAY_STEP_COUNT });
    doubleFrameSize(frame, new Int32Array(terrainImage.data.buffer));
    context.reset();
    context.putImageData(terrainImage, 0, 0);
    drawTrackLine(context, plan, routeFraction, { camera, frame });
    this.drawSummitMarker?.(camera, timeSec);
  }
}
