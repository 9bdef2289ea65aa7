import { VIDEO_DURATION_SEC } from '@hiking/api/videos';
import type { HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useHasLargeText, type Action } from '../../ui';
import { useRecordVideo } from './use-record-video';

/** Returns the action that opens the player, or null unless the video is queued or ready. */
export function useVideoAction(record: HikeRecord): Required<Action> | null {
  const { t } = useTranslation('video');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { video } = useRecordVideo(record);
  if (video?.videoState !== 'queued' && video?.videoState !== 'ready') return null;

  const isReady = video.videoState === 'ready';
  const fullLabel = isReady
    ? t('titleWithDuration', { duration: `0:${VIDEO_DURATION_SEC}` })
    : t('inProgress');
  return {
    icon: isReady ? Play : Clapperboard,
    label: hasLargeText ? t('title') : fullLabel,
    onPress: () => navigation.navigate('HikeVideo', { recordId: record.id }),
  };
}
