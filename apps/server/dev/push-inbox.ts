import type { PushData } from '@hiking/api/push';
import type { FastifyInstance } from 'fastify';
import { toPushData, type PushSender } from '../src/features/push/push-sender';

const MAX_PUSHES_PER_TOKEN = 100;

/** Stands in for FCM and APNs: it keeps each push until the preview or a test collects it. */
export function createPushInbox() {
  const pushesByToken = new Map<string, PushData[]>();

  const pushSender: PushSender = {
    async sendPush(push) {
      const pushes = [...(pushesByToken.get(push.token) ?? []), toPushData(push)];
      pushesByToken.set(push.token, pushes.slice(-MAX_PUSHES_PER_TOKEN));
      return 'accepted';
    },
  };

  function registerRoute(app: FastifyInstance): void {
    app.delete<{ Params: { token: string } }>(
      '/dev/pushes/:token',
      { config: { isPublic: true } },
      async ({ params: { token } }) => {
        const pushes = pushesByToken.get(token) ?? [];
        pushesByToken.delete(token);
        return pushes;
      },
    );
  }

  return { pushSender, registerRoute };
}
