import { catalogIdSchema } from '@hiking/api/catalog';
import type { Mountain } from '@hiking/domain/catalog';
import { useMemo } from 'react';
import * as v from 'valibot';
import { useAccountState, type AccountStateDefinition } from '../../storage/use-account-state';
import { useCatalogState } from '../catalog/hooks';

const MAX_RECENT_COUNT = 6;

const RECENT_IDS_STATE: AccountStateDefinition<string[]> = {
  fileName: 'recent-searches.json',
  schema: v.array(catalogIdSchema),
  defaultState: [],
};

/** The mountains that the user chose from search results, latest first. */
export function useRecentMountains() {
  const { mountains } = useCatalogState();
  const { state: recentIds, updateState } = useAccountState(RECENT_IDS_STATE);

  return {
    recentMountains: useMemo(
      () => recentIds?.flatMap((id) => mountains?.findById(id) ?? []) ?? [],
      [recentIds, mountains],
    ),
    addRecentMountain: (mountain: Mountain) =>
      updateState((ids) => [...new Set([mountain.id, ...ids])].slice(0, MAX_RECENT_COUNT)),
    clearRecentMountains: () => updateState(() => []),
  };
}
