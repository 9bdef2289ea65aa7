import type { Language } from '@hiking/domain/locale';
import type { Database } from '../../database/database';
import { listBlockerIds } from '../moderation/repository';
import type { PushRequest } from '../push/push-queue';
import { getUser } from '../users/repository';
import type { ThreadAudience } from './thread-directory';

const PHOTO_LABELS: Record<Language, string> = { en: 'Photo', ko: '사진', ja: '写真' };

/** The push goes to the audience, except the author and those who block the author. */
export async function createMessagePush(
  database: Database,
  { threadId, userId, text }: { threadId: string; userId: string; text: string },
  { title, userIds, link }: ThreadAudience,
): Promise<PushRequest> {
  const { displayName } = await getUser(database, userId);
  const excludedUserIds = new Set([userId, ...(await listBlockerIds(database, userId))]);
  return {
    userIds: userIds.filter((id) => !excludedUserIds.has(id)),
    category: 'updates',
    link,
    collapseKey: `thread:${threadId}`,
    createText: ({ lang }) => ({ title, body: `${displayName}: ${text || PHOTO_LABELS[lang]}` }),
  };
}
