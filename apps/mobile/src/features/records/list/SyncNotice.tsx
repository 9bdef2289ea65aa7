import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountRuntime, useAppRuntime } from '../../../runtime/runtime-context';
import { Notice, OfflineBanner, useIsOnline } from '../../../ui';
import { countFailedBackups, countPendingUploads } from '../backup-state';

/** Says why the list may differ from the backup. Renders nothing when they are in sync. */
export function SyncNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['records', 'common']);
  const isOnline = useIsOnline();
  const { outbox, records } = useAccountRuntime();
  const { pullStatus } = useStore(records.sync.store);
  const failedCount = useStore(outbox.store, countFailedBackups);
  const pendingCount = useStore(outbox.store, countPendingUploads);
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };
  const isSessionExpired = useStore(
    useAppRuntime().session.store,
    ({ session }) => session?.isExpired,
  );

  if (!isOnline) return <OfflineBanner message={t('list.offline')} />;
  // ExpiredSessionBar explains an expired session.
  if (isSessionExpired) return null;
  if (failedCount > 0) {
    const message = t('list.failedBackups', { count: failedCount });
    return <Notice icon={CloudAlert} tone="danger" message={message} action={retryAction} />;
  }
  if (pullStatus === 'failed') {
    const message = t('list.pullFailed');
    return <Notice icon={CloudOff} tone="warning" message={message} action={retryAction} />;
  }
  // One upload takes a moment, and its row shows it.
  if (pendingCount <= 1) return null;
  return (
    <Notice icon={CloudUpload} tone="info" message={t('list.pendingBackups', { pendingCount })} />
  );
}
