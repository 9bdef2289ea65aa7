import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Button, useOverlays, type ButtonProps } from '../../ui';
import type { FollowedRoute } from '../follow/follow-storage';
import { usePermission } from '../permissions';

interface StartRecordingButtonProps extends Partial<Omit<ButtonProps, 'onPress' | 'isLoading'>> {
  route?: FollowedRoute;
}

/**
 * Starts a hike, or gives `route` to the one in progress, and opens the Hike tab. It is disabled
 * without precise location, so render a LocationNotice or a LocationExplainer beside it.
 */
export function StartRecordingButton({
  route,
  label,
  isDisabled,
  ...buttonProps
}: StartRecordingButtonProps) {
  const { t } = useTranslation('recording');
  const { recorder, follower } = useAccountRuntime().hike;
  const { isGranted } = usePermission('location');
  const { showError } = useOverlays();
  const openTab = useOpenTab();
  const status = useStore(recorder.store, (state) => state.status);
  const hasHike = useStore(recorder.store, (state) => state.recordId !== null);

  async function startHike() {
    await recorder.startRecording();
    if (status === 'paused') recorder.resumeRecording();
    openTab('Hike');
    if (route) await follower.followRoute(route);
  }

  return (
    <Button
      {...buttonProps}
      label={label ?? t(hasHike ? 'actions.follow' : 'actions.start')}
      isDisabled={isDisabled || !isGranted}
      isLoading={status === 'loading' || status === 'starting' || status === 'closing'}
      onPress={() => startHike().catch(showError)}
    />
  );
}
