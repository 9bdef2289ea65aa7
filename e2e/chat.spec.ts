import sharp from 'sharp';
import { createAccount } from './support/account';
import {
  acceptContentTerms,
  getComposer,
  listMessages,
  postMessage,
  sendFromComposer,
  uploadPhoto,
} from './support/chat';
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

function createJpeg() {
  return sharp({ create: { width: 800, height: 600, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
}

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

test('text and a photo written offline are sent once after a relaunch', async ({ chat }) => {
  const { phone, member, crewId, openChat } = chat;
  await phone.setOnline(false);
  await openChat();
  await sendFromComposer(phone, 'First');
  await phone.tapButton('I agree');
  await expect(phone.getText('Waiting for a signal')).toBeVisible();
  await sendFromComposer(phone, 'Second');
  await phone.tapButton('Add photos');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose from library');
  await (
    await fileChooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() });
  await expect(phone.getButton('You: Photo')).toBeVisible();
  await getComposer(phone).fill('A draft');

  await phone.relaunchApp();
  await openChat();
  await phone.setOnline(true);

  await expect
    .poll(() => listMessages(member, crewId))
    .toMatchObject([{ text: 'First' }, { text: 'Second' }, { photo: { widthPx: 800 } }]);
  await expect(phone.getButton(/^You: /)).toHaveCount(3);
  await expect(getComposer(phone)).toHaveValue('A draft');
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

test('the viewer pages and zooms through the photos', async ({ chat }) => {
  const { phone, member, crewId, openChat } = chat;
  for (const text of ['Ridge', 'Summit']) {
    await postMessage(member, crewId, text, await uploadPhoto(member, await createJpeg()));
  }
  await openChat();
  await phone.tapButton('Hiker B: Ridge');
  await expect(phone.getText('1 of 2')).toBeVisible();
  const { mouse } = phone.page;

  await mouse.move(360, 420);
  await mouse.down();
  await mouse.move(30, 420, { steps: 8 });
  await mouse.up();
  await expect(phone.getText('2 of 2')).toBeVisible();

  const photo = phone.page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  await expect(async () => {
    await mouse.dblclick(200, 420);
    await expect
      .poll(async () => (await photo.boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(600);
  }).toPass();
});
