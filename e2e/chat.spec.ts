import { createAccount } from './support/account';
import { acceptContentTerms, postMessage } from './support/chat';
import { createCrew } from './support/crews';
import { expect, test as baseTest } from './support/fixtures';
import { listPushes, tapLatestPush, waitForPushRegistration } from './support/pushes';

const test = baseTest.extend({
  /** A crew of Hiker A, on `phone`, and Hiker B, who uses the API as `member`. */
  async chat({ createPhone }, use) {
    const [account, member] = [
      await createAccount(),
      await createAccount({ displayName: 'Hiker B' }),
    ];
    const { id: crewId } = await createCrew(account, [member]);
    await acceptContentTerms(member);
    const phone = await createPhone({ account });
    await use({ phone, member, crewId, openChat: () => phone.openScreen('CrewChat', { crewId }) });
  },
});

test('a push opens the chat, where messages arrive live', async ({ chat }) => {
  const { phone, member, crewId } = chat;
  await waitForPushRegistration(phone);
  await postMessage(member, crewId, 'Lunch at the shelter?');
  await expect
    .poll(() => listPushes(phone))
    .toMatchObject([{ body: 'Hiker B: Lunch at the shelter?' }]);

  await tapLatestPush(phone);
  await expect(phone.getText('Lunch at the shelter?')).toBeVisible();

  await postMessage(member, crewId, 'I have soup');
  await expect(phone.getText('I have soup')).toBeInViewport();
});

test('history loads on scrolling, and a new message does not move it', async ({ chat }) => {
  const { phone, member, crewId, openChat } = chat;
  await acceptContentTerms(phone.account);
  await phone.setOnline(false);
  for (let number = 1; number <= 110; number++) {
    await postMessage(number % 2 ? member : phone.account, crewId, `Message ${number}.`);
  }
  await phone.setOnline(true);
  await openChat();

  await phone.page.mouse.move(200, 400);
  await expect(async () => {
    await phone.page.mouse.wheel(0, -2000);
    await expect(phone.getText('Message 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await postMessage(member, crewId, 'Latest');
  await expect(phone.getButton('New messages')).toBeVisible();
  await expect(phone.getText('Message 1.')).toBeInViewport();

  await phone.tapButton('New messages');
  await expect(phone.getText('Latest')).toBeInViewport();
});
