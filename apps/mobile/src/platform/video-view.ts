import type { ComponentType } from 'react';

export interface VideoViewProps {
  /** From `FileSystem.getFileUri`. */
  uri: string;
  isPaused: boolean;
  onError: () => void;
}

/** Loops a silent video within its parent, without controls. Other audio keeps playing. */
export type VideoView = ComponentType<VideoViewProps>;
