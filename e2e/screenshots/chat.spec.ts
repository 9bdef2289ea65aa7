import { randomUUID } from 'node:crypto';
import { deleteMessageEndpoint } from '@hiking/api/messages';
import { createAccount } from '../support/account';
import { findMountain } from '../support/catalog';
import {
  acceptContentTerms,
  getComposer,
  postMessage,
  sendFromComposer,
  uploadPhoto,
} from '../support/chat';
import { createCrew } from '../support/crews';
import { captureScreen, expect, MOUNTAIN_NAME, test } from './support/fixtures';
import { failRequests, refuseRequests, stallRequests } from './support/requests';

const THREAD_URL_PATTERN = '**/api/threads/**';

const TEXTS_BY_LANGUAGE = {
  en: [
    'We’re at the ridge. Take your time!',
    'Ten minutes behind you',
    'The steps after the spring are wet, so use the rail on the left',
    'Lunch at the summit?',
    'Yes, see you there',
  ],
  ko: [
    '저희는 능선에 도착했어요. 천천히 오세요!',
    '10분 뒤에 따라가고 있어요',
    '약수터 지나서 계단이 미끄러우니 왼쪽 난간을 꼭 잡고 오세요',
    '점심은 정상에서 먹을까요?',
    '좋아요, 정상에서 봬요',
  ],
  ja: [
    '稜線に着きました。ゆっくりどうぞ！',
    '10分ほど後ろにいます',
    '水場の先の階段が濡れているので、左の手すりを使ってください',
    'お昼は山頂にしますか？',
    'はい、山頂で会いましょう',
  ],
};

async function fetchReliefImage(phone) {
  const { id } = await findMountain(phone, MOUNTAIN_NAME);
  const response = await fetch(
    `${process.env.E2E_BASE_URL}/api/mountains/${id}/relief?size=hero&season=autumn`,
  );
  return Buffer.from(await response.arrayBuffer());
}

async function captureUnreadMessages(phone, author, crewId, texts) {
  const { t } = phone;
  await phone.relaunchApp();
  for (const text of texts) await postMessage(author, crewId, text);
  await phone.openTab(t('common:navigation.crew'));
  await phone.tapButton(t('common:actions.notNow'));
  await phone.tapButton(
    `${t('crew:chat.title')}, ${t('crew:chat.unread', { count: texts.length })}`,
  );
  await captureScreen(phone, 'chat-unread');
  await expect(phone.getText(t('messages:newMessages'))).toBeInViewport({ ratio: 0.9 });
}

async function captureUnknownThread(phone, screenName) {
  await phone.openScreen('CrewChat', { crewId: randomUUID() });
  await captureScreen(phone, screenName);
}

test('chat', async ({ createPhone, phoneOptions }) => {
  const texts = TEXTS_BY_LANGUAGE[phoneOptions.language];
  const account = await createAccount(phoneOptions);
  const members = [
    await createAccount({ displayName: 'Hiker B' }),
    await createAccount({ displayName: 'Sample hiker 3' }),
  ];
  await Promise.all(members.map(acceptContentTerms));
  const { id: crewId } = await createCrew(account, members);
  const phone = await createPhone({ account });
  const { t } = phone;

  await phone.openScreen('CrewChat', { crewId });
  await captureScreen(phone, 'chat-empty');
  await sendFromComposer(phone, texts[0]);
  await captureScreen(phone, 'chat-terms');
  const response = phone.page.waitForResponse(/\/messages\//);
  await phone.tapButton(t('moderation:terms.accept'));
  await response;

  await postMessage(members[0], crewId, texts[1]);
  await postMessage(members[0], crewId, texts[2]);
  await postMessage(
    members[1],
    crewId,
    '',
    await uploadPhoto(members[1], await fetchReliefImage(phone)),
  );
  const { id: messageId } = await postMessage(members[1], crewId, texts[3]);
  await expect(phone.getText(texts[3])).toBeVisible();
  await captureScreen(phone, 'chat-messages');
  await expect(phone.getText(texts[3])).toBeInViewport({ ratio: 0.9 });

  await phone.tapButton(`Sample hiker 3: ${t('messages:photo')}`);
  await captureScreen(phone, 'chat-photo-viewer');
  await phone.tapButton(t('common:actions.close'));

  await members[1].api.request(deleteMessageEndpoint, { params: { threadId: crewId, messageId } });
  await expect(phone.getText(t('messages:deleted'))).toBeVisible();
  await phone.setOnline(false);
  await sendFromComposer(phone, texts[4]);
  await getComposer(phone).fill(texts[2]);
  await captureScreen(phone, 'chat-offline');
  await phone.setOnline(true);

  await phone.tapButton(`Hiker B: ${texts[2]}`);
  await captureScreen(phone, 'chat-actions');
  await phone.tapButton(t('moderation:report.action'));
  await captureScreen(phone, 'chat-report');
  await phone.tapButton(t('common:actions.close'));
  await phone.tapButton(`Hiker B: ${texts[2]}`);
  await phone.tapButton(t('moderation:block.action', { name: 'Hiker B' }));
  await captureScreen(phone, 'chat-block');
  await phone.tapButton(t('moderation:block.confirm'));
  await phone.openScreen('BlockedUsers');
  await captureScreen(phone, 'chat-blocked-users');
  await phone.tapButton(t('moderation:blocked.unblock'));
  await captureScreen(phone, 'chat-blocked-users-empty');

  await captureUnreadMessages(phone, members[1], crewId, [...texts, ...texts, ...texts]);

  await refuseRequests(phone, /\/messages\//, 403, 'forbidden');
  await sendFromComposer(phone, texts[0]);
  await phone.getText(t('messages:status.rejected')).waitFor();
  await captureScreen(phone, 'chat-rejected');

  await captureUnknownThread(phone, 'chat-unavailable');
  await failRequests(phone, THREAD_URL_PATTERN);
  await captureUnknownThread(phone, 'chat-error');
  await stallRequests(phone, THREAD_URL_PATTERN);
  await captureUnknownThread(phone, 'chat-loading');
});
