import type { TrailSummary } from '@hiking/domain/catalog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Column, Divider, ProgressBar, Quantity, Row, Text } from '../../../ui';
import { DifficultyTag } from '../../catalog/CatalogTags';
import { useCatalogText } from '../../catalog/use-catalog-text';

interface TableProps {
  trails: readonly TrailSummary[];
}

export function ComparisonTable({ trails }: TableProps) {
  const { t } = useTranslation(['mountain', 'catalog']);
  const { formatDistance, formatDuration, formatElevation, formatNumber } = useFormatter();
  const { formatRouteType } = useCatalogText();

  return (
    <Column gap="md">
      <FigureRow
        trails={trails}
        label={t('catalog:figures.distance')}
        getValue={(trail) => trail.distanceM}
        formatValue={formatDistance}
      />
      <FigureRow
        trails={trails}
        label={t('catalog:figures.duration')}
        getValue={(trail) => (trail.elevGainM === null ? null : trail.estDurationMin * 60)}
        formatValue={formatDuration}
      />
      <FigureRow
        trails={trails}
        label={t('catalog:figures.gain')}
        getValue={(trail) => trail.elevGainM}
        formatValue={formatElevation}
      />
      <FigureRow
        trails={trails}
        label={t('comparison.steepness')}
        getValue={({ elevGainM, distanceM }) => (elevGainM === null ? null : elevGainM / distanceM)}
        formatValue={(grade) => `${formatNumber(grade * 100)}%`}
      />
      <TableRow
        trails={trails}
        label={t('comparison.difficulty')}
        renderCell={(trail) =>
          trail.elevGainM === null ? <UnknownValue /> : <DifficultyTag trail={trail} />
        }
      />
      <TableRow
        trails={trails}
        label={t('comparison.routeType')}
        renderCell={(trail) => <Text>{formatRouteType(trail)}</Text>}
      />
      {trails.some((trail) => trail.popularity > 0) && (
        <FigureRow
          trails={trails}
          label={t('comparison.recordedHikes')}
          getValue={(trail) => trail.popularity}
          formatValue={formatNumber}
        />
      )}
    </Column>
  );
}

function UnknownValue() {
  const { t } = useTranslation('catalog');
  return <Text color="textSecondary">{t('unknown')}</Text>;
}

interface TableRowProps extends TableProps {
  label: string;
  renderCell: (trail: TrailSummary) => ReactNode;
}

function TableRow({ trails, label, renderCell }: TableRowProps) {
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Divider />
      <Column gap="xxs">
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Row gap="md" align="flex-start">
          {trails.map((trail) => (
            <Column key={trail.id} flex={1} gap="xs">
              {renderCell(trail)}
            </Column>
          ))}
        </Row>
      </Column>
    </Column>
  );
}

interface FigureRowProps extends TableProps {
  label: string;
  getValue: (trail: TrailSummary) => number | null;
  formatValue: (value: number) => string;
}

/** Shows each value above a bar that is scaled to the largest value of the row. */
function FigureRow({ getValue, formatValue, ...rowProps }: FigureRowProps) {
  const maxValue = Math.max(...rowProps.trails.map((trail) => getValue(trail) ?? 0));

  function renderCell(trail: TrailSummary): ReactNode {
    const value = getValue(trail);
    if (value === null) return <UnknownValue />;
    return (
      <>
        <Quantity size="small" value={formatValue(value)} />
        <View aria-hidden>
          <ProgressBar
            label={rowProps.label}
            color="route"
            fraction={maxValue === 0 ? 0 : value / maxValue}
          />
        </View>
      </>
    );
  }
  return <TableRow {...rowProps} renderCell={renderCell} />;
}
