import { useAccountRuntime } from '../../runtime/runtime-context';
import { useForegroundStore } from '../location/foreground';

export function useFollowerState() {
  return useForegroundStore(useAccountRuntime().hike.follower.store);
}
