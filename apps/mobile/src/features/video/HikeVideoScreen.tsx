import type { HikeRecord } from '@hiking/domain/record';
import type { RootScreenProps } from '../../navigation/routes';
import { CloseButton, Screen, ScreenStatusBar, ThemeContext, themes } from '../../ui';
import { RecordLoader } from '../records/summary/RecordLoader';
import { useRecordVideo } from './use-record-video';
import { VideoCard } from './VideoCard';
import { VideoFooter } from './VideoFooter';
import { VideoPlayer } from './VideoPlayer';

function HikeVideo({ record }: { record: HikeRecord }) {
  const { video } = useRecordVideo(record);
  const isReady = video?.videoState === 'ready';
  return (
    <Screen
      title={record.title}
      leading={<CloseButton />}
      footer={isReady && <VideoFooter record={record} video={video} />}
    >
      {isReady ? <VideoPlayer record={record} video={video} /> : <VideoCard record={record} />}
    </Screen>
  );
}

/** Dark in both themes, like the system's own players. */
export function HikeVideoScreen({ route }: RootScreenProps<'HikeVideo'>) {
  return (
    <ThemeContext value={themes.dark}>
      <ScreenStatusBar content="light" />
      <RecordLoader recordId={route.params.recordId} Content={HikeVideo} />
    </ThemeContext>
  );
}
