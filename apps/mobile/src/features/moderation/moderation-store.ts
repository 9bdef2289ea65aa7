import type { ApiClient } from '@hiking/api/client';
import { hasErrorCode } from '@hiking/api/errors';
import {
  acceptContentTermsEndpoint,
  getModerationStateEndpoint,
  reportContentEndpoint,
  setUserBlockEndpoint,
  type BlockedUser,
  type Report,
} from '@hiking/api/moderation';
import { createStore } from 'zustand/vanilla';
import type { AccountDatabase } from '../../database/account-database';
import type { Unsubscribe } from '../../platform/subscription';
import type { Outbox } from '../../sync/outbox';
import { isEntryOf, type OutboxOperation } from '../../sync/outbox-entry';
import { blockedUsersTable } from './tables';

const TERMS_STATE_KEY = 'moderation.termsState';

/** `accepted` is known only to this phone; `sent` is known to the server too. */
type TermsState = 'accepted' | 'sent';

const setBlockOperation: OutboxOperation<{ userId: string; isBlocked: boolean }> = {
  name: 'moderation.setBlock',
  queue: 'data',
  isReplacing: true,
};
const reportOperation: OutboxOperation<Report> = { name: 'moderation.report', queue: 'data' };

interface ModerationDependencies {
  api: ApiClient;
  database: AccountDatabase;
  outbox: Outbox;
}

/** The account's acceptance of the content terms, its blocks and its reports. All work offline. */
export class ModerationStore {
  readonly store = createStore<{ blockedUsers: readonly BlockedUser[] }>(() => ({
    blockedUsers: [],
  }));
  private readonly dependencies: ModerationDependencies;
  private blockChangeCount = 0;

  constructor(dependencies: ModerationDependencies) {
    const { api, outbox } = dependencies;
    this.dependencies = dependencies;
    outbox.registerHandler(setBlockOperation, async ({ userId, isBlocked }) => {
      await api.request(setUserBlockEndpoint, { params: { userId }, body: { isBlocked } });
      this.blockChangeCount += 1;
    });
    outbox.registerHandler(reportOperation, (body) =>
      api.request(reportContentEndpoint, { body }).catch((error: unknown) => {
        if (!hasErrorCode(error, 'notFound')) throw error;
      }),
    );
  }

  start(): Unsubscribe {
    void this.refreshState();
    return this.dependencies.database.observeRows(blockedUsersTable)({
      next: (blockedUsers) => this.store.setState({ blockedUsers }),
      error: () => undefined,
    });
  }

  /** Adopts what another phone has changed. After a failure, the stored state stays in effect. */
  refreshState(): Promise<void> {
    return this.pullState().catch(() => undefined);
  }

  async hasAcceptedTerms(): Promise<boolean> {
    return (await this.getTermsState()) !== undefined;
  }

  acceptTerms(): Promise<void> {
    return this.setTermsState('accepted');
  }

  /** Must precede each request that posts content. It sends at most one request per account. */
  async sendTermsAcceptance(): Promise<void> {
    if ((await this.getTermsState()) !== 'accepted') return;
    await this.dependencies.api.request(acceptContentTermsEndpoint, {});
    await this.setTermsState('sent');
  }

  setBlock(user: BlockedUser, isBlocked: boolean): Promise<void> {
    const { database, outbox } = this.dependencies;
    return database.write((transaction) => {
      if (isBlocked) transaction.upsertRow(blockedUsersTable, user);
      else transaction.deleteRow(blockedUsersTable, user.id);
      const payload = { userId: user.id, isBlocked };
      return outbox.enqueue(transaction, setBlockOperation, `block:${user.id}`, payload);
    });
  }

  reportContent(report: Report): Promise<void> {
    const { database, outbox } = this.dependencies;
    return database.write((transaction) =>
      outbox.enqueue(transaction, reportOperation, `report:${report.contentId}`, report),
    );
  }

  private async pullState(): Promise<void> {
    const { api, database, outbox } = this.dependencies;
    const { blockChangeCount } = this;
    const { hasAcceptedTerms, blockedUsers } = await api.request(getModerationStateEndpoint, {});
    if (hasAcceptedTerms) await this.setTermsState('sent');

    await database.write(async (transaction) => {
      const storedUsers = await database.fetchRows(blockedUsersTable);
      const { entries } = outbox.store.getState();
      const isOutdated =
        blockChangeCount !== this.blockChangeCount ||
        entries.some((entry) => entry.state === 'pending' && isEntryOf(entry, setBlockOperation));
      if (isOutdated) return;
      for (const { id } of storedUsers) transaction.deleteRow(blockedUsersTable, id);
      for (const user of blockedUsers) transaction.upsertRow(blockedUsersTable, user);
    });
  }

  private getTermsState() {
    return this.dependencies.database.localStorage.get<TermsState>(TERMS_STATE_KEY);
  }

  private setTermsState(state: TermsState): Promise<void> {
    return this.dependencies.database.localStorage.set(TERMS_STATE_KEY, state);
  }
}
