/** A rectangle on the screen, in points. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the square that encloses a circle of `radius` around the origin. */
export function createCenteredBox(radius: number): Box {
  return { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
}

export function translateBox(box: Box, offset: { x: number; y: number }): Box {
  return { ...box, x: box.x + offset.x, y: box.y + offset.y };
}

/** Returns the smallest box that contains both boxes. */
export function mergeBoxes(first: Box, second: Box): Box {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}
