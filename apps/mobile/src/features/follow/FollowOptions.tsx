import NavigationOff from 'lucide-react-native/icons/navigation-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { ListRow, useOverlays } from '../../ui';
import { useRecorderState } from '../recording/use-recorder';
import { useFollowerState } from './use-follower-state';

/** The rows that start and stop guidance. `onSelect` is called before the command runs. */
export function FollowOptions({ onSelect }: { onSelect: () => void }) {
  const { t } = useTranslation('follow');
  const { follower } = useAccountRuntime().hike;
  const { showError } = useOverlays();
  const { route } = useFollowerState();
  const hasWalked = useRecorderState().track.stats.distanceM > 0;

  function followTrackToStart() {
    onSelect();
    follower.followTrackToStart(t('backToStart.title')).catch(showError);
  }

  function stopFollowing() {
    onSelect();
    void follower.stopFollowing();
  }

  return (
    <>
      {hasWalked && (
        <ListRow
          icon={Undo2}
          title={t('backToStart.title')}
          subtitle={t('backToStart.description')}
          onPress={followTrackToStart}
        />
      )}
      {route && (
        <ListRow
          icon={NavigationOff}
          title={t('stopFollowing')}
          subtitle={route.name}
          hasChevron={false}
          onPress={stopFollowing}
        />
      )}
    </>
  );
}
