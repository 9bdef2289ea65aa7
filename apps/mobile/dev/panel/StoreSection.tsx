import { useStore } from 'zustand';
import type { AppRuntime } from '../../src/runtime/app-runtime';
import { PURCHASE_OUTCOMES } from '../device/fake-purchase-service';
import type { Simulator } from '../simulator';
import { createStoreCommands } from '../store-commands';
import { SelectControl } from './controls';

export function StoreSection({
  simulator,
  runtime,
}: {
  simulator: Simulator;
  runtime: AppRuntime;
}) {
  const { purchaseService } = simulator;
  const { nextOutcome } = useStore(purchaseService.store);

  return (
    <section>
      <h2>Store</h2>
      <SelectControl
        label="Next purchase"
        value={nextOutcome}
        options={PURCHASE_OUTCOMES}
        onChange={(value) => purchaseService.store.setState({ nextOutcome: value })}
      />
      {createStoreCommands(purchaseService, runtime).map(({ label, runCommand }) => (
        <button key={label} onClick={runCommand}>
          {label}
        </button>
      ))}
    </section>
  );
}
