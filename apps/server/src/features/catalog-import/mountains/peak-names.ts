import type { LocalizedNames } from '@hiking/domain/locale';
import { containsHangul } from '@hiking/domain/toponym';
import { capitalizeName, localizeName, normalizeName, romanizeKana } from '../names/localize-name';
import type { PeakNames } from './peak';

/** GSI writes `mountain（alternative name）＜summit＞`, with both brackets optional. */
const GSI_NAME_PATTERN = /^([^（＜]*)(?:（([^）]*)）)?(?:＜([^（＞]*))?/;

/** Matches what mappers append to Korean names: "summit", an elevation or an amateur radio id. */
const KOREAN_ANNOTATION_PATTERN = /(?<=..) ?(정상석?|\d+m|HL\/.*)$/;

/** Matches a Wikipedia qualifier or an alternative name: Elk Mountain (Colorado). */
const QUALIFIER_PATTERN = / [([].*[)\]]$/;

/** Matches a qualifier that identifies one summit of a mountain: Chandra Parbat (South). */
const SUMMIT_QUALIFIER_PATTERN = /\((n[oö]r[dt]|s[uü]d|south|east|[oö]st|west|ouest|[\dIV]+\))/i;

/** Also capitalizes the name, which Wikidata does not in French or Catalan: pic de Bastan. */
function parseNonKoreanName(fullName: string, translations: LocalizedNames): PeakNames {
  const shortName = SUMMIT_QUALIFIER_PATTERN.test(fullName)
    ? fullName
    : fullName.replace(QUALIFIER_PATTERN, '');
  return {
    summitName: null,
    aliases: shortName === fullName ? [] : [fullName],
    ...localizeName(capitalizeName(shortName.replaceAll('_', ' ')), translations),
  };
}

/** Separates a name from its qualifier, which in 북한산(백운대) is the name of the summit. */
export function parsePeakName(text: string, translations: LocalizedNames = {}): PeakNames {
  const fullName = normalizeName(text);
  if (!containsHangul(fullName)) return parseNonKoreanName(fullName, translations);

  const [, baseName = fullName, qualifier = ''] = /^(.+?) ?\((.*?)\)/.exec(fullName) ?? [];
  const name = baseName.replace(KOREAN_ANNOTATION_PATTERN, '').replace(/(?<=\d) 봉$/, '봉');
  const isSummitQualifier = name.endsWith('산') && /^[가-힣]+[봉대]$/.test(qualifier);
  return {
    summitName: isSummitQualifier ? localizeName(qualifier) : null,
    aliases: /(산|봉|대|오름)$/.test(qualifier) ? [qualifier] : [],
    ...localizeName(name, translations),
  };
}

function localizeJapaneseName(name: string, romanizedName: string) {
  return localizeName(name, { ja: name, en: romanizedName });
}

/** A massif has one GSI row per summit. Only its main summit takes the massif's name alone. */
export function parseGsiPeakName(text: string, reading: string, isMainSummit: boolean): PeakNames {
  const [, name = '', alternativeName, summit] = GSI_NAME_PATTERN.exec(normalizeName(text))!;
  const [, nameKana = '', alternativeKana, summitKana = ''] = GSI_NAME_PATTERN.exec(reading)!;
  const aliases = [nameKana, summitKana, alternativeName ?? '', alternativeKana ?? ''].filter(
    Boolean,
  );

  if (summit && !isMainSummit) {
    const romanizedName = `${romanizeKana(nameKana)} ${romanizeKana(summitKana)}`;
    return {
      ...localizeJapaneseName(`${name} ${summit}`, romanizedName),
      summitName: null,
      aliases: [summit, ...aliases],
    };
  }
  return {
    ...localizeJapaneseName(name, romanizeKana(nameKana)),
    summitName: summit ? localizeJapaneseName(summit, romanizeKana(summitKana)) : null,
    aliases,
  };
}
