import { getAncestorTile, type Tile, type TileTheme } from '@hiking/terrain/tiles';
import { useQuery } from '@tanstack/react-query';
import { memo } from 'react';
import { Image, type ImageStyle } from 'react-native';
import type { Services } from '../../../platform/services';
import { useServices } from '../../../platform/services-context';
import { useTheme } from '../../../ui';
import { getTileFile } from '../map-storage';
import { useMapFileImage } from '../use-stored-image';

const MAX_ANCESTOR_LEVEL_COUNT = 4;

async function findStoredAncestor(services: Services, theme: TileTheme, tile: Tile) {
  const { fileSystem } = services;
  for (let levelCount = 1; levelCount <= MAX_ANCESTOR_LEVEL_COUNT; levelCount++) {
    const { path } = getTileFile(services, theme, getAncestorTile(tile, levelCount));
    if (await fileSystem.exists(path))
      return { uri: await fileSystem.getFileUri(path), levelCount };
  }
  return null;
}

/** Positions the image of the tile `levelCount` levels above `tile` so that `tile` is in view. */
function getImageFrame({ x, y }: Tile, levelCount: number): ImageStyle {
  const scale = 2 ** levelCount;
  return {
    position: 'absolute',
    left: `${-100 * (x % scale)}%`,
    top: `${-100 * (y % scale)}%`,
    width: `${100 * scale}%`,
    height: `${100 * scale}%`,
  };
}

/** Fills its parent with a tile or, until that is on the phone, with part of a stored ancestor. */
export const TileImage = memo(function TileImage(tile: Tile) {
  const services = useServices();
  const { scheme } = useTheme();
  const file = getTileFile(services, scheme, tile);
  const { uri } = useMapFileImage(file);
  const { data: ancestor } = useQuery({
    queryKey: ['ancestorTile', file.path],
    queryFn: () => findStoredAncestor(services, scheme, tile),
    enabled: uri === null,
    gcTime: 0,
  });

  const image = uri === null ? ancestor : { uri, levelCount: 0 };
  if (!image) return null;
  return (
    <Image
      testID="map-tile"
      source={{ uri: image.uri }}
      fadeDuration={0}
      style={getImageFrame(tile, image.levelCount)}
    />
  );
});
