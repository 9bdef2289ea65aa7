import { ApiError } from '@hiking/api/errors';
import type { ContentType, Report } from '@hiking/api/moderation';
import { containsProhibitedText } from '@hiking/domain/moderation';
import { HOUR_MS, type Clock } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import type { AttemptLimit, AttemptLimiter } from '../attempts/attempt-limiter';
import type { PhotoService } from '../photos/service';
import * as repository from './repository';
import type { UserContent } from './tables';

const REPORT_LIMIT: AttemptLimit = { name: 'reports', maxAttempts: 60, windowMs: HOUR_MS };

export interface ContentPolicy {
  /** Returns null for content that does not exist or that `viewerId` may not see. */
  findContent(viewerId: string, contentId: string): Promise<UserContent | null>;
  /** Must be idempotent. */
  removeContent(contentId: string): Promise<void>;
}

interface ModerationDependencies {
  database: Database;
  clock: Clock;
  attemptLimiter: AttemptLimiter;
  photos: PhotoService;
}

/** The rules that apply to everything a user posts for others. */
export class ModerationService {
  private readonly policies = new Map<ContentType, ContentPolicy>();

  constructor(private readonly dependencies: ModerationDependencies) {}

  registerContentType(contentType: ContentType, policy: ContentPolicy): void {
    this.policies.set(contentType, policy);
  }

  /** Throws termsNotAccepted, postingSuspended or contentRejected. */
  async checkPost(userId: string, texts: readonly string[]): Promise<void> {
    const author = await repository.findAuthor(this.dependencies.database, userId);
    if (author === undefined) {
      throw new ApiError('termsNotAccepted', 'The user has not accepted the content terms');
    }
    if (author.isSuspended) throw new ApiError('postingSuspended', 'The user may not post');
    if (texts.some(containsProhibitedText)) {
      throw new ApiError('contentRejected', 'The text contains a prohibited term');
    }
  }

  async getState(userId: string) {
    const { database } = this.dependencies;
    return {
      hasAcceptedTerms: (await repository.findAuthor(database, userId)) !== undefined,
      blockedUsers: await repository.listBlockedUsers(database, userId),
    };
  }

  acceptTerms(userId: string): Promise<void> {
    const { database, clock } = this.dependencies;
    return repository.insertAuthor(database, userId, clock.getTimeMs());
  }

  async setBlock(userId: string, otherUserId: string, isBlocked: boolean): Promise<void> {
    const { database } = this.dependencies;
    if (userId === otherUserId) {
      throw new ApiError('invalidRequest', 'userId is the signed-in user');
    }
    if (isBlocked) await repository.insertBlock(database, userId, otherUserId);
    else await repository.deleteBlock(database, userId, otherUserId);
  }

  /** Stores a copy of the content, because its author can still delete it. */
  async reportContent(reporterId: string, report: Report): Promise<void> {
    const { database, clock, attemptLimiter, photos } = this.dependencies;
    const { contentType, contentId } = report;
    await attemptLimiter.consumeAttempt(REPORT_LIMIT, reporterId);
    const content = await this.policies.get(contentType)?.findContent(reporterId, contentId);
    if (!content) throw new ApiError('notFound', `No ${contentType} has contentId ${contentId}`);

    const { authorId, text } = content;
    const photoId = content.photoId && (await photos.copyThumbnail(authorId, content.photoId));
    const row = { ...report, reporterId, authorId, text, photoId };
    await database.transaction().execute(async (transaction) => {
      const isInserted = await repository.insertReport(transaction, row, clock.getTimeMs());
      if (isInserted && photoId !== null) await photos.attachPhoto(transaction, authorId, photoId);
    });
  }

  /** Closes every report about the same content. Returns false when `reportId` is not open. */
  async resolveReport(reportId: string, decision: 'remove' | 'dismiss'): Promise<boolean> {
    const { database, photos } = this.dependencies;
    const report = await repository.findReport(database, reportId);
    if (report === undefined) return false;
    if (decision === 'remove') {
      await this.policies.get(report.contentType)?.removeContent(report.contentId);
    }
    await database.transaction().execute(async (transaction) => {
      const photoIds = await repository.deleteReportsOfContent(transaction, report);
      await photos.deletePhotos(transaction, photoIds);
    });
    return true;
  }
}
