import { CHARACTERS, NAME, SPACE } from './plain-element';

const NUMBER = '[\\d.-]+';
const VALUE = '[\\w :.+-]*';
const TEXT = `${CHARACTERS}(?:<!\\[CDATA\\[${CHARACTERS}\\]\\]>)?`;

/** An element without attributes, whose name is captured as group `groupNumber`. */
function buildElementPattern(groupNumber: number, childPattern?: string): string {
  const children = childPattern === undefined ? '' : `(?:${childPattern})*`;
  return `<(${NAME})(?: ?/>|>${TEXT}${children}</\\${groupNumber}>)${SPACE}*`;
}

/** `lat` and `lon`, in either order. */
const ATTRIBUTES = `(?=[^>]*? lat="(${NUMBER})")(?=[^>]*? lon="(${NUMBER})")(?: l(?:at|on)="${NUMBER}"){2}`;
const ELEVATION = `(?:<ele>(${VALUE})</ele>${SPACE}*)?`;
const TIME = `(?:<time>(${VALUE})</time>${SPACE}*)?`;
const NESTED_ELEMENT = buildElementPattern(5, buildElementPattern(6, buildElementPattern(7)));
const OTHER_ELEMENTS = `(?:(?!<(?:[\\w.-]*:)?(?:ele|time)[ />])${NESTED_ELEMENT})*`;

/**
 * Matches a well-formed track point as most apps write it, and captures its lat, lon, ele and
 * time. One match is several times faster than `readPlainElement`, which needs one for each tag.
 */
export const PLAIN_POINT_PATTERN = new RegExp(
  `${SPACE}*<trkpt${ATTRIBUTES} ?(?:/>|>${SPACE}*${ELEVATION}${TIME}${OTHER_ELEMENTS}</trkpt>)`,
  'y',
);
