import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../platform/services-context';

/** Returns the injected clock's time, and renders again every `intervalMs` in the foreground. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    // Timers keep running in the background during a hike, when rendering only drains the battery.
    function renderInForeground() {
      if (AppState.currentState !== 'background') requestRender();
    }
    const timer = setInterval(renderInForeground, intervalMs);
    const subscription = AppState.addEventListener('change', renderInForeground);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return clock.getTimeMs();
}
