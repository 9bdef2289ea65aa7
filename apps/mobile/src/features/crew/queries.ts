import { getCrewEndpoint, listCrewsEndpoint } from '@hiking/api/crews';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';

export const CREW_LIST_QUERY_KEY = ['crews', 'list'];

/** The invitations and the ended crews. */
export function useCrewList() {
  const { api } = useAccountRuntime();
  return useQuery({
    queryKey: CREW_LIST_QUERY_KEY,
    queryFn: () => api.request(listCrewsEndpoint, {}),
    staleTime: 0,
  });
}

/** Reads the active crew from the phone, and any other from the server. */
export function useCrew(crewId: string) {
  const account = useAccountRuntime();
  const activeCrew = useStore(account.crew.crewStore.store, ({ snapshot }) => snapshot?.crew);
  const isActive = activeCrew?.id === crewId;
  const query = useQuery({
    queryKey: ['crews', crewId],
    queryFn: () => account.api.request(getCrewEndpoint, { params: { crewId } }),
    enabled: !isActive,
  });
  return { crew: isActive ? activeCrew : query.data, query };
}
