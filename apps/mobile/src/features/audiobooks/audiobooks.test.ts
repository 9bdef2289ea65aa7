import { setImmediate } from 'node:timers/promises';
import { listAudiobooksEndpoint } from '@hiking/api/audiobooks';
import { CATEGORY_BY_STORY_ID, STORY_CATEGORIES, STORY_IDS } from '@hiking/domain/audiobook';
import { LANGUAGES } from '@hiking/domain/locale';
import { addCleanup } from '../../../test/cleanup';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { createTestServices } from '../../../test/test-services';
import { storeSession } from '../../../test/test-session';
import { createAppRuntime } from '../../runtime/app-runtime';
import { loadTranscript, STORIES } from './editions';

const EDITION = { storyId: 'moss', language: 'ko' };
const NARRATION = {
  id: 'moss',
  category: 'plant',
  lang: 'ko',
  audioUrl: '/moss.mp3',
  durationSec: 200,
};
const { sentences } = loadTranscript(EDITION);

describe('stories', () => {
  const editions = STORY_IDS.flatMap((storyId) =>
    LANGUAGES.map((language) => ({ storyId, language })),
  );

  test.each(STORY_CATEGORIES)('category %s has two', (category) => {
    expect(STORY_IDS.filter((id) => CATEGORY_BY_STORY_ID[id] === category)).toHaveLength(2);
  });

  test.each(editions)('$storyId in $language lasts its durationMin', (edition) => {
    const durationMin = Math.ceil(loadTranscript(edition).estimatedDurationSec / 60);

    expect(durationMin).toBe(STORIES[edition.storyId].durationMin);
  });
});

