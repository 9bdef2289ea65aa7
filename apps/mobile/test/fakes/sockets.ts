import type { SocketFactory, SocketListener } from '../../src/platform/socket';

class FakeSocket {
  readonly sentFrames = [];
  isClosed = false;

  constructor(
    readonly url: string,
    private readonly listener: SocketListener,
  ) {}

  sendText = (text: string) => void this.sentFrames.push(JSON.parse(text));

  close = () => {
    this.isClosed = true;
  };

  emitFrame(frame: object) {
    if (!this.isClosed) this.listener.onText(JSON.stringify(frame));
  }

  emitClose(code = 1006) {
    this.isClosed = true;
    this.listener.onClose(code);
  }

  /** Opens, accepts the session and confirms each subscription. */
  acceptConnection() {
    this.listener.onOpen();
    this.emitFrame({ type: 'authenticated' });
    for (const { type, channel } of [...this.sentFrames]) {
      if (type === 'subscribe') this.emitFrame({ type: 'subscribed', channel });
    }
  }
}

/** A socket stays unopened until the test calls its `acceptConnection`. */
export class FakeSockets {
  readonly sockets: FakeSocket[] = [];

  openSocket: SocketFactory = (url, listener) => {
    this.sockets.push(new FakeSocket(url, listener));
    return this.latestSocket;
  };

  get latestSocket() {
    return this.sockets.at(-1);
  }
}
