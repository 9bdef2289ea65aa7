import { TILE_SIZE_PX, toLatitude, toMercatorY, type LatLon } from '@hiking/domain/geo';
import { Platform } from 'react-native';
import type { Camera, LatLng, Region } from 'react-native-maps';
import type { MapCamera } from '../../platform/map-view';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** MapKit has no zoom level. It fits a region, so the width is made the only binding constraint. */
export function toMapKitRegion({ center, zoom }: MapCamera, mapWidth: number): Region {
  const longitudeDelta = Math.min(360, (360 * mapWidth) / (TILE_SIZE_PX * 2 ** zoom));
  return { ...toLatLng(center), longitudeDelta, latitudeDelta: longitudeDelta / 1000 };
}

export function toMapCamera(region: Region, mapWidth: number): MapCamera {
  // Android reports east minus west, which is not positive across the antimeridian.
  const lonSpan = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return {
    center: { lat: getCenterLat(region), lon: region.longitude },
    zoom: Math.log2((360 * mapWidth) / (TILE_SIZE_PX * lonSpan)),
  };
}

function getCenterLat({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS === 'ios') return latitude;
  // Android reports the mean of the edge latitudes, which is not the center of a Mercator view.
  const northY = toMercatorY(latitude + latitudeDelta / 2);
  const southY = toMercatorY(latitude - latitudeDelta / 2);
  return toLatitude((northY + southY) / 2);
}
