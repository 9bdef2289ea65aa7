import websocket from '@fastify/websocket';
import { MAX_CLIENT_FRAME_BYTES, REALTIME_PATH } from '@hiking/api/realtime';
import type { FastifyInstance } from 'fastify';
import type { RealtimeHub } from './realtime-hub';

/** Must precede every other route and hook, so that the plugin ends upgrade requests to them. */
export async function registerRealtimeRoutes(
  app: FastifyInstance,
  realtime: RealtimeHub,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_CLIENT_FRAME_BYTES },
    // The default handler logs each protocol violation of a client as a server error.
    errorHandler: (_error, socket) => socket.terminate(),
    // The default closing handshake would wait 30 s for each phone that has lost its signal.
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close(() => done());
    },
  });
  app.addHook('onClose', () => realtime.close());

  // The session token is in the first frame, which keeps it out of URLs and proxy logs.
  app.get(REALTIME_PATH, { websocket: true, config: { isPublic: true } }, (socket) =>
    realtime.acceptSocket(socket),
  );
}
