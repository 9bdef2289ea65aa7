import { join } from 'node:path';
import { getAudiobookAudioEndpoint, listAudiobooksEndpoint } from '@hiking/api/audiobooks';
import { ApiError } from '@hiking/api/errors';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint, registerRawEndpoint } from '../../http/register-endpoint';
import { createNarrationLibrary, parseNarrationFileName } from './narration-library';

export function registerAudiobookRoutes(app: FastifyInstance, storageDirectory: string): void {
  const directory = join(storageDirectory, 'narrations');
  const library = createNarrationLibrary(directory, app.log);

  registerEndpoint(app, listAudiobooksEndpoint, async () => ({
    audiobooks: await library.listAudiobooks(),
  }));

  registerRawEndpoint(app, getAudiobookAudioEndpoint, async ({ params: { fileName } }, reply) => {
    if (parseNarrationFileName(fileName) === null) {
      throw new ApiError('notFound', 'fileName does not name a narration');
    }
    return reply.header('x-content-type-options', 'nosniff').sendFile(fileName, directory);
  });
}
