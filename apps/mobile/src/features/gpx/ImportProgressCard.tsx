import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../i18n';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Card, Column, ProgressBar, Stat, StatRow, Text } from '../../ui';
import type { ImportResult } from './gpx-importer';

export function ImportProgressCard() {
  const { t } = useTranslation('gpx');
  const { formatNumber } = useFormatter();
  const { results, remainingFiles, fileFraction } = useStore(
    useAccountRuntime().records.gpxImporter.store,
  );
  const [currentFile] = remainingFiles;
  const totalCount = results.length + remainingFiles.length;
  const countResults = (outcome: ImportResult['outcome']) =>
    results.filter((result) => result.outcome === outcome).length;
  const addedCount = countResults('hike') + countResults('route');
  const finalTitle = addedCount > 0 ? t('import.finished') : t('import.nothingAdded');

  return (
    <Card>
      <Column gap="md">
        <Text aria-live="polite" variant="rowTitle">
          {currentFile ? t('import.inProgress') : finalTitle}
        </Text>
        {currentFile && (
          <Column gap="sm">
            <ProgressBar
              label={t('import.inProgress')}
              fraction={(results.length + fileFraction) / totalCount}
            />
            <Text variant="label" color="textSecondary" numberOfLines={1}>
              {t('progress', { completedCount: results.length, totalCount })} · {currentFile.name}
            </Text>
          </Column>
        )}
        <StatRow>
          <Stat label={t('import.added')} value={formatNumber(addedCount)} />
          <Stat label={t('import.duplicates')} value={formatNumber(countResults('duplicate'))} />
          <Stat label={t('import.failed')} value={formatNumber(countResults('failed'))} />
        </StatRow>
      </Column>
    </Card>
  );
}
