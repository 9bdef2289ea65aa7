import type { SocketFactory } from '../platform/socket';

export const openWebSocket: SocketFactory = (url, listener) => {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => listener.onOpen();
  webSocket.onmessage = ({ data }) => listener.onText(String(data));
  webSocket.onclose = ({ code }) => listener.onClose(code);

  return {
    sendText: (text) => webSocket.send(text),
    close() {
      webSocket.onmessage = null;
      webSocket.onclose = null;
      // Android ignores the closing of a socket that has not opened yet.
      if (webSocket.readyState === WebSocket.CONNECTING) webSocket.onopen = () => webSocket.close();
      else webSocket.close();
    },
  };
};
