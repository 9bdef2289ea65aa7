import type { HikeRecord } from '@hiking/domain/record';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, spacing, TrailIllustration } from '../../ui';
import { useRecordVideo } from '../video/use-record-video';
import { VideoCard } from '../video/VideoCard';
import { VideoFooter } from '../video/VideoFooter';
import { VideoPlayer } from '../video/VideoPlayer';
import { SharePane } from './SharePane';

export function VideoPane({ record }: { record: HikeRecord }) {
  const { t } = useTranslation('sharing');
  const { video } = useRecordVideo(record);

  if (video?.videoState !== 'ready') {
    return (
      <SharePane footer={<VideoCard record={record} />}>
        <EmptyState illustration={<TrailIllustration />} title={t('video.title')} />
      </SharePane>
    );
  }
  return (
    <SharePane footer={<VideoFooter record={record} video={video} />}>
      <View style={styles.player}>
        <VideoPlayer record={record} video={video} />
      </View>
    </SharePane>
  );
}

const styles = StyleSheet.create({ player: { flex: 1, marginBottom: spacing.md } });
