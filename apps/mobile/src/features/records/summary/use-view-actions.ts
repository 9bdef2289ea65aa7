import type { HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../ui';
import { useVideoAction } from '../../video/use-video-action';
import type { RecordTrack } from './use-record-track';

/** Each is null while the record has nothing for it to open. */
export interface ViewActions {
  mapAction: Required<Action> | null;
  videoAction: Required<Action> | null;
}

export function useViewActions(record: HikeRecord, track: RecordTrack | undefined): ViewActions {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const videoAction = useVideoAction(record);
  const mapAction = {
    icon: MapIcon,
    label: t('actions.openMap'),
    onPress: () => navigation.navigate('RecordMap', { recordId: record.id }),
  };
  return { mapAction: track?.bounds ? mapAction : null, videoAction };
}