describe('AudiobookPlayer', () => {
  let services, runtime, player, synthesizer;

  async function launchApp() {
    runtime = await createAppRuntime(services);
    player = runtime.accountStore.getState().account.audiobookPlayer;
    addCleanup(player.history.writeHistory);
    addCleanup(runtime.stop);
    await player.history.loadHistory();
  }

  /** Runs `action`, and then the promise callbacks that it causes. */
  async function runAction(action) {
    action();
    await setImmediate();
  }

  const playEdition = (edition = EDITION) => runAction(() => player.playEdition(edition));
  const finishSentence = () => runAction(() => synthesizer.finishUtterance());
  const speakPlantName = () =>
    runAction(() => runtime.speaker.speakUtterance({ text: 'Buttercup', language: 'en' }));
  const getSpokenText = () => (synthesizer.isSpeaking ? synthesizer.utterances.at(-1).text : null);
  const getState = () => player.store.getState();

  beforeEach(async () => {
    const server = new FakeApiServer();
    server.setHandler(listAudiobooksEndpoint, () => ({ audiobooks: [NARRATION] }));
    services = createTestServices({ fetch: server.fetch });
    synthesizer = services.speechSynthesizer;
    await storeSession(services);
    await launchApp();
  });

  describe('with the phone voice', () => {
    test('speaks consecutive sentences in the language of the edition', async () => {
      await playEdition();

      await finishSentence();

      expect(synthesizer.utterances).toEqual(
        sentences.slice(0, 2).map(({ text }) => ({ text, language: 'ko', rate: 1 })),
      );
    });

    test('speaks only the target of two quick skips', async () => {
      await playEdition();

      player.skipSentences(1);
      await runAction(() => player.skipSentences(1));

      expect(synthesizer.utterances.map(({ text }) => text)).toEqual([
        sentences[0].text,
        sentences[2].text,
      ]);
    });

    test('stays silent after a seek while paused', async () => {
      await playEdition();
      player.pause();

      await runAction(() => player.seekTo(0.5));

      expect(getSpokenText()).toBeNull();
    });

    test('stays silent after a pause while the session starts', async () => {
      player.playEdition(EDITION);

      await runAction(() => player.pause());

      expect(synthesizer.utterances).toEqual([]);
    });

    test('repeats the current sentence at a new rate', async () => {
      await playEdition();

      await runAction(() => player.setRate(1.5));

      expect(synthesizer.utterances.at(-1)).toMatchObject({ text: sentences[0].text, rate: 1.5 });
    });

    test('resumes at the same sentence after a restart', async () => {
      await playEdition();
      await finishSentence();
      await player.history.writeHistory();
      runtime.stop();
      await launchApp();

      await playEdition();

      expect(getSpokenText()).toBe(sentences[1].text);
    });

    test('ends its session after the last sentence', async () => {
      await playEdition();
      await runAction(() => player.seekTo(1));

      await finishSentence();

      expect(getState()).toMatchObject({ fraction: 1, isPlaying: false });
      expect(services.speechSession.notification).toBeNull();
    });

    test('plays a finished story from its start', async () => {
      player.history.setFraction(EDITION, 1);

      await playEdition();

      expect(getSpokenText()).toBe(sentences[0].text);
    });

    test('keeps a session when another story replaces the current one', async () => {
      await playEdition();

      await playEdition({ storyId: 'ulsan-rock', language: 'en' });

      expect(getState().isPlaying).toBe(true);
      expect(services.speechSession.notification.title).toBe('The Rock That Came Late');
    });

    test('pauses for a call', async () => {
      await playEdition();

      await runAction(() => services.speechSession.startCall());

      expect([getState().isPlaying, getSpokenText()]).toEqual([false, null]);
    });

    test('does not start during a call', async () => {
      services.speechSession.startCall();

      await playEdition();

      expect([getState().problem, getSpokenText()]).toEqual(['audioBusy', null]);
    });

    test('yields the voice to another feature', async () => {
      await playEdition();

      await speakPlantName();

      expect([getState().isPlaying, getSpokenText()]).toEqual([false, 'Buttercup']);
    });

    test('reports a missing voice', async () => {
      synthesizer.voiceLanguages = ['en'];

      await playEdition();

      expect(getState()).toMatchObject({ problem: 'noVoice', isPlaying: false });
    });

    test('repeats the sentence at which the engine failed', async () => {
      await playEdition();
      await finishSentence();
      await runAction(() => synthesizer.failUtterance());

      await runAction(() => player.play());

      expect(getSpokenText()).toBe(sentences[1].text);
    });

    test('stops with its account', async () => {
      await playEdition();

      runtime.accountStore.getState().account.stop();

      expect(getSpokenText()).toBeNull();
    });
  });

  describe('with a recorded narration', () => {
    beforeEach(() => player.refreshNarrations());

    test('streams it from the saved position instead of speaking', async () => {
      player.history.setFraction(EDITION, 0.25);

      await playEdition();

      expect(services.audioPlayer.track).toMatchObject({
        url: `${services.serverUrl}/moss.mp3`,
        startSec: 50,
      });
      expect(getSpokenText()).toBeNull();
    });

    test('speaks another language of the same story', async () => {
      await playEdition({ ...EDITION, language: 'ja' });

      expect([services.audioPlayer.track, synthesizer.isSpeaking]).toEqual([null, true]);
    });

    test('speaks while offline', async () => {
      services.networkMonitor.setOnline(false);

      await playEdition();

      expect(getSpokenText()).toBe(sentences[0].text);
    });

    test('continues with the voice where the stream fails', async () => {
      await playEdition();
      services.audioPlayer.track.onProgress(sentences[10].startFraction * 200 + 0.1);

      await runAction(() => services.audioPlayer.track.onFailure());

      expect([services.audioPlayer.track, getSpokenText()]).toEqual([null, sentences[10].text]);
    });

    test('stays silent when the stream fails after a lock-screen pause', async () => {
      await playEdition();
      services.audioPlayer.track.onPausedChange(true);

      await runAction(() => services.audioPlayer.track.onFailure());

      expect(getSpokenText()).toBeNull();
    });

    test('pauses when another feature speaks', async () => {
      await playEdition();

      await speakPlantName();

      expect(services.audioPlayer.isPaused).toBe(true);
    });
  });
});
