const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** The spaces of "61.0 km", "↑ 764 m" or "2 h 10 min". It starts at a last digit, to stay linear. */
const SPACED_QUANTITY_PATTERN =
  /[↑↓] (?=\d)|\d (?:h \d+ min|km|mi|ft|mm|min|mph|[mhsd]|in|[KMG]B|[AP]M)\b/g;

/** Korean and Japanese attach a unit or a counter to its number: "2시간 10분", "9月14日" or "24座". */
const ATTACHED_QUANTITY_PATTERN =
  /\d(?:(?:시간|時間)(?: ?\d+[분分])?|(?:[년年] ?\d+)?[월月] ?\d+[일日]|か?[가-힣一-龯]|つ)/g;

function joinCharacters(text: string): string {
  return text.replace(/\d+|./g, (token, index: number) =>
    index === 0 ? token : WORD_JOINER + token,
  );
}

function replaceSpaces(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/**
 * Removes the line break opportunities between each number in `text` and its unit. Apply it only to
 * text that is drawn: the inserted characters are outside the 7-bit SMS alphabet, for example.
 */
export function preventUnitBreaks(text: string): string {
  return text
    .replace(SPACED_QUANTITY_PATTERN, replaceSpaces)
    .replace(ATTACHED_QUANTITY_PATTERN, (quantity) => joinCharacters(replaceSpaces(quantity)));
}
