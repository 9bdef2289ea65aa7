import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listAudiobooksEndpoint } from '@hiking/api/audiobooks';
import { expect } from 'vitest';
import { test as serverTest } from './support/fixtures';
import { buildWavFile } from './support/wav-file';

const test = serverTest.extend({
  async narrations({ sharedServer }, use) {
    const directory = join(sharedServer.config.storageDirectory, 'narrations');
    const { api } = await sharedServer.signIn();
    await mkdir(directory, { recursive: true });
    await use({
      addFile: (fileName, content = buildWavFile(2)) =>
        writeFile(join(directory, fileName), content),
      listAudiobooks: async () => (await api.request(listAudiobooksEndpoint)).audiobooks,
    });
    await rm(directory, { recursive: true });
  },
});

test.for(['moss.ko.wav', 'Moss.KO.WAV'])('lists %s', async (fileName, { narrations }) => {
  await narrations.addFile(fileName);

  expect(await narrations.listAudiobooks()).toMatchObject([
    { id: 'moss', category: 'plant', lang: 'ko', durationSec: 2 },
  ]);
});

test('lists the duration of a replaced file', async ({ narrations }) => {
  await narrations.addFile('moss.en.wav');
  await narrations.listAudiobooks();

  await narrations.addFile('moss.en.wav', buildWavFile(5));

  expect(await narrations.listAudiobooks()).toMatchObject([{ durationSec: 5 }]);
});

test.for([
  ['unknown-story.en.wav', undefined],
  ['moss.fr.wav', undefined],
  ['moss.en.mp3', 'not audio'],
])('ignores %s and logs its name', async ([fileName, content], { narrations, sharedServer }) => {
  await narrations.addFile(fileName, content);

  expect(await narrations.listAudiobooks()).toEqual([]);
  expect(sharedServer.logLines.join()).toContain(`"fileName":"${fileName}"`);
});

test('serves a byte range of audioUrl without a session', async ({ narrations, sharedServer }) => {
  await narrations.addFile('moss.en.wav');
  const [{ audioUrl }] = await narrations.listAudiobooks();

  const response = await fetch(sharedServer.url + audioUrl, { headers: { range: 'bytes=0-3' } });

  expect([response.status, await response.text()]).toEqual([206, 'RIFF']);
});

test.for(['notes.txt', 'moss.ja.wav'])(
  'does not serve %s',
  async (fileName, { narrations, sharedServer }) => {
    await narrations.addFile('notes.txt', 'private');

    const response = await fetch(`${sharedServer.url}/api/audiobooks/audio/${fileName}`);

    expect(response.status).toBe(404);
  },
);
