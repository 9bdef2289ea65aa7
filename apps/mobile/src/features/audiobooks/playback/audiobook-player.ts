import { listAudiobooksEndpoint, type Audiobook } from '@hiking/api/audiobooks';
import type { ApiClient } from '@hiking/api/client';
import { findSentenceIndex, type Transcript } from '@hiking/domain/audiobook';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../../../platform/services';
import type { Unsubscribe } from '../../../platform/subscription';
import { describeEdition, getEditionKey, loadTranscript, type Edition } from '../editions';
import { ListeningHistory } from './listening-history';
import { NarrationPlayback, type NarrationDependencies } from './narration-playback';
import type { Playback, PlaybackOptions, PlaybackProblem } from './playback';
import { VoicePlayback, type VoiceDependencies } from './voice-playback';

interface PlayerDependencies
  extends
    VoiceDependencies,
    NarrationDependencies,
    Pick<Services, 'fileSystem' | 'networkMonitor'> {
  api: ApiClient;
  userId: string;
}

interface OpenEdition extends Edition {
  title: string;
  transcript: Transcript;
}

interface PlayerState {
  edition: OpenEdition | null;
  /** Null while the phone's voice reads. */
  narration: Audiobook | null;
  /** The position, from 0 to 1. */
  fraction: number;
  isPlaying: boolean;
  problem: PlaybackProblem | null;
}

const CLOSED_STATE: PlayerState = {
  edition: null,
  narration: null,
  fraction: 0,
  isPlaying: false,
  problem: null,
};

/** Plays one story at a time, with or without a mounted screen. */
export class AudiobookPlayer {
  readonly store = createStore<PlayerState>(() => CLOSED_STATE);
  readonly history: ListeningHistory;

  private readonly dependencies: PlayerDependencies;
  private narrations: Audiobook[] = [];
  /** Null while no story is open, and after its end. */
  private playback: Playback | null = null;

  constructor(dependencies: PlayerDependencies) {
    this.dependencies = dependencies;
    this.history = new ListeningHistory(dependencies.fileSystem, dependencies.userId);
  }

  start(): Unsubscribe {
    void this.history.loadHistory();
    return () => this.closeEdition();
  }

  /** Rejects without a connection, and then keeps the previous list. */
  async refreshNarrations(): Promise<Audiobook[]> {
    this.narrations = (await this.dependencies.api.request(listAudiobooksEndpoint, {})).audiobooks;
    return this.narrations;
  }

  /** Resumes at the edition's saved position. */
  playEdition(edition: Edition): void {
    const currentEdition = this.store.getState().edition;
    if (currentEdition === null || getEditionKey(currentEdition) !== getEditionKey(edition)) {
      this.disposePlayback();
      const { title } = describeEdition(this.dependencies.i18n, edition);
      const transcript = loadTranscript(edition);
      this.store.setState({ ...CLOSED_STATE, edition: { ...edition, title, transcript } });
    }
    this.play();
  }

  play(): void {
    const { edition } = this.store.getState();
    if (edition === null) return;
    this.store.setState({ problem: null });
    this.playback ??= this.createPlayback(edition, this.findNarration(edition));
    this.playback.play();
  }

  pause(): void {
    this.playback?.pause();
  }

  seekTo(fraction: number): void {
    if (this.playback) this.playback.seekTo(fraction);
    else this.setFraction(fraction);
  }

  /** A negative `sentenceCount` moves backward. Has no effect past the last sentence. */
  skipSentences(sentenceCount: number): void {
    const { edition, fraction } = this.store.getState();
    if (edition === null) return;
    const index = Math.max(0, findSentenceIndex(edition.transcript, fraction) + sentenceCount);
    const sentence = edition.transcript.sentences[index];
    if (sentence) this.seekTo(sentence.startFraction);
  }

  setRate(rate: number): void {
    this.history.setRate(rate);
    this.playback?.setRate(rate);
  }

  closeEdition(): void {
    this.disposePlayback();
    this.store.setState(CLOSED_STATE);
  }

  private findNarration({ storyId, language }: Edition): Audiobook | null {
    if (!this.dependencies.networkMonitor.isOnline()) return null;
    return this.narrations.find(({ id, lang }) => id === storyId && lang === language) ?? null;
  }

  private createPlayback(edition: OpenEdition, narration: Audiobook | null): Playback {
    const options: PlaybackOptions = {
      title: edition.title,
      fraction: this.history.getResumeFraction(edition),
      rate: this.history.store.getState().rate,
      onProgress: (fraction) => this.setFraction(fraction),
      onPlayingChange: (isPlaying) => this.store.setState({ isPlaying }),
      onEnd: () => this.finishEdition(),
    };
    this.store.setState({ narration, fraction: options.fraction });
    if (narration === null) {
      const onProblem = (problem: PlaybackProblem) => this.reportProblem(problem);
      return new VoicePlayback(this.dependencies, { ...edition, ...options, onProblem });
    }
    const onFailure = () => this.switchToVoice(edition);
    return new NarrationPlayback(this.dependencies, { ...options, narration, onFailure });
  }

  private switchToVoice(edition: OpenEdition): void {
    this.disposePlayback();
    this.playback = this.createPlayback(edition, null);
    if (this.store.getState().isPlaying) this.playback.play();
  }

  /** The next `play` selects its source again, so it can use a narration that is now reachable. */
  private reportProblem(problem: PlaybackProblem): void {
    this.disposePlayback();
    this.store.setState({ problem });
  }

  private finishEdition(): void {
    this.disposePlayback();
    this.setFraction(1);
    this.store.setState({ isPlaying: false });
  }

  private setFraction(fraction: number): void {
    const { edition } = this.store.getState();
    if (edition === null) return;
    this.history.setFraction(edition, fraction);
    this.store.setState({ fraction });
  }

  private disposePlayback(): void {
    this.playback?.dispose();
    this.playback = null;
  }
}
