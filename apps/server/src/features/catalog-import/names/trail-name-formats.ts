import { getLocalizedName, type Language, type NamedEntity } from '@hiking/domain/locale';

export type Translations = Record<Language, string>;

const DIRECTIONS: Translations[] = [
  { en: 'North', ko: '북쪽', ja: '北' },
  { en: 'Northeast', ko: '북동쪽', ja: '北東' },
  { en: 'East', ko: '동쪽', ja: '東' },
  { en: 'Southeast', ko: '남동쪽', ja: '南東' },
  { en: 'South', ko: '남쪽', ja: '南' },
  { en: 'Southwest', ko: '남서쪽', ja: '南西' },
  { en: 'West', ko: '서쪽', ja: '西' },
  { en: 'Northwest', ko: '북서쪽', ja: '北西' },
];

export function toTranslations(entity: NamedEntity): Translations {
  return {
    en: getLocalizedName(entity, 'en'),
    ko: getLocalizedName(entity, 'ko'),
    ja: getLocalizedName(entity, 'ja'),
  };
}

export function formatSideName(bearingDeg: number, isLoop: boolean): Translations {
  const sectorIndex = Math.round((bearingDeg / 360) * DIRECTIONS.length) % DIRECTIONS.length;
  const { en, ko, ja } = DIRECTIONS[sectorIndex]!;
  if (isLoop) return formatLoopName({ en, ko, ja: `${ja}側` });
  return { en: `${en} route`, ko: `${ko} 코스`, ja: `${ja}側コース` };
}

export function formatAscentName({ en, ko, ja }: Translations): Translations {
  return { en: `From ${en}`, ko: `${ko} 코스`, ja: `${ja}コース` };
}

export function formatLoopName({ en, ko, ja }: Translations): Translations {
  return { en: `${en} loop`, ko: `${ko} 원점회귀`, ja: `${ja}周回コース` };
}

export function formatTraverseName(start: Translations, end: Translations): Translations {
  return {
    en: `${start.en} to ${end.en}`,
    ko: `${start.ko}~${end.ko}`,
    ja: `${start.ja}〜${end.ja}`,
  };
}

export function formatViaName(name: Translations, via: Translations): Translations {
  return {
    en: `${name.en} via ${via.en}`,
    ko: `${name.ko} (${via.ko} 경유)`,
    ja: `${name.ja}（${via.ja}経由）`,
  };
}

export function formatSectionName(name: Translations, mountain: Translations): Translations {
  return {
    en: `${name.en} near ${mountain.en}`,
    ko: `${name.ko} ${mountain.ko} 부근`,
    ja: `${name.ja} ${mountain.ja}付近`,
  };
}

export function formatNumberedName({ en, ko, ja }: Translations, ordinal: number): Translations {
  return { en: `${en} ${ordinal}`, ko: `${ko} ${ordinal}`, ja: `${ja} ${ordinal}` };
}
