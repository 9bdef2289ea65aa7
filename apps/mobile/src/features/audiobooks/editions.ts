import { buildTranscript, type StoryId, type Transcript } from '@hiking/domain/audiobook';
import type { Language } from '@hiking/domain/locale';
import type { i18n as I18n } from 'i18next';
import { fallenTree } from './stories/fallen-tree';
import { fawnLily } from './stories/fawn-lily';
import { forestRain } from './stories/forest-rain';
import { fujiContest } from './stories/fuji-contest';
import { jayAndOak } from './stories/jay-and-oak';
import { moss } from './stories/moss';
import { mountainDusk } from './stories/mountain-dusk';
import { portersPace } from './stories/porters-pace';
import { trailsideRest } from './stories/trailside-rest';
import { ulsanRock } from './stories/ulsan-rock';

/** One story in one language. */
export interface Edition {
  storyId: StoryId;
  language: Language;
}

interface Story {
  /** The estimated duration, rounded up. It lets a list show it without loading the text. */
  durationMin: number;
  /** Metro inlines each import at its use, so a story's module is evaluated by this call. */
  loadParagraphs: () => Record<Language, string[]>;
}

export const STORIES: Record<StoryId, Story> = {
  'jay-and-oak': { durationMin: 4, loadParagraphs: () => jayAndOak },
  'forest-rain': { durationMin: 4, loadParagraphs: () => forestRain },
  'fawn-lily': { durationMin: 4, loadParagraphs: () => fawnLily },
  moss: { durationMin: 4, loadParagraphs: () => moss },
  'fallen-tree': { durationMin: 4, loadParagraphs: () => fallenTree },
  'porters-pace': { durationMin: 4, loadParagraphs: () => portersPace },
  'ulsan-rock': { durationMin: 4, loadParagraphs: () => ulsanRock },
  'fuji-contest': { durationMin: 4, loadParagraphs: () => fujiContest },
  'trailside-rest': { durationMin: 4, loadParagraphs: () => trailsideRest },
  'mountain-dusk': { durationMin: 4, loadParagraphs: () => mountainDusk },
};

export function getEditionKey({ storyId, language }: Edition): string {
  return `${storyId}.${language}`;
}

export function loadTranscript({ storyId, language }: Edition): Transcript {
  return buildTranscript(STORIES[storyId].loadParagraphs()[language], language);
}

/** Returns the texts in the edition's language, whatever the language of the app. */
export function describeEdition(i18n: I18n, { storyId, language }: Edition) {
  const t = i18n.getFixedT(language, 'audiobooks');
  return { title: t(`stories.${storyId}.title`), summary: t(`stories.${storyId}.summary`) };
}
