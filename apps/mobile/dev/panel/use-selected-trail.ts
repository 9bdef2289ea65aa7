import type { TrailDetail } from '@hiking/domain/catalog';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getTrailQueryOptions } from '../../src/features/catalog/hooks';
import { navigationRef } from '../../src/navigation/navigation-ref';
import type { AppRuntime } from '../../src/runtime/app-runtime';
import { createPersistentStore } from '../device/persistent-store';

const selectionStore = createPersistentStore('selectedTrail', { trailId: '' });

navigationRef.addListener('state', () => {
  const params: object = navigationRef.getCurrentRoute()?.params ?? {};
  if ('trailId' in params && typeof params.trailId === 'string') {
    selectionStore.setState({ trailId: params.trailId });
  }
});

/** Returns the trail that was last opened in the app. Both share one query, so they load together. */
export function useSelectedTrail({ catalog, queryClient }: AppRuntime): TrailDetail | undefined {
  const { trailId } = useStore(selectionStore);
  const queryOptions = { ...getTrailQueryOptions(catalog, trailId), enabled: trailId !== '' };
  return useQuery(queryOptions, queryClient).data;
}
