import { ApiError, NetworkError } from '@hiking/api/errors';
import {
  PING_INTERVAL_MS,
  REALTIME_PATH,
  serverFrameSchema,
  type ClientFrame,
  type ServerFrame,
} from '@hiking/api/realtime';
import { SECOND_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import type { Services } from '../../platform/services';
import type { Socket } from '../../platform/socket';
import { DeadlineTimer } from './deadline-timer';

export const RESPONSE_TIMEOUT_MS = 20 * SECOND_MS;
/** Exceeds the interval of position uploads, whose results already show that the socket works. */
const PING_DELAY_AFTER_COMMAND_MS = 45 * SECOND_MS;

const frameTextSchema = v.pipe(v.string(), v.parseJson(), serverFrameSchema);

export type ChannelFrame = Extract<ServerFrame, { channel: string }>;
export type ConnectionServices = Pick<Services, 'clock' | 'openSocket' | 'serverUrl'>;

interface ConnectionListener {
  onAuthenticated(): void;
  onChannelFrame(frame: ChannelFrame): void;
  /** Not called after `close`. */
  onLost(closeCode?: number): void;
}

interface PendingCommand {
  timer: DeadlineTimer;
  resolve: () => void;
  reject: (error: Error) => void;
}

/** One socket, from its authentication until it closes or stops responding. */
export class RealtimeConnection {
  private readonly services: ConnectionServices;
  private readonly listener: ConnectionListener;
  private readonly socket: Socket;
  private readonly heartbeatTimer: DeadlineTimer;
  private readonly pendingCommands = new Map<number, PendingCommand>();
  private lastCommandId = 0;
  private isAuthenticated = false;

  constructor(services: ConnectionServices, sessionToken: string, listener: ConnectionListener) {
    this.services = services;
    this.listener = listener;
    this.heartbeatTimer = new DeadlineTimer(services.clock);
    this.socket = services.openSocket(services.serverUrl.replace(/^http/, 'ws') + REALTIME_PATH, {
      onOpen: () => this.sendFrame({ type: 'authenticate', sessionToken }),
      onText: (text) => this.handleText(text),
      onClose: (code) => this.reportLoss(code),
    });
    this.startResponseTimeout(this.heartbeatTimer);
  }

  /** Drops a frame that precedes `onAuthenticated`. */
  sendFrame(frame: ClientFrame): void {
    if (this.isAuthenticated || frame.type === 'authenticate') {
      this.socket.sendText(JSON.stringify(frame));
    }
  }

  sendCommand(channel: string, command: unknown): Promise<void> {
    return new Promise((resolve, reject) => {
      const commandId = ++this.lastCommandId;
      const timer = new DeadlineTimer(this.services.clock);
      this.pendingCommands.set(commandId, { timer, resolve, reject });
      this.startResponseTimeout(timer);
      this.sendFrame({ type: 'command', channel, commandId, command });
    });
  }

  sendPing(): void {
    this.startResponseTimeout(this.heartbeatTimer);
    this.sendFrame({ type: 'ping' });
  }

  checkDeadlines(): void {
    this.heartbeatTimer.checkDeadline();
    for (const { timer } of this.pendingCommands.values()) timer.checkDeadline();
  }

  close(): void {
    this.heartbeatTimer.cancel();
    this.socket.close();
    for (const commandId of this.pendingCommands.keys()) {
      this.settleCommand(commandId, new NetworkError(`commandId ${commandId} got no result`));
    }
  }

  private handleText(text: string): void {
    // A newer server may send frame types that this version does not support.
    const result = v.safeParse(frameTextSchema, text);
    if (result.success) this.handleFrame(result.output);
  }

  private handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'authenticated':
        this.isAuthenticated = true;
        this.schedulePing();
        return this.listener.onAuthenticated();
      case 'pong':
        return this.schedulePing();
      case 'commandResult': {
        const { commandId, error } = frame;
        this.schedulePing(PING_DELAY_AFTER_COMMAND_MS);
        return this.settleCommand(
          commandId,
          error && new ApiError(error.code, error.message, error),
        );
      }
      default:
        return this.listener.onChannelFrame(frame);
    }
  }

  private settleCommand(commandId: number, error: Error | undefined): void {
    const command = this.pendingCommands.get(commandId);
    this.pendingCommands.delete(commandId);
    command?.timer.cancel();
    if (error) command?.reject(error);
    else command?.resolve();
  }

  private schedulePing(delayMs = PING_INTERVAL_MS): void {
    this.heartbeatTimer.schedule(delayMs, () => this.sendPing());
  }

  private startResponseTimeout(timer: DeadlineTimer): void {
    timer.schedule(RESPONSE_TIMEOUT_MS, () => this.reportLoss());
  }

  private reportLoss(closeCode?: number): void {
    this.close();
    this.listener.onLost(closeCode);
  }
}
