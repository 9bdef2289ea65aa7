import type { AlbumPhoto } from '@hiking/api/albums';
import { defineTable } from '../../database/table';

/** The last known photos of each album that the user opened. `id` is the id of the thread. */
export const albumsTable = defineTable<{ id: string; photos: AlbumPhoto[] }>('albums', {
  photos: { type: 'json' },
});
