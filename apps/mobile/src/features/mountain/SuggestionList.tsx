import type { SuggestionGroup, TrailSuggestions } from '@hiking/domain/suggestion';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { Button, Column, Notice, Row, Text } from '../../ui';
import { TrailRow } from '../catalog/TrailRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

interface SuggestionListProps {
  suggestions: TrailSuggestions;
  group: SuggestionGroup;
  onCompare?: () => void;
}

/** The trails of one tab, with the rule that orders them and the reason for each. */
export function SuggestionList({ suggestions, group, onCompare }: SuggestionListProps) {
  const { t } = useTranslation('mountain');
  const duration = useFormatter().formatDuration(suggestions.shortLimitMin * 60);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const rows = suggestions[group];
  const nextPageRowCount = Math.min(rows.length - rowCount, PAGE_ROW_COUNT);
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
          {rows.slice(0, rowCount).map(({ trail, reason }) => (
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
        {nextPageRowCount > 0 && (
          <Button
            flex={1}
            size="small"
            variant="secondary"
            label={t('trails.showMore', { count: nextPageRowCount })}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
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
