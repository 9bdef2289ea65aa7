import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import type { LatLon } from '@hiking/domain/geo';
import type { LocalizedNames } from '@hiking/domain/locale';
import { containsHangul } from '@hiking/domain/toponym';
import { OSMTransform } from 'osm-pbf-parser-node';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmNode extends LatLon {
  type: 'node';
  id: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: OsmElement['type']; ref: number; role: string }[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

function forwardParseError(parse: () => void, callback: TransformCallback): void {
  try {
    parse();
  } catch (cause) {
    callback(new Error('the file is truncated or is not an OSM PBF file', { cause }));
  }
}

/** OSMTransform throws on corrupt input, which a stream turns into an uncaught exception. */
class ErrorForwardingOsmTransform extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    forwardParseError(() => super._transform(chunk, encoding, callback), callback);
  }

  override _flush(callback: TransformCallback): void {
    forwardParseError(() => super._flush(callback), callback);
  }
}

/** Streams a PBF file one block, of about 8,000 elements, at a time. */
export async function readOsmBlocks(
  filePath: string,
  onBlock: (elements: OsmElement[]) => void | Promise<void>,
  { hasWayTags = true } = {},
): Promise<void> {
  const withTags = { node: true, way: hasWayTags, relation: true };
  const parser = new ErrorForwardingOsmTransform({ withTags }, { readableHighWaterMark: 1 });
  // A read error destroys `parser` and so rejects the loop; the callback has nothing to add.
  pipeline(createReadStream(filePath), parser, () => {});
  let isHeaderBlock = true;
  for await (const block of parser) {
    if (!isHeaderBlock) await onBlock(block as OsmElement[]);
    isHeaderBlock = false;
  }
}

/** `name:en` is unreliable in Korea, so a Hangul name is romanized unless the tag cites a source. */
export function getOsmTranslations(tags: OsmTags): LocalizedNames {
  if (!containsHangul(tags.name ?? '')) {
    return { ko: tags['name:ko'], en: tags['name:en'], ja: tags['name:ja'] };
  }
  return { en: tags['source:name:en'] ? tags['name:en'] : undefined, ja: tags['name:ja'] };
}

export function hasTagValue(tags: OsmTags, key: string, values: readonly string[]): boolean {
  return values.includes(tags[key] ?? '');
}

/** Entries by tag key, then by tag value. */
export type TagTable<Entry> = Record<string, Record<string, Entry>>;

/** Returns the entry of the first key of `table` that `tags` has with a listed value. */
export function findTagEntry<Entry>(tags: OsmTags, table: TagTable<Entry>): Entry | undefined {
  for (const key in table) {
    const value = tags[key];
    if (value !== undefined && Object.hasOwn(table[key]!, value)) return table[key]![value];
  }
  return undefined;
}
