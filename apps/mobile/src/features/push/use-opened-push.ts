import type { PushLink } from '@hiking/api/push';
import { useEffect, useEffectEvent } from 'react';
import { useAccountRuntime } from '../../runtime/runtime-context';

/** Calls `onOpen` for each tapped push of `linkType`. Use it once per type, in a mounted screen. */
export function useOpenedPush(linkType: PushLink['type'], onOpen: (linkId: string) => void): void {
  const { pushRouter } = useAccountRuntime();
  const handleOpen = useEffectEvent(onOpen);

  useEffect(
    // On a cold start, the navigators above this component are ready only after their own effects.
    () => pushRouter.setHandler(linkType, (linkId) => queueMicrotask(() => handleOpen(linkId))),
    [linkType, pushRouter],
  );
}
