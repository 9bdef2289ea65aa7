import { getChannelName, parseChannelName, type ChannelKind } from '@hiking/api/realtime';
import type { WebSocket } from 'ws';
import type { Database } from '../../database/database';
import type { SessionVerifier } from '../../http/authentication';
import type { Logger } from '../../http/logging';
import { ChannelRegistry, type ChannelPolicy } from './channel-registry';
import { HEARTBEAT_INTERVAL_MS } from './client-socket';
import { Connection, type ConnectionDependencies } from './connection';
import type { EventBus, Topic } from './event-bus';
import { SessionRegistry } from './session-registry';

const channelEventTopic: Topic<{ channel: string; event: unknown }> = { name: 'channelEvent' };
const accessRevokedTopic: Topic<{ channel: string; userId?: string }> = { name: 'accessRevoked' };

interface RealtimeHubDependencies {
  eventBus: EventBus;
  sessions: SessionVerifier;
  logger: Logger;
}

/** The WebSocket channels of this instance, and the interface through which features use them. */
export class RealtimeHub {
  private readonly eventBus: EventBus;
  private readonly channels = new ChannelRegistry();
  private readonly connections = new Set<Connection>();
  private readonly connectionDependencies: ConnectionDependencies;
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor({ eventBus, sessions, logger }: RealtimeHubDependencies) {
    const { channels } = this;
    const sessionRegistry = new SessionRegistry(eventBus, sessions);
    this.eventBus = eventBus;
    this.connectionDependencies = { channels, sessionRegistry, logger };

    eventBus.subscribe(channelEventTopic, ({ channel, event }) =>
      channels.sendEvent(channel, event),
    );
    eventBus.subscribe(accessRevokedTopic, ({ channel, userId }) =>
      channels.denySubscribers(channel, userId),
    );
    // A missed event may be a revocation, so every client must authenticate and subscribe again.
    eventBus.subscribeToInterruptions(() => {
      for (const { socket } of this.connections) socket.close('serviceRestart');
    });
  }

  registerChannel<Event, Command>(
    kind: ChannelKind<Event, Command>,
    policy: ChannelPolicy<NoInfer<Command>>,
  ): void {
    this.channels.registerKind(kind, policy);
  }

  /**
   * Sends `event`, of less than 7 KB, to the subscribers on all instances. With `transaction`, it
   * is sent on commit; PostgreSQL serializes such commits, so use that for rare events only.
   */
  publishEvent<Event>(
    kind: ChannelKind<Event>,
    channelId: string,
    event: NoInfer<Event>,
    transaction?: Database,
  ): Promise<void> {
    const channel = getChannelName(kind, channelId);
    return this.eventBus.publish(channelEventTopic, { channel, event }, transaction);
  }

  /** When `transaction` commits, ends the subscriptions of `userId`, or else of every user. */
  revokeAccess(
    transaction: Database,
    kind: ChannelKind,
    channelId: string,
    userId?: string,
  ): Promise<void> {
    const payload = { channel: getChannelName(kind, channelId), userId: userId?.toLowerCase() };
    return this.eventBus.publish(accessRevokedTopic, payload, transaction);
  }

  /** Sends `event`, of any size, to the subscribers on this instance. */
  sendLocalEvent<Event>(kind: ChannelKind<Event>, channelId: string, event: NoInfer<Event>): void {
    this.channels.sendEvent(getChannelName(kind, channelId), event);
  }

  hasLocalSubscribers(kind: ChannelKind, channelId: string): boolean {
    return this.channels.hasSubscribers(getChannelName(kind, channelId));
  }

  listLocalChannelIds(kind: ChannelKind): string[] {
    return this.channels
      .listChannelNames()
      .map(parseChannelName)
      .filter(({ kindName }) => kindName === kind.name)
      .map(({ channelId }) => channelId);
  }

  acceptSocket(webSocket: WebSocket): void {
    const connection = new Connection(webSocket, this.connectionDependencies);
    this.connections.add(connection);
    this.heartbeatTimer ??= setInterval(() => this.runHeartbeat(), HEARTBEAT_INTERVAL_MS);
    webSocket.on('close', () => {
      this.connections.delete(connection);
      connection.handleClose();
    });
  }

  runHeartbeat(): void {
    for (const { socket } of this.connections) socket.handleHeartbeat();
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    await this.eventBus.close();
  }
}
