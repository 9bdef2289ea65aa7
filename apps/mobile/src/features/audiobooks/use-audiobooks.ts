import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useForegroundStore } from '../location/foreground';

export function usePlayer() {
  return useAccountRuntime().audiobookPlayer;
}

export function usePlayerState() {
  return useForegroundStore(usePlayer().store);
}

/** Unlike `usePlayerState`, it does not render for a change of position. */
export function useOpenEdition() {
  return useStore(usePlayer().store, (state) => state.edition);
}

export function useListeningHistory() {
  return useForegroundStore(usePlayer().history.store);
}
