import { localizedNamesSchema } from '@hiking/api/common';
import * as v from 'valibot';

// Phones keep these files across app updates, so a new field must be optional.

const mountainSchema = v.object({
  id: v.string(),
  name: v.string(),
  names: localizedNamesSchema,
  lat: v.number(),
  lon: v.number(),
});

const contentSchema = v.object({
  /** Each is stored once for every theme. */
  tiles: v.array(v.object({ z: v.number(), x: v.number(), y: v.number() })),
  hasElevation: v.boolean(),
});

export const savedMapSchema = v.object({
  mountain: mountainSchema,
  content: contentSchema,
  byteCount: v.number(),
  savedAt: v.number(),
});

export const downloadSchema = v.object({
  id: v.string(),
  mountain: mountainSchema,
  /** Null until the trails, which determine the tiles, are on the phone. */
  content: v.nullable(contentSchema),
  /** The first this many of `content.tiles` are on the phone. */
  completedTileCount: v.number(),
  byteCount: v.number(),
  isPaused: v.boolean(),
});

export type OfflineMountain = v.InferOutput<typeof mountainSchema>;
type MapContent = v.InferOutput<typeof contentSchema>;
/** Exists only once every file of the mountain is on the phone. */
export type SavedMap = v.InferOutput<typeof savedMapSchema>;
/** An unfinished first download, or an unfinished update of a SavedMap. */
export type MapDownload = v.InferOutput<typeof downloadSchema>;
export type DownloadProgress = Pick<MapDownload, 'completedTileCount' | 'byteCount'> & {
  content: MapContent;
};
