import { TILE_SIZE_PX, toMercatorY, wrapDegrees, type LatLon } from '../geo';

/** The height of a peak label and of a POI marker. */
const BOX_HEIGHT_PX = 36;

/** Drops each item whose box on the map overlaps the box of an earlier item that was kept. */
export function removeOverlaps<Item extends LatLon>(
  items: readonly Item[],
  zoom: number,
  getWidthPx: (item: Item) => number,
): Item[] {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const boxes: { item: Item; y: number; width: number }[] = [];
  for (const item of items) {
    const y = toMercatorY(item.lat) * worldSizePx;
    const width = getWidthPx(item);
    const hasOverlap = boxes.some((box) => {
      const distanceX = (Math.abs(wrapDegrees(box.item.lon - item.lon)) / 360) * worldSizePx;
      return distanceX < (box.width + width) / 2 && Math.abs(box.y - y) < BOX_HEIGHT_PX;
    });
    if (!hasOverlap) boxes.push({ item, y, width });
  }
  return boxes.map(({ item }) => item);
}
