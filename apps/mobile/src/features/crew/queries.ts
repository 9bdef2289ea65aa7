import { getCrewEndpoint, listCrewsEndpoint } from '@hiking/api/crews';
import { hasErrorCode } from '@hiking/api/errors';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useStoredQuery } from '../../storage/use-stored-query';

export const CREW_LIST_QUERY_KEY = ['crews', 'list'];

export function getCrewQueryKey(crewId: string): string[] {
  return ['crews', crewId];
}

/** The invitations and the ended crews. */
export function useCrewList({ isEnabled = true } = {}) {
  const { api } = useAccountRuntime();
  return useStoredQuery({
    queryKey: CREW_LIST_QUERY_KEY,
    schema: listCrewsEndpoint.response,
    fetchData: () => api.request(listCrewsEndpoint, {}),
    isEnabled,
  });
}

/**
 * Reads the active crew from the CrewStore, and requests any other. Without `crew`, `summary` comes
 * from the list of ended crews, so that each crew in that list opens offline.
 */
export function useCrew(crewId: string) {
  const account = useAccountRuntime();
  const activeCrew = useStore(account.crew.crewStore.store, ({ snapshot }) => snapshot?.crew);
  const isActive = activeCrew?.id === crewId;
  const query = useStoredQuery({
    queryKey: getCrewQueryKey(crewId),
    schema: getCrewEndpoint.response,
    fetchData: () => account.api.request(getCrewEndpoint, { params: { crewId } }),
    isEnabled: !isActive,
  });
  const crew = isActive ? activeCrew : query.data;
  const endedCrews = useCrewList({ isEnabled: !isActive }).data?.endedCrews;

  if (crew) return { crew, summary: { ...crew, memberCount: crew.members.length }, query };
  if (hasErrorCode(query.error, 'notFound')) return { query };
  return { summary: endedCrews?.find(({ id }) => id === crewId), query };
}
