import type { SuggestionGroup, TrailSuggestions } from '@hiking/domain/suggestion';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Button, Column, Notice, Row, Text } from '../../ui';
import { TrailRow } from '../catalog/TrailRow';
import { usePagedRows } from './use-paged-rows';

const INITIAL_ROW_COUNT = 4;

interface SuggestionListProps {
  suggestions: TrailSuggestions;
  group: SuggestionGroup;
  onCompare?: () => void;
}

/** The trails of one tab, with the rule that orders them and the reason for each. */
export function SuggestionList({ suggestions, group, onCompare }: SuggestionListProps) {
  const { t } = useTranslation('mountain');
  const duration = useFormatter().formatDuration(suggestions.shortLimitMin * 60);
  const rows = suggestions[group];
  const { visibleRows, showMore } = usePagedRows(rows, INITIAL_ROW_COUNT);
  const isPersonalized = rows.some(({ reason }) => reason === 'similarEffort');

  return (
    <Column gap="sm">
      {rows.length === 0 ? (
        <Notice icon={Footprints} message={t(`trails.emptyGroups.${group}`, { duration })} />
      ) : (
        <View>
          <Text variant="caption" color="textSecondary">
            {t(`trails.explanations.${group}`, { duration })}{' '}
            {isPersonalized && t('trails.personalized')}
          </Text>
          {visibleRows.map(({ trail, reason }) => (
            <TrailRow key={trail.id} trail={trail}>
              {reason && (
                <Text variant="label" weight="semiBold" color="success">
                  {t(`trails.reasons.${reason}`, { count: trail.popularity })}
                </Text>
              )}
            </TrailRow>
          ))}
        </View>
      )}
      <Row gap="sm">
        {showMore && <Button {...showMore} flex={1} size="small" variant="secondary" />}
        {onCompare && (
          <Button
            flex={1}
            size="small"
            variant="secondary"
            icon={Columns2}
            label={t('comparison.open')}
            onPress={onCompare}
          />
        )}
      </Row>
    </Column>
  );
}
