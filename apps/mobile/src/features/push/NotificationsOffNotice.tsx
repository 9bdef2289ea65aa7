import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { usePermission } from '../permissions';

/** `message` says what the user would miss. It renders nothing while notifications are allowed. */
export function NotificationsOffNotice({ message }: { message: string }) {
  const { t } = useTranslation('push');
  const { isGranted, requestAccess } = usePermission('notifications');

  if (isGranted) return null;
  return (
    <Notice
      icon={BellOff}
      tone="warning"
      message={message}
      action={{ label: t('turnOn'), onPress: requestAccess }}
    />
  );
}
