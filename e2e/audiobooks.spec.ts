import { expect, test } from './support/fixtures';

const SENTENCE = 'One was on a boulder.';

test('reads a story offline, and resumes it after a call and a restart', async ({ hiker }) => {
  await hiker.setOnline(false);
  await hiker.tapButton('Open menu');
  await hiker.tapButton('Audiobooks');
  await hiker.tapButton('Plants');
  await expect(hiker.getText('The Day Fuji Lost')).toBeHidden();
  await hiker.tapButton(/The Forest Under Your Hat/);
  await hiker.getButton('Pause story').waitFor();

  await hiker.runInSimulator(({ speechSession }) => speechSession.receiveCall());
  await hiker.tapButton(SENTENCE);
  await hiker.tapButton('Minimize the player');
  await hiker.tapButton('Back');
  await expect(hiker.getButton(/^Open the player/)).toContainText(SENTENCE);
  await expect(hiker.getButton('Play')).toBeVisible();

  await hiker.relaunchApp();
  await hiker.openScreen('Audiobooks');
  await hiker.tapButton(/^Continue listening/);
  await expect.poll(async () => (await hiker.listDeviceEvents('speech')).at(-1)).toBe(SENTENCE);
});
