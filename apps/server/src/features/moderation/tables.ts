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
  /** Open reports, each with a copy of the text and the photo. A decision deletes them. */
  reports: Report &
    UserContent & { id: Generated<string>; reporterId: string | null; createdAt: number };
}
