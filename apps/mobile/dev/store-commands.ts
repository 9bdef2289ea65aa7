import { MEMBERSHIP_QUERY_KEY } from '../src/features/premium/purchase-sync';
import type { AppRuntime } from '../src/runtime/app-runtime';
import type { FakePurchaseService } from './device/fake-purchase-service';

/** Returns the commands of the preview's panel and of a debug build's developer menu. */
export function createStoreCommands(purchaseService: FakePurchaseService, runtime: AppRuntime) {
  // The app would otherwise notice the change when it next enters the foreground.
  async function refreshApp(): Promise<void> {
    await runtime.accountStore.getState().account?.quotas.refreshStatus();
    await runtime.queryClient.invalidateQueries({ queryKey: MEMBERSHIP_QUERY_KEY });
  }

  return [
    { label: 'Grant premium', runCommand: () => purchaseService.grantSubscription() },
    {
      label: 'Revoke premium',
      runCommand: () => purchaseService.revokeSubscription().then(refreshApp),
    },
    {
      label: 'Expire premium',
      runCommand: () => purchaseService.expireSubscription().then(refreshApp),
    },
  ];
}
