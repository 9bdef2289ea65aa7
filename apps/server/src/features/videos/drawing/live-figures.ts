import { UNKNOWN_VALUE } from '@hiking/domain/format';
import { sampleSeries } from '@hiking/terrain/math';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { fillCircle, strokeLines } from '../../relief/draw-route';
import { drawFigureRow, fillRoundedRect, MARGIN, type Panel } from './panel';
import { COLORS } from './text';
import { getSampleAt, VIDEO_SIZE, type VideoPlan } from './video-plan';

const PANEL = { x: 24, y: 976, width: VIDEO_SIZE.width - 48, height: 232 };
const PROFILE = {
  x: MARGIN + 8,
  y: PANEL.y + 28,
  width: VIDEO_SIZE.width - 2 * MARGIN - 16,
  height: 60,
};
const PROFILE_POINT_COUNT = 80;
/** A smaller elevation range is not stretched to the full height. */
const MIN_PROFILE_RANGE_M = 100;

/** Returns the image rows of the elevation profile, at evenly spaced columns. */
function listProfileRows({ samples, points }: VideoPlan): number[] {
  const elevationsM = samples.map(({ altM }, index) => altM ?? points[index]!.elevationM);
  const minM = Math.min(...elevationsM);
  const rangeM = Math.max(MIN_PROFILE_RANGE_M, Math.max(...elevationsM) - minM);
  return Array.from({ length: PROFILE_POINT_COUNT }, (_, index) => {
    const elevationM = sampleSeries(elevationsM, index / (PROFILE_POINT_COUNT - 1));
    return PROFILE.y + PROFILE.height * (1 - (elevationM - minM) / rangeM);
  });
}

function drawProfile(context: SKRSContext2D, rows: number[], routeFraction: number): void {
  const toPoint = (fraction: number) => ({
    x: PROFILE.x + fraction * PROFILE.width,
    y: sampleSeries(rows, fraction),
    depthM: 1,
  });
  const line = rows.map((_, index) => toPoint(index / (rows.length - 1)));
  const cursor = toPoint(routeFraction);
  strokeLines(
    context,
    [[cursor, ...line.filter(({ x }) => x > cursor.x)]],
    'rgba(255, 255, 255, 0.35)',
    4,
  );
  strokeLines(context, [[...line.filter(({ x }) => x < cursor.x), cursor]], COLORS.accent, 4);
  fillCircle(context, cursor, 10, COLORS.white);
  fillCircle(context, cursor, 7, COLORS.accent);
}

/** The elevation profile, with the distance, time and altitude at the marker. */
export function createLiveFigures(context: SKRSContext2D, plan: VideoPlan): Panel {
  const { messages, formatter, flight } = plan;
  const profileRows = listProfileRows(plan);

  function drawPanel(routeFraction: number): void {
    const { distanceM, elapsedSec, altM } = getSampleAt(plan, routeFraction);
    const figures = [
      { label: messages.distance, value: formatter.formatLongDistance(distanceM) },
      {
        label: messages.time,
        value: elapsedSec === null ? UNKNOWN_VALUE : formatter.formatTimer(elapsedSec),
      },
      {
        label: messages.altitude,
        value: altM === null ? UNKNOWN_VALUE : formatter.formatElevation(altM),
      },
    ];
    fillRoundedRect(context, [PANEL.x, PANEL.y, PANEL.width, PANEL.height], 40, COLORS.overlay);
    drawProfile(context, profileRows, routeFraction);
    drawFigureRow(
      context,
      figures,
      { ...PROFILE, y: PANEL.y + 160 },
      { value: COLORS.white, label: COLORS.mutedWhite },
    );
  }

  const { departureSec, arrivalSec } = flight.timing;
  return { startSec: departureSec - 0.4, endSec: arrivalSec + 0.6, entryOffsetY: 40, drawPanel };
}
