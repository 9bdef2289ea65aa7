import type { ComponentType, Ref } from 'react';
import type { Photo, PhotoOptions } from './photo-picker';

export interface CameraViewHandle {
  /** Captures the whole sensor frame, without overlaid views. Rejects with PhotoError. */
  capturePhoto(options?: PhotoOptions): Promise<Photo>;
}

export interface CameraViewProps {
  ref?: Ref<CameraViewHandle>;
  /** Allows pinch zoom. When false, the field of view stays that of the 1x lens. */
  isZoomEnabled: boolean;
  /** Called when the camera cannot be opened. Only Android reports this. */
  onError?: () => void;
}

/**
 * The live image of the back camera, cropped to fill its parent. Mount it only while the `camera`
 * permission is granted and its screen is focused.
 */
export type CameraView = ComponentType<CameraViewProps>;
