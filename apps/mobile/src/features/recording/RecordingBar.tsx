import CircleDot from 'lucide-react-native/icons/circle-dot';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { CompactBar } from '../../ui';
import { useHikeLayout } from './hike/use-hike-layout';
import { useElapsedSec, useRecorderState } from './use-recorder';

/** Opens the Hike tab. Renders nothing while there is no hike in progress. */
export function RecordingBar() {
  return useRecorderState().recordId === null ? null : <ActiveRecordingBar />;
}

function useBarAppearance() {
  const { t } = useTranslation('recording');
  const { status, isStorageFailing } = useRecorderState();
  const { errorCode } = useStore(useAccountRuntime().hike.locationWatch.store);
  const failure = { icon: TriangleAlert, tone: 'danger' } as const;

  if (isStorageFailing) return { ...failure, title: t('alerts.storageFull.title') };
  if (status !== 'recording') {
    const title = t(status === 'interrupted' ? 'status.interrupted' : 'status.paused');
    return { icon: CirclePause, tone: 'warning', title } as const;
  }
  if (errorCode === 'permissionDenied' || errorCode === 'providerDisabled') {
    return { ...failure, title: t('gps.off') };
  }
  return { icon: CircleDot, tone: 'accent', title: t('status.recording') } as const;
}

function ActiveRecordingBar() {
  const { formatLongDistance, formatTimer } = useFormatter();
  const { distanceM } = useRecorderState().track.stats;
  const elapsedSec = useElapsedSec();
  const appearance = useBarAppearance();
  const openTab = useOpenTab();
  const isMinimal = useHikeLayout() === 'minimal';
  const distance = formatLongDistance(distanceM);

  return (
    <CompactBar
      {...appearance}
      detail={isMinimal ? distance : `${distance} · ${formatTimer(elapsedSec)}`}
      onPress={() => openTab('Hike')}
    />
  );
}
