import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Calls `refreshData`, which must be stable, each time the screen regains the focus. */
export function useRefreshOnReturn(refreshData: () => unknown): void {
  const hasLostFocus = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasLostFocus.current) refreshData();
      return () => {
        hasLostFocus.current = true;
      };
    }, [refreshData]),
  );
}
