import type { Meetup } from '@hiking/api/meetups';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Card, Column, Row, Stat, Text } from '../../../ui';
import { useAlbum } from '../../albums/use-album';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { useSharedRecords } from '../../shared-records/use-shared-records';
import { useMeetupText } from '../use-meetup-text';

/** The day of a past meetup in figures. */
export function MemoryCard({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation('meetups');
  const { formatDistance } = useFormatter();
  const { formatName } = useCatalogText();
  const { formatStart } = useMeetupText();
  const album = useAlbum(meetup.id);
  const records = useSharedRecords(meetup.id).query.data?.records ?? [];
  const totalDistanceM = records.reduce((sumM, { distanceM }) => sumM + distanceM, 0);

  return (
    <Card variant="brand">
      <Column gap="md">
        <Column gap="xxs">
          <Text variant="control" color="accent">
            {formatStart(meetup)}
          </Text>
          <Text variant="heading" color="onBrand">
            {t('memory.title', { mountain: formatName(meetup.mountain) })}
          </Text>
        </Column>
        <Row gap="xxl" canWrap>
          <Stat
            color="onBrand"
            label={t('memory.hikers')}
            value={String(meetup.participantCount)}
          />
          {album.isLoaded && (
            <Stat color="onBrand" label={t('memory.photos')} value={String(album.items.length)} />
          )}
          {records.length > 0 && (
            <Stat
              color="onBrand"
              label={t('memory.distance')}
              value={formatDistance(totalDistanceM)}
            />
          )}
        </Row>
      </Column>
    </Card>
  );
}
