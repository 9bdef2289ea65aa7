import type { Logger } from '../../http/logging';
import { isEncoderAvailable, MISSING_ENCODER_MESSAGE } from './ffmpeg';
import { createRenderHandler } from './render-job';
import { VideoService, type VideoServiceDependencies } from './service';
import { createVideoRenderer, type RendererDependencies } from './video-renderer';

export type VideoServices = ReturnType<typeof createVideoServices>;

export function createVideoServices(
  dependencies: VideoServiceDependencies & RendererDependencies & { logger: Logger },
) {
  const { config, logger } = dependencies;
  const isRendering = config.videoRendering === 'on';
  const service = new VideoService(dependencies);
  const renderer = createVideoRenderer(dependencies);
  const renderHandlers = isRendering ? [createRenderHandler({ ...dependencies, renderer })] : [];

  return {
    service,
    jobHandlers: [service.createFileDeletionHandler(), ...renderHandlers],
    async warnOfMissingEncoder(): Promise<void> {
      if (isRendering && !(await isEncoderAvailable(config.ffmpegPath))) {
        logger.warn(MISSING_ENCODER_MESSAGE);
      }
    },
    close: () => renderer.close(),
  };
}
