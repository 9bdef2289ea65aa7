import { NetworkError } from '@hiking/api/errors';
import { CLOSE_CODES, getChannelName, type ChannelKind } from '@hiking/api/realtime';
import { SECOND_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../platform/network-monitor';
import type { Unsubscribe } from '../../platform/subscription';
import type { SessionStore } from '../session/session-store';
import { DeadlineTimer } from './deadline-timer';
import {
  RealtimeConnection,
  type ChannelFrame,
  type ConnectionServices,
} from './realtime-connection';

const INITIAL_BACKOFF_MS = SECOND_MS;
export const MAX_BACKOFF_MS = 30 * SECOND_MS;

interface ChannelListener<Event> {
  onEvent(event: Event): void;
  /** Called after each connection. Events before it were missed, so the listener must refetch. */
  onSubscribed(): void;
  /** Called when access is refused or revoked. */
  onDenied?(): void;
}

interface Channel {
  kind: ChannelKind;
  listeners: Set<ChannelListener<unknown>>;
  isSubscribed: boolean;
}

interface RealtimeDependencies extends ConnectionServices {
  networkMonitor: NetworkMonitor;
  session: SessionStore;
}

/** The one WebSocket of an account. It is open only while a channel has a listener. */
export class RealtimeClient {
  readonly store = createStore(() => ({ isConnected: false }));
  private readonly dependencies: RealtimeDependencies;
  private readonly channels = new Map<string, Channel>();
  private readonly reconnectTimer: DeadlineTimer;
  private connection: RealtimeConnection | null = null;
  private failureCount = 0;
  private isStarted = false;

  constructor(dependencies: RealtimeDependencies) {
    this.dependencies = dependencies;
    this.reconnectTimer = new DeadlineTimer(dependencies.clock);
  }

  start(): Unsubscribe {
    this.isStarted = true;
    this.connect();
    const unsubscribe = this.dependencies.networkMonitor.subscribe((isOnline) => {
      // A socket does not outlive its network, but may take minutes to report that.
      if (isOnline) this.resume();
      else if (this.connection !== null) this.scheduleReconnection();
    });
    return () => {
      this.isStarted = false;
      unsubscribe();
      this.disconnect();
    };
  }

  subscribe<Event>(
    kind: ChannelKind<Event>,
    channelId: string,
    listener: ChannelListener<NoInfer<Event>>,
  ): Unsubscribe {
    const name = getChannelName(kind, channelId);
    const listeners = this.channels.get(name)?.listeners ?? new Set();
    this.channels.set(name, { kind, listeners: listeners.add(listener), isSubscribed: false });
    this.connection?.sendFrame({ type: 'subscribe', channel: name });
    this.connect();

    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      this.channels.delete(name);
      if (this.channels.size === 0) this.disconnect();
      else this.connection?.sendFrame({ type: 'unsubscribe', channel: name });
    };
  }

  isSubscribed(kind: ChannelKind, channelId: string): boolean {
    return this.channels.get(getChannelName(kind, channelId))?.isSubscribed === true;
  }

  /** Rejects with ApiError when the server refuses, and with NetworkError otherwise. */
  async sendCommand<Command>(
    kind: ChannelKind<unknown, Command>,
    channelId: string,
    command: NoInfer<Command>,
  ): Promise<void> {
    const name = getChannelName(kind, channelId);
    if (this.connection === null || !this.isSubscribed(kind, channelId)) {
      throw new NetworkError(`Channel ${name} is not subscribed`);
    }
    await this.connection.sendCommand(name, command);
  }

  /** Runs the pings and reconnections that are due. Call it from each location fix. */
  checkConnection(): void {
    this.connection?.checkDeadlines();
    this.reconnectTimer.checkDeadline();
  }

  /** Ends the backoff or probes the socket: for a new session, network or foregrounding. */
  resume(): void {
    this.failureCount = 0;
    this.connection?.sendPing();
    this.connect();
  }

  private connect(): void {
    const sessionStore = this.dependencies.session;
    const { session } = sessionStore.store.getState();
    const isNeeded = this.isStarted && this.connection === null && this.channels.size > 0;
    if (!isNeeded || session === null || session.isExpired) return;

    this.reconnectTimer.cancel();
    this.connection = new RealtimeConnection(this.dependencies, session.token, {
      onAuthenticated: () => {
        for (const channel of this.channels.keys()) {
          this.connection?.sendFrame({ type: 'subscribe', channel });
        }
        this.store.setState({ isConnected: true });
      },
      onChannelFrame: (frame) => this.handleChannelFrame(frame),
      onLost: (closeCode) => {
        this.scheduleReconnection();
        // After a failed write, the next refused connection tries again.
        if (closeCode === CLOSE_CODES.unauthorized) {
          sessionStore.expireToken(session.token).catch(() => undefined);
        }
      },
    });
  }

  private disconnect(): void {
    this.reconnectTimer.cancel();
    this.connection?.close();
    this.connection = null;
    for (const channel of this.channels.values()) channel.isSubscribed = false;
    if (this.store.getState().isConnected) this.store.setState({ isConnected: false });
  }

  private scheduleReconnection(): void {
    this.disconnect();
    const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    // The jitter spreads the reconnections of many phones after a server restart.
    this.reconnectTimer.schedule(maxDelayMs * (0.5 + Math.random() / 2), () => this.connect());
  }

  private handleChannelFrame(frame: ChannelFrame): void {
    this.failureCount = 0;
    const channel = this.channels.get(frame.channel);
    if (channel === undefined) return;
    const listeners = [...channel.listeners];

    if (frame.type === 'event') {
      const result = v.safeParse(channel.kind.eventSchema, frame.event);
      if (result.success) for (const listener of listeners) listener.onEvent(result.output);
      return;
    }
    channel.isSubscribed = frame.type === 'subscribed';
    for (const listener of listeners) {
      if (frame.type === 'subscribed') listener.onSubscribed();
      else listener.onDenied?.();
    }
  }
}
