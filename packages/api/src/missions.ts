import { MISSION_SERIES, MISSION_TIERS, MISSION_TYPES } from '@hiking/domain/mission';
import * as v from 'valibot';
import { localizedNamesSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

const missionStatusSchema = v.object({
  id: v.string(),
  type: v.picklist(MISSION_TYPES),
  series: v.picklist(MISSION_SERIES),
  tier: v.picklist(MISSION_TIERS),
  target: v.number(),
  value: v.number(),
  badgeAt: v.nullable(v.number()),
  /** The hike that earned the badge. It may since have been deleted. */
  recordId: v.nullable(uuidSchema),
});

const firstHikeEntries = { recordId: uuidSchema, hikedAt: v.number(), timeZone: v.string() };

export const missionOverviewSchema = v.object({
  /** Every mission, lowest tier first within a series. */
  missions: v.array(missionStatusSchema),
  summits: v.array(v.object({ mountainId: v.string(), ...firstHikeEntries })),
  countries: v.array(
    v.object({ countryCode: v.string(), names: localizedNamesSchema, ...firstHikeEntries }),
  ),
  /** The forest trail sections that were walked at least in part. `share` is from 0 to 1. */
  sections: v.array(v.object({ trailId: v.string(), share: v.number() })),
  /** True while the server has changes that the figures do not include yet. */
  isUpdating: v.boolean(),
});

export type MissionStatus = v.InferOutput<typeof missionStatusSchema>;
export type MissionOverview = v.InferOutput<typeof missionOverviewSchema>;

export const getMissionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/missions',
  summary: "Get the user's mission progress and badges",
  response: missionOverviewSchema,
});
