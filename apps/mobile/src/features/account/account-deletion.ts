import type { ApiClient } from '@hiking/api/client';
import { hasErrorCode } from '@hiking/api/errors';
import { deleteAccountEndpoint, getAccountStatusEndpoint } from '@hiking/api/users';
import { getAccountDirectory } from '../../database/account-directory';
import { openAccountDatabase } from '../../database/open-account-database';
import type { Services } from '../../platform/services';
import type { SessionStore } from '../session/session-store';

interface DeletionDependencies {
  api: ApiClient;
  services: Services;
  session: SessionStore;
}

async function eraseLocalData(
  { createDatabaseAdapter, fileSystem }: Services,
  userId: string,
): Promise<void> {
  await openAccountDatabase(userId, createDatabaseAdapter).deleteAllData();
  await fileSystem.removePath(getAccountDirectory(fileSystem, userId));
  // The cache holds exports, photos and route images. The OS protects some entries of its own.
  const cacheEntries = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  await Promise.allSettled(cacheEntries.map(({ path }) => fileSystem.removePath(path)));
}

/** Also resolves when the account was deleted elsewhere, or by a request whose response was lost. */
async function deleteServerAccount(api: ApiClient, sessionToken: string): Promise<void> {
  try {
    await api.request(deleteAccountEndpoint, {});
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
    const status = await api.request(getAccountStatusEndpoint, { body: { sessionToken } });
    if (!status.isDeleted && !status.hasDeletionRecord) throw error;
  }
}

/** Signs out of `userId`, whose deletion the server has confirmed, and erases this phone's copy. */
export async function eraseAccount(
  { services, session }: DeletionDependencies,
  userId: string,
): Promise<void> {
  await session.endDeletedAccount(userId);
  await eraseLocalData(services, userId);
}

/** Deletes the signed-in account on the server, and then on this phone. */
export async function deleteAccount(dependencies: DeletionDependencies): Promise<void> {
  const { session } = dependencies.session.store.getState();
  if (session === null) return;
  await deleteServerAccount(dependencies.api, session.token);
  await eraseAccount(dependencies, session.user.id);
}

/** Erases each deleted account again at launch, in case of a crash or a write that finished late. */
export async function eraseDeletedAccounts(
  services: Services,
  session: SessionStore,
): Promise<void> {
  await Promise.allSettled(
    session.store.getState().userIdsToErase.map(async (userId) => {
      await eraseLocalData(services, userId);
      await session.confirmErasure(userId);
    }),
  );
}
