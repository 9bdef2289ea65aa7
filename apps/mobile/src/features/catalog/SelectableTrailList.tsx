import type { TrailSummary } from '@hiking/domain/catalog';
import type { ReactNode } from 'react';
import { Button, Column, ErrorNotice, ListRow, SkeletonList } from '../../ui';
import { usePagedRows } from '../mountain/use-paged-rows';
import { useMountainDetail } from './hooks';
import { TrailThumbnail } from './TrailRow';
import { useCatalogText } from './use-catalog-text';

interface SelectableTrailListProps {
  mountainId: string;
  /** Shown for a mountain without trails. */
  emptyState?: ReactNode;
  onSelect: (trail: TrailSummary) => void;
}

export function SelectableTrailList({
  mountainId,
  emptyState,
  onSelect,
}: SelectableTrailListProps) {
  const { formatName, formatTrailFigures } = useCatalogText();
  const { data, error, refetch } = useMountainDetail(mountainId);
  const { visibleRows, showMore } = usePagedRows(data?.trails ?? []);

  if (data === undefined)
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonList />;
  if (data.trails.length === 0) return emptyState;
  return (
    <Column>
      {visibleRows.map((trail) => (
        <ListRow
          key={trail.id}
          title={formatName(trail)}
          subtitle={formatTrailFigures(trail)}
          leading={<TrailThumbnail trail={trail} />}
          onPress={() => onSelect(trail)}
        />
      ))}
      {showMore && <Button variant="plain" {...showMore} />}
    </Column>
  );
}
