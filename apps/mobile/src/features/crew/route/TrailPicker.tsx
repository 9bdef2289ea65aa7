import type { Mountain } from '@hiking/domain/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionHeader } from '../../../ui';
import { SelectableTrailList } from '../../catalog/SelectableTrailList';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { MountainPicker } from '../../search/MountainPicker';

/** A mountain search, followed by the trails of the chosen mountain. */
export function TrailPicker({ onSelect }: { onSelect: (trailId: string) => void }) {
  const { t } = useTranslation('crew');
  const { formatName } = useCatalogText();
  const [mountain, setMountain] = useState<Mountain | null>(null);

  if (mountain === null)
    return <MountainPicker label={t('route.searchMountains')} onSelect={setMountain} />;
  return (
    <>
      <SectionHeader
        title={formatName(mountain)}
        action={{ label: t('route.changeMountain'), onPress: () => setMountain(null) }}
      />
      <SelectableTrailList
        mountainId={mountain.id}
        emptyState={<EmptyState title={t('route.noTrails')} message={t('route.noTrailsMessage')} />}
        onSelect={({ id }) => onSelect(id)}
      />
    </>
  );
}
