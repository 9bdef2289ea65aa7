import { findSentenceIndex, type Transcript } from '@hiking/domain/audiobook';
import type { Language } from '@hiking/domain/locale';
import type { i18n as I18n } from 'i18next';
import type { SpeechSession } from '../../../platform/speech-session';
import type { Speaker, SpeechHandle } from '../../speech/speaker';
import type { Playback, PlaybackOptions, PlaybackProblem } from './playback';

export interface VoiceDependencies {
  i18n: I18n;
  speaker: Speaker;
  speechSession: SpeechSession;
}

interface VoiceOptions extends PlaybackOptions {
  transcript: Transcript;
  language: Language;
  onProblem: (problem: PlaybackProblem) => void;
}

/** Speaks one sentence at a time. The end of each starts the next, so it needs no timer. */
export class VoicePlayback implements Playback {
  private readonly dependencies: VoiceDependencies;
  private readonly options: VoiceOptions;
  private sentenceIndex: number;
  private rate: number;
  /** Null while paused. */
  private sessionStart: Promise<boolean> | null = null;
  /** Null while paused and while the session starts. */
  private speech: SpeechHandle | null = null;

  constructor(dependencies: VoiceDependencies, options: VoiceOptions) {
    this.dependencies = dependencies;
    this.options = options;
    this.sentenceIndex = findSentenceIndex(options.transcript, options.fraction);
    this.rate = options.rate;
  }

  play(): void {
    if (this.sessionStart !== null) return;
    this.options.onPlayingChange(true);
    void this.startSession();
  }

  pause(): void {
    this.dispose();
    this.options.onPlayingChange(false);
  }

  seekTo(fraction: number): void {
    this.moveToSentence(findSentenceIndex(this.options.transcript, fraction));
  }

  /** An utterance has a fixed rate, so the current sentence starts again. */
  setRate(rate: number): void {
    this.rate = rate;
    this.moveToSentence(this.sentenceIndex);
  }

  dispose(): void {
    this.speech?.stop();
    this.speech = null;
    this.sessionStart = null;
    this.dependencies.speechSession.stopSession();
  }

  private async startSession(): Promise<void> {
    const { i18n, speechSession } = this.dependencies;
    const notification = {
      title: this.options.title,
      featureName: i18n.t('audiobooks:title'),
      pauseLabel: i18n.t('audiobooks:player.pause'),
    };
    const sessionStart = speechSession.startSession(notification, () => this.pause());
    this.sessionStart = sessionStart;
    const isGranted = await sessionStart;
    if (this.sessionStart !== sessionStart) return;
    if (isGranted) await this.speakSentence();
    else this.pauseForProblem('audioBusy');
  }

  private moveToSentence(sentenceIndex: number): void {
    this.sentenceIndex = sentenceIndex;
    this.options.onProgress(this.options.transcript.sentences[sentenceIndex]!.startFraction);
    if (this.speech !== null) void this.speakSentence();
  }

  private async speakSentence(): Promise<void> {
    const { transcript, language, onEnd } = this.options;
    const { text } = transcript.sentences[this.sentenceIndex]!;
    const speech = this.dependencies.speaker.speakUtterance({ text, language, rate: this.rate });
    this.speech = speech;
    const outcome = await speech.outcome;
    if (this.speech !== speech) return;

    if (outcome === 'stopped') this.pause();
    else if (outcome !== 'finished') this.pauseForProblem(outcome);
    else if (this.sentenceIndex === transcript.sentences.length - 1) onEnd();
    else this.moveToSentence(this.sentenceIndex + 1);
  }

  private pauseForProblem(problem: PlaybackProblem): void {
    this.pause();
    this.options.onProblem(problem);
  }
}
