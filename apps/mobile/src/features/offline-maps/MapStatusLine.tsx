import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { Column, Icon, ProgressBar, Row, Text, type ColorName, type IconComponent } from '../../ui';
import { joinDetails } from '../catalog/use-catalog-text';
import { getCompletedFraction } from './download/download-progress';
import type { DownloadPhase, MapStatus } from './use-map-status';

interface Appearance {
  icon: IconComponent;
  color: ColorName;
}

export const PHASE_APPEARANCES: Record<DownloadPhase, Appearance> = {
  downloading: { icon: ArrowDown, color: 'primary' },
  queued: { icon: Clock, color: 'textSecondary' },
  paused: { icon: Pause, color: 'textSecondary' },
  noConnection: { icon: WifiOff, color: 'warning' },
  storageFull: { icon: HardDrive, color: 'danger' },
  failed: { icon: TriangleAlert, color: 'danger' },
};

/** The progress of a download, or else the size and date of the saved map. */
export function MapStatusLine({ status: { savedMap, download } }: { status: MapStatus }) {
  const { t } = useTranslation('offlineMaps');
  const { formatByteCount, formatFullDate } = useFormatter();

  if (download) {
    const appearance = PHASE_APPEARANCES[download.phase];
    const fraction = getCompletedFraction(download);
    const isUpdating = savedMap !== undefined && download.phase === 'downloading';
    return (
      <Column gap="sm">
        <StatusLabel
          {...appearance}
          label={t(isUpdating ? 'phases.updating' : `phases.${download.phase}`)}
          detail={`${Math.floor(fraction * 100)}%`}
        />
        <ProgressBar fraction={fraction} label={t('progress')} color={appearance.color} />
      </Column>
    );
  }
  if (!savedMap) return null;
  return (
    <Column gap="xxs">
      <StatusLabel icon={CircleCheck} color="success" label={t('phases.saved')} />
      <Text variant="label" color="textSecondary">
        {joinDetails([formatByteCount(savedMap.byteCount), formatFullDate(savedMap.savedAt)])}
      </Text>
    </Column>
  );
}

function StatusLabel({
  icon,
  color,
  label,
  detail,
}: Appearance & { label: string; detail?: string }) {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={16} color={color} />
      <Column flex={1}>
        <Text aria-live="polite" variant="control" color={color}>
          {label}
        </Text>
      </Column>
      <Text variant="label" color="textSecondary" isTabular>
        {detail}
      </Text>
    </Row>
  );
}
