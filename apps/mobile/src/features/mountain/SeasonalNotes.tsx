import type { Mountain } from '@hiking/domain/catalog';
import { isInSeason, listSeasonTags } from '@hiking/domain/suggestion';
import { useTranslation } from 'react-i18next';
import { Column, ListGroup, ListRow, SectionHeader, Tag } from '../../ui';
import { SEASON_APPEARANCES, useCurrentMonth } from '../catalog/seasons';
import { useCatalogText } from '../catalog/use-catalog-text';

export function SeasonalNotes({ mountain }: { mountain: Mountain }) {
  const { t } = useTranslation('mountain');
  const { formatSeason } = useCatalogText();
  const month = useCurrentMonth();
  const tags = listSeasonTags(mountain, month);

  if (tags.length === 0) return null;
  return (
    <Column gap="md">
      <SectionHeader title={t('seasons.title')} />
      <ListGroup>
        {tags.map((tag) => {
          const { icon, messageKey } = SEASON_APPEARANCES[tag];
          return (
            <ListRow
              key={tag}
              icon={icon}
              title={formatSeason(tag)}
              subtitle={t(`seasons.notes.${messageKey}`)}
            >
              {isInSeason(tag, month, mountain.lat) && (
                <Tag tone="accent" label={t('seasons.inSeason')} />
              )}
            </ListRow>
          );
        })}
      </ListGroup>
    </Column>
  );
}
