import { UNKNOWN_VALUE } from '@hiking/domain/format';
import type { SKRSContext2D } from '@napi-rs/canvas';
import { drawFigureRow, drawPeakEmblem, fillRoundedRect, MARGIN, type Panel } from './panel';
import { COLORS, drawText, fitText } from './text';
import { VIDEO_SIZE, type VideoPlan } from './video-plan';

const APP_NAME = 'Hiking Map GPS';
const TITLE_END_SEC = 4;
const CARD = { x: 24, y: 864, width: VIDEO_SIZE.width - 48, height: 356, padding: 36 };

function formatStartDate({ content: { startedAt, timeZone }, formatter }: VideoPlan): string {
  return startedAt === null ? '' : formatter.formatFullDate(startedAt, timeZone);
}

/** The title and the date, on the sky of the first frames. */
export function createOpeningTitle(context: SKRSContext2D, plan: VideoPlan): Panel {
  const centerX = VIDEO_SIZE.width / 2;
  const baseStyle = { color: COLORS.white, align: 'center' } as const;
  const title = fitText(
    context,
    plan.content.title,
    { ...baseStyle, size: 54, weight: 'Bold' },
    VIDEO_SIZE.width - 2 * MARGIN,
  );
  const date = formatStartDate(plan);

  return {
    startSec: -Infinity,
    endSec: Math.min(TITLE_END_SEC, plan.summit?.reachedSec ?? Infinity),
    entryOffsetY: 0,
    drawPanel() {
      const scrim = context.createLinearGradient(0, 0, 0, 320);
      scrim.addColorStop(0.4, 'rgba(15, 28, 52, 0.4)');
      scrim.addColorStop(1, 'rgba(15, 28, 52, 0)');
      context.fillStyle = scrim;
      context.fillRect(0, 0, VIDEO_SIZE.width, 320);
      drawText(context, title.text, centerX, 128, title.style);
      drawText(context, date, centerX, 176, { ...baseStyle, size: 28, weight: 'Medium' });
    },
  };
}

function listTotals({ content, messages, formatter }: VideoPlan) {
  const { startedAt, distanceM, walkingSec, elevGainM } = content;
  return [
    { label: messages.distance, value: formatter.formatDistance(distanceM) },
    {
      label: startedAt === null ? messages.estimatedTime : messages.movingTime,
      value: formatter.formatDuration(walkingSec),
    },
    {
      label: messages.elevationGain,
      value: elevGainM === null ? UNKNOWN_VALUE : formatter.formatElevation(elevGainM),
    },
  ];
}

/** The title and the totals of the whole hike. */
export function createClosingCard(context: SKRSContext2D, plan: VideoPlan): Panel {
  const x = CARD.x + CARD.padding;
  const width = CARD.width - 2 * CARD.padding;
  const title = fitText(
    context,
    plan.content.title,
    { size: 46, weight: 'Bold', color: COLORS.text },
    width,
  );
  const details = [formatStartDate(plan), plan.isApproximate && plan.messages.approximateTerrain]
    .filter(Boolean)
    .join(' · ');
  const totals = listTotals(plan);

  return {
    startSec: plan.flight.timing.arrivalSec + 0.6,
    endSec: Infinity,
    entryOffsetY: 80,
    drawPanel() {
      fillRoundedRect(context, [CARD.x, CARD.y, CARD.width, CARD.height], 40, COLORS.card);
      drawText(context, title.text, x, CARD.y + 76, title.style);
      drawText(context, details, x, CARD.y + 116, {
        size: 25,
        weight: 'Medium',
        color: COLORS.textSecondary,
      });
      drawFigureRow(
        context,
        totals,
        { x, y: CARD.y + 198, width },
        { value: COLORS.text, label: COLORS.textSecondary },
      );
      fillRoundedRect(context, [x, CARD.y + 268, width, 2], 0, COLORS.border);
      drawPeakEmblem(
        context,
        { x: x + 21, y: CARD.y + 311, radius: 21 },
        { disc: COLORS.brand, peaks: COLORS.accent },
      );
      drawText(context, APP_NAME, x + 54, CARD.y + 320, {
        size: 25,
        weight: 'Bold',
        color: COLORS.brand,
      });
    },
  };
}
