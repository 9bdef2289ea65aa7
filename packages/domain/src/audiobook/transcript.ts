import type { Language } from '../locale';
import { estimateSpeechDurationSec, splitSentences } from '../speech';

export interface Sentence {
  text: string;
  isParagraphStart: boolean;
  /** The estimated share of the story's duration that precedes the sentence. */
  startFraction: number;
}

export interface Transcript {
  sentences: Sentence[];
  estimatedDurationSec: number;
}

export function buildTranscript(paragraphs: readonly string[], language: Language): Transcript {
  let elapsedSec = 0;
  const timedSentences = paragraphs.flatMap((paragraph) =>
    splitSentences(paragraph).map((text, index) => {
      const startSec = elapsedSec;
      elapsedSec += estimateSpeechDurationSec(text, language);
      return { text, isParagraphStart: index === 0, startSec };
    }),
  );
  return {
    estimatedDurationSec: elapsedSec,
    sentences: timedSentences.map(({ startSec, ...sentence }) => ({
      ...sentence,
      startFraction: startSec / elapsedSec,
    })),
  };
}

/** Returns the index of the sentence that is spoken at `fraction` of the duration. */
export function findSentenceIndex({ sentences }: Transcript, fraction: number): number {
  return Math.max(
    0,
    sentences.findLastIndex((sentence) => sentence.startFraction <= fraction),
  );
}
