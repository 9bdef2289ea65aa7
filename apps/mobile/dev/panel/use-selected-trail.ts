import type { TrailDetail } from '@hiking/domain/catalog';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { navigationRef } from '../../src/navigation/navigation-ref';
import type { AppRuntime } from '../../src/runtime/app-runtime';
import { createPersistentStore } from '../device/persistent-store';

const selectionStore = createPersistentStore<{ trailId: string | null }>('selectedTrail', {
  trailId: null,
});

navigationRef.addListener('state', () => {
  const params: object = navigationRef.getCurrentRoute()?.params ?? {};
  if ('trailId' in params && typeof params.trailId === 'string') {
    selectionStore.setState({ trailId: params.trailId });
  }
});

/** Returns the trail that was last opened in the app. */
export function useSelectedTrail({ catalog }: AppRuntime): TrailDetail | null {
  const { trailId } = useStore(selectionStore);
  const [trailDetail, setTrailDetail] = useState<TrailDetail | null>(null);

  useEffect(() => {
    if (trailId !== null)
      catalog.loadTrail(trailId).then(setTrailDetail, () => setTrailDetail(null));
  }, [catalog, trailId]);

  return trailDetail;
}
