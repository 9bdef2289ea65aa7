import {
  clientFrameSchema,
  CLOSE_CODES,
  PING_INTERVAL_MS,
  type ClientFrame,
} from '@hiking/api/realtime';
import { SECOND_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import type { RawData, WebSocket } from 'ws';

export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const MAX_FRAMES_PER_HEARTBEAT = 200;
export const MAX_SILENT_HEARTBEATS = (3 * PING_INTERVAL_MS) / HEARTBEAT_INTERVAL_MS;
export const MAX_HEARTBEATS_BEFORE_FIRST_FRAME = 3;
const MAX_BUFFERED_BYTES = 512 * 1024;

function parseFrame(data: RawData): ClientFrame | null {
  try {
    return v.parse(clientFrameSchema, JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** A WebSocket with frame validation, a rate limit, an idle timeout and back-pressure. */
export class ClientSocket {
  private frameCount = 0;
  private remainingHeartbeatCount = MAX_HEARTBEATS_BEFORE_FIRST_FRAME;

  constructor(
    private readonly socket: WebSocket,
    onFrame: (frame: ClientFrame) => void,
  ) {
    socket.on('message', (data) => {
      if (!this.isOpen) return;
      this.remainingHeartbeatCount = MAX_SILENT_HEARTBEATS;
      this.frameCount += 1;
      if (this.frameCount > MAX_FRAMES_PER_HEARTBEAT) return this.close('rateLimited');
      const frame = parseFrame(data);
      if (frame === null) this.close('invalidFrame');
      else onFrame(frame);
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Drops a client that reads too slowly; it reconnects and refetches. */
  sendEncodedFrame(encodedFrame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(encodedFrame, { binary: false });
  }

  /** Must be called every HEARTBEAT_INTERVAL_MS. */
  handleHeartbeat(): void {
    this.frameCount = 0;
    this.remainingHeartbeatCount -= 1;
    if (this.remainingHeartbeatCount === 0) this.socket.terminate();
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.socket.close(CLOSE_CODES[reason], reason);
  }
}
