import { romanize } from 'es-hangul';
import { LRUCache } from 'lru-cache';

/** Generic terms that English signs translate. A longer term precedes any term that it contains. */
const ENGLISH_BY_TERM: Record<string, string> = {
  탐방지원센터: 'Visitor Center',
  탐방센터: 'Visitor Center',
  탐방안내소: 'Visitor Center',
  공원지킴터: 'Ranger Post',
  지킴터: 'Ranger Post',
  자연휴양림: 'Recreation Forest',
  휴양림: 'Recreation Forest',
  국립공원: 'National Park',
  도립공원: 'Provincial Park',
  소공원: 'Sogongwon',
  근린공원: 'Park',
  생태공원: 'Eco Park',
  공원: 'Park',
  공영주차장: 'Public Parking',
  유료주차장: 'Paid Parking',
  주차장: 'Parking',
  버스정류장: 'Bus Stop',
  버스정류소: 'Bus Stop',
  정류장: 'Bus Stop',
  정류소: 'Bus Stop',
  종점: 'Terminus',
  차고지: 'Depot',
  터널: 'Tunnel',
  터미널: 'Terminal',
  케이블카: 'Cable Car',
  관리사무소: 'Office',
  사무소: 'Office',
  분소: 'Ranger Station',
  매표소: 'Ticket Office',
  주민센터: 'Community Center',
  치안센터: 'Police Post',
  환승센터: 'Transfer Center',
  센터: 'Center',
  교회: 'Church',
  광장: 'Square',
  유원지: 'Resort',
  마을회관: 'Village Hall',
  마을: 'Village',
  초등학교: 'Elementary School',
  초교: 'Elementary School',
  중학교: 'Middle School',
  고등학교: 'High School',
  대학교: 'University',
  아파트: 'Apartments',
  아카데미: 'Academy',
  수목원: 'Arboretum',
  휴게소: 'Rest Area',
  야영장: 'Campground',
  오토캠핑장: 'Campground',
  캠핑장: 'Campground',
  캠프장: 'Campground',
  대피소: 'Shelter',
  산장: 'Lodge',
  쉼터: 'Rest Area',
  팔각정: 'Pavilion',
  전망바위: 'Viewpoint',
  전망데크: 'Viewing Deck',
  조망터: 'Viewpoint',
  전망대: 'Viewpoint',
  조망점: 'Viewpoint',
  약수터: 'Spring',
  약수암: 'Yaksuam',
  약수사: 'Yaksusa',
  약수: 'Spring',
  샘터: 'Spring',
  저수지: 'Reservoir',
  폭포: 'Falls',
  계곡: 'Valley',
  능선: 'Ridge',
  삼거리: 'Junction',
  사거리: 'Junction',
  교차로: 'Junction',
  갈림길: 'Junction',
  둘레길: 'Dulle-gil',
  자연관찰로: 'Nature Trail',
  등산로: 'Trail',
  탐방로: 'Trail',
  들머리: 'Trailhead',
  입구: 'Entrance',
  종주: 'Traverse',
  코스: 'Course',
  구간: 'Section',
};

const TERM_PATTERN = new RegExp(Object.keys(ENGLISH_BY_TERM).join('|'), 'g');

/** Precedes a syllable that starts with ㅎ, a y-vowel or 이. */
const SOUND_CHANGE_BOUNDARY_PATTERN = /(?=[하-힣야-얳여-옣요-욯유-윻이-잏])/;
const ONSET_BY_CODA: Record<string, string> = { k: 'g', p: 'b', l: 'r' };

/** `romanize` is slow, and toponyms repeat. */
const romanizationCache = new LRUCache<string, string>({
  max: 50_000,
  memoMethod: (text) => romanize(text),
});

export function containsHangul(text: string): boolean {
  return /[가-힣]/.test(text);
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/**
 * es-hangul transcribes pronunciation (Bukansan, Deongnyusan). Proper nouns keep ㅎ and insert no
 * ㄴ (Bukhansan, Deogyusan), so the word is romanized in parts split at those syllables.
 */
function romanizeWord(word: string): string {
  const parts = word
    .split(SOUND_CHANGE_BOUNDARY_PATTERN)
    .map((part) => romanizationCache.memo(part));
  const linkedParts = parts.map((part, partIndex) =>
    /^[yi]/.test(parts[partIndex + 1] ?? '')
      ? part.replace(/[kpl]$/, (coda) => ONSET_BY_CODA[coda]!)
      : part,
  );
  return capitalizeWord(linkedParts.join(''));
}

/** English puts the number after the noun: 608봉 is Peak 608. */
function reorderNumbers(name: string): string {
  return name
    .replace(/제?(\d+) ?(?:봉|고지)/g, ' Peak $1')
    .replace(/제?(\d+) ?(코스|구간|주차장|야영장)/g, ' $2 $1 ');
}

function translateTerms(name: string): string {
  return name
    .replace(/버스 정류/g, '버스정류')
    .replace(/(?<=[가-힣]{2})[과와] /g, ' and ')
    .replace(/(?<=[가-힣]{2})역(?![가-힣])/g, ' Station')
    .replace(TERM_PATTERN, (term) => ` ${ENGLISH_BY_TERM[term]} `);
}

/** Hyphenates the districts 동 and 리, but not the end of a word such as 거리 or 다리. */
function hyphenateDistricts(name: string): string {
  return name
    .replace(/(?<=[가-힣]{2}\d?)동(?![가-힣])/g, '-dong')
    .replace(/(?<=[가-힣]{2}\d?)(?<![거다머자우])리(?![가-힣])/g, '-ri');
}

/** Inserts a space after a mountain name, between two scripts and before a parenthesis. */
function separateWords(name: string): string {
  return name
    .replace(/(?<=[가-힣]{2}산)(?=[가-힣]{2})/g, ' ')
    .replace(/(?<=[가-힣])(?=\w)|(?<=\w)(?=[가-힣])|(?=\()/g, ' ');
}

function normalizePunctuation(name: string): string {
  return name
    .replace(/~/g, ' – ')
    .replace(/·/g, ' / ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=[),.])/g, '')
    .trim();
}

/** Returns the English form of a Korean toponym: Revised Romanization with translated generics. */
export function translateKoreanName(name: string): string {
  const translatedName = translateTerms(reorderNumbers(name));
  const words = separateWords(hyphenateDistricts(translatedName));
  return normalizePunctuation(words.replace(/[가-힣]+/g, romanizeWord));
}
