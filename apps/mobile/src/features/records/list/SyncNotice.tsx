import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountRuntime, useAppRuntime } from '../../../runtime/runtime-context';
import { Notice, OfflineBanner, useIsOnline } from '../../../ui';

/** Says why the list may differ from the backup. Renders nothing when they are in sync. */
export function SyncNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['records', 'common']);
  const isOnline = useIsOnline();
  const { pullStatus } = useStore(useAccountRuntime().records.sync.store);
  const isSessionExpired = useStore(
    useAppRuntime().session.store,
    ({ session }) => session?.isExpired,
  );

  if (!isOnline) return <OfflineBanner message={t('list.offline')} />;
  // ExpiredSessionBar explains an expired session.
  if (pullStatus !== 'failed' || isSessionExpired) return null;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      message={t('list.pullFailed')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
