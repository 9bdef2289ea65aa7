/** A JPEG file that the OS may purge; copy or move it to keep it. It may carry EXIF metadata. */
export interface Photo {
  path: string;
  byteCount: number;
  widthPx: number;
  heightPx: number;
}

export interface PhotoOptions {
  /** Downscales a photo whose longer side exceeds this value. */
  maxDimensionPx?: number;
}

export type PhotoErrorCode = 'permissionDenied' | 'cameraUnavailable' | 'unreadable';

export class PhotoError extends Error {
  override readonly name = 'PhotoError';
  readonly code: PhotoErrorCode;

  constructor(code: PhotoErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** The system photo picker and camera. Both methods reject with PhotoError. */
export interface PhotoPicker {
  /** Needs no permission. Resolves with [] when the user cancels. */
  pickPhotos(options: PhotoOptions & { maxCount: number }): Promise<Photo[]>;
  /** Requests the `camera` permission. Resolves with null when the user cancels. */
  takePhoto(options?: PhotoOptions): Promise<Photo | null>;
}
