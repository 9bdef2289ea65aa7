import type { Bounds } from '../geo';
import { LANGUAGES, type LocalizedNames, type NamedEntity } from '../locale';
import type { CatalogInfo } from './catalog';
import { MOUNTAIN_TAGS, type Mountain, type MountainTag } from './mountain';
import { EMPTY_REGION_TABLE, type RegionTable } from './region';
import { estimateDurationMin, type TrailFigures } from './trail';

const MOUNTAIN_INDEX_FORMAT_VERSION = 1;
const ROW_SEPARATOR = '\n';
export const NAME_SEPARATOR = '\t';

const SUMMIT_SUPPORTED_FLAG = 1;

/** Element `rowIndex` of every column describes one mountain. Rows descend by fame. */
interface MountainColumns {
  info: CatalogInfo;
  /**
   * One line per row, with tab-separated fields: `name`, its ko, en and ja translations (empty
   * when absent), then search aliases. Trailing empty fields are omitted.
   */
  nameText: string;
  lats: number[];
  lons: number[];
  summitElevsM: number[];
  fames: number[];
  /** SUMMIT_SUPPORTED_FLAG and the `getTagFlag` bits. */
  flags: number[];
  summitNameByRowIndex: Record<number, NamedEntity>;
  /** The trails of a row span `trailOffsets[rowIndex]` to `trailOffsets[rowIndex + 1]`. */
  trailOffsets: number[];
  trailDistancesM: number[];
  trailElevGainsM: (number | null)[];
}

/** The JSON form. A text column is one string, which parses faster than an array of strings. */
export interface EncodedMountainIndex extends MountainColumns {
  formatVersion: typeof MOUNTAIN_INDEX_FORMAT_VERSION;
  idText: string;
  countryCodeText: string;
  regions?: RegionTable;
}

export interface MountainIndex extends MountainColumns {
  rowCount: number;
  ids: string[];
  nameLines: string[];
  countryCodes: string[];
  regions: RegionTable;
}

export interface MountainIndexEntry {
  mountain: Mountain;
  /** Other spellings that search matches: summit names, kana readings and alternative names. */
  aliases: string[];
  trails: Pick<TrailFigures, 'distanceM' | 'elevGainM'>[];
}

export function getTagFlag(tag: MountainTag): number {
  return 1 << (MOUNTAIN_TAGS.indexOf(tag) + 1);
}

function encodeFlags({ tags, summitSupported }: Mountain): number {
  const summitFlag = summitSupported ? SUMMIT_SUPPORTED_FLAG : 0;
  return tags.reduce((flags, tag) => flags | getTagFlag(tag), summitFlag);
}

function encodeNameLine({ mountain, aliases }: MountainIndexEntry): string {
  const translations = LANGUAGES.map((language) => mountain.names[language] ?? '');
  return [mountain.name, ...translations, ...aliases]
    .map((name) => name.replace(/[\t\n]/g, ' '))
    .join(NAME_SEPARATOR)
    .replace(/\t+$/, '');
}

export function encodeMountainIndex(
  info: CatalogInfo,
  entries: readonly MountainIndexEntry[],
  regions?: RegionTable,
): EncodedMountainIndex {
  const rows = [...entries].sort((first, second) => second.mountain.fame - first.mountain.fame);
  const mountains = rows.map((row) => row.mountain);
  const trails = rows.flatMap((row) => row.trails);
  const summitNameByRowIndex: Record<number, NamedEntity> = {};
  const trailOffsets = [0];
  rows.forEach((row, rowIndex) => {
    if (row.mountain.summitName) summitNameByRowIndex[rowIndex] = row.mountain.summitName;
    trailOffsets.push(trailOffsets[rowIndex]! + row.trails.length);
  });

  return {
    formatVersion: MOUNTAIN_INDEX_FORMAT_VERSION,
    info,
    regions,
    idText: mountains.map((mountain) => mountain.id).join(ROW_SEPARATOR),
    nameText: rows.map(encodeNameLine).join(ROW_SEPARATOR),
    countryCodeText: mountains.map((mountain) => mountain.countryCode).join(ROW_SEPARATOR),
    lats: mountains.map((mountain) => mountain.lat),
    lons: mountains.map((mountain) => mountain.lon),
    summitElevsM: mountains.map((mountain) => mountain.summitElevM),
    fames: mountains.map((mountain) => mountain.fame),
    flags: mountains.map(encodeFlags),
    summitNameByRowIndex,
    trailOffsets,
    trailDistancesM: trails.map((trail) => trail.distanceM),
    trailElevGainsM: trails.map((trail) => trail.elevGainM),
  };
}

