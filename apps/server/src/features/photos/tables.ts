import type { Generated } from 'kysely';

export interface StoredPhoto {
  id: string;
  userId: string;
  originalMediaId: string;
  thumbnailMediaId: string;
  widthPx: number;
  heightPx: number;
}

export interface PhotoTables {
  photos: StoredPhoto & { isAttached: Generated<boolean>; createdAt: number };
}
