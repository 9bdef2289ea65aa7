import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row, useHasLargeText } from '../../ui';
import { ShareVideoButton } from './ShareVideoButton';
import { useRecordVideo, type ReadyVideoProps } from './use-record-video';

function OutdatedVideoFooter({ record, video }: ReadyVideoProps) {
  const { t } = useTranslation('video');
  const { requestVideo, isRequesting } = useRecordVideo(record);
  const size = useHasLargeText() ? 'small' : undefined;
  return (
    <>
      <Notice icon={TriangleAlert} tone="warning" message={t('states.outdated')} />
      <Row gap="sm">
        <ShareVideoButton flex={1} size={size} variant="secondary" record={record} video={video} />
        <Button
          flex={1}
          size={size}
          label={t('actions.update')}
          isLoading={isRequesting}
          onPress={requestVideo}
        />
      </Row>
    </>
  );
}

/** The actions below a VideoPlayer. An outdated video can show a track end that is now hidden. */
export function VideoFooter(props: ReadyVideoProps) {
  return props.video.isOutdated ? (
    <OutdatedVideoFooter {...props} />
  ) : (
    <ShareVideoButton {...props} />
  );
}
