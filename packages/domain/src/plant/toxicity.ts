import type { Language } from '../locale';
import { NOTES_BY_GENUS } from './genera';
import { HAZARDS, type Hazard, type HazardLevel } from './hazard-table';
import type { LocalizedText } from './note';
import { getGenus, type PlantMatch } from './plant';

export type ToxicityLevel = HazardLevel | 'unknown';

export interface ToxicityDescription {
  level: ToxicityLevel;
  title: string;
  message: string;
  /** Names the toxic genera among the runners-up. */
  runnerUpWarning: string | null;
  disclaimer: string;
}

export const PLANT_DISCLAIMER: LocalizedText = {
  en: 'For reference only. Never use this result to decide whether a plant is safe to eat or touch.',
  ko: '참고용 정보예요. 이 결과로 식물을 먹거나 만져도 되는지 절대 판단하지 마세요.',
  ja: '参考情報です。この結果をもとに、植物を食べたり触ったりしてよいかを決して判断しないでください。',
};

const TITLES: Record<ToxicityLevel, LocalizedText> = {
  highlyToxic: { en: 'Highly toxic', ko: '강한 독성', ja: '強い毒性' },
  toxic: { en: 'Toxic', ko: '독성 있음', ja: '有毒' },
  caution: { en: 'Can be harmful', ko: '주의 필요', ja: '注意が必要' },
  unknown: { en: 'Toxicity unknown', ko: '독성 여부 모름', ja: '毒性は不明' },
};

const UNKNOWN_MESSAGE: LocalizedText = {
  en: 'We have no record for this plant. It could still be poisonous.',
  ko: '이 식물에 대한 기록이 없어요. 독이 있을 수도 있어요.',
  ja: 'この植物についての記録がありません。毒をもつ可能性もあります。',
};

const RUNNER_UP_PREFIX: LocalizedText = {
  en: 'It could also be a toxic plant: ',
  ko: '독이 있는 다른 식물일 수도 있어요: ',
  ja: '別の有毒植物の可能性もあります：',
};

const PUNCTUATION = {
  en: { sentenceSeparator: ' ', listSeparator: ', ', period: '.' },
  ko: { sentenceSeparator: ' ', listSeparator: ', ', period: '.' },
  ja: { sentenceSeparator: '', listSeparator: '、', period: '。' },
};

const GENERA_BY_HAZARD = new Map(HAZARDS.map((hazard) => [hazard, hazard.genera.split(/\s+/)]));

/** Returns the most severe hazard first. */
function listHazards(genus: string): Hazard[] {
  return HAZARDS.filter((hazard) => GENERA_BY_HAZARD.get(hazard)!.includes(genus));
}

function describeRunnersUp(genera: string[], language: Language): string | null {
  const toxicNames = genera
    .filter((genus) => listHazards(genus).some(({ level }) => level !== 'caution'))
    .map((genus) => NOTES_BY_GENUS.get(genus)?.names[language] ?? genus);
  if (toxicNames.length === 0) return null;
  const { listSeparator, period } = PUNCTUATION[language];
  return RUNNER_UP_PREFIX[language] + toxicNames.join(listSeparator) + period;
}

/** Joins texts into one paragraph, and adds a period to each that lacks one. */
export function joinSentences(texts: (string | null)[], language: Language): string {
  const { sentenceSeparator, period } = PUNCTUATION[language];
  return texts
    .filter((text) => text !== null)
    .map((text) => (text.endsWith(period) ? text : text + period))
    .join(sentenceSeparator);
}

export function describeToxicity(match: PlantMatch, language: Language): ToxicityDescription {
  const hazards = listHazards(getGenus(match.species));
  const level = hazards[0]?.level ?? 'unknown';
  const hazardTexts = hazards.map(({ text }) => text[language]);
  return {
    level,
    title: TITLES[level][language],
    message: level === 'unknown' ? UNKNOWN_MESSAGE[language] : joinSentences(hazardTexts, language),
    runnerUpWarning: describeRunnersUp(match.runnerUpGenera, language),
    disclaimer: PLANT_DISCLAIMER[language],
  };
}

/** Returns every part of `describeToxicity` as one paragraph. */
export function getToxicityText(match: PlantMatch, language: Language): string {
  const { title, message, runnerUpWarning, disclaimer } = describeToxicity(match, language);
  return joinSentences([title, message, runnerUpWarning, disclaimer], language);
}
