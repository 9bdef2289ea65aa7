import type { PushCategory, PushData, PushLink, PushToken } from '@hiking/api/push';

/** How long FCM and APNs keep a push for a phone that has no signal. */
export const PUSH_TTL_SEC = 24 * 60 * 60;

export interface PushContent {
  title: string;
  body: string;
  category: PushCategory;
  link: PushLink;
  /** At most 64 bytes. A notification replaces the visible one that has the same key. */
  collapseKey?: string;
}

export type Push = PushToken & PushContent;

export interface PushSender {
  /** Resolves with `invalidToken` when the token will never work again, and rejects on a failure. */
  sendPush(push: Push): Promise<'accepted' | 'invalidToken'>;
  close?(): Promise<void>;
}

export function toPushData({ title, body, category, link, collapseKey }: PushContent): PushData {
  return { title, body, category, linkType: link.type, linkId: link.id, tag: collapseKey };
}
