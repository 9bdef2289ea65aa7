import { openTrail } from '../support/catalog';
import { captureScreen, MOUNTAIN_NAME, test } from './support/fixtures';

test('audiobooks', async ({ hiker }) => {
  const { page } = hiker;
  const translateKey = (key, values?) => hiker.t(`audiobooks:${key}`, values);
  const getStory = (storyId) =>
    page.getByRole('button', { name: translateKey(`stories.${storyId}.summary`) });
  const scrollToStory = (storyId) => getStory(storyId).evaluate((card) => card.scrollIntoView());

  await hiker.openScreen('Audiobooks');
  await captureScreen(hiker, 'audiobooks-library');
  await scrollToStory('moss');
  await captureScreen(hiker, 'audiobooks-library-middle');

  await getStory('ulsan-rock').click();
  await hiker.tapButton(translateKey('player.pause'));
  await page.getByRole('slider').click();
  await captureScreen(hiker, 'audiobooks-player');

  await hiker.tapButton(translateKey('player.minimize'));
  await hiker.tapButton(translateKey('player.play'));
  await scrollToStory('fuji-contest');
  await captureScreen(hiker, 'audiobooks-library-playing');

  await hiker.tapButton(hiker.t('common:actions.back'));
  await hiker.openTab(hiker.t('common:navigation.hike'));
  await captureScreen(hiker, 'audiobooks-mini-player-tabs');
  await openTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await captureScreen(hiker, 'audiobooks-mini-player-trail');

  await hiker.runInSimulator(({ speechSynthesizer }) => {
    speechSynthesizer.missingLanguages = ['en', 'ko', 'ja'];
  });
  await hiker.openScreen('Audiobooks');
  await getStory('mountain-dusk').click();
  await captureScreen(hiker, 'audiobooks-no-voice');
});
