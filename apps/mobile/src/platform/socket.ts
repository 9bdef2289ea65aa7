export interface SocketListener {
  onOpen(): void;
  onText(text: string): void;
  /** Also reports a connection that failed to open. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  /** Must follow `onOpen`. */
  sendText(text: string): void;
  /** The listener gets no further call. */
  close(): void;
}

/** Opens a WebSocket. It never calls `listener` before it returns. */
export type SocketFactory = (url: string, listener: SocketListener) => Socket;
