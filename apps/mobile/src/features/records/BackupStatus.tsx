import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Icon, Notice, Row, Text, useOverlays, type ColorName, type IconComponent } from '../../ui';
import { getBackupState, listRecordEntries, type BackupState } from './backup-state';

const APPEARANCE_BY_STATE: Record<BackupState, { icon: IconComponent; color: ColorName }> = {
  backedUp: { icon: CloudCheck, color: 'textSecondary' },
  sending: { icon: CloudUpload, color: 'textSecondary' },
  waiting: { icon: CloudOff, color: 'warning' },
  signInRequired: { icon: CloudOff, color: 'warning' },
  failed: { icon: CloudAlert, color: 'danger' },
};

export function useBackupState(recordId: string): BackupState {
  return useStore(useAccountRuntime().outbox.store, (state) => getBackupState(state, recordId));
}

export function BackupStatus({ recordId }: { recordId: string }) {
  const { t } = useTranslation('records');
  const state = useBackupState(recordId);
  const { icon, color } = APPEARANCE_BY_STATE[state];
  return (
    <Row gap="xs">
      <Icon icon={icon} size={15} color={color} />
      <Text variant="label" color={color}>
        {t(`backup.${state}`)}
      </Text>
    </Row>
  );
}

/** Renders nothing unless the server has rejected a write of the record. */
export function BackupFailureNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation(['records', 'common']);
  const { outbox } = useAccountRuntime();
  const { showError } = useOverlays();
  if (useBackupState(recordId) !== 'failed') return null;

  function retryBackup() {
    const entries = listRecordEntries(outbox.store.getState(), recordId);
    outbox.retryEntries(entries.map((entry) => entry.id)).catch(showError);
  }

  return (
    <Notice
      icon={CloudAlert}
      tone="danger"
      message={t('backup.failureMessage')}
      action={{ label: t('common:actions.retry'), onPress: retryBackup }}
    />
  );
}
