import { useCallback, useEffect, useState } from 'react';
import { useOverlays } from '../../ui';
import { useConsumeUse, useQuota } from '../quota/use-quota';

/** One visit to the finder is one try, which lasts until its screen closes. */
export function useArTry() {
  const { isExhausted, limit, openPaywall } = useQuota('ar');
  const consumeUse = useConsumeUse('ar');
  const { showError } = useOverlays();
  const [hasTry, setHasTry] = useState(false);
  const isLimitReached = isExhausted && !hasTry;

  useEffect(() => {
    if (isLimitReached) openPaywall();
  }, [isLimitReached, openPaywall]);

  const countTry = useCallback(() => {
    if (hasTry) return;
    // Set first, because counting the last try makes isExhausted true before it resolves.
    setHasTry(true);
    consumeUse().then(setHasTry, showError);
  }, [hasTry, consumeUse, showError]);

  return { isLimitReached, limit, countTry, openPaywall };
}
