import { computeDeclinationDeg } from '@hiking/domain/ar';
import type { Clock } from '@hiking/domain/time';
import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import type { OrientationSensorProps } from '../../src/platform/orientation-sensor';
import type { SimulatedLocationProvider } from './simulated-location-provider';

/** Where the phone points. `headingDeg` is true, and the sensor reports it as a compass would. */
export function createSimulatedOrientation(
  clock: Clock,
  locationProvider: SimulatedLocationProvider,
) {
  const store = createStore(() => ({
    headingDeg: 0,
    pitchDeg: 0,
    compassErrorDeg: 0,
    hasCompass: true,
  }));

  function OrientationSensor({ reading }: OrientationSensorProps) {
    const state = useStore(store);
    const { position } = useStore(locationProvider.store);

    useEffect(() => {
      if (!state.hasCompass) return;
      const declinationDeg = position ? computeDeclinationDeg(position, clock.getTimeMs()) : 0;
      const headingDeg = state.headingDeg - declinationDeg + state.compassErrorDeg;
      reading.set({ headingDeg, pitchDeg: state.pitchDeg, rollDeg: 0 });
    }, [reading, state, position]);
    return null;
  }

  return { store, OrientationSensor };
}

export type SimulatedOrientation = ReturnType<typeof createSimulatedOrientation>;
