import * as v from 'valibot';
import { idSchema, uuidSchema } from './common';
import { defineEndpoint } from './endpoint';

export const REPORT_REASONS = ['spam', 'harassment', 'sexual', 'dangerous', 'other'] as const;

const reportSchema = v.object({
  contentType: v.picklist(['message', 'meetup', 'albumPhoto', 'rankingEntry']),
  contentId: uuidSchema,
  reason: v.picklist(REPORT_REASONS),
});

const blockedUserSchema = v.object({ id: uuidSchema, displayName: v.string() });

export type Report = v.InferOutput<typeof reportSchema>;
export type ContentType = Report['contentType'];
export type BlockedUser = v.InferOutput<typeof blockedUserSchema>;

export const getModerationStateEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/moderation',
  summary: 'Get whether the user has accepted the content terms, and whom they block',
  response: v.object({ hasAcceptedTerms: v.boolean(), blockedUsers: v.array(blockedUserSchema) }),
});

export const acceptContentTermsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/moderation/terms-acceptance',
  summary: 'Accept the content terms, which posting requires',
});

export const reportContentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/moderation/reports',
  summary: 'Report content to the operator; a repeat changes nothing',
  body: reportSchema,
});

export const setUserBlockEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/moderation/blocks/:userId',
  summary: "Hide or show another user's content",
  params: v.object({ userId: idSchema }),
  body: v.object({ isBlocked: v.boolean() }),
});
