import { ApiError } from '@hiking/api/errors';
import type { PushLink } from '@hiking/api/push';
import type { Language } from '@hiking/domain/locale';
import type { Database } from '../../database/database';
import type { ThreadKind } from './tables';
import { findThread } from './thread-repository';

/** Who gets a push for a new message, with its title and what it opens. */
interface ThreadAudience {
  getTitle(language: Language): string;
  userIds: readonly string[];
  link: PushLink;
}

/** Supplied by the feature that owns the threads of one kind. */
export interface ThreadPolicy {
  hasAccess(userId: string, threadId: string): Promise<boolean>;
  getAudience(threadId: string): Promise<ThreadAudience>;
}

export function createThreadNotFoundError(threadId: string): ApiError {
  return new ApiError('notFound', `Thread ${threadId} does not exist`);
}

/** Finds threads on behalf of a user, through the policy of their kind. */
export class ThreadDirectory {
  private readonly policies = new Map<ThreadKind, ThreadPolicy>();

  constructor(private readonly database: Database) {}

  registerKind(kind: ThreadKind, policy: ThreadPolicy): void {
    this.policies.set(kind, policy);
  }

  async findReadableThread(userId: string, threadId: string) {
    const thread = await findThread(this.database, threadId);
    const policy = thread && this.policies.get(thread.kind);
    if (thread === undefined || policy === undefined) return null;
    return (await policy.hasAccess(userId, threadId)) ? thread : null;
  }

  async findAudience(threadId: string): Promise<ThreadAudience | undefined> {
    const thread = await findThread(this.database, threadId);
    return thread && this.policies.get(thread.kind)?.getAudience(threadId);
  }

  /** Throws the same notFound for a missing thread and for one that `userId` may not read. */
  async getReadableThread(userId: string, threadId: string) {
    const thread = await this.findReadableThread(userId, threadId);
    if (thread === null) throw createThreadNotFoundError(threadId);
    return thread;
  }
}
