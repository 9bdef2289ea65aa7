import { isRoute, type HikeRecord } from '@hiking/domain/record';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Column, IconButton, Row, spacing, Tag, Text, useHasLargeText } from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';
import { BackupStatus } from '../BackupStatus';
import { useLocalityLabel } from '../use-locality-labels';

/** A longer title would take three lines at the full size. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function RecordHeading({ record, onRename }: { record: HikeRecord; onRename: () => void }) {
  const { t } = useTranslation('records');
  const { formatFullDate } = useFormatter();
  const startLabel = useLocalityLabel(record, 'start');
  const { id, title, source, startedAt, timeZone } = record;
  const isTitleLong = useHasLargeText() || title.length > MAX_LARGE_TITLE_LENGTH;
  const details = joinDetails([
    startedAt !== null && formatFullDate(startedAt, timeZone),
    startLabel,
  ]);

  return (
    <Column gap="xs">
      {isRoute(record) && <Tag icon={Route} tone="info" label={t('summary.route')} />}
      {!isRoute(record) && source === 'imported' && (
        <Tag icon={FileDown} label={t('summary.imported')} />
      )}
      <Row align="flex-start">
        <Text role="heading" variant={isTitleLong ? 'heading' : 'numeral'} style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={Pencil}
          color="textSecondary"
          label={t('actions.editTitle')}
          onPress={onRename}
          style={styles.editButton}
        />
      </Row>
      <Row canWrap style={styles.details}>
        {details !== '' && (
          <Text variant="label" color="textSecondary">
            {details}
          </Text>
        )}
        <BackupStatus recordId={id} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  editButton: { marginVertical: -6, marginRight: -spacing.sm },
  details: { columnGap: spacing.md },
});
