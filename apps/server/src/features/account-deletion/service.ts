import { uuidSchema } from '@hiking/api/common';
import type { Clock } from '@hiking/domain/time';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { createJobHandler, defineJob, enqueueJob } from '../../jobs/job';
import type { MediaStore } from '../media/media-store';
import { updateTrailPopularity } from '../records/trail-popularity';
import { findUserId, isActiveUser } from '../users/repository';
import * as repository from './repository';

const deleteAccountJob = defineJob({
  name: 'deleteAccount',
  runner: 'standard',
  maxAttempts: 8,
  payloadSchema: v.object({ userId: uuidSchema }),
});

/** Work that a foreign key cannot do, run while the user's rows still exist. Must be idempotent. */
type DeletionHook = (userId: string) => Promise<void>;

interface AccountDeletionDependencies {
  database: Database;
  clock: Clock;
  mediaStore: MediaStore;
  deletionHooks: DeletionHook[];
}

function enqueueDeletion(database: Database, userId: string): Promise<void> {
  return enqueueJob(database, deleteAccountJob, { userId }, { jobKey: userId });
}

export class AccountDeletionService {
  private readonly dependencies: AccountDeletionDependencies;

  readonly jobHandler = createJobHandler(deleteAccountJob, ({ userId }) => this.deleteData(userId));

  constructor(dependencies: AccountDeletionDependencies) {
    this.dependencies = dependencies;
  }

  /** Revokes access and queues the deletion in one transaction. */
  requestDeletion(userId: string): Promise<void> {
    const { database, clock } = this.dependencies;
    return database.transaction().execute(async (transaction) => {
      await repository.deactivateUser(transaction, userId, clock.getTimeMs());
      await repository.insertDeletionRecord(transaction, userId);
      await enqueueDeletion(transaction, userId);
    });
  }

  /** Returns false when no account has `email`. The caller must have verified the address. */
  async requestDeletionByEmail(email: string): Promise<boolean> {
    const userId = await findUserId(this.dependencies.database, email);
    if (userId !== undefined) await this.requestDeletion(userId);
    return userId !== undefined;
  }

  async isDeleted(userId: string): Promise<boolean> {
    return !(await isActiveUser(this.dependencies.database, userId));
  }

  hasDeletionRecord(userId: string): Promise<boolean> {
    return repository.hasDeletionRecord(this.dependencies.database, userId);
  }

  /** Queues again each deletion whose job ran out of attempts or was interrupted by a crash. */
  async resumeDeletions(): Promise<void> {
    const { database } = this.dependencies;
    for (const userId of await repository.listDeactivatedUserIds(database)) {
      await enqueueDeletion(database, userId);
    }
  }

  private async deleteData(userId: string): Promise<void> {
    const { database, deletionHooks, mediaStore } = this.dependencies;
    for (const runHook of deletionHooks) await runHook(userId);

    await database.transaction().execute(async (transaction) => {
      const records = await repository.listOneRecordPerTrail(transaction, userId);
      await repository.deleteUser(transaction, userId);
      // The deleted row blocks new uploads, and a failure here restores it for the next attempt.
      await mediaStore.deleteUserFiles(userId);
      for (const record of records) {
        await updateTrailPopularity(transaction, { type: 'deleted', record });
      }
    });
  }
}
