import type { Mountain } from '@hiking/domain/catalog';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  ErrorNotice,
  ListRow,
  SectionHeader,
  SkeletonList,
} from '../../../ui';
import { useMountainDetail } from '../../catalog/hooks';
import { TrailThumbnail } from '../../catalog/TrailRow';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { usePagedRows } from '../../mountain/use-paged-rows';
import { MountainResults } from '../../search/MountainResults';
import { SearchField } from '../../search/SearchField';

interface TrailListProps {
  mountain: Mountain;
  onSelect: (trailId: string) => void;
}

function TrailList({ mountain, onSelect }: TrailListProps) {
  const { t } = useTranslation('crew');
  const { formatName, formatTrailFigures } = useCatalogText();
  const { data, error, refetch } = useMountainDetail(mountain.id);
  const { visibleRows, showMore } = usePagedRows(data?.trails ?? []);

  if (data === undefined)
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonList />;
  if (data.trails.length === 0)
    return <EmptyState title={t('route.noTrails')} message={t('route.noTrailsMessage')} />;
  return (
    <Column>
      {visibleRows.map((trail) => (
        <ListRow
          key={trail.id}
          title={formatName(trail)}
          subtitle={formatTrailFigures(trail)}
          leading={<TrailThumbnail trail={trail} />}
          onPress={() => onSelect(trail.id)}
        />
      ))}
      {showMore && <Button variant="plain" {...showMore} />}
    </Column>
  );
}

/** A mountain search, followed by the trails of the chosen mountain. */
export function TrailPicker({ onSelect }: Pick<TrailListProps, 'onSelect'>) {
  const { t } = useTranslation('crew');
  const { formatName } = useCatalogText();
  const [text, setText] = useState('');
  const [mountain, setMountain] = useState<Mountain | null>(null);
  const query = useDeferredValue(text.trim());

  if (mountain === null) {
    return (
      <>
        <SearchField label={t('route.searchMountains')} value={text} onChange={setText} />
        <MountainResults query={query} onSelect={setMountain} onClearQuery={() => setText('')} />
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={formatName(mountain)}
        action={{ label: t('route.changeMountain'), onPress: () => setMountain(null) }}
      />
      <TrailList mountain={mountain} onSelect={onSelect} />
    </>
  );
}
