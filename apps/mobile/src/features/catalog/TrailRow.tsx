import type { TrailSummary } from '@hiking/domain/catalog';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ListRow, Text, useHasLargeText } from '../../ui';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { toPlannedRun } from './trail-geometry';
import { joinDetails, useCatalogText } from './use-catalog-text';

/** Leaves the width of a row to large text. */
const SMALL_THUMBNAIL_SIZE = { width: 64, height: 64 };

export function TrailThumbnail({
  trail,
  width = 92,
  height = 72,
}: {
  trail: TrailSummary;
  width?: number;
  height?: number;
}) {
  const runs = useMemo(() => [toPlannedRun(trail.previewPolyline)], [trail.previewPolyline]);
  return <RouteThumbnail runs={runs} width={width} height={height} />;
}

interface TrailRowProps {
  trail: TrailSummary;
  /** For a list that mixes the trails of several mountains. */
  mountainName?: string;
  /** Further lines. */
  children?: ReactNode;
}

/** Opens Trail detail. */
export function TrailRow({ trail, mountainName, children }: TrailRowProps) {
  const navigation = useNavigation();
  const { formatName, formatRouteType, formatTrailFigures } = useCatalogText();
  const hasLargeText = useHasLargeText();

  return (
    <ListRow
      title={formatName(trail)}
      subtitle={formatTrailFigures(trail)}
      leading={<TrailThumbnail trail={trail} {...(hasLargeText && SMALL_THUMBNAIL_SIZE)} />}
      hasChevron={!hasLargeText}
      onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })}
    >
      <Text variant="label" color="textSecondary">
        {joinDetails([mountainName, formatRouteType(trail)])}
      </Text>
      {children}
    </ListRow>
  );
}
