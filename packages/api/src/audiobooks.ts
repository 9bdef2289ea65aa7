import { STORY_CATEGORIES } from '@hiking/domain/audiobook';
import * as v from 'valibot';
import { languageSchema } from './common';
import { defineEndpoint } from './endpoint';

const audiobookSchema = v.object({
  /** A story id. A newer server can list one that the app does not have. */
  id: v.string(),
  category: v.picklist(STORY_CATEGORIES),
  lang: languageSchema,
  /** Relative to the server's origin. */
  audioUrl: v.string(),
  durationSec: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

/** The recorded narration of one story in one language. */
export type Audiobook = v.InferOutput<typeof audiobookSchema>;

export const listAudiobooksEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/audiobooks',
  summary: 'List the recorded narrations that the operator has added',
  response: v.object({ audiobooks: v.array(audiobookSchema) }),
});

export const getAudiobookAudioEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/audiobooks/audio/:fileName',
  summary: 'Get a narration file, or a byte range of it',
  isPublic: true,
  params: v.object({ fileName: v.string() }),
  fileResponse: { contentTypes: ['audio/*'] },
});
