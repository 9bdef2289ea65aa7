import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppRuntime } from '../../runtime/runtime-context';
import { Dialog, useOverlays } from '../../ui';

export function AccountDeletedDialog() {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useAppRuntime();
  const { showError } = useOverlays();
  const { hasDeletionNotice, wasDeletedElsewhere } = useStore(session.store);
  const closeDialog = () => session.dismissDeletionNotice().catch(showError);

  return (
    <Dialog
      isOpen={hasDeletionNotice}
      title={t('deletion.doneTitle')}
      message={t(wasDeletedElsewhere ? 'deletedElsewhere.doneMessage' : 'deletion.doneMessage')}
      onClose={closeDialog}
      actions={[{ label: t('common:actions.ok'), onPress: closeDialog }]}
    />
  );
}
