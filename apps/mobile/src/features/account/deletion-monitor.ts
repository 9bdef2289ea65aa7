import type { ApiClient } from '@hiking/api/client';
import { getAccountStatusEndpoint } from '@hiking/api/users';
import type { AccountDatabase } from '../../database/account-database';
import type { Services } from '../../platform/services';
import type { Unsubscribe } from '../../platform/subscription';
import { subscribeToReconnection } from '../../runtime/sync-triggers';
import { coalesceRuns } from '../../sync/coalesce-runs';
import { outboxTable } from '../../sync/outbox-entry';
import { isSynchronized, plantsTable } from '../plants/storage/tables';
import type { RecordingRepository } from '../records/storage/recording-repository';
import type { SessionStore } from '../session/session-store';
import { eraseAccount } from './account-deletion';
import { countUnsentItems } from './unsent-content';

interface DeletionMonitorDependencies {
  userId: string;
  api: ApiClient;
  services: Services;
  session: SessionStore;
  database: AccountDatabase;
  recordingRepository: RecordingRepository;
}

/**
 * Detects that the account was deleted on another phone or on the web page. It then erases this
 * phone's copy, unless the copy has content that the server never had: the user erases that one.
 */
export function createDeletionMonitor(dependencies: DeletionMonitorDependencies) {
  const { userId, api, services, session, database, recordingRepository } = dependencies;

  // A finished recording or a saved plant moves to the outbox, so the outbox is read last.
  async function hasLocalOnlyContent(): Promise<boolean> {
    return (
      (await recordingRepository.findUnfinishedRecord()) !== null ||
      !(await database.fetchRows(plantsTable)).every(isSynchronized) ||
      countUnsentItems(await database.fetchRows(outboxTable)) > 0
    );
  }

  /** Returns null unless the server has refused the token of `userId` for an unknown reason. */
  function getRefusedToken(): string | null {
    const currentSession = session.store.getState().session;
    if (currentSession?.user.id !== userId) return null;
    return currentSession.isExpired && !currentSession.isDeleted ? currentSession.token : null;
  }

  async function applyAccountStatus(): Promise<void> {
    const sessionToken = getRefusedToken();
    if (sessionToken === null) return;
    const status = await api.request(getAccountStatusEndpoint, { body: { sessionToken } });
    // `isDeleted` is not proof: it is also true for a database that has lost the account.
    if (!status.hasDeletionRecord) return;

    await session.markAccountDeleted(userId);
    if (!(await hasLocalOnlyContent())) await eraseAccount(dependencies, userId);
  }

  /** Never rejects: the next launch, foregrounding or reconnection repeats a failed check. */
  const checkAccount = coalesceRuns(() => applyAccountStatus().catch(() => undefined));

  function start(): Unsubscribe {
    const subscriptions = [
      session.store.subscribe(checkAccount),
      subscribeToReconnection(services.networkMonitor, checkAccount),
    ];
    void checkAccount();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { checkAccount, start };
}
