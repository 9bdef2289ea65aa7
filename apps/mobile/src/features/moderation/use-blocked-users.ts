import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';

export function useBlockedUsers() {
  return useStore(useAccountRuntime().moderation.store).blockedUsers;
}

/** The users whose content is hidden. Positions and alerts must never be filtered by it. */
export function useBlockedUserIds(): ReadonlySet<string> {
  const blockedUsers = useBlockedUsers();
  return useMemo(() => new Set(blockedUsers.map(({ id }) => id)), [blockedUsers]);
}
