import type { Region, RegionTable } from '@hiking/domain/catalog';
import { LANGUAGES } from '@hiking/domain/locale';
import type { NameRow } from './featured-row';

/** Everyday names that CLDR lacks. */
const ALIASES_BY_COUNTRY_CODE: Record<string, string[]> = { KR: ['Korea', '한국'], US: ['USA'] };

/** Model-labelled. A mountain on a border has the province from which most hikers climb it. */
const KOREAN_PROVINCES: [name: NameRow, mountainIds: string][] = [
  [['서울', 'Seoul', 'ソウル'], 'bukhansan dobongsan gwanaksan'],
  [['부산', 'Busan', '釜山'], 'geumjeongsan'],
  [['대구', 'Daegu', '大邱'], 'biseulsan palgongsan'],
  [['인천', 'Incheon', '仁川'], 'manisan'],
  [['광주', 'Gwangju', '光州'], 'mudeungsan'],
  [['울산', 'Ulsan', '蔚山'], 'gajisan sinbulsan'],
  [['제주', 'Jeju', '済州'], 'hallasan'],
  [
    ['경기', 'Gyeonggi', '京畿道'],
    `baegunsan-pocheon cheonmasan chungnyeongsan gamaksan hwaaksan myeongjisan myeongseongsan
    soyosan unaksan yongmunsan yumyeongsan`,
  ],
  [
    ['강원', 'Gangwon', '江原道'],
    `baegunsan-jeongseon baekdeoksan bangtaesan chiaksan daeamsan deokhangsan dutasan garisan
    gariwangsan gongjaksan gyebangsan jeombongsan obongsan odaesan palbongsan samaksan seoraksan
    taebaeksan taehwasan yonghwasan`,
  ],
  [
    ['충북', 'North Chungcheong', '忠清北道'],
    'cheontaesan doraksan geumsusan gubyeongsan minjujisan sobaeksan songnisan woraksan',
  ],
  [['충남', 'South Chungcheong', '忠清南道'], 'chilgapsan deoksungsan gyeryongsan seodaesan'],
  [
    ['전북', 'North Jeolla', '全羅北道'],
    `byeonsan daedunsan deogyusan gangcheonsan jangansan jeoksangsan maisan moaksan naejangsan
    seonunsan unjangsan`,
  ],
  [
    ['전남', 'South Jeolla', '全羅南道'],
    `baegamsan baegunsan-gwangyang bangjangsan cheongwansan chuwolsan duryunsan gitdaebong-hongdo
    jogyesan paryeongsan wolchulsan`,
  ],
  [
    ['경북', 'North Gyeongsang', '慶尚北道'],
    `cheongnyangsan daeyasan eungbongsan geumosan huiyangsan hwangaksan hwangjangsan juheulsan
    juwangsan naeyeonsan namsan-gyeongju seonginbong unmunsan`,
  ],
  [
    ['경남', 'South Gyeongsang', '慶尚南道'],
    `cheonseongsan gayasan geumsan hwangmaesan hwangseoksan hwawangsan jaeyaksan jirisan
    jirisan-saryangdo mireuksan muhaksan yeonhwasan`,
  ],
];

// The server names the countries because Hermes has no Intl.DisplayNames.
function createCountry(countryCode: string): Region {
  const listNames = (style: 'long' | 'short') =>
    LANGUAGES.map((language) => {
      const name = new Intl.DisplayNames(language, { type: 'region', style }).of(countryCode)!;
      return [language, name] as const;
    });
  const shortNames = listNames('short').map(([, name]) => name);
  return {
    name: countryCode,
    names: Object.fromEntries(listNames('long')),
    aliases: [...shortNames, ...(ALIASES_BY_COUNTRY_CODE[countryCode] ?? [])],
  };
}

export function createRegionTable(countryCodes: readonly string[]): RegionTable {
  const provinceEntries = KOREAN_PROVINCES.flatMap(([[ko, en, ja], mountainIds]) =>
    mountainIds.split(/\s+/).map((id) => [id, { name: ko, names: { ko, en, ja }, aliases: [] }]),
  );
  return {
    countryByCode: Object.fromEntries(countryCodes.map((code) => [code, createCountry(code)])),
    provinceByMountainId: Object.fromEntries(provinceEntries) as Record<string, Region>,
  };
}
