// A well-formed subset of XML. Regular expressions read it in native code, many times faster than
// an XML parser that Hermes has to interpret. Anything outside the subset is left to that parser.

/** The characters that XML 1.0 or 1.1 restricts. Decoded text has no unpaired surrogate. */
const RESTRICTED = '\\0-\\x08\\v\\f\\x0e-\\x1f\\x7f-\\x9f\\ufffe\\uffff';

export const SPACE = '[ \\t\\r\\n]';
export const NAME = '[A-Za-z_][\\w:.-]*';
/** Characters that are valid in text and in CDATA, and start no markup. */
export const CHARACTERS = `[^<&\\]${RESTRICTED}]*`;

const TEXT = `${CHARACTERS}(?:&(?:amp|apos|gt|lt|quot);${CHARACTERS})*`;
const EQUALS = `${SPACE}*=${SPACE}*`;
const QUOTED_VALUE = `(?:"[^"<&${RESTRICTED}]*"|'[^'<&${RESTRICTED}]*')`;
const START_TAG = `<(${NAME})((?:${SPACE}+${NAME}${EQUALS}${QUOTED_VALUE})*)${SPACE}*(/)?>`;
const END_TAG = `</(${NAME})${SPACE}*>`;
const CDATA = `<!\\[CDATA\\[([^\\]${RESTRICTED}]*)\\]\\]>`;
const COMMENT = `<!--(?:-?[^${RESTRICTED}-])*-->`;

const TOKEN_PATTERN = new RegExp(`(${TEXT})(?:${END_TAG}|${START_TAG}|${CDATA}|${COMMENT})`, 'y');
const TOKEN_GROUPS = { text: 1, endName: 2, startName: 3, attributes: 4, slash: 5, cdata: 6 };
const ATTRIBUTE_PATTERN = new RegExp(`(${NAME})${EQUALS}(${QUOTED_VALUE})`, 'g');

const CHARACTER_BY_ENTITY: Record<string, string> = {
  '&amp;': '&',
  '&apos;': "'",
  '&gt;': '>',
  '&lt;': '<',
  '&quot;': '"',
};

/** Exceeds the token count of a point. It bounds the work discarded for a track or a segment. */
const MAX_TOKEN_COUNT = 200;

export interface XmlTag {
  name: string;
  attributes: Record<string, string>;
}

/** Text and the markup that follows it. An empty-element tag is both `startTag` and `endTag`. */
interface XmlToken {
  text: string;
  startTag: XmlTag | undefined;
  endTag: XmlTag | undefined;
}

function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&\w+;/g, (entity) => CHARACTER_BY_ENTITY[entity]!);
}

/** Returns null when an attribute is repeated. */
function parseStartTag(name: string, attributesText: string): XmlTag | null {
  const attributes: XmlTag['attributes'] = {};
  ATTRIBUTE_PATTERN.lastIndex = 0;
  while (ATTRIBUTE_PATTERN.lastIndex < attributesText.length) {
    const match = ATTRIBUTE_PATTERN.exec(attributesText)!;
    const attributeName = match[1]!;
    if (attributeName in attributes) return null;
    attributes[attributeName] = match[2]!.slice(1, -1);
  }
  return { name, attributes };
}

/**
 * Reads the whole element, or the comment, that follows `startOffset`. Returns null when it is
 * malformed, outside the subset, or continues after the end of `xml`.
 */
export function readPlainElement(
  xml: string,
  startOffset: number,
): { tokens: XmlToken[]; endOffset: number } | null {
  const tokens: XmlToken[] = [];
  const openTags: XmlTag[] = [];
  TOKEN_PATTERN.lastIndex = startOffset;
  do {
    const match = TOKEN_PATTERN.exec(xml);
    if (match === null || tokens.length === MAX_TOKEN_COUNT) return null;

    const startName = match[TOKEN_GROUPS.startName];
    const startTag = startName
      ? parseStartTag(startName, match[TOKEN_GROUPS.attributes]!)
      : undefined;
    if (startTag === null) return null;
    if (startTag) openTags.push(startTag);

    const endName = match[TOKEN_GROUPS.slash] ? startName : match[TOKEN_GROUPS.endName];
    const endTag = endName ? openTags.pop() : undefined;
    if (endTag?.name !== endName) return null;

    const text = decodeEntities(match[TOKEN_GROUPS.text]!) + (match[TOKEN_GROUPS.cdata] ?? '');
    tokens.push({ text, startTag, endTag });
  } while (openTags.length > 0);
  return { tokens, endOffset: TOKEN_PATTERN.lastIndex };
}
