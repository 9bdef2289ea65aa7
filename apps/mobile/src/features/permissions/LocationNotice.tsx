import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui';
import { usePermission } from './use-permission';

interface LocationNoticeProps {
  /** Replaces the default reason, which is recording. */
  message?: string;
  isFloating?: boolean;
}

/** The inline form of LocationExplainer. It renders nothing while location is granted. */
export function LocationNotice({ message, isFloating }: LocationNoticeProps) {
  const { t } = useTranslation('permissions');
  const { status, requestAccess } = usePermission('location');

  if (status === 'granted') return null;
  return (
    <Notice
      icon={MapPinOff}
      tone="warning"
      isFloating={isFloating}
      message={message ?? t(`location.${status}.summary`)}
      action={{ label: t(`location.${status}.action`), onPress: requestAccess }}
    />
  );
}
