import { SECOND_MS } from '@hiking/domain/time';
import { sql } from 'kysely';
import pg from 'pg';
import type { BaseConfig } from '../../config';
import type { Database } from '../../database/database';
import type { Logger } from '../../http/logging';
import type { EventBus, Topic } from './event-bus';

export const LISTENER_APPLICATION_NAME = 'event-bus';
const NOTIFY_CHANNEL = 'events';
const PING_INTERVAL_MS = 15 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

interface EventBusDependencies {
  config: BaseConfig;
  database: Database;
  logger: Logger;
}

interface Notification {
  topicName: string;
  payload: unknown;
}

type Listener = (payload: unknown) => unknown;

/** LISTEN/NOTIFY on a dedicated connection, which `startListening` opens. */
export class PostgresEventBus implements EventBus {
  private readonly listenersByTopicName = new Map<string, Listener[]>();
  private readonly interruptionListeners: (() => void)[] = [];
  private connection: { client: pg.Client; ready: Promise<void>; timer: NodeJS.Timeout } | null =
    null;

  constructor(private readonly dependencies: EventBusDependencies) {}

  async publish<Payload>(
    topic: Topic<Payload>,
    payload: Payload,
    database = this.dependencies.database,
  ): Promise<void> {
    const notification: Notification = { topicName: topic.name, payload };
    await sql`select pg_notify(${NOTIFY_CHANNEL}, ${JSON.stringify(notification)})`.execute(
      database,
    );
  }

  subscribe<Payload>(topic: Topic<Payload>, listener: (payload: Payload) => unknown): void {
    const listeners = this.listenersByTopicName.get(topic.name) ?? [];
    this.listenersByTopicName.set(topic.name, [...listeners, listener as Listener]);
  }

  subscribeToInterruptions(listener: () => void): void {
    this.interruptionListeners.push(listener);
  }

  startListening(): Promise<void> {
    this.connection ??= this.openConnection();
    return this.connection.ready;
  }

  async close(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    clearInterval(connection?.timer);
    await connection?.client.end();
  }

  private openConnection() {
    const client = new pg.Client({
      connectionString: this.dependencies.config.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    const handleError = (error: unknown) => {
      if (this.connection?.client !== client) return;
      void this.close();
      this.reportInterruption(error);
    };
    client.on('error', handleError);
    client.on('notification', ({ payload = '' }) => {
      this.dispatchNotification(payload).catch((error: unknown) => this.reportInterruption(error));
    });

    const ready = client.connect().then(async () => {
      await client.query(`listen ${NOTIFY_CHANNEL}`);
    });
    ready.catch(handleError);
    // A connection that only listens would never detect a half-open socket.
    const timer = setInterval(() => client.query('select 1').catch(handleError), PING_INTERVAL_MS);
    return { client, ready, timer };
  }

  private async dispatchNotification(json: string): Promise<void> {
    const { topicName, payload } = JSON.parse(json) as Notification;
    const listeners = this.listenersByTopicName.get(topicName) ?? [];
    await Promise.all(listeners.map((listener) => listener(payload)));
  }

  private reportInterruption(error: unknown): void {
    this.dependencies.logger.warn({ err: error }, 'event delivery was interrupted');
    for (const listener of this.interruptionListeners) listener();
  }
}
