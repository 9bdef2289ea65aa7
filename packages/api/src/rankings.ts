import { RANKING_METRICS, RANKING_PERIODS } from '@hiking/domain/mission';
import * as v from 'valibot';
import { uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const MAX_RANKING_ENTRY_COUNT = 50;

/** Equal scores share a position, and the next position skips accordingly: 1, 2, 2, 4. */
const standingEntries = { position: v.number(), score: v.number() };

const rankingSchema = v.object({
  entries: v.array(v.object({ userId: uuidSchema, displayName: v.string(), ...standingEntries })),
  /** The number of hikers who opted in and have a score. */
  hikerCount: v.number(),
  /** Null without a score. A user who has not opted in gets the position that they would have. */
  own: v.nullable(v.object({ ...standingEntries, isVisible: v.boolean() })),
});

export type Ranking = v.InferOutput<typeof rankingSchema>;
export type RankingEntry = Ranking['entries'][number];

export const getRankingEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/rankings',
  summary: "List the leading hikers who opted in, with the user's own position",
  query: v.object({ period: v.picklist(RANKING_PERIODS), metric: v.picklist(RANKING_METRICS) }),
  response: rankingSchema,
});
