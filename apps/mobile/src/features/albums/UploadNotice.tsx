import { ApiError } from '@hiking/api/errors';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Notice, useDescribeError, useIsOnline, useOverlays } from '../../ui';
import { PHOTO_LIMITS } from './album-items';
import type { AlbumView } from './use-album';

/** Renders nothing while the server has every photo. */
export function UploadNotice({ album, style }: { album: AlbumView; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation(['albums', 'common']);
  const { outbox } = useAccountRuntime();
  const { showError } = useOverlays();
  const describeError = useDescribeError();
  const isOnline = useIsOnline();
  const entries = album.items.flatMap(({ uploadEntry }) => uploadEntry ?? []);
  const rejectedEntries = entries.filter(({ state }) => state === 'rejected');

  if (rejectedEntries[0]) {
    const { errorCode } = rejectedEntries[0];
    const { message } = describeError(
      errorCode && new ApiError(errorCode, 'The upload was refused'),
    );
    const retryUploads = () =>
      outbox.retryEntries(rejectedEntries.map(({ id }) => id)).catch(showError);
    return (
      <Notice
        icon={TriangleAlert}
        tone="danger"
        style={style}
        title={t('failed', { count: rejectedEntries.length })}
        message={errorCode === 'conflict' ? t('limit', PHOTO_LIMITS) : message}
        action={{ label: t('common:actions.retry'), onPress: retryUploads }}
      />
    );
  }

  const count = entries.length;
  if (count === 0) return null;
  return isOnline ? (
    <Notice icon={CloudUpload} tone="info" style={style} message={t('uploading', { count })} />
  ) : (
    <Notice icon={WifiOff} tone="warning" style={style} message={t('waiting', { count })} />
  );
}
