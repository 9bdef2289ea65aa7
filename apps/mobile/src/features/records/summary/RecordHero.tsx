import type { HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, Icon, radii, sizes, spacing, Text, Touchable } from '../../../ui';
import { RouteReliefImage } from '../../terrain/ReliefImage';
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
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <RouteReliefImage
      recordId={record.id}
      runs={track?.runs ?? NO_RUNS}
      startedAt={record.startedAt}
    >
      {track?.bounds && (
        <Touchable
          style={styles.mapButton}
          onPress={() => navigation.navigate('RecordMap', { recordId: record.id })}
        >
          <Icon icon={MapIcon} size={16} color="onImageOverlay" />
          <Text variant="control" color="onImageOverlay">
            {t('actions.openMap')}
          </Text>
        </Touchable>
      )}
    </RouteReliefImage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mapButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: radii.sheet + spacing.md,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
}));
