import type { TrailSource } from '@hiking/domain/catalog';
import type { NamedEntity } from '@hiking/domain/locale';
import {
  computeLineLengthM,
  findLongestLine,
  joinLines,
  sumLineLengthsM,
  type Line,
} from '../geometry/lines';

const JOIN_TOLERANCE_M = 50;
const MIN_MAIN_LINE_FRACTION = 0.75;

export const MIN_COURSE_LENGTH_M = 800;

interface TrailIdentity {
  id: string;
  source: TrailSource;
  /** The published name, or null when the name must be derived from landmarks. */
  title: NamedEntity | null;
  forestTrailId: string | null;
}

/** A published route that is not yet assigned to a mountain. */
export interface Course extends TrailIdentity {
  /** Text that may contain the name of the course's mountain. */
  mountainHint: string;
  /** Continuous lines, of which one becomes the trail. The gaps between them are never bridged. */
  parts: Line[];
}

/** A trail before it has elevations, figures and a name. */
export interface TrailDraft extends TrailIdentity {
  mountainId: string;
  line: Line;
}

/** Joins `sections` and returns the longest line, or null when it omits too much of the route. */
export function joinMainLine(sections: Line[]): Line | null {
  const line = findLongestLine(joinLines(joinLines(sections, 0), JOIN_TOLERANCE_M));
  if (line === undefined) return null;
  return computeLineLengthM(line) >= sumLineLengthsM(sections) * MIN_MAIN_LINE_FRACTION
    ? line
    : null;
}
