import type { CrewMember } from '@hiking/api/crews';
import type { UserSettings } from '@hiking/api/users';
import { getAlertFix, isActiveSos, type CrewAlert } from '@hiking/domain/crew';
import type { Language } from '@hiking/domain/locale';
import { formatDecimalDegrees, getNationalPointNumber } from '@hiking/domain/rescue';
import { getLocalDateParts } from '@hiking/domain/time-zone';
import type { PushRequest } from '../push/push-queue';

const ENGLISH_TEXTS = {
  sos: (name: string) => `SOS from ${name}`,
  position: (name: string) => `${name} shared their position`,
  withdrawn: (name: string) => `${name} is OK`,
  withdrawnBody: 'The SOS was withdrawn.',
  fixTime: (time: string) => `Position at ${time}`,
  noFix: 'Their phone has no GPS position yet.',
  invitationBody: 'You’re invited to the crew. Join to see each other on the map.',
};

const TEXTS_BY_LANGUAGE: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  ko: {
    sos: (name) => `${name} 님의 SOS`,
    position: (name) => `${name} 님이 위치를 알렸어요`,
    withdrawn: (name) => `${name} 님은 무사해요`,
    withdrawnBody: 'SOS가 해제됐어요.',
    fixTime: (time) => `${time} 기준 위치`,
    noFix: '아직 GPS 위치가 잡히지 않았어요.',
    invitationBody: '크루에 초대받았어요. 참여하면 지도에서 서로의 위치를 볼 수 있어요.',
  },
  ja: {
    sos: (name) => `${name}さんからSOS`,
    position: (name) => `${name}さんが現在地を知らせました`,
    withdrawn: (name) => `${name}さんは無事です`,
    withdrawnBody: 'SOSは取り消されました。',
    fixTime: (time) => `${time}時点の位置`,
    noFix: 'GPSの位置はまだ取得できていません。',
    invitationBody: 'クルーに招待されました。参加すると、地図でお互いの位置を確認できます。',
  },
};

/** States the time of the fix rather than its age, because a push can arrive hours late. */
function describeFix(alert: CrewAlert, { lang, timeZone }: UserSettings): string {
  const texts = TEXTS_BY_LANGUAGE[lang];
  const fix = getAlertFix(alert);
  if (fix === null) return texts.noFix;
  const { hour, minute } = getLocalDateParts(fix.t, timeZone);
  const fixTime = texts.fixTime(`${hour}:${String(minute).padStart(2, '0')}`);
  return [formatDecimalDegrees(fix), getNationalPointNumber(fix), fixTime]
    .filter((part) => part !== null)
    .join(' · ');
}

/** Announces `alert`, or its withdrawal, to every member but its sender. */
export function createAlertPush(alert: CrewAlert, members: readonly CrewMember[]): PushRequest {
  const { crewId, fromUserId, type } = alert;
  const name = members.find(({ userId }) => userId === fromUserId)?.displayName ?? '';
  return {
    userIds: members.map(({ userId }) => userId).filter((userId) => userId !== fromUserId),
    category: isActiveSos(alert) ? 'sos' : 'updates',
    link: { type: 'crewAlert', id: crewId },
    collapseKey: alert.id,
    createText(recipient) {
      const texts = TEXTS_BY_LANGUAGE[recipient.lang];
      return alert.withdrawnAt === null
        ? { title: texts[type](name), body: describeFix(alert, recipient) }
        : { title: texts.withdrawn(name), body: texts.withdrawnBody };
    },
  };
}

export function createInvitationPush(
  crew: { id: string; name: string },
  userIds: readonly string[],
): PushRequest {
  return {
    userIds,
    category: 'updates',
    link: { type: 'crew', id: crew.id },
    createText: ({ lang }) => ({ title: crew.name, body: TEXTS_BY_LANGUAGE[lang].invitationBody }),
  };
}
