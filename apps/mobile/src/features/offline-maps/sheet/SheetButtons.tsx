import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Button, Row, type Action } from '../../../ui';
import type { OfflineMountain } from '../download/manifest';
import { useMapActions } from '../use-map-actions';
import type { DownloadPhase, MapStatus } from '../use-map-status';

interface SheetButtonsProps {
  mountain: OfflineMountain;
  status: MapStatus;
  estimatedByteCount: number | undefined;
}

export function SheetButtons({ mountain, status, estimatedByteCount }: SheetButtonsProps) {
  const { t } = useTranslation(['offlineMaps', 'common']);
  const { formatByteCount } = useFormatter();
  const actions = useMapActions(mountain);

  function getDownloadAction(phase: DownloadPhase): Action {
    if (phase === 'paused') {
      return { label: t('actions.resume'), icon: Download, onPress: actions.resumeDownload };
    }
    if (phase === 'storageFull' || phase === 'failed') {
      return { label: t('common:actions.retry'), icon: RefreshCw, onPress: actions.resumeDownload };
    }
    return { label: t('actions.pause'), icon: Pause, onPress: actions.pauseDownload };
  }

  if (status.download) {
    const cancelLabel = t(status.savedMap ? 'actions.cancelUpdate' : 'actions.cancelDownload');
    return (
      <Row gap="sm">
        <Button flex={1} variant="secondary" label={cancelLabel} onPress={actions.cancelDownload} />
        <Button flex={1} {...getDownloadAction(status.download.phase)} />
      </Row>
    );
  }
  if (status.savedMap) {
    const buttonProps = { flex: 1, variant: 'secondary' } as const;
    return (
      <Row gap="sm">
        <Button
          {...buttonProps}
          icon={Trash}
          label={t('actions.delete')}
          onPress={actions.deleteMap}
        />
        <Button
          {...buttonProps}
          icon={RefreshCw}
          label={t('actions.update')}
          onPress={actions.startDownload}
        />
      </Row>
    );
  }
  const label =
    estimatedByteCount === undefined
      ? t('actions.download')
      : t('actions.downloadWithSize', { size: formatByteCount(estimatedByteCount) });
  return <Button icon={Download} label={label} onPress={actions.startDownload} />;
}
