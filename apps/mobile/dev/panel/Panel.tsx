import type { AppRuntime } from '../../src/runtime/app-runtime';
import type { Simulator } from '../simulator';
import { CameraSection } from './CameraSection';
import { DeviceSection } from './DeviceSection';
import { EventSection } from './EventSection';
import { InboxSection } from './InboxSection';
import { PushSection } from './PushSection';
import { StoreSection } from './StoreSection';
import { WalkSection } from './WalkSection';

export function Panel({ simulator, runtime }: { simulator: Simulator; runtime: AppRuntime }) {
  return (
    <>
      <InboxSection />
      <WalkSection simulator={simulator} runtime={runtime} />
      <DeviceSection simulator={simulator} />
      <StoreSection simulator={simulator} runtime={runtime} />
      <PushSection simulator={simulator} />
      <EventSection simulator={simulator} />
      <CameraSection simulator={simulator} />
    </>
  );
}
