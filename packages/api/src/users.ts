import { UNIT_SYSTEMS } from '@hiking/domain/locale';
import { isTimeZone } from '@hiking/domain/time-zone';
import * as v from 'valibot';
import { createNameSchema, languageSchema, timeMsSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const MAX_DISPLAY_NAME_LENGTH = 30;

export const displayNameSchema = createNameSchema(MAX_DISPLAY_NAME_LENGTH);
const unitsSchema = v.picklist(UNIT_SYSTEMS);

/** The settings that a new account takes from the phone. */
export const userSettingsSchema = v.object({
  lang: languageSchema,
  units: unitsSchema,
  timeZone: v.pipe(v.string(), v.maxLength(64), v.check(isTimeZone, 'Expected an IANA time zone')),
});

export const entitlementSchema = v.object({
  isPremium: v.boolean(),
  premiumUntil: v.nullable(timeMsSchema),
});

export const userSchema = v.object({
  id: uuidSchema,
  email: v.string(),
  /** Empty until the user has chosen one. */
  displayName: v.string(),
  lang: languageSchema,
  units: unitsSchema,
  timeZone: v.string(),
  ...entitlementSchema.entries,
  /** False until the user opts in to being listed in rankings. */
  isRankingVisible: v.optional(v.boolean(), false),
  arTriesUsed: v.number(),
  createdAt: timeMsSchema,
});

const profileChangesSchema = v.partial(
  v.object({
    displayName: displayNameSchema,
    isRankingVisible: v.boolean(),
    ...userSettingsSchema.entries,
  }),
);

export type User = v.InferOutput<typeof userSchema>;
export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type UserSettings = v.InferOutput<typeof userSettingsSchema>;
export type ProfileChanges = v.InferOutput<typeof profileChangesSchema>;

export const getProfileEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/profile',
  summary: 'Get the signed-in user',
  response: userSchema,
});

export const updateProfileEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/api/profile',
  summary: 'Change the display name or settings of the signed-in user',
  body: profileChangesSchema,
  response: userSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/profile',
  summary: 'Revoke all access to the account and queue the deletion of its data',
});

/** A phone whose session is refused as unauthorized learns here whether the account still exists. */
export const getAccountStatusEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/account-status',
  summary: 'Report whether the account of a revoked session token has been deleted',
  isPublic: true,
  body: v.object({ sessionToken: v.string() }),
  response: v.object({
    /** True when the account does not exist, including in an empty or restored database. */
    isDeleted: v.boolean(),
    /** True only when this server has recorded a deletion request for the account. */
    hasDeletionRecord: v.optional(v.boolean(), false),
  }),
});
