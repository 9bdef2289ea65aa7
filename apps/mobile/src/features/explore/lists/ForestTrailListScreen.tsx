import type { ForestTrail } from '@hiking/domain/catalog';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Column, Screen, spacing, Text, Touchable } from '../../../ui';
import { useForestTrails } from '../../catalog/hooks';
import { QueryFallback } from '../../catalog/QueryFallback';
import { RouteThumbnail } from '../../map/RouteThumbnail';
import { EmptyListState } from './EmptyListState';
import { useForestTrailSummary } from './use-forest-trail-summary';

const THUMBNAIL_HEIGHT = 150;

export function ForestTrailListScreen() {
  const { t } = useTranslation('explore');
  const query = useForestTrails();

  if (query.data === undefined) return <QueryFallback query={query} title={t('forestTrails')} />;
  return (
    <Screen title={t('forestTrails')}>
      {query.data.length === 0 && <EmptyListState />}
      {query.data.map((forestTrail) => (
        <ForestTrailCard key={forestTrail.id} forestTrail={forestTrail} />
      ))}
    </Screen>
  );
}

function ForestTrailCard({ forestTrail }: { forestTrail: ForestTrail }) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { name, figures, runs } = useForestTrailSummary(forestTrail);

  return (
    <Touchable
      onPress={() => navigation.navigate('ForestTrailDetail', { forestTrailId: forestTrail.id })}
    >
      <Column gap="sm">
        <RouteThumbnail runs={runs} width={width - 2 * spacing.lg} height={THUMBNAIL_HEIGHT} />
        <View>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="label" color="textSecondary">
            {figures}
          </Text>
        </View>
      </Column>
    </Touchable>
  );
}
