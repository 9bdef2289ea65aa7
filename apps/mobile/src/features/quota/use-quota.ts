import { FREE_LIMIT_BY_FEATURE, type PhoneFeature, type QuotaFeature } from '@hiking/domain/quota';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccountRuntime } from '../../runtime/runtime-context';

/** The free balance of `feature`, which is also known offline. The functions are stable. */
export function useQuota(feature: QuotaFeature) {
  const { quotas } = useAccountRuntime();
  const navigation = useNavigation();
  const { subscribe } = quotas;
  const remainingCount = useSyncExternalStore(subscribe, () => quotas.getRemainingCount(feature));
  const resetsAt = useSyncExternalStore(subscribe, () => quotas.getResetTime(feature));
  const openPaywall = useCallback(
    () => navigation.navigate('Paywall', { reachedLimit: feature }),
    [navigation, feature],
  );

  return {
    /** Null for a premium member, whose uses are unlimited. */
    remainingCount,
    limit: FREE_LIMIT_BY_FEATURE[feature],
    isExhausted: remainingCount === 0,
    /** Null for a limit that never resets. */
    resetsAt,
    openPaywall,
    /** For after a request that the server counted or refused with `quotaExceeded`. */
    refreshStatus: quotas.refreshStatus,
  };
}

/**
 * Returns a stable function that counts one use, also offline. Call it once the feature has loaded,
 * so that a failure costs nothing. It resolves with false at the limit.
 */
export function useConsumeUse(feature: PhoneFeature): () => Promise<boolean> {
  const { quotas } = useAccountRuntime();
  return useCallback(() => quotas.consumeUse(feature), [quotas, feature]);
}
