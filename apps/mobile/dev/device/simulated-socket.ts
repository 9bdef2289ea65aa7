import { openWebSocket } from '../../src/native/web-socket';
import type { NetworkMonitor } from '../../src/platform/network-monitor';
import type { SocketFactory } from '../../src/platform/socket';

const ABNORMAL_CLOSURE_CODE = 1006;

/** Opens real WebSockets, which fail while the simulated network is offline. */
export function createSimulatedSocketFactory(network: NetworkMonitor): SocketFactory {
  return (url, listener) => {
    if (!network.isOnline()) {
      const timer = setTimeout(() => listener.onClose(ABNORMAL_CLOSURE_CODE));
      return { sendText: () => {}, close: () => clearTimeout(timer) };
    }

    const socket = openWebSocket(url, { ...listener, onClose: reportClosure });
    const unsubscribe = network.subscribe((isOnline) => {
      if (!isOnline) reportClosure(ABNORMAL_CLOSURE_CODE);
    });

    function closeSocket(): void {
      unsubscribe();
      socket.close();
    }

    function reportClosure(code: number | undefined): void {
      closeSocket();
      listener.onClose(code);
    }

    return { sendText: socket.sendText, close: closeSocket };
  };
}
