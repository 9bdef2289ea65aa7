export type GpxErrorCode =
  | 'tooLarge'
  | 'invalidEncoding'
  | 'notGpx'
  | 'malformed'
  | 'routeOnly'
  | 'waypointsOnly'
  | 'noTrackPoints';

/** The reason why a file cannot be imported. The app translates `code`. */
export class GpxError extends Error {
  override readonly name = 'GpxError';
  readonly code: GpxErrorCode;

  constructor(code: GpxErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
