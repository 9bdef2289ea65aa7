/** The system share sheet. Both methods also resolve when the user cancels. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** `path` must be under `FileSystem.cacheDirectory`; recipients see its file name. */
  shareFile(file: { path: string; contentType: string }): Promise<void>;
}
