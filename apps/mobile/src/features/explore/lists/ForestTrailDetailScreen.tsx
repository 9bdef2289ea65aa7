import type { ForestTrail } from '@hiking/domain/catalog';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { Column, Row, Screen, SectionHeader, Text } from '../../../ui';
import { ForestTrailTag } from '../../catalog/CatalogTags';
import { useForestTrails } from '../../catalog/hooks';
import { MapSheetScreen } from '../../catalog/MapSheetScreen';
import { QueryFallback } from '../../catalog/QueryFallback';
import { computeRunBounds } from '../../catalog/trail-geometry';
import { TrailRow } from '../../catalog/TrailRow';
import { useMapArtwork } from '../../map/use-map-artwork';
import { EmptyListState } from './EmptyListState';
import { useForestTrailSummary } from './use-forest-trail-summary';

export function ForestTrailDetailScreen({ route }: RootScreenProps<'ForestTrailDetail'>) {
  const query = useForestTrails();
  const forestTrail = query.data?.find(({ id }) => id === route.params.forestTrailId);

  if (query.data === undefined) return <QueryFallback query={query} />;
  if (!forestTrail?.sections.length)
    return (
      <Screen>
        <EmptyListState />
      </Screen>
    );
  return <ForestTrailDetail forestTrail={forestTrail} />;
}

function ForestTrailDetail({ forestTrail }: { forestTrail: ForestTrail }) {
  const { t } = useTranslation('explore');
  const artwork = useMapArtwork();
  const { name, figures, runs } = useForestTrailSummary(forestTrail);
  const map = useMemo(
    () => ({
      initialView: computeRunBounds(runs),
      polylines: artwork.createRoutePolylines('sections', runs),
    }),
    [artwork, runs],
  );

  return (
    <MapSheetScreen map={map}>
      <Column gap="sm">
        <Text role="heading" variant="title">
          {name}
        </Text>
        <Row gap="sm" canWrap>
          <ForestTrailTag />
          <Text variant="label" color="textSecondary">
            {figures}
          </Text>
        </Row>
      </Column>
      <Column>
        <SectionHeader title={t('sections')} />
        {forestTrail.sections.map((section) => (
          <TrailRow key={section.id} trail={section} />
        ))}
      </Column>
    </MapSheetScreen>
  );
}
