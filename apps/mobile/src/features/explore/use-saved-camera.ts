import { latSchema, lonSchema } from '@hiking/api/common';
import * as v from 'valibot';
import type { MapCamera } from '../../platform/map-view';
import { useAccountState, type AccountStateDefinition } from '../../storage/use-account-state';

const CAMERA_STATE: AccountStateDefinition<MapCamera | null> = {
  fileName: 'map-camera.json',
  schema: v.object({ center: v.object({ lat: latSchema, lon: lonSchema }), zoom: v.number() }),
  defaultState: null,
};

/** The last camera of Map home: undefined while it loads, and null on the first launch. */
export function useSavedCamera() {
  const { state, updateState } = useAccountState(CAMERA_STATE);
  return { savedCamera: state, saveCamera: (camera: MapCamera) => updateState(() => camera) };
}
