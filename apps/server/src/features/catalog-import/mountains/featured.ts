import { MAX_FAME, type MountainTag } from '@hiking/domain/catalog';
import type { NamedEntity } from '@hiking/domain/locale';
import { createLocalEntity } from '../names/localize-name';
import { KOREA_SUMMIT_NAME_BY_ID, KOREA_TOP100_ROWS } from './featured-korea';
import type { FeaturedRow, NameRow } from './featured-row';
import { WORLD_ROWS_BY_COUNTRY_CODE, WORLD_SUMMIT_NAME_BY_ID } from './featured-world';
import type { Peak } from './peak';

const MIN_FEATURED_FAME = 80;

function toNamedEntity([ko, en, ja]: NameRow, countryCode: string): NamedEntity {
  return createLocalEntity({ ko, en, ja }, countryCode);
}

function toPeak(row: FeaturedRow, countryCode: string, listTags: MountainTag[]): Peak {
  const [id, ko, en, ja, lat, lon, elevM, ...seasonTags] = row;
  const summitNameRow = KOREA_SUMMIT_NAME_BY_ID[id] ?? WORLD_SUMMIT_NAME_BY_ID[id];
  return {
    id,
    source: 'featured',
    ...toNamedEntity([ko, en, ja], countryCode),
    summitName: summitNameRow ? toNamedEntity(summitNameRow, countryCode) : null,
    // Other sources omit the region from a qualified name such as 광양 백운산.
    aliases: countryCode === 'KR' ? ko.split(' ').slice(1) : [],
    countryCode,
    lat,
    lon,
    elevM,
    tags: [...listTags, ...seasonTags],
  };
}

/** Assigns fame from `maxFame` down to MIN_FEATURED_FAME, in table order. */
function assignFame(peaks: Peak[], maxFame: number): Peak[] {
  const fameStep = (maxFame - MIN_FEATURED_FAME) / peaks.length;
  return peaks.map((peak, rank) => ({ ...peak, fame: Math.floor(maxFame - rank * fameStep) }));
}

export function listFeaturedPeaks(): Peak[] {
  const koreanPeaks = KOREA_TOP100_ROWS.map((row) => toPeak(row, 'KR', ['featured', 'top100']));
  const worldPeaks = Object.entries(WORLD_ROWS_BY_COUNTRY_CODE).flatMap(([countryCode, rows]) =>
    rows.map((row) => toPeak(row, countryCode, ['featured'])),
  );
  return [...assignFame(koreanPeaks, MAX_FAME), ...assignFame(worldPeaks, MAX_FAME - 1)];
}
