import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { getAudiobookAudioEndpoint, type Audiobook } from '@hiking/api/audiobooks';
import { languageSchema } from '@hiking/api/common';
import { buildPath } from '@hiking/api/url';
import { CATEGORY_BY_STORY_ID, STORY_IDS } from '@hiking/domain/audiobook';
import type { FastifyBaseLogger } from 'fastify';
import { parseFile } from 'music-metadata';
import * as v from 'valibot';

const fileNamePartsSchema = v.strictTuple([
  v.picklist(STORY_IDS),
  languageSchema,
  v.picklist(['mp3', 'm4a', 'wav']),
]);

/** Returns null unless `fileName` is `<story id>.<language>.<mp3|m4a|wav>`, in any letter case. */
export function parseNarrationFileName(fileName: string) {
  const result = v.safeParse(fileNamePartsSchema, fileName.toLowerCase().split('.'));
  return result.success ? { id: result.output[0], lang: result.output[1] } : null;
}

/** Reads `directory` on each call, and parses a file again only after it has changed. */
export function createNarrationLibrary(directory: string, logger: FastifyBaseLogger) {
  const entriesByFileName = new Map<
    string,
    { version: string; audiobook: Promise<Audiobook | null> }
  >();

  async function parseAudiobook(fileName: string, version: string): Promise<Audiobook> {
    const story = parseNarrationFileName(fileName);
    if (story === null) throw new Error('fileName must be <story id>.<ko|en|ja>.<mp3|m4a|wav>');
    const { format } = await parseFile(join(directory, fileName), {
      duration: true,
      skipCovers: true,
    });
    if (!format.duration) throw new Error('File has no audio duration');
    return {
      ...story,
      category: CATEGORY_BY_STORY_ID[story.id],
      audioUrl: buildPath(getAudiobookAudioEndpoint.path, { fileName }, { version }),
      durationSec: Math.ceil(format.duration),
    };
  }

  async function findAudiobook(fileName: string): Promise<Audiobook | null> {
    // The operator can remove a file while the directory is being listed.
    const stats = await stat(join(directory, fileName)).catch(() => null);
    if (stats === null) return null;
    const version = `${stats.size}-${Math.round(stats.mtimeMs)}`;
    const entry = entriesByFileName.get(fileName);
    if (entry?.version === version) return entry.audiobook;

    const audiobook = parseAudiobook(fileName, version).catch((error: unknown) => {
      logger.warn({ err: error, fileName }, 'narration file is ignored');
      return null;
    });
    entriesByFileName.set(fileName, { version, audiobook });
    return audiobook;
  }

  return {
    async listAudiobooks(): Promise<Audiobook[]> {
      await mkdir(directory, { recursive: true });
      const audiobooks = await Promise.all((await readdir(directory)).map(findAudiobook));
      return audiobooks.filter((audiobook) => audiobook !== null);
    },
  };
}
