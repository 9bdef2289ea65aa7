import type { Mountain } from '@hiking/domain/catalog';
import { computeDistanceM } from '@hiking/domain/geo';
import type { LocalizedNames } from '@hiking/domain/locale';
import { containsHangul } from '@hiking/domain/toponym';
import { iso1A2Code } from '@rapideditor/country-coder';
import type { ElevationReader } from '../../elevation/elevation-reader';
import { roundCoordinate } from '../geometry/lines';
import { listAllNames } from '../names/localize-name';
import { groupPeaks } from './group-peaks';
import { isPlaceholderPeak, omitMisplacedGroups } from './invalid-peaks';
import type { Peak, PeakGroup, PeakSource } from './peak';

const EXACT_POSITION_SOURCES: PeakSource[] = ['featured', 'gsi', 'osm'];
const MAX_AGREEMENT_DISTANCE_M = 50;
const ARC_MINUTE_TOLERANCE = 0.005;
const JAPANESE_SCRIPT_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]/;

const MAX_ESTIMATED_FAME = 60;
const FAME_PER_SOURCE = 8;
const FAME_PER_KILOMETER = 4;
const MOUNTAIN_NAME_FAME = 8;

export interface MergedMountain extends Omit<Mountain, 'trailCount'> {
  aliases: string[];
}

function hasExactPosition(peak: Peak): boolean {
  return EXACT_POSITION_SOURCES.includes(peak.source);
}

/** Two lists that round to the arc minute, 1.8 km, agree without being accurate. */
function isWholeArcMinute(coordinateDeg: number): boolean {
  const arcMinutes = coordinateDeg * 60;
  return Math.abs(arcMinutes - Math.round(arcMinutes)) < ARC_MINUTE_TOLERANCE;
}

/** Wikidata copies many positions from GeoNames, so only Open Peaks can corroborate either. */
function findTrustedPosition(peaks: PeakGroup): Peak | undefined {
  const openPeak = peaks.find((peak) => peak.source === 'open-peaks');
  const isCorroborated = (peak: Peak) =>
    openPeak !== undefined &&
    peak.source !== 'open-peaks' &&
    !(isWholeArcMinute(peak.lat) && isWholeArcMinute(peak.lon)) &&
    computeDistanceM(peak, openPeak) <= MAX_AGREEMENT_DISTANCE_M;
  return peaks.find(hasExactPosition) ?? peaks.find(isCorroborated);
}

/** A translation in the language's own script replaces the first record's Latin fallback. */
function mergeTranslations(peaks: PeakGroup): LocalizedNames {
  const [{ name, names }] = peaks;
  const ko = peaks.map((peak) => peak.names.ko ?? peak.name).find(containsHangul);
  const ja = peaks
    .map((peak) => peak.names.ja ?? peak.name)
    .find((text) => JAPANESE_SCRIPT_PATTERN.test(text));
  const translations = { ...names };
  if (ko && ko !== name) translations.ko = ko;
  if (ja && ja !== name) translations.ja = ja;
  return translations;
}

/** Rises with the number of sources and the elevation. A Korean 산 outranks a subsidiary 봉. */
function estimateFame(peaks: PeakGroup, elevM: number): number {
  const sourceCount = new Set(peaks.map((peak) => peak.source)).size;
  const hasMountainName = peaks.some((peak) => (peak.names.ko ?? peak.name).endsWith('산'));
  const fame =
    sourceCount * FAME_PER_SOURCE +
    (elevM / 1000) * FAME_PER_KILOMETER +
    (hasMountainName ? MOUNTAIN_NAME_FAME : 0);
  return Math.min(MAX_ESTIMATED_FAME, Math.round(fame));
}

function mergeGroup(peaks: PeakGroup, id: string, elevM: number): MergedMountain {
  const [{ name, summitName, tags = [] }] = peaks;
  const names = mergeTranslations(peaks);
  const trustedPosition = findTrustedPosition(peaks);
  const { lat, lon } = trustedPosition ?? peaks[0];
  const aliases = new Set([
    ...(summitName ? listAllNames(summitName) : []),
    ...peaks.flatMap((peak) => [peak.name, ...peak.aliases]),
  ]);
  for (const displayedName of listAllNames({ name, names })) aliases.delete(displayedName);

  return {
    id,
    name,
    names,
    summitName,
    aliases: [...aliases],
    countryCode:
      peaks.find((peak) => peak.countryCode)?.countryCode ?? iso1A2Code([lon, lat]) ?? '',
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
    summitElevM: Math.round(elevM),
    summitSupported: trustedPosition !== undefined,
    tags: [...tags],
    fame: peaks.find((peak) => peak.fame)?.fame ?? estimateFame(peaks, elevM),
  };
}

/**
 * Merges the records of each mountain. A mountain keeps its id from `publishedIds` when a source
 * of higher precedence is added. One with no listed or sampled elevation is omitted.
 */
export async function mergePeaks(
  peaks: readonly Peak[],
  publishedIds: ReadonlySet<string>,
  elevationReader: Pick<ElevationReader, 'sampleElevations'>,
): Promise<MergedMountain[]> {
  const groups = groupPeaks(peaks.filter((peak) => !isPlaceholderPeak(peak)));
  const mountains: MergedMountain[] = [];
  for (const group of omitMisplacedGroups(groups)) {
    const { id } = group.find((peak) => publishedIds.has(peak.id)) ?? group[0];
    const listedElevM = group.find((peak) => peak.elevM !== null)?.elevM;
    const elevM = listedElevM ?? (await elevationReader.sampleElevations([group[0]]))[0];
    if (elevM) mountains.push(mergeGroup(group, id, elevM));
  }
  return mountains;
}
