import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/runtime-context';
import type { CachedSession } from './session-store';

export function useSession(): CachedSession | null {
  return useStore(useAppRuntime().session.store, (state) => state.session);
}
