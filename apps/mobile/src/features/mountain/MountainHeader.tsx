import type { Mountain } from '@hiking/domain/catalog';
import { listSeasonTags } from '@hiking/domain/suggestion';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n';
import { Column, Notice, Quantity, Row, spacing, Text, useHasLargeText } from '../../ui';
import { ForestTrailTag, SeasonalTag, Top100Tag } from '../catalog/CatalogTags';
import { useCurrentMonth } from '../catalog/seasons';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import { useMountainCaption } from '../catalog/use-mountain-caption';

export function MountainHeader({ mountain }: { mountain: Mountain }) {
  const { t } = useTranslation(['mountain', 'catalog']);
  const { formatElevation } = useFormatter();
  const { formatName } = useCatalogText();
  const caption = useMountainCaption(mountain);
  const [seasonTag] = listSeasonTags(mountain, useCurrentMonth());
  const hasLargeText = useHasLargeText();
  const { tags, summitName } = mountain;

  return (
    <Column gap="xs">
      <Row align="baseline" canWrap={hasLargeText} style={styles.titleRow}>
        <Text role="heading" variant="title" style={styles.name}>
          {formatName(mountain)}
        </Text>
        <Quantity value={formatElevation(mountain.summitElevM)} />
      </Row>
      <Row canWrap justify="space-between" gap="sm">
        <Text variant="label" color="textSecondary">
          {joinDetails([
            caption,
            summitName && t('catalog:summit', { name: formatName(summitName) }),
          ])}
        </Text>
        <Row canWrap gap="sm" style={styles.tags}>
          {tags.includes('top100') && <Top100Tag />}
          {tags.includes('forestTrail') && <ForestTrailTag />}
          {seasonTag && <SeasonalTag tag={seasonTag} />}
        </Row>
      </Row>
      {!mountain.summitSupported && <Notice icon={Info} message={t('unsupportedSummit')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { columnGap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
  tags: { flexShrink: 1 },
});
