import type { Mountain } from '@hiking/domain/catalog';
import { getLocalizedName, type Language } from '@hiking/domain/locale';
import type { Database } from '../../database/database';
import { findMountain } from '../catalog/repository';
import { listBlockerIds } from '../moderation/repository';
import { enqueuePush } from '../push/push-queue';
import { getUser } from '../users/repository';
import type { MeetupRow } from './tables';

const ENGLISH_TEXTS = {
  requested: (name: string) => `${name} asked to join.`,
  withdrew: (name: string) => `${name} is no longer coming.`,
  approved: (start: string) => `You’re in! The hike starts ${start}.`,
  rejected: (_start: string) => 'The host couldn’t include you this time.',
  rescheduled: (start: string) => `The start has moved to ${start}.`,
  edited: (_start: string) => 'The host changed the details. Take a look.',
  canceled: (start: string) => `The meetup on ${start} was canceled.`,
};

type PushTexts = typeof ENGLISH_TEXTS;
type HikerChange = 'requested' | 'withdrew';
type HostChange = Exclude<keyof PushTexts, HikerChange>;

const TEXTS_BY_LANGUAGE: Record<Language, PushTexts> = {
  en: ENGLISH_TEXTS,
  ko: {
    requested: (name) => `${name} 님이 참가를 신청했어요.`,
    withdrew: (name) => `${name} 님이 참가를 취소했어요.`,
    approved: (start) => `참가가 확정됐어요! ${start}에 만나요.`,
    rejected: () => '아쉽지만 이번 모임은 함께하기 어려워요.',
    rescheduled: (start) => `모임 일시가 바뀌었어요. ${start}에 만나요.`,
    edited: () => '모임 내용이 바뀌었어요. 확인해 보세요.',
    canceled: (start) => `${start} 모임이 취소됐어요.`,
  },
  ja: {
    requested: (name) => `${name}さんから参加リクエストが届きました。`,
    withdrew: (name) => `${name}さんが参加を取りやめました。`,
    approved: (start) => `参加が決まりました！${start}に集合です。`,
    rejected: () => '残念ながら、今回は参加が見送られました。',
    rescheduled: (start) => `集合日時が${start}に変わりました。`,
    edited: () => 'イベントの内容が変更されました。ご確認ください。',
    canceled: (start) => `${start}のイベントは中止になりました。`,
  },
};

export function formatTitle(
  { title }: MeetupRow,
  mountain: Mountain | undefined,
  language: Language,
): string {
  return title || (mountain ? getLocalizedName(mountain, language) : '');
}

function formatStart({ date, timeZone }: MeetupRow, language: Language): string {
  return new Intl.DateTimeFormat(language, {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  }).format(date);
}

async function enqueueMeetupPush(
  transaction: Database,
  meetup: MeetupRow,
  userIds: readonly string[],
  createBody: (language: Language) => string,
): Promise<void> {
  const mountain = await findMountain(transaction, meetup.mountainId);
  await enqueuePush(transaction, {
    userIds,
    category: 'updates',
    link: { type: 'meetup', id: meetup.id },
    createText: ({ lang }) => ({
      title: formatTitle(meetup, mountain, lang),
      body: createBody(lang),
    }),
  });
}

export function notifyHikers(
  transaction: Database,
  meetup: MeetupRow,
  change: HostChange,
  userIds: readonly string[],
): Promise<void> {
  return enqueueMeetupPush(transaction, meetup, userIds, (language) =>
    TEXTS_BY_LANGUAGE[language][change](formatStart(meetup, language)),
  );
}

/** Sends nothing when the host blocks `hikerId`. */
export async function notifyHost(
  transaction: Database,
  meetup: MeetupRow,
  change: HikerChange,
  hikerId: string,
): Promise<void> {
  const { hostId } = meetup;
  if (hostId === null || (await listBlockerIds(transaction, hikerId)).includes(hostId)) return;
  const { displayName } = await getUser(transaction, hikerId);
  await enqueueMeetupPush(transaction, meetup, [hostId], (language) =>
    TEXTS_BY_LANGUAGE[language][change](displayName),
  );
}
