import { crewChannel, type AlertReport } from '@hiking/api/crew-events';
import { ApiError } from '@hiking/api/errors';
import type { AlertType, CrewAlert } from '@hiking/domain/crew';
import { MINUTE_MS } from '@hiking/domain/time';
import type { Database } from '../../database/database';
import { createAttemptLimiter, type AttemptLimit } from '../attempts/attempt-limiter';
import { enqueuePush } from '../push/push-queue';
import * as repository from './alert-repository';
import { checkActiveMember } from './crew-access';
import { createAlertPush } from './crew-pushes';
import type { CrewDependencies } from './dependencies';
import { listMembers, lockMember } from './member-repository';
import type { MemberKey } from './tables';

/** Counted for each user and alert type. A phone that retries an SOS makes 12 attempts a minute. */
export const ALERT_LIMIT: AttemptLimit = { name: 'alerts', maxAttempts: 20, windowMs: MINUTE_MS };

type AlertKey = MemberKey & { alertId: string };

/** Every method is idempotent. */
export class AlertService {
  constructor(private readonly dependencies: CrewDependencies) {}

  async sendAlert(key: AlertKey, report: AlertReport): Promise<CrewAlert> {
    const newAlert = this.buildAlert(key, report);
    const { clock } = this.dependencies;

    return this.changeAlert(key, async (transaction) => {
      // One transaction for everything, so that an SOS waits for one connection and one commit.
      const attemptLimiter = createAttemptLimiter({ database: transaction, clock });
      await attemptLimiter.consumeAttempt(ALERT_LIMIT, `${key.userId}/${report.type}`);
      const alert = await repository.insertAlert(transaction, newAlert);
      if (alert === undefined) return getOwnAlert(transaction, key, report.type);
      await enqueueAlertPush(transaction, alert);
      return alert;
    });
  }

  /** An unknown `alertId` is stored as withdrawn, so that an SOS still in transit sends no push. */
  withdrawSos(key: AlertKey): Promise<CrewAlert> {
    const tombstone = this.buildAlert(key, { type: 'sos', ageMs: 0, fix: null });
    const withdrawnAt = tombstone.t;

    return this.changeAlert(key, async (transaction) => {
      await repository.insertAlert(transaction, { ...tombstone, withdrawnAt });
      const alert = { ...(await getOwnAlert(transaction, key, 'sos')), withdrawnAt };
      const wasActive = await repository.withdrawAlert(transaction, alert.id, withdrawnAt);
      if (wasActive) await enqueueAlertPush(transaction, alert);
      return alert;
    });
  }

  async acknowledgeAlert(key: AlertKey): Promise<void> {
    const { alertId, crewId, userId } = key;
    await this.changeAlert(key, async (transaction) => {
      const alert = await repository.findAlert(transaction, alertId);
      if (alert?.crewId !== crewId || alert.fromUserId === userId) {
        throw new ApiError('notFound', `No other member sent alert ${alertId}`);
      }
      await repository.insertReceipt(transaction, alertId, userId);
      return { ...alert, seenByUserIds: [...new Set([...alert.seenByUserIds, userId])] };
    });
  }

  private buildAlert(key: AlertKey, { type, ageMs, fix }: AlertReport): repository.NewAlert {
    const nowMs = this.dependencies.clock.getTimeMs();
    return {
      id: key.alertId,
      crewId: key.crewId,
      fromUserId: key.userId,
      type,
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accM: fix?.accM ?? null,
      fixedAt: fix && nowMs - fix.ageMs,
      t: nowMs - ageMs,
      withdrawnAt: null,
    };
  }

  private changeAlert(
    member: MemberKey,
    change: (transaction: Database) => Promise<CrewAlert>,
  ): Promise<CrewAlert> {
    const { database, realtime } = this.dependencies;
    return database.transaction().execute(async (transaction) => {
      checkActiveMember(await lockMember(transaction, member));
      const alert = await change(transaction);
      await realtime.publishEvent(
        crewChannel,
        member.crewId,
        { type: 'alert', alert },
        transaction,
      );
      return alert;
    });
  }
}

async function getOwnAlert(database: Database, key: AlertKey, type: AlertType): Promise<CrewAlert> {
  const alert = await repository.findAlert(database, key.alertId);
  if (alert?.crewId !== key.crewId || alert.fromUserId !== key.userId || alert.type !== type) {
    throw new ApiError('conflict', `Alert id ${key.alertId} is in use`);
  }
  return alert;
}

async function enqueueAlertPush(transaction: Database, alert: CrewAlert): Promise<void> {
  const members = await listMembers(transaction, alert.crewId);
  await enqueuePush(transaction, createAlertPush(alert, members));
}
