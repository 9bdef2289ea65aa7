export interface FileEntry {
  name: string;
  path: string;
  byteCount: number;
  isDirectory: boolean;
  modifiedAtMs: number;
}

export interface FileUpload {
  path: string;
  url: string;
  contentType: string;
}

/**
 * Paths are absolute, with no URI scheme. Methods that create a file create its parent directories
 * and replace an existing file. The iOS container path changes with each app update, so persist
 * paths relative to `documentDirectory`.
 */
export interface FileSystem {
  /** Never purged by the OS. */
  documentDirectory: string;
  /** May be purged by the OS while the app is not running. */
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** An interrupted or failed write leaves the previous file intact. */
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Returns [] for a missing directory. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Creates a directory that device backups skip, for content that can be downloaded again. */
  createNoBackupDirectory(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI that `<Image>` can load. */
  getFileUri(path: string): Promise<string>;
  /** Creates `path` only for a complete 200 response; rejects with NetworkError otherwise. */
  downloadFile(url: string, path: string): Promise<{ byteCount: number }>;
  /** Sends the file as the body of a PUT request; rejects with NetworkError on no response. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
}
