import { createSeededRandom } from '@hiking/terrain/math';

export const RIDGE_WIDTH = 400;
export const RIDGE_HEIGHT = 260;

const VERTEX_COUNT = 33;
const VERTEX_SPACING = RIDGE_WIDTH / (VERTEX_COUNT - 1);

const TIMES_OF_DAY = ['dawn', 'noon', 'dusk'] as const;

type Vertex = [x: number, y: number];

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 16777619),
    2166136261,
  );
}

function toPolygonPath(vertices: Vertex[]): string {
  return `M${vertices.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

function toSilhouettePath(skyline: Vertex[]): string {
  return toPolygonPath([...skyline, [RIDGE_WIDTH, RIDGE_HEIGHT], [0, RIDGE_HEIGHT]]);
}

function buildSkyline(getY: (x: number) => number): Vertex[] {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => [
    index * VERTEX_SPACING,
    getY(index * VERTEX_SPACING),
  ]);
}

/** Returns the SVG paths and the lighting of a landscape. Equal seeds give equal scenes. */
export function buildRidgeScene(seed: string) {
  const random = createSeededRandom(hashText(seed));
  const pickBetween = (min: number, max: number) => min + random() * (max - min);

  function buildHillPath(baseY: number, amplitude: number, roughness: number): string {
    const phase = pickBetween(0, 2 * Math.PI);
    const wavelength = pickBetween(42, 70);
    return toSilhouettePath(
      buildSkyline(
        (x) =>
          baseY + amplitude * Math.sin(x / wavelength + phase) + pickBetween(-roughness, roughness),
      ),
    );
  }

  function buildPeakPaths(summitIndex: number, summitY: number) {
    const summitX = summitIndex * VERTEX_SPACING;
    const falloffWidth = pickBetween(110, 220);
    const skyline = buildSkyline(
      (x) =>
        summitY +
        170 * (1 - Math.exp(-Math.abs(x - summitX) / falloffWidth)) +
        pickBetween(-4.5, 4.5),
    );
    // The spur zigzags from the base up to the summit and bounds the shaded east face.
    const spur = [6, 5, 4, 3, 2, 1].map((step): Vertex => [
      summitX + step * (step % 2 === 0 ? pickBetween(-3, 0) : pickBetween(3, 7)),
      summitY + step * 22,
    ]);
    return {
      body: toSilhouettePath(skyline),
      shade: toPolygonPath([...skyline.slice(summitIndex), [RIDGE_WIDTH, RIDGE_HEIGHT], ...spur]),
    };
  }

  const mainSummitIndex = Math.round(pickBetween(13, 19));
  const side = random() < 0.5 ? -1 : 1;
  return {
    sunX: pickBetween(64, 96),
    farRidge: buildHillPath(150, 12, 5),
    peaks: [
      buildPeakPaths(mainSummitIndex + side * 8, pickBetween(108, 126)),
      buildPeakPaths(mainSummitIndex, pickBetween(66, 98)),
    ],
    farHill: buildHillPath(200, 10, 0.5),
    nearHill: buildHillPath(228, 11, 0.5),
    timeOfDay: TIMES_OF_DAY[Math.floor(random() * TIMES_OF_DAY.length)] ?? 'noon',
  };
}
