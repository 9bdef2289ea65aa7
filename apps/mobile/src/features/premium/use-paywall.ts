import { getMembershipEndpoint } from '@hiking/api/purchases';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccountRuntime, useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { useSession } from '../session/use-session';
import { MEMBERSHIP_QUERY_KEY } from './purchase-sync';

export type Paywall = ReturnType<typeof usePaywall>;

export function usePaywall() {
  const { services, session } = useAppRuntime();
  const { haptics, purchaseService } = services;
  const { api, purchases, userId } = useAccountRuntime();
  const { showError } = useOverlays();
  const user = useSession()?.user;
  const isPremium = user?.isPremium ?? false;

  const membershipQuery = useQuery({
    queryKey: MEMBERSHIP_QUERY_KEY,
    async queryFn({ signal }) {
      const membership = await api.request(getMembershipEndpoint, {});
      // A purchase aborts a request that started before it, whose entitlement is out of date.
      if (!signal.aborted) await session.applyEntitlement(userId, membership.entitlement);
      return membership;
    },
    staleTime: 0,
  });
  const offerQuery = useQuery({
    queryKey: ['subscriptionOffer'],
    queryFn: () => purchaseService.fetchOffer(),
    enabled: !isPremium,
  });
  const storeRequest = useMutation({
    mutationFn: (action: 'buy' | 'restore') =>
      action === 'buy' ? purchases.buySubscription() : purchases.restorePurchases(),
    onSuccess(outcome) {
      if (outcome === 'activated') haptics.playFeedback('success');
    },
  });

  return {
    isPremium,
    premiumUntil: user?.premiumUntil ?? null,
    /** Null until the server has answered. */
    subscription: membershipQuery.data?.subscription ?? null,
    storeName: purchaseService.storeName,
    offerQuery,
    outcome: storeRequest.data,
    pendingAction: storeRequest.isPending ? storeRequest.variables : null,
    buySubscription: () => storeRequest.mutate('buy'),
    restorePurchases: () => storeRequest.mutate('restore'),
    dismissOutcome: storeRequest.reset,
    openManagement: () =>
      purchaseService.openManagement().then(() => membershipQuery.refetch(), showError),
  };
}
