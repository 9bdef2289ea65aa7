import { hasErrorCode } from '@hiking/api/errors';
import {
  getMeetupEndpoint,
  listMeetupsEndpoint,
  meetupChannel,
  type MeetupQuery,
} from '@hiking/api/meetups';
import { MINUTE_MS } from '@hiking/domain/time';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLiveQuery } from '../../database/use-live-query';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useBlockedUserIds } from '../moderation';
import { useChannelRefresh } from '../realtime/use-channel-refresh';
import {
  deleteStoredMeetup,
  meetupsTable,
  selectStoredMeetups,
  storeMeetups,
} from './meetup-storage';
import { useRefreshOnReturn } from './use-refresh-on-return';

/** The phase changes with the server's time, without an event. */
const PHASE_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

type Cursor = Pick<MeetupQuery, 'afterDate' | 'afterId'>;
export type MeetupFilter = Omit<MeetupQuery, keyof Cursor>;

export function getMeetupQueryKey(meetupId: string) {
  return ['meetup', meetupId];
}

function useStoredMeetups() {
  const { database } = useAccountRuntime();
  const rows = useLiveQuery(useMemo(() => database.observeRows(meetupsTable), [database])).data;
  return rows?.map(({ meetup }) => meetup) ?? [];
}

/** The server's meetup, else the phone's copy. It stays live while the caller is mounted. */
export function useMeetup(meetupId: string) {
  const { api, database } = useAccountRuntime();
  const storedMeetup = useStoredMeetups().find(({ id }) => id === meetupId);
  const queryKey = getMeetupQueryKey(meetupId);
  const query = useQuery({
    queryKey,
    refetchInterval: PHASE_REFRESH_INTERVAL_MS,
    async queryFn() {
      try {
        const meetup = await api.request(getMeetupEndpoint, { params: { meetupId } });
        await storeMeetups(database, [meetup]);
        return meetup;
      } catch (error) {
        if (hasErrorCode(error, 'notFound')) await deleteStoredMeetup(database, meetupId);
        throw error;
      }
    },
  });
  useChannelRefresh(meetupChannel, meetupId, { queryKey });

  const isUnavailable = hasErrorCode(query.error, 'notFound');
  return { query, isUnavailable, meetup: isUnavailable ? undefined : (query.data ?? storedMeetup) };
}

export function useMeetupList(filter: MeetupFilter) {
  const { clock } = useServices();
  const { api, database } = useAccountRuntime();
  const blockedUserIds = useBlockedUserIds();
  const storedMeetups = useStoredMeetups();
  const query = useInfiniteQuery({
    queryKey: ['meetups', filter],
    staleTime: 0,
    initialPageParam: {} as Cursor,
    async queryFn({ pageParam }) {
      const page = await api.request(listMeetupsEndpoint, { query: { ...filter, ...pageParam } });
      await storeMeetups(database, page.meetups);
      return page;
    },
    getNextPageParam({ meetups, hasMore }) {
      const lastMeetup = meetups.at(-1);
      return hasMore && lastMeetup ? { afterDate: lastMeetup.date, afterId: lastMeetup.id } : null;
    },
  });
  useRefreshOnReturn(query.refetch);

  const { scope } = filter;
  const fallbackMeetups =
    scope === 'upcoming' ? [] : selectStoredMeetups(storedMeetups, scope, clock.getTimeMs());
  const listedMeetups = query.data?.pages.flatMap((page) => page.meetups) ?? fallbackMeetups;
  // A meetup that is rescheduled between two requests can be on two pages.
  const uniqueMeetups = [...new Map(listedMeetups.map((meetup) => [meetup.id, meetup])).values()];
  // The server applies a block only once the outbox has sent it.
  const meetups = uniqueMeetups.filter(
    ({ hostId }) => scope !== 'upcoming' || !blockedUserIds.has(hostId ?? ''),
  );
  return { query, meetups };
}
