import { StackActions, useNavigation } from '@react-navigation/native';
import { useServices } from '../../platform/services-context';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useQuota } from '../quota/use-quota';

/**
 * Returns a function that opens the camera, or the paywall at the free limit. Offline, the camera
 * always opens, because the photo can wait for the next day's scans.
 */
export function useOpenScanner({ isReplacing = false } = {}): () => void {
  const navigation = useNavigation();
  const { networkMonitor } = useServices();
  const { quotas } = useAccountRuntime();
  const { openPaywall } = useQuota('plant');

  return () => {
    if (quotas.getRemainingCount('plant') === 0 && networkMonitor.isOnline()) openPaywall();
    else if (isReplacing) navigation.dispatch(StackActions.replace('PlantCamera'));
    else navigation.navigate('PlantCamera');
  };
}
