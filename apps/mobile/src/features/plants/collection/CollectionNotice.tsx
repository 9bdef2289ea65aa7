import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice, OfflineBanner, useIsOnline } from '../../../ui';
import { useSession } from '../../session/use-session';
import type { CollectionSync } from './use-collection-sync';

/** Says why the collection may differ from its backup. Renders nothing when they are in sync. */
export function CollectionNotice({ sync }: { sync: CollectionSync }) {
  const { t } = useTranslation(['plants', 'common']);
  const isOnline = useIsOnline();
  const session = useSession();

  if (!isOnline) return <OfflineBanner message={t('collection.offline')} />;
  // ExpiredSessionBar explains an expired session.
  if (!sync.hasFailed || session?.isExpired) return null;
  return (
    <Notice
      icon={CloudOff}
      tone="warning"
      message={t('collection.syncFailed')}
      action={{ label: t('common:actions.retry'), onPress: sync.refreshCollection }}
    />
  );
}
