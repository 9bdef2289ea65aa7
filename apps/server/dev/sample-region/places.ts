import type { OsmTags } from './osm-pbf';

export interface Names {
  ko: string;
  en: string;
  ja: string;
}

export const createNames = (ko: string, en: string, ja: string): Names => ({ ko, en, ja });

/** Joins `parts` in each language, as the OSM name tags of a place in Korea. */
export function buildNameTags(...parts: Names[]): OsmTags {
  const koreanName = parts.map((part) => part.ko).join(' ');
  return {
    name: koreanName,
    'name:ko': koreanName,
    'name:en': parts.map((part) => part.en).join(' '),
    // Without a source, the importer replaces the English form of a Hangul name.
    'source:name:en': 'sample',
    'name:ja': parts.map((part) => part.ja).join(''),
  };
}

/** From west to east, the order of the ridge trail. Erosion decides each summit's exact position. */
export const PEAKS = [
  {
    eastM: -3200,
    northM: -600,
    uplift: 0.9,
    names: createNames('샘플서봉', 'Sample West Peak', 'サンプル西峰'),
  },
  {
    eastM: -1500,
    northM: 1900,
    uplift: 0.7,
    names: createNames('샘플북봉', 'Sample North Peak', 'サンプル北峰'),
  },
  {
    eastM: 0,
    northM: 100,
    uplift: 1.5,
    names: createNames('샘플산', 'Sample Mountain', 'サンプル山'),
  },
  {
    eastM: 1400,
    northM: -1900,
    uplift: 0.7,
    names: createNames('샘플남봉', 'Sample South Peak', 'サンプル南峰'),
  },
  {
    eastM: 3000,
    northM: 900,
    uplift: 1,
    names: createNames('샘플동봉', 'Sample East Peak', 'サンプル東峰'),
  },
];

/** Clockwise, the order of the coast road. A path leads from each village to its `peakIndexes`. */
export const VILLAGES = [
  {
    bearingDeg: 15,
    peakIndexes: [2, 1, 4],
    names: createNames('샘플북촌', 'Sample North Village', 'サンプル北村'),
  },
  {
    bearingDeg: 110,
    peakIndexes: [4, 3],
    names: createNames('샘플해변', 'Sample Beach', 'サンプル浜'),
  },
  {
    bearingDeg: 195,
    peakIndexes: [2, 3, 0],
    names: createNames('샘플항', 'Sample Harbor', 'サンプル港'),
  },
  {
    bearingDeg: 290,
    peakIndexes: [2, 0, 1],
    names: createNames('샘플서촌', 'Sample West Village', 'サンプル西村'),
  },
];
