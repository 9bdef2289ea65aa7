import { useEffect, useReducer } from 'react';
import { useServices } from '../../platform/services-context';

/** Returns the time of the injected clock, and renders the component again every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return clock.getTimeMs();
}
