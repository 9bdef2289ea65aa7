import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { Card, Column, Row, Stat, Text } from '../../ui';
import { useAlbum } from '../albums/use-album';
import { useSharedRecords } from './use-shared-records';

interface MemoryCardProps {
  threadId: string;
  dateText: string;
  title: string;
  hikerCount: number;
}

/** The totals of a crew or a past meetup: its hikers, photos and shared distance. */
export function MemoryCard({ threadId, dateText, title, hikerCount }: MemoryCardProps) {
  const { t } = useTranslation('sharedRecords');
  const { formatDistance } = useFormatter();
  const album = useAlbum(threadId);
  const records = useSharedRecords(threadId).query.data?.records ?? [];
  const totalDistanceM = records.reduce((sumM, { distanceM }) => sumM + distanceM, 0);

  return (
    <Card variant="brand">
      <Column gap="md">
        <Column gap="xxs">
          <Text variant="control" color="accent">
            {dateText}
          </Text>
          <Text variant="heading" color="onBrand">
            {title}
          </Text>
        </Column>
        <Row gap="xl" canWrap>
          <Stat color="onBrand" label={t('totals.hikers')} value={String(hikerCount)} />
          {album.items.length > 0 && (
            <Stat color="onBrand" label={t('totals.photos')} value={String(album.items.length)} />
          )}
          {records.length > 0 && (
            <Stat
              color="onBrand"
              label={t('totals.distance')}
              value={formatDistance(totalDistanceM)}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}
