import { getLocalizedName, type Language, type NamedEntity } from '@hiking/domain/locale';

export type Translations = Record<Language, string>;

const DIRECTIONS: Translations[] = [
  { en: 'north', ko: '북쪽', ja: '北' },
  { en: 'northeast', ko: '북동쪽', ja: '北東' },
  { en: 'east', ko: '동쪽', ja: '東' },
  { en: 'southeast', ko: '남동쪽', ja: '南東' },
  { en: 'south', ko: '남쪽', ja: '南' },
  { en: 'southwest', ko: '남서쪽', ja: '南西' },
  { en: 'west', ko: '서쪽', ja: '西' },
  { en: 'northwest', ko: '북서쪽', ja: '北西' },
];

export function toTranslations(entity: NamedEntity): Translations {
  return {
    en: getLocalizedName(entity, 'en'),
    ko: getLocalizedName(entity, 'ko'),
    ja: getLocalizedName(entity, 'ja'),
  };
}

/** Returns the nearest of the eight compass directions. */
export function getDirection(bearingDeg: number): Translations {
  return DIRECTIONS[Math.round((bearingDeg / 360) * DIRECTIONS.length) % DIRECTIONS.length]!;
}

/** "Nogosan south" */
export function formatSideLabel(mountain: Translations, direction: Translations): Translations {
  return {
    en: `${mountain.en} ${direction.en}`,
    ko: `${mountain.ko} ${direction.ko}`,
    ja: `${mountain.ja}${direction.ja}側`,
  };
}

export function formatCrossingName(
  mountain: Translations,
  startDirection: Translations,
  endDirection: Translations,
): Translations {
  return {
    en: `${mountain.en} ${startDirection.en} to ${endDirection.en}`,
    ko: `${mountain.ko} ${startDirection.ko}~${endDirection.ko} 코스`,
    ja: `${mountain.ja}${startDirection.ja}〜${endDirection.ja}コース`,
  };
}

export function formatRouteName({ en, ko, ja }: Translations): Translations {
  return { en: `${en} route`, ko: `${ko} 코스`, ja: `${ja}コース` };
}

/** "Gitdaebong–Nogosan" */
export function formatPeakPairLabel(first: Translations, second: Translations): Translations {
  return {
    en: `${first.en}–${second.en}`,
    ko: `${first.ko}·${second.ko}`,
    ja: `${first.ja}・${second.ja}`,
  };
}

export function formatDestinationName({ en, ko, ja }: Translations): Translations {
  return { en: `To ${en}`, ko: `${ko} 방면 코스`, ja: `${ja}方面コース` };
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
