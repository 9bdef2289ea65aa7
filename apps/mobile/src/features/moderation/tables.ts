import type { BlockedUser } from '@hiking/api/moderation';
import { defineTable } from '../../database/table';

export const blockedUsersTable = defineTable<BlockedUser>('blocked_users', {
  displayName: { type: 'string' },
});
