const SPACE = '[ \\t\\r\\n]*';
const TEXT = '[\\w \\t\\r\\n:.+-]*';
const NAME = '[A-Za-z][\\w:]*';

/** An element without attributes, whose name is captured as group `groupNumber`. */
function buildElementPattern(groupNumber: number, childPattern?: string): string {
  const children = childPattern === undefined ? '' : `(?:${childPattern})*`;
  return `<(${NAME})>${TEXT}${children}</\\${groupNumber}>${SPACE}`;
}

const ELEVATION = `(?:<ele>(${TEXT})</ele>${SPACE})?`;
const TIME = `(?:<time>(${TEXT})</time>${SPACE})?`;
const NESTED_ELEMENT = buildElementPattern(5, buildElementPattern(6, buildElementPattern(7)));
const OTHER_ELEMENTS = `(?:(?!<[\\w:]*(?:ele|time)>)${NESTED_ELEMENT})*`;

/**
 * Matches a well-formed track point as most apps write it, and captures its lat, lon, ele and
 * time. The engine matches in native code, several times faster than interpreted XML parsing.
 */
export const PLAIN_POINT_PATTERN = new RegExp(
  `${SPACE}<trkpt lat="([\\d.-]+)" lon="([\\d.-]+)" ?` +
    `(?:/>|>${SPACE}${ELEVATION}${TIME}${OTHER_ELEMENTS}</trkpt>)`,
  'y',
);
