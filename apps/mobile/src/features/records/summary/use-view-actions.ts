import type { HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../ui';
import { useVideoAction } from '../../video/use-video-action';
import type { RecordTrack } from './use-record-track';

/** Returns the actions that open the record's map and its video, where it has them. */
export function useViewActions(
  record: HikeRecord,
  track: RecordTrack | undefined,
): Required<Action>[] {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const videoAction = useVideoAction(record);
  const mapAction = {
    icon: MapIcon,
    label: t('actions.openMap'),
    onPress: () => navigation.navigate('RecordMap', { recordId: record.id }),
  };
  return [track?.bounds ? mapAction : null, videoAction].filter((action) => action !== null);
}
