import { toMercatorX, toMercatorY } from '@hiking/domain/geo';
import type { Tile, TileTheme } from '@hiking/terrain/tiles';
import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { MapFeature, MapFeatureKind } from '../catalog/map-feature';
import {
  FEATURE_COLORS,
  getLineScale,
  TILE_IMAGE_SIZE_PX,
  TRANSPORT_LAYERS,
  WATERWAY_LAYERS,
  type LineLayer,
} from './tile-style';

const MIN_VERTEX_SPACING_PX = 1;

type PathsByKind = Partial<Record<MapFeatureKind, Path2D[]>>;

function appendLine(path: Path2D, coordinates: number[], tile: Tile): void {
  let previousX = Infinity;
  let previousY = Infinity;
  for (let index = 0; index < coordinates.length; index += 2) {
    const x = (toMercatorX(coordinates[index]!) * 2 ** tile.z - tile.x) * TILE_IMAGE_SIZE_PX;
    const y = (toMercatorY(coordinates[index + 1]!) * 2 ** tile.z - tile.y) * TILE_IMAGE_SIZE_PX;
    const spacingPx = Math.abs(x - previousX) + Math.abs(y - previousY);
    if (spacingPx < MIN_VERTEX_SPACING_PX && index < coordinates.length - 2) continue;
    if (index === 0) path.moveTo(x, y);
    else path.lineTo(x, y);
    previousX = x;
    previousY = y;
  }
}

/** Lines are not clipped to the tile, so that their dashes continue across its edges. */
export function projectFeatures(features: MapFeature[], tile: Tile): PathsByKind {
  const pathsByKind: PathsByKind = {};
  for (const { kind, lines } of features) {
    const path = new Path2D();
    for (const line of lines) appendLine(path, line, tile);
    pathsByKind[kind] ??= [];
    pathsByKind[kind].push(path);
  }
  return pathsByKind;
}

function fillPaths(context: SKRSContext2D, paths: Path2D[] | undefined, color: string): void {
  context.fillStyle = color;
  for (const path of paths ?? []) context.fill(path, 'evenodd');
}

/** Returns the `landCover` pixels of shadeTopographicRelief, using `context` as scratch space. */
export function rasterizeLandCover(context: SKRSContext2D, paths: PathsByKind): Uint8ClampedArray {
  context.fillStyle = '#000000';
  context.fillRect(0, 0, TILE_IMAGE_SIZE_PX, TILE_IMAGE_SIZE_PX);
  fillPaths(context, paths.builtUp, '#0000FF');
  fillPaths(context, paths.forest, '#FF0000');
  fillPaths(context, paths.rock, '#00FF00');
  return context.getImageData(0, 0, TILE_IMAGE_SIZE_PX, TILE_IMAGE_SIZE_PX).data;
}

export function drawFeatures(
  context: SKRSContext2D,
  paths: PathsByKind,
  theme: TileTheme,
  zoom: number,
): void {
  const colors = FEATURE_COLORS[theme];
  const scale = getLineScale(zoom);

  function strokeLayer({ kinds, color, width, dashPattern = [], minZoom = 0 }: LineLayer) {
    if (zoom < minZoom) return;
    context.strokeStyle = colors[color];
    context.lineWidth = width * scale;
    context.lineJoin = 'round';
    context.lineCap = dashPattern.length > 0 ? 'butt' : 'round';
    context.setLineDash(dashPattern.map((length) => length * scale));
    for (const path of kinds.flatMap((kind) => paths[kind] ?? [])) context.stroke(path);
  }

  // A river's center line continues through lakes, so water areas cover it.
  WATERWAY_LAYERS.forEach(strokeLayer);
  fillPaths(context, paths.water, colors.water);
  TRANSPORT_LAYERS.forEach(strokeLayer);
}
