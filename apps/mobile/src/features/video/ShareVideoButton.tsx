import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../ui';
import { useShareVideo, type ReadyVideoProps } from './use-record-video';

type ShareVideoButtonProps = ReadyVideoProps & Pick<ButtonProps, 'flex' | 'size' | 'variant'>;

export function ShareVideoButton({ record, video, ...buttonProps }: ShareVideoButtonProps) {
  const { t } = useTranslation('video');
  const { shareVideo, isSharing } = useShareVideo({ record, video });
  return (
    <Button
      {...buttonProps}
      icon={Share}
      label={t('actions.share')}
      isLoading={isSharing}
      onPress={shareVideo}
    />
  );
}
