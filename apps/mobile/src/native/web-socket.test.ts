import { openWebSocket } from './web-socket';

function openSocket(readyState) {
  const webSocket = { readyState, close: jest.fn() };
  const listener = { onOpen: jest.fn(), onText: jest.fn(), onClose: jest.fn() };
  global.WebSocket = Object.assign(
    jest.fn(() => webSocket),
    { CONNECTING: 'connecting' },
  );
  return { socket: openWebSocket('wss://api.example.com', listener), webSocket, listener };
}

test('reports the close code', () => {
  const { webSocket, listener } = openSocket('open');

  webSocket.onclose({ code: 1006 });

  expect(listener.onClose).toHaveBeenCalledWith(1006);
});

test('closes a connecting socket when it opens', () => {
  const { socket, webSocket, listener } = openSocket('connecting');
  socket.close();

  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(1);
  expect(listener.onOpen).not.toHaveBeenCalled();
});

test('reports the text of a message', () => {
  const { webSocket, listener } = openSocket('open');

  webSocket.onmessage({ data: 'pong' });

  expect(listener.onText).toHaveBeenCalledWith('pong');
});
