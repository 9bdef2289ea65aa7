import { once } from 'node:events';
import { getChannelName, REALTIME_PATH } from '@hiking/api/realtime';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** A protocol-level client that records every frame. */
class TestSocket {
  frames = [];
  lastCommandId = 0;

  constructor(webSocket) {
    this.webSocket = webSocket;
    /** Resolves with the close code. */
    this.closed = new Promise((resolve) => webSocket.on('close', resolve));
    webSocket.on('message', (data) => this.frames.push(JSON.parse(data)));
  }

  sendFrame(frame) {
    this.webSocket.send(JSON.stringify(frame));
  }

  async waitForFrame(predicate, startIndex = 0) {
    const findFrame = () => this.frames.slice(startIndex).find(predicate);
    while (findFrame() === undefined) await once(this.webSocket, 'message');
    return findFrame();
  }

  sendRequest(frame, isResponse) {
    this.sendFrame(frame);
    return this.waitForFrame(isResponse, this.frames.length);
  }

  /** Resolves with 'subscribed' or 'denied'. */
  async subscribe(kind, channelId) {
    const channel = getChannelName(kind, channelId);
    const isResponse = (frame) => frame.channel === channel && frame.type !== 'event';
    return (await this.sendRequest({ type: 'subscribe', channel }, isResponse)).type;
  }

  /** Resolves with the commandResult frame. */
  sendCommand(kind, channelId, command) {
    const commandId = ++this.lastCommandId;
    return this.sendRequest(
      { type: 'command', channel: getChannelName(kind, channelId), commandId, command },
      (frame) => frame.commandId === commandId,
    );
  }

  listEvents() {
    return this.frames.filter(({ type }) => type === 'event').map(({ event }) => event);
  }

  async waitForEvent(predicate = () => true) {
    return (await this.waitForFrame(({ type, event }) => type === 'event' && predicate(event)))
      .event;
  }
}

/** Connects until the test ends, and authenticates when `sessionToken` is given. */
export async function openTestSocket({ url }, sessionToken) {
  const webSocket = new WebSocket(url.replace('http', 'ws') + REALTIME_PATH);
  onTestFinished(() => webSocket.terminate());
  const socket = new TestSocket(webSocket);
  await once(webSocket, 'open');
  if (sessionToken !== undefined) {
    await socket.sendRequest({ type: 'authenticate', sessionToken }, () => true);
  }
  return socket;
}
