export interface Media {
  id: string;
  userId: string;
  contentType: string;
  byteCount: number;
}

export interface MediaTables {
  /** A row exists only once its file is complete. */
  media: Media & { createdAt: number };
}
