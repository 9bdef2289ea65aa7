import { SaxesParser } from 'saxes';
import type { TrackPoint } from '../track';
import { GpxError } from './gpx-error';
import { readPlainElement, type XmlTag } from './plain-element';
import { PLAIN_POINT_PATTERN } from './plain-point-pattern';
import { parseDecimal, parseTime } from './values';

const MAX_ELEMENT_DEPTH = 64;
/** Covers the route details of Garmin and OsmAnd. A failed bypass reads text again at each depth. */
const MAX_BYPASS_DEPTH = 5;

const SEGMENT_PATH = '/gpx/trk/trkseg';
const POINT_PATH = `${SEGMENT_PATH}/trkpt`;
const ELEVATION_PATH = `${POINT_PATH}/ele`;
const TIME_PATH = `${POINT_PATH}/time`;

/** The end of a tag after which a point can start: `trkseg`, `trkpt`, `rtept`, `wpt` or an empty one. */
const POINT_BOUNDARY_PATTERN = /(?:trkseg|pt|\/)\s*>/g;

export interface GpxContent {
  /** The name of the first named track. */
  trackName: string;
  documentName: string;
  points: TrackPoint[];
  routePointCount: number;
  waypointCount: number;
}

/**
 * Reads GPX 1.0 and 1.1 text in chunks. Whole elements that a regular expression proves well-formed
 * bypass saxes, which parses the remaining text and reports every syntax error.
 */
export class GpxReader {
  private readonly content: GpxContent = {
    trackName: '',
    documentName: '',
    points: [],
    routePointCount: 0,
    waypointCount: 0,
  };
  // Namespaces are not resolved, because some apps use prefixes that they never declare.
  private readonly parser = new SaxesParser({ xmlns: false, position: false });
  /** The path of each open element, such as `/gpx/trk`, without namespace prefixes. */
  private readonly openPaths: string[] = [];
  private pointTexts: { ele?: string; time?: string } = {};
  private elementText = '';
  private segmentIndex = 0;
  private hasRootElement = false;
  private parsedLength = 0;
  private lastTagEndOffset = -1;

  constructor() {
    this.parser.on('opentag', (tag) => {
      this.lastTagEndOffset = this.parser.position;
      this.openElement(tag);
    });
    this.parser.on('closetag', (tag) => {
      this.lastTagEndOffset = this.parser.position;
      this.closeElement(tag);
    });
    this.parser.on('text', (text) => (this.elementText += text));
    this.parser.on('cdata', (text) => (this.elementText += text));
    this.parser.on('error', ({ message }) => {
      throw new GpxError(
        this.hasRootElement ? 'malformed' : 'notGpx',
        `File is not well-formed XML: ${message}`,
      );
    });
  }

  readChunk(chunk: string): void {
    // XML forbids blank lines before the declaration, but some exporters write them.
    const text = this.parsedLength === 0 ? chunk.trimStart() : chunk;
    let offset = 0;
    while (offset < text.length) {
      if (this.canBypassParser()) offset = this.readPlainElements(text, offset);
      offset = this.parseToPointBoundary(text, offset);
    }
  }

  finishReading(): GpxContent {
    this.parser.close();
    return this.content;
  }

  /** False outside the root, and inside a comment, a CDATA section or a partly read tag. */
  private canBypassParser(): boolean {
    const depth = this.openPaths.length;
    return this.lastTagEndOffset === this.parsedLength && depth > 0 && depth <= MAX_BYPASS_DEPTH;
  }

  private getOpenPath(): string {
    return this.openPaths[this.openPaths.length - 1] ?? '';
  }

  /** Returns the offset of the first text that needs saxes. */
  private readPlainElements(text: string, startOffset: number): number {
    const isInSegment = this.getOpenPath() === SEGMENT_PATH;
    let offset = startOffset;
    while (true) {
      if (isInSegment) offset = this.readPlainPoints(text, offset);
      const element = readPlainElement(text, offset);
      if (element === null) return offset;
      for (const token of element.tokens) {
        this.elementText += token.text;
        if (token.startTag) this.openElement(token.startTag);
        if (token.endTag) this.closeElement(token.endTag);
      }
      offset = element.endOffset;
    }
  }

  private readPlainPoints(text: string, startOffset: number): number {
    let offset = startOffset;
    PLAIN_POINT_PATTERN.lastIndex = startOffset;
    for (
      let match = PLAIN_POINT_PATTERN.exec(text);
      match !== null;
      match = PLAIN_POINT_PATTERN.exec(text)
    ) {
      this.addPoint(match[1], match[2], match[3], match[4]);
      offset = PLAIN_POINT_PATTERN.lastIndex;
    }
    return offset;
  }

  private parseToPointBoundary(text: string, startOffset: number): number {
    POINT_BOUNDARY_PATTERN.lastIndex = startOffset;
    const endOffset = POINT_BOUNDARY_PATTERN.test(text)
      ? POINT_BOUNDARY_PATTERN.lastIndex
      : text.length;
    this.parser.write(text.slice(startOffset, endOffset));
    this.parsedLength += endOffset - startOffset;
    return endOffset;
  }

  private openElement({ name }: XmlTag): void {
    const path = `${this.getOpenPath()}/${name.slice(name.indexOf(':') + 1)}`;
    if (!this.hasRootElement && path !== '/gpx') {
      throw new GpxError('notGpx', `Root element is <${name}>, expected <gpx>`);
    }
    if (this.openPaths.push(path) > MAX_ELEMENT_DEPTH) {
      throw new GpxError(
        'malformed',
        `Element depth exceeds MAX_ELEMENT_DEPTH (${MAX_ELEMENT_DEPTH})`,
      );
    }
    this.hasRootElement = true;
    this.elementText = '';
  }

  private closeElement({ attributes }: XmlTag): void {
    const { content, elementText, pointTexts } = this;
    switch (this.openPaths.pop()) {
      case ELEVATION_PATH:
        pointTexts.ele = elementText;
        break;
      case TIME_PATH:
        pointTexts.time = elementText;
        break;
      case POINT_PATH:
        this.addPoint(attributes.lat, attributes.lon, pointTexts.ele, pointTexts.time);
        this.pointTexts = {};
        break;
      case SEGMENT_PATH:
        this.segmentIndex = (content.points.at(-1)?.segmentIndex ?? -1) + 1;
        break;
      case '/gpx/trk/name':
        content.trackName ||= elementText.trim();
        break;
      case '/gpx/name':
      case '/gpx/metadata/name':
        content.documentName = elementText.trim();
        break;
      case '/gpx/rte/rtept':
        content.routePointCount += 1;
        break;
      case '/gpx/wpt':
        content.waypointCount += 1;
        break;
    }
  }

  /** Skips a point without valid coordinates. */
  private addPoint(
    latText?: string,
    lonText?: string,
    elevationText?: string,
    timeText?: string,
  ): void {
    const lat = parseDecimal(latText);
    const lon = parseDecimal(lonText);
    if (lat === null || lon === null || lat < -90 || lat > 90 || lon < -180 || lon > 180) return;
    this.content.points.push({
      t: parseTime(timeText),
      lat,
      lon,
      altM: parseDecimal(elevationText),
      accM: null,
      segmentIndex: this.segmentIndex,
    });
  }
}
