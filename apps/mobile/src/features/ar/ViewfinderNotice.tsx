import { MAX_PEAK_DISTANCE_M } from '@hiking/domain/ar';
import Compass from 'lucide-react-native/icons/compass';
import FigureEight from 'lucide-react-native/icons/infinity';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MountainIcon from 'lucide-react-native/icons/mountain';
import Move from 'lucide-react-native/icons/move';
import Satellite from 'lucide-react-native/icons/satellite';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useAppRuntime } from '../../runtime/runtime-context';
import { Notice } from '../../ui';
import type { Viewfinder } from './use-viewfinder';

const ICON_BY_STATUS = {
  starting: Compass,
  noFix: Satellite,
  locationOff: LocateOff,
  noCatalog: WifiOff,
  noPeaks: MountainIcon,
  noCompass: Compass,
};

interface ViewfinderNoticeProps {
  viewfinder: Viewfinder;
  isHintOpen: boolean;
  onCloseHint: () => void;
}

/** Shows why there are no labels, or else the alignment hints. */
export function ViewfinderNotice({ viewfinder, isHintOpen, onCloseHint }: ViewfinderNoticeProps) {
  const { t } = useTranslation(['ar', 'common']);
  const { formatLongDistance } = useFormatter();
  const { catalog } = useAppRuntime();
  const { status, isAligned, resetAlignment } = viewfinder;

  if (status !== 'ready') {
    const retryAction = { label: t('common:actions.retry'), onPress: () => catalog.updateIndex() };
    return (
      <Notice
        tone="imageOverlay"
        icon={ICON_BY_STATUS[status]}
        title={t(`status.${status}.title`)}
        message={t(`status.${status}.message`, {
          distance: formatLongDistance(MAX_PEAK_DISTANCE_M, 0),
        })}
        action={status === 'noCatalog' ? retryAction : undefined}
      />
    );
  }
  return (
    <>
      {isHintOpen && (
        <Notice
          tone="imageOverlay"
          icon={FigureEight}
          message={t('hint.message')}
          onDismiss={onCloseHint}
        />
      )}
      {isAligned && (
        <Notice
          tone="imageOverlay"
          icon={Move}
          message={t('alignment.message')}
          action={{ label: t('alignment.reset'), onPress: resetAlignment }}
        />
      )}
    </>
  );
}
