import { SECOND_MS } from '@hiking/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useCurrentTimeMs, useOverlays } from '../../ui';
import { useForegroundStore } from '../location/foreground';
import { getElapsedSec, type RecorderState } from './recorder/recorder-state';

export function useRecorderState(): RecorderState {
  return useForegroundStore(useAccountRuntime().hike.recorder.store);
}

/** Renders its component again every second. */
export function useElapsedSec(): number {
  return getElapsedSec(useRecorderState(), useCurrentTimeMs(SECOND_MS));
}

/** Returns a command that saves the hike and opens its summary, or shows why it could not. */
export function useFinishHike(): () => Promise<void> {
  const { recorder } = useAccountRuntime().hike;
  const { showError } = useOverlays();
  const navigation = useNavigation();

  return async () => {
    try {
      const recordId = await recorder.finishRecording();
      if (recordId !== null) navigation.navigate('RecordSummary', { recordId });
    } catch (error) {
      showError(error);
    }
  };
}
