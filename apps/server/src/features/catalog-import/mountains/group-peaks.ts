import type { LatLon } from '@hiking/domain/geo';
import { containsHangul } from '@hiking/domain/toponym';
import { SpatialGrid, type Neighbor } from '../geometry/spatial-grid';
import { listAllNames } from '../names/localize-name';
import { getNameKey } from '../names/name-key';
import { PEAK_SOURCES, type Peak, type PeakGroup } from './peak';

const GRID_CELL_SIZE_DEG = 0.05;
const MIN_NAME_PREFIX_LENGTH = 4;
const KATAKANA_PATTERN = /[ァ-ヶ]/;

/** The position is that of the first record. */
interface IndexedGroup extends LatLon {
  peaks: PeakGroup;
  nameKeys: string[];
}

interface MatchRule {
  /** `identical` compares the main names as written; `equal` compares every name by its key. */
  name: 'identical' | 'equal' | 'prefix' | 'any';
  maxDistanceM: number;
  maxElevDifferenceM: number;
  /** False when two records of one source are assumed to be two mountains. */
  allowsSameSource: boolean;
}

/** In order of confidence. Wikidata and Open Peaks positions can be kilometers off. */
const MATCH_RULES: MatchRule[] = [
  { name: 'equal', maxDistanceM: 600, maxElevDifferenceM: Infinity, allowsSameSource: true },
  { name: 'any', maxDistanceM: 60, maxElevDifferenceM: Infinity, allowsSameSource: true },
  { name: 'identical', maxDistanceM: 1500, maxElevDifferenceM: Infinity, allowsSameSource: true },
  { name: 'equal', maxDistanceM: 1500, maxElevDifferenceM: Infinity, allowsSameSource: false },
  { name: 'equal', maxDistanceM: 4000, maxElevDifferenceM: 60, allowsSameSource: false },
  { name: 'equal', maxDistanceM: 2000, maxElevDifferenceM: 5, allowsSameSource: true },
  { name: 'prefix', maxDistanceM: 2000, maxElevDifferenceM: 30, allowsSameSource: false },
  { name: 'prefix', maxDistanceM: 300, maxElevDifferenceM: 2, allowsSameSource: true },
  { name: 'any', maxDistanceM: 300, maxElevDifferenceM: 30, allowsSameSource: false },
  { name: 'any', maxDistanceM: 1000, maxElevDifferenceM: 2, allowsSameSource: false },
  { name: 'any', maxDistanceM: 1500, maxElevDifferenceM: 0, allowsSameSource: false },
  { name: 'prefix', maxDistanceM: 300, maxElevDifferenceM: Infinity, allowsSameSource: false },
];

const MAX_MATCH_DISTANCE_M = Math.max(...MATCH_RULES.map((rule) => rule.maxDistanceM));

function listNameKeys(peak: Peak): string[] {
  const summitNames = peak.summitName ? listAllNames(peak.summitName) : [];
  const names = [...listAllNames(peak), ...summitNames, ...peak.aliases];
  // Different Korean names, such as 성산 and 송산, can have the same katakana.
  const isDistinctive = (name: string) =>
    !(containsHangul(peak.name) && KATAKANA_PATTERN.test(name));
  return [...new Set(names)].filter(isDistinctive).map(getNameKey).filter(Boolean);
}

function isPrefixPair(firstKey: string, secondKey: string): boolean {
  if (Math.min(firstKey.length, secondKey.length) < MIN_NAME_PREFIX_LENGTH) return false;
  return firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey);
}

function matchesRule(
  rule: MatchRule,
  peak: Peak,
  nameKeys: string[],
  neighbor: Neighbor<IndexedGroup>,
) {
  const { item: group, distanceM } = neighbor;
  if (distanceM > rule.maxDistanceM) return false;
  if (!rule.allowsSameSource && group.peaks.some(({ source }) => source === peak.source)) {
    return false;
  }

  const groupElevM = group.peaks[0].elevM;
  const elevDifferenceM =
    peak.elevM === null || groupElevM === null ? Infinity : Math.abs(peak.elevM - groupElevM);
  if (elevDifferenceM > rule.maxElevDifferenceM) return false;

  if (rule.name === 'any') return true;
  if (rule.name === 'identical') return group.peaks.some(({ name }) => name === peak.name);
  if (rule.name === 'equal') return nameKeys.some((key) => group.nameKeys.includes(key));
  return nameKeys.some((key) => group.nameKeys.some((groupKey) => isPrefixPair(key, groupKey)));
}

function findMatchingGroup(grid: SpatialGrid<IndexedGroup>, peak: Peak, nameKeys: string[]) {
  const neighbors = grid.listNeighbors(peak, MAX_MATCH_DISTANCE_M);
  for (const rule of MATCH_RULES) {
    const match = neighbors.find((neighbor) => matchesRule(rule, peak, nameKeys, neighbor));
    if (match) return match.item;
  }
  return undefined;
}

/** A total order, so that the groups do not depend on the order of files or rows. */
function comparePeaks(first: Peak, second: Peak): number {
  return (
    PEAK_SOURCES.indexOf(first.source) - PEAK_SOURCES.indexOf(second.source) ||
    (second.elevM ?? 0) - (first.elevM ?? 0) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

/** Groups the records that describe the same mountain. No id occurs in two groups. */
export function groupPeaks(peaks: readonly Peak[]): PeakGroup[] {
  const grid = new SpatialGrid<IndexedGroup>(GRID_CELL_SIZE_DEG);
  const groupByPeakId = new Map<string, IndexedGroup>();
  for (const peak of peaks.toSorted(comparePeaks)) {
    const nameKeys = listNameKeys(peak);
    let group = groupByPeakId.get(peak.id) ?? findMatchingGroup(grid, peak, nameKeys);
    if (group) {
      group.peaks.push(peak);
      group.nameKeys.push(...nameKeys);
    } else {
      group = { lat: peak.lat, lon: peak.lon, peaks: [peak], nameKeys };
      grid.addItem(group);
    }
    groupByPeakId.set(peak.id, group);
  }
  return [...new Set(groupByPeakId.values())].map((group) => group.peaks);
}
