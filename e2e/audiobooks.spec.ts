import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildWavFile } from '../apps/server/test/support/wav-file';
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

test('plays and seeks the narration that an operator added', async ({ hiker }) => {
  const directory = path.join(process.env.E2E_STORAGE_DIRECTORY, 'narrations');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'ulsan-rock.ko.wav'), buildWavFile(150));
  const slider = hiker.page.getByRole('slider');

  await hiker.openScreen('Audiobooks');
  await hiker.tapButton('English');
  await hiker.tapButton('한국어');
  await hiker.tapButton(/Narrated 지각한 바위/);
  await expect(slider).not.toHaveAttribute('aria-valuetext', /^0:00/);
  await slider.click();

  await expect(slider).toHaveAttribute('aria-valuetext', /1:\d\d of 2:30/);
  expect(await hiker.listDeviceEvents('speech')).toEqual([]);
});
