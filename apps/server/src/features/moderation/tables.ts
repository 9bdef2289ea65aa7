import type { Report } from '@hiking/api/moderation';
import type { Generated } from 'kysely';

export interface UserContent {
  authorId: string;
  text: string;
  photoId: string | null;
}

export interface ModerationTables {
  /** The users who have accepted the content terms. */
  contentAuthors: { userId: string; termsAcceptedAt: number; isSuspended: Generated<boolean> };
  userBlocks: { userId: string; blockedUserId: string };
  /** Open reports, each with the text as it was reported. A decision deletes them. */
  reports: Report &
    UserContent & { id: Generated<string>; reporterId: string | null; createdAt: number };
}
