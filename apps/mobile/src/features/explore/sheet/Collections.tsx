import type { CatalogInfo } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import Trees from 'lucide-react-native/icons/trees';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListGroup, ListRow, SectionHeader, Text } from '../../../ui';
import { useForestTrails } from '../../catalog/hooks';
import type { MountainLookup } from '../../catalog/mountain-lookup';
import { joinDetails } from '../../catalog/use-catalog-text';

/** Links to each list that has entries. */
export function Collections({ mountains, center }: { mountains: MountainLookup; center: LatLon }) {
  const { t } = useTranslation(['explore', 'catalog']);
  const navigation = useNavigation();
  const top100Count = useMemo(() => mountains.listByTag('top100').length, [mountains]);
  const forestTrailCount = useForestTrails().data?.length ?? 0;

  if (top100Count === 0 && forestTrailCount === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('collections')} />
      <ListGroup>
        {top100Count > 0 && (
          <ListRow
            icon={Award}
            title={t('top100')}
            subtitle={t('catalog:mountainCount', { count: top100Count })}
            onPress={() =>
              navigation.navigate('MountainList', { tag: 'top100', mapCenter: center })
            }
          />
        )}
        {forestTrailCount > 0 && (
          <ListRow
            icon={Trees}
            title={t('forestTrails')}
            subtitle={t('catalog:trailCount', { count: forestTrailCount })}
            onPress={() => navigation.navigate('ForestTrailList')}
          />
        )}
      </ListGroup>
    </Column>
  );
}

export function CatalogCounts({ info }: { info: CatalogInfo }) {
  const { t } = useTranslation(['explore', 'catalog']);
  return (
    <Text variant="label" color="textSecondary" align="center">
      {joinDetails([
        t('catalog:mountainCount', { count: info.mountainCount }),
        t('catalog:trailCount', { count: info.trailCount }),
        t('countryCount', { count: info.countryCount }),
      ])}
    </Text>
  );
}
