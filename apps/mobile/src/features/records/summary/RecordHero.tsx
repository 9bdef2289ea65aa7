import type { HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, Row, spacing } from '../../../ui';
import { RouteReliefImage } from '../../terrain/ReliefImage';
import { VideoHeroButton } from '../../video/PlayButtons';
import { HeroButton } from './HeroButton';
import type { RecordTrack } from './use-record-track';

const NO_RUNS = [] as const;

export function RecordHero({
  record,
  track,
}: {
  record: HikeRecord;
  track: RecordTrack | undefined;
}) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  return (
    <RouteReliefImage
      recordId={record.id}
      runs={track?.runs ?? NO_RUNS}
      startedAt={record.startedAt}
    >
      <Row canWrap gap="sm" justify="space-between" style={styles.buttons}>
        <VideoHeroButton record={record} />
        {track?.bounds && (
          <HeroButton
            icon={MapIcon}
            label={t('actions.openMap')}
            onPress={() => navigation.navigate('RecordMap', { recordId: record.id })}
          />
        )}
      </Row>
    </RouteReliefImage>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    flexDirection: 'row-reverse',
    left: spacing.lg,
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
  },
});
