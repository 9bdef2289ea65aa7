import { parseChannelName, type ChannelKind, type ServerFrame } from '@hiking/api/realtime';

export interface ChannelPolicy<Command = unknown> {
  canSubscribe(userId: string, channelId: string): Promise<boolean>;
  /** Runs only for a subscribed user. An ApiError is returned to the sender. */
  handleCommand?(userId: string, channelId: string, command: Command): unknown;
}

export interface Subscriber {
  userId: string;
  sendEncodedFrame(encodedFrame: Buffer): void;
}

interface Subscription {
  /** False while `canSubscribe` runs. */
  isActive: boolean;
}

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** The channel kinds, and the subscriptions on this instance by channel name. */
export class ChannelRegistry {
  private readonly definitions = new Map<string, { kind: ChannelKind; policy: ChannelPolicy }>();
  private readonly channels = new Map<string, Map<Subscriber, Subscription>>();

  registerKind(kind: ChannelKind, policy: ChannelPolicy): void {
    this.definitions.set(kind.name, { kind, policy });
  }

  findDefinition(kindName: string) {
    return this.definitions.get(kindName);
  }

  listChannelNames(): string[] {
    return [...this.channels.keys()];
  }

  hasSubscribers(channel: string): boolean {
    return this.channels.has(channel);
  }

  findSubscription(channel: string, subscriber: Subscriber): Subscription | undefined {
    return this.channels.get(channel)?.get(subscriber);
  }

  /** The subscription exists during the access check, so that a concurrent revocation ends it. */
  async addSubscriber(channel: string, subscriber: Subscriber): Promise<void> {
    const subscription = { isActive: false };
    const subscriptions = this.channels.get(channel) ?? new Map<Subscriber, Subscription>();
    this.channels.set(channel, subscriptions.set(subscriber, subscription));

    const { kindName, channelId } = parseChannelName(channel);
    const policy = this.definitions.get(kindName)?.policy;
    const isAllowed = await policy?.canSubscribe(subscriber.userId, channelId);
    if (subscriptions.get(subscriber) !== subscription) return;

    if (isAllowed) subscription.isActive = true;
    else this.removeSubscriber(channel, subscriber);
    subscriber.sendEncodedFrame(
      encodeFrame({ type: isAllowed ? 'subscribed' : 'denied', channel }),
    );
  }

  removeSubscriber(channel: string, subscriber: Subscriber): void {
    const subscriptions = this.channels.get(channel);
    subscriptions?.delete(subscriber);
    if (subscriptions?.size === 0) this.channels.delete(channel);
  }

  /** Ends the subscriptions of `userId`, or of every user when it is undefined. */
  denySubscribers(channel: string, userId: string | undefined): void {
    for (const subscriber of this.channels.get(channel)?.keys() ?? []) {
      if (userId !== undefined && subscriber.userId !== userId) continue;
      this.removeSubscriber(channel, subscriber);
      subscriber.sendEncodedFrame(encodeFrame({ type: 'denied', channel }));
    }
  }

  /** Serializes `event` once for all subscribers. */
  sendEvent(channel: string, event: unknown): void {
    const subscriptions = this.channels.get(channel);
    if (subscriptions === undefined) return;
    const encodedFrame = encodeFrame({ type: 'event', channel, event });
    for (const [subscriber, { isActive }] of subscriptions) {
      if (isActive) subscriber.sendEncodedFrame(encodedFrame);
    }
  }
}
