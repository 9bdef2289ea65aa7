import { UNKNOWN_VALUE } from '@hiking/domain/format';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Button, Card, Column, Row, Stat, StatRow, Text, useHasLargeText } from '../../../ui';
import type { StorageUsage } from '../map-cache';

interface StorageCardProps {
  /** Undefined while it is being measured. */
  usage: StorageUsage | undefined;
}

function useFormatSize() {
  const { formatByteCount } = useFormatter();
  return (byteCount: number | undefined) =>
    byteCount === undefined ? UNKNOWN_VALUE : formatByteCount(byteCount);
}

export function StorageCard({ usage }: StorageCardProps) {
  const { t } = useTranslation('offlineMaps');
  const formatSize = useFormatSize();
  // Large text fits two figures in a row, and CacheCard repeats this one.
  const hasCacheFigure = !useHasLargeText();

  return (
    <Card variant="brand">
      <StatRow>
        <Stat label={t('storage.saved')} value={formatSize(usage?.savedByteCount)} color="accent" />
        {hasCacheFigure && (
          <Stat
            label={t('storage.cache')}
            value={formatSize(usage?.cacheByteCount)}
            color="onBrand"
          />
        )}
        <Stat label={t('storage.free')} value={formatSize(usage?.freeByteCount)} color="onBrand" />
      </StatRow>
    </Card>
  );
}

interface CacheCardProps extends StorageCardProps {
  isClearing: boolean;
  onClear: () => void;
}

export function CacheCard({ usage, isClearing, onClear }: CacheCardProps) {
  const { t } = useTranslation('offlineMaps');
  const formatSize = useFormatSize();

  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <Column flex={1}>
            <Text variant="rowTitle">{t('cache.title')}</Text>
            <Text variant="label" color="textSecondary">
              {formatSize(usage?.cacheByteCount)}
            </Text>
          </Column>
          <Button
            variant="secondary"
            size="small"
            label={t('cache.clear')}
            isDisabled={usage?.cacheByteCount === 0}
            isLoading={isClearing}
            onPress={onClear}
          />
        </Row>
        <Text variant="label" color="textSecondary">
          {t('cache.description')}
        </Text>
      </Column>
    </Card>
  );
}
