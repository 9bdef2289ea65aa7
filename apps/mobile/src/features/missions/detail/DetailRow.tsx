import { COMPLETE_SECTION_SHARE, type HikeReference } from '@hiking/domain/mission';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Earth from 'lucide-react-native/icons/earth';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n';
import {
  Column,
  ListRow,
  ProgressBar,
  radii,
  Row,
  SectionHeader,
  spacing,
  Tag,
  Text,
} from '../../../ui';
import { TrailThumbnail } from '../../catalog/TrailRow';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { useOpenMountain } from '../../catalog/use-open-mountain';
import { SummitBadge } from '../../records/summary/SummitBadge';
import { MountainReliefImage } from '../../terrain/ReliefImage';
import type { DetailItem, ItemOfType } from './detail-items';

function useHikeDate(hike: HikeReference | undefined): string | undefined {
  const { formatFullDate } = useFormatter();
  return hike && formatFullDate(hike.hikedAt, hike.timeZone);
}

function HeadingRow({ item: { titleKey, count } }: { item: ItemOfType<'heading'> }) {
  const { t } = useTranslation('missions');
  return (
    <Column style={styles.heading}>
      <SectionHeader title={t(`lists.${titleKey}`)} detail={useFormatter().formatNumber(count)} />
    </Column>
  );
}

function ChecklistRow({ item: { mountain, firstHike } }: { item: ItemOfType<'mountain'> }) {
  const { t } = useTranslation('missions');
  const { formatElevation } = useFormatter();
  const { formatName } = useCatalogText();
  const openMountain = useOpenMountain();
  const date = useHikeDate(firstHike);
  return (
    <ListRow
      title={formatName(mountain)}
      subtitle={joinDetails([
        formatElevation(mountain.summitElevM),
        date && t('lists.climbedOn', { date }),
      ])}
      leading={<MountainReliefImage mountain={mountain} size="card" style={styles.image} />}
      trailing={<SummitBadge size={38} isLocked={firstHike === undefined} />}
      hasChevron={false}
      onPress={() => openMountain(mountain)}
    />
  );
}

function CountryRow({ item: { country } }: { item: ItemOfType<'country'> }) {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const { formatName } = useCatalogText();
  const date = useHikeDate(country);
  return (
    <ListRow
      icon={Earth}
      title={formatName({ name: country.countryCode, names: country.names })}
      subtitle={t('lists.firstHikeOn', { date })}
      onPress={() => navigation.navigate('RecordSummary', { recordId: country.recordId })}
    />
  );
}

function LabeledBar({ fraction, label }: { fraction: number; label: string }) {
  return (
    <Row gap="sm">
      <Column flex={1}>
        <ProgressBar fraction={fraction} label={label} />
      </Column>
      <Text variant="label" weight="bold" isTabular>
        {label}
      </Text>
    </Row>
  );
}

function SectionRow({ item: { forestTrail, section, share } }: { item: ItemOfType<'section'> }) {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const { formatName } = useCatalogText();
  const title = formatName(section);
  const trailName = formatName(forestTrail);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        !title.includes(trailName) && trailName,
        formatDistance(section.distanceM),
      ])}
      leading={<TrailThumbnail trail={section} width={72} />}
      onPress={() => navigation.navigate('TrailDetail', { trailId: section.id })}
    >
      {share >= COMPLETE_SECTION_SHARE ? (
        <Tag tone="success" icon={Check} label={t('complete')} />
      ) : (
        <LabeledBar fraction={share} label={`${Math.floor(share * 100)}%`} />
      )}
    </ListRow>
  );
}

function ForestTrailRow({
  item: { forestTrail, completeCount },
}: {
  item: ItemOfType<'forestTrail'>;
}) {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const { formatName } = useCatalogText();
  const count = forestTrail.sections.length;
  return (
    <ListRow
      title={formatName(forestTrail)}
      onPress={() => navigation.navigate('ForestTrailDetail', { forestTrailId: forestTrail.id })}
    >
      <LabeledBar
        fraction={completeCount / Math.max(count, 1)}
        label={t('lists.sectionCount', { completeCount, count })}
      />
    </ListRow>
  );
}

export function DetailRow({ item }: { item: DetailItem }) {
  switch (item.type) {
    case 'heading':
      return <HeadingRow item={item} />;
    case 'mountain':
      return <ChecklistRow item={item} />;
    case 'country':
      return <CountryRow item={item} />;
    case 'section':
      return <SectionRow item={item} />;
    case 'forestTrail':
      return <ForestTrailRow item={item} />;
  }
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl, paddingBottom: spacing.xs },
  image: { width: 64, height: 52, borderRadius: radii.field },
});
