import * as v from 'valibot';
import { errorResponseSchema } from './errors';

export const REALTIME_PATH = '/api/realtime';
export const MAX_CLIENT_FRAME_BYTES = 4096;
export const MAX_SUBSCRIPTIONS_PER_CONNECTION = 64;
/** The client pings at this interval; the server closes a connection that is silent for 3 of them. */
export const PING_INTERVAL_MS = 30_000;

export const CLOSE_CODES = {
  /** Events may have been lost; the client reconnects and refetches. */
  serviceRestart: 1012,
  invalidFrame: 4400,
  unauthorized: 4401,
  rateLimited: 4429,
} as const;

/** A family of channels, one for each UUID. Events go to clients; commands come from them. */
export interface ChannelKind<Event = unknown, Command = unknown> {
  name: string;
  eventSchema: v.GenericSchema<unknown, Event>;
  commandSchema?: v.GenericSchema<unknown, Command>;
}

export function defineChannelKind<Event, Command = never>(
  kind: ChannelKind<Event, Command>,
): ChannelKind<Event, Command> {
  return kind;
}

export function getChannelName(kind: Pick<ChannelKind, 'name'>, channelId: string): string {
  return `${kind.name}:${channelId.toLowerCase()}`;
}

export function parseChannelName(channelName: string): { kindName: string; channelId: string } {
  const [kindName = '', channelId = ''] = channelName.split(':');
  return { kindName, channelId };
}

const channel = v.pipe(v.string(), v.regex(/^\w+:[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/));

/** The first frame must be `authenticate`; the others may follow `authenticated`. */
export const clientFrameSchema = v.variant('type', [
  v.object({ type: v.literal('command'), channel, commandId: v.number(), command: v.unknown() }),
  v.object({ type: v.literal('ping') }),
  v.object({ type: v.literal('subscribe'), channel }),
  v.object({ type: v.literal('unsubscribe'), channel }),
  v.object({ type: v.literal('authenticate'), sessionToken: v.string() }),
]);

export const serverFrameSchema = v.variant('type', [
  v.object({ type: v.literal('event'), channel, event: v.unknown() }),
  v.object({ type: v.literal('pong') }),
  v.object({
    type: v.literal('commandResult'),
    commandId: v.number(),
    error: v.optional(errorResponseSchema.entries.error),
  }),
  v.object({ type: v.literal('subscribed'), channel }),
  /** Answers a refused `subscribe`, and ends a subscription whose access was revoked. */
  v.object({ type: v.literal('denied'), channel }),
  v.object({ type: v.literal('authenticated') }),
]);

export type ClientFrame = v.InferOutput<typeof clientFrameSchema>;
export type ServerFrame = v.InferOutput<typeof serverFrameSchema>;
