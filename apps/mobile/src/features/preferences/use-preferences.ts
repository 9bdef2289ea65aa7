import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import type { Preferences } from './preference-store';

export function usePreferences(): Preferences {
  const { preferences } = useAppRuntime();
  return useStore(preferences.store, useShallow(preferences.getPreferences));
}

/** Returns a function that stores and applies `changes`, and shows an error when that fails. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useAppRuntime();
  const { showError } = useOverlays();
  return (changes) => preferences.updatePreferences(changes).catch(showError);
}