/** Checks the format version and the row count; validating each element is too slow on Hermes. */
export function isEncodedMountainIndex(value: unknown): value is EncodedMountainIndex {
  const index = value as Partial<EncodedMountainIndex> | null | undefined;
  return (
    index?.formatVersion === MOUNTAIN_INDEX_FORMAT_VERSION &&
    Array.isArray(index.lats) &&
    index.lats.length === index.info?.mountainCount
  );
}

export function decodeMountainIndex(encodedIndex: EncodedMountainIndex): MountainIndex {
  const { formatVersion, idText, countryCodeText, ...columns } = encodedIndex;
  const rowCount = columns.lats.length;
  return {
    ...columns,
    rowCount,
    regions: columns.regions ?? EMPTY_REGION_TABLE,
    ids: idText.split(ROW_SEPARATOR, rowCount),
    nameLines: columns.nameText.split(ROW_SEPARATOR, rowCount),
    countryCodes: countryCodeText.split(ROW_SEPARATOR, rowCount),
  };
}

function decodeNameLine(nameLine: string): NamedEntity {
  const [name = '', ...translations] = nameLine.split(NAME_SEPARATOR);
  const names: LocalizedNames = {};
  LANGUAGES.forEach((language, languageIndex) => {
    if (translations[languageIndex]) names[language] = translations[languageIndex];
  });
  return { name, names };
}

/** Builds the Mountain of one row. Scan the columns first and call this for the matches only. */
export function getMountainAt(index: MountainIndex, rowIndex: number): Mountain {
  const id = index.ids[rowIndex];
  if (id === undefined) {
    throw new RangeError(`rowIndex ${rowIndex} is outside rowCount (${index.rowCount})`);
  }
  const flags = index.flags[rowIndex]!;
  return {
    id,
    ...decodeNameLine(index.nameLines[rowIndex]!),
    summitName: index.summitNameByRowIndex[rowIndex] ?? null,
    countryCode: index.countryCodes[rowIndex]!,
    lat: index.lats[rowIndex]!,
    lon: index.lons[rowIndex]!,
    summitElevM: index.summitElevsM[rowIndex]!,
    summitSupported: (flags & SUMMIT_SUPPORTED_FLAG) !== 0,
    tags: MOUNTAIN_TAGS.filter((tag) => flags & getTagFlag(tag)),
    fame: index.fames[rowIndex]!,
    trailCount: index.trailOffsets[rowIndex + 1]! - index.trailOffsets[rowIndex]!,
  };
}

export function findMountainById(index: MountainIndex, mountainId: string): Mountain | null {
  const rowIndex = index.ids.indexOf(mountainId);
  return rowIndex === -1 ? null : getMountainAt(index, rowIndex);
}

export function listTrailFiguresAt(index: MountainIndex, rowIndex: number): TrailFigures[] {
  const figures: TrailFigures[] = [];
  const endOffset = index.trailOffsets[rowIndex + 1]!;
  for (let offset = index.trailOffsets[rowIndex]!; offset < endOffset; offset++) {
    const distanceM = index.trailDistancesM[offset]!;
    const elevGainM = index.trailElevGainsM[offset] ?? null;
    const estDurationMin = estimateDurationMin(distanceM, elevGainM);
    figures.push({ distanceM, elevGainM, estDurationMin });
  }
  return figures;
}

/** Returns the mountains inside `bounds`, in descending order of fame. */
export function listMountainsInBounds(index: MountainIndex, bounds: Bounds): Mountain[] {
  const { lats, lons, rowCount } = index;
  const { west, south, east, north } = bounds;
  const mountains: Mountain[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const lat = lats[rowIndex]!;
    if (lat < south || lat > north) continue;
    const lon = lons[rowIndex]!;
    if (lon >= west && lon <= east) mountains.push(getMountainAt(index, rowIndex));
  }
  return mountains;
}

/** Returns the mountains that have `tag`, in descending order of fame. */
export function listMountainsByTag(index: MountainIndex, tag: MountainTag): Mountain[] {
  const { flags, rowCount } = index;
  const tagFlag = getTagFlag(tag);
  const mountains: Mountain[] = [];
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    if (flags[rowIndex]! & tagFlag) mountains.push(getMountainAt(index, rowIndex));
  }
  return mountains;
}
