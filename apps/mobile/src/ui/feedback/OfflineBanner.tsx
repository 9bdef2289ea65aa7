import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Notice, type NoticeProps } from './Notice';
import { useIsOnline } from './use-is-online';

type OfflineBannerProps = Partial<Pick<NoticeProps, 'message' | 'isFloating' | 'style'>>;

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, ...noticeProps }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return null;
  return (
    <Notice
      icon={WifiOff}
      tone="warning"
      message={message ?? t('offlineBanner')}
      {...noticeProps}
    />
  );
}
