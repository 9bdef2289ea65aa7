import { computeDistanceM, type LatLon } from '@hiking/domain/geo';

/** A line has at least one vertex. */
export type Line = readonly LatLon[];

/** Rounds to 6 decimals, about 0.1 m. */
export function roundCoordinate(coordinateDeg: number): number {
  return Math.round(coordinateDeg * 1e6) / 1e6;
}

export function computeLineLengthM(line: Line): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++) {
    lengthM += computeDistanceM(line[index - 1]!, line[index]!);
  }
  return lengthM;
}

export function sumLineLengthsM(lines: readonly Line[]): number {
  return lines.reduce((totalM, line) => totalM + computeLineLengthM(line), 0);
}

export function findLongestLine(lines: readonly Line[]): Line | undefined {
  const lengthsM = lines.map(computeLineLengthM);
  return lines[lengthsM.indexOf(Math.max(...lengthsM))];
}

/** Inserts vertices so that no segment is longer than `maxSegmentM`. */
export function densifyLine(line: Line, maxSegmentM: number): Line {
  const vertices = line.slice(0, 1);
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const stepCount = Math.ceil(computeDistanceM(from, to) / maxSegmentM);
    for (let step = 1; step <= stepCount; step++) {
      vertices.push({
        lat: from.lat + ((to.lat - from.lat) * step) / stepCount,
        lon: from.lon + ((to.lon - from.lon) * step) / stepCount,
      });
    }
  }
  return vertices;
}

/** Returns the vertices of `line` that are at least `spacingM` apart, and its last vertex. */
export function decimateLine(line: Line, spacingM: number): Line {
  const vertices = line.slice(0, 1);
  for (const vertex of line.slice(1, -1)) {
    if (computeDistanceM(vertices.at(-1)!, vertex) >= spacingM) vertices.push(vertex);
  }
  return [...vertices, ...line.slice(-1)];
}

/** Splits `line` at each segment longer than `maxSegmentM`. */
export function splitLineAtGaps(line: Line, maxSegmentM: number): Line[] {
  const parts: LatLon[][] = [];
  for (const vertex of line) {
    const part = parts.at(-1);
    if (part && computeDistanceM(part.at(-1)!, vertex) <= maxSegmentM) part.push(vertex);
    else parts.push([vertex]);
  }
  return parts;
}

/** Moves every line of `remainingLines` that continues the end of `chain` onto `chain`. */
function extendChain(chain: LatLon[], remainingLines: Line[], toleranceM: number): void {
  const isAtChainEnd = (vertex: LatLon) => computeDistanceM(chain.at(-1)!, vertex) <= toleranceM;
  const findNextIndex = () =>
    remainingLines.findIndex((line) => isAtChainEnd(line[0]!) || isAtChainEnd(line.at(-1)!));

  for (let index = findNextIndex(); index !== -1; index = findNextIndex()) {
    const line = remainingLines.splice(index, 1)[0]!;
    const end = chain.at(-1)!;
    const isForward = computeDistanceM(end, line[0]!) <= computeDistanceM(end, line.at(-1)!);
    for (const vertex of isForward ? line : line.toReversed()) chain.push(vertex);
  }
}

/** Joins lines whose ends are within `toleranceM`, reversing them as needed. */
export function joinLines(lines: readonly Line[], toleranceM: number): Line[] {
  const remainingLines = [...lines];
  const chains: Line[] = [];
  for (let line = remainingLines.shift(); line; line = remainingLines.shift()) {
    const chain = [...line];
    extendChain(chain, remainingLines, toleranceM);
    extendChain(chain.reverse(), remainingLines, toleranceM);
    chains.push(chain.reverse());
  }
  return chains;
}
