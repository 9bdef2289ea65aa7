import { decodeOutline, getWalkingDurationSec, type HikeRecord } from '@hiking/domain/record';
import type { RouteRun } from '@hiking/terrain/route';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import {
  Column,
  createThemedStyles,
  Icon,
  IconButton,
  ListRow,
  radii,
  Row,
  spacing,
  Text,
} from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';
import { RouteThumbnail } from '../../map/RouteThumbnail';
import { BackupStatus } from '../BackupStatus';
import { useLocalityLabel } from '../use-locality-labels';
import { useRecordActions } from '../use-record-actions';

const THUMBNAIL_SIZE = 80;

function RecordThumbnail({ record }: { record: HikeRecord }) {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const runs = useMemo(
    (): RouteRun[] => [{ style: 'planned', positions: decodeOutline(record.outline) }],
    [record.outline],
  );
  return (
    <View>
      <RouteThumbnail runs={runs} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      {record.summitIds.length > 0 && (
        <View role="img" aria-label={t('list.summitReached')} style={styles.summitMark}>
          <Icon icon={Flag} size={12} color="onAccent" />
        </View>
      )}
    </View>
  );
}

export const RecordRow = memo(function RecordRow({ record }: { record: HikeRecord }) {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate, formatDistance, formatDuration, formatElevation } = useFormatter();
  const { showRecordMenu } = useRecordActions(record);
  const startLabel = useLocalityLabel(record, 'start');
  const { id, title, startedAt, timeZone, distanceM, elevGainM } = record;

  const date = startedAt === null ? undefined : formatDate(startedAt, timeZone);
  const figures = [formatDistance(distanceM), formatDuration(getWalkingDurationSec(record))];
  if (record.maxAltM !== null) figures.push(`↑ ${formatElevation(elevGainM)}`);

  return (
    <Row>
      <Column flex={1}>
        <ListRow
          title={title}
          subtitle={joinDetails([date, startLabel])}
          leading={<RecordThumbnail record={record} />}
          hasChevron={false}
          onPress={() => navigation.navigate('RecordSummary', { recordId: id })}
          onLongPress={showRecordMenu}
        >
          <Text variant="label" weight="medium">
            {joinDetails(figures)}
          </Text>
          <BackupStatus recordId={id} />
        </ListRow>
      </Column>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={t('list.recordMenu', { title })}
        onPress={showRecordMenu}
        style={styles.menuButton}
      />
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  summitMark: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
  menuButton: { marginRight: -spacing.md },
}));
