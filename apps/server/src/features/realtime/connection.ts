import { ApiError } from '@hiking/api/errors';
import {
  MAX_SUBSCRIPTIONS_PER_CONNECTION,
  parseChannelName,
  type ClientFrame,
  type ServerFrame,
} from '@hiking/api/realtime';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import type { Logger } from '../../http/logging';
import { encodeFrame, type ChannelRegistry, type Subscriber } from './channel-registry';
import { ClientSocket } from './client-socket';
import type { SessionRegistry } from './session-registry';

type CommandFrame = Extract<ClientFrame, { type: 'command' }>;

export interface ConnectionDependencies {
  channels: ChannelRegistry;
  sessionRegistry: SessionRegistry;
  logger: Logger;
}

/** The protocol of one client: authentication, then subscriptions and commands. */
export class Connection {
  readonly socket: ClientSocket;
  private readonly channelNames = new Set<string>();
  private subscriber: Subscriber | null = null;
  private hasSentToken = false;

  constructor(
    webSocket: WebSocket,
    private readonly dependencies: ConnectionDependencies,
  ) {
    this.socket = new ClientSocket(webSocket, (frame) => {
      this.handleFrame(frame).catch((error: unknown) => {
        dependencies.logger.error({ err: error }, `${frame.type} frame failed`);
        this.socket.close('serviceRestart');
      });
    });
  }

  handleClose(): void {
    const { channels, sessionRegistry } = this.dependencies;
    sessionRegistry.removeSocket(this.socket);
    if (this.subscriber === null) return;
    for (const channel of this.channelNames) channels.removeSubscriber(channel, this.subscriber);
  }

  private async handleFrame(frame: ClientFrame): Promise<void> {
    if (frame.type === 'authenticate') return this.authenticateSocket(frame.sessionToken);
    if (this.subscriber === null) return this.socket.close('unauthorized');

    switch (frame.type) {
      case 'ping':
        return this.sendFrame({ type: 'pong' });
      case 'subscribe':
        this.channelNames.add(frame.channel);
        if (this.channelNames.size > MAX_SUBSCRIPTIONS_PER_CONNECTION) {
          return this.socket.close('rateLimited');
        }
        return this.dependencies.channels.addSubscriber(frame.channel, this.subscriber);
      case 'unsubscribe':
        this.channelNames.delete(frame.channel);
        return this.dependencies.channels.removeSubscriber(frame.channel, this.subscriber);
      case 'command':
        return this.respondToCommand(frame, this.subscriber);
    }
  }

  private async authenticateSocket(sessionToken: string): Promise<void> {
    if (this.hasSentToken) return this.socket.close('invalidFrame');
    this.hasSentToken = true;
    const session = await this.dependencies.sessionRegistry.addSocket(this.socket, sessionToken);
    if (session === null) return this.socket.close('unauthorized');
    this.subscriber = {
      userId: session.userId,
      sendEncodedFrame: (encodedFrame) => this.socket.sendEncodedFrame(encodedFrame),
    };
    this.sendFrame({ type: 'authenticated' });
  }

  private async respondToCommand(frame: CommandFrame, subscriber: Subscriber): Promise<void> {
    const result = { type: 'commandResult', commandId: frame.commandId } as const;
    try {
      await this.runCommand(frame, subscriber);
      this.sendFrame(result);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const { code, message, retryAfterSec } = error;
      this.sendFrame({ ...result, error: { code, message, retryAfterSec } });
    }
  }

  private runCommand({ channel, command }: CommandFrame, subscriber: Subscriber): unknown {
    const { channels } = this.dependencies;
    const { kindName, channelId } = parseChannelName(channel);
    const definition = channels.findDefinition(kindName);
    const subscription = channels.findSubscription(channel, subscriber);
    if (definition === undefined || subscription === undefined) {
      throw new ApiError('forbidden', `The connection is not subscribed to channel ${channel}`);
    }
    if (!subscription.isActive) {
      throw new ApiError('unavailable', `The access check for channel ${channel} is in progress`);
    }
    const result = v.safeParse(definition.kind.commandSchema ?? v.never(), command);
    if (!result.success) throw new ApiError('invalidRequest', `Invalid ${kindName} command`);
    return definition.policy.handleCommand?.(subscriber.userId, channelId, result.output);
  }

  private sendFrame(frame: ServerFrame): void {
    this.socket.sendEncodedFrame(encodeFrame(frame));
  }
}
