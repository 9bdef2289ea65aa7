import { offsetPosition } from '@hiking/domain/geo';
import { getLocalizedName } from '@hiking/domain/locale';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '../../src/runtime/app-runtime';
import type { Simulator } from '../simulator';
import { SelectControl } from './controls';
import { useSelectedTrail } from './use-selected-trail';

const DETOUR_DISTANCE_M = 250;

export function WalkSection({ simulator, runtime }: { simulator: Simulator; runtime: AppRuntime }) {
  const { backgroundTask, locationProvider, walkSimulator } = simulator;
  const { rate, isWalking, fixIndex, fixCount } = useStore(walkSimulator.store);
  const trail = useSelectedTrail(runtime)?.trail;

  useEffect(() => {
    // Opening another trail must not move a hiker who is recording.
    const isTracking = backgroundTask.store.getState().notification !== null;
    if (trail && !isTracking) walkSimulator.setRoute(trail.polyline);
  }, [trail, backgroundTask, walkSimulator]);

  function walkOffRoute(): void {
    const { position } = locationProvider.store.getState();
    if (position === null) return;
    const destination = offsetPosition(position, DETOUR_DISTANCE_M, -DETOUR_DISTANCE_M);
    walkSimulator.setRoute(
      [position, destination].map(({ lat, lon }) => [lat, lon, position.altM]),
    );
    void walkSimulator.startWalk();
  }

  return (
    <section>
      <h2>Walk</h2>
      <small>
        {trail
          ? `${getLocalizedName(trail, 'en')}. Start recording in the app, then walk.`
          : 'Open a trail in the app to stand at its trailhead.'}
      </small>
      <progress aria-label="Walk progress" value={fixIndex} max={fixCount} />
      <div className="button-row">
        <button
          className="primary"
          disabled={fixIndex === fixCount}
          onClick={() => (isWalking ? walkSimulator.pauseWalk() : walkSimulator.startWalk())}
        >
          {isWalking ? 'Stand still' : 'Walk trail'}
        </button>
        <button disabled={!trail} onClick={() => trail && walkSimulator.setRoute(trail.polyline)}>
          To trailhead
        </button>
        <button disabled={fixCount === 0} onClick={walkOffRoute}>
          Off route
        </button>
      </div>
      <SelectControl
        label="Rate"
        value={rate}
        options={[1, 10, 30, 120, 300]}
        unit="×"
        onChange={(value) => walkSimulator.store.setState({ rate: value })}
      />
    </section>
  );
}
