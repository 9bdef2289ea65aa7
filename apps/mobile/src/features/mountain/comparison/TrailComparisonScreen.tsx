import type { TrailSummary } from '@hiking/domain/catalog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
import { Button, Chip, Column, Row, Screen, spacing, Text } from '../../../ui';
import { useMountainDetail } from '../../catalog/hooks';
import { OptionSheet } from '../../catalog/OptionSheet';
import { QueryFallback } from '../../catalog/QueryFallback';
import { TrailThumbnail } from '../../catalog/TrailRow';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { ComparisonTable } from './ComparisonTable';

const COLUMN_COUNT = 2;
const THUMBNAIL_HEIGHT = 112;
/** Keeps a word as long as "Bukhansanseong" whole in half of a 360 pt screen. */
const MAX_NAME_FONT_SCALE = 1.2;

/** Returns the trails of `trailIds`, completed with other trails to COLUMN_COUNT. */
function selectTrails(
  trails: readonly TrailSummary[],
  trailIds: readonly string[],
): TrailSummary[] {
  const requestedTrails = trailIds.flatMap((trailId) => trails.filter(({ id }) => id === trailId));
  return [...new Set([...requestedTrails, ...trails])].slice(0, COLUMN_COUNT);
}

export function TrailComparisonScreen({ route, navigation }: RootScreenProps<'TrailComparison'>) {
  const { t } = useTranslation('mountain');
  const query = useMountainDetail(route.params.mountainId);

  if (query.data === undefined)
    return <QueryFallback query={query} title={t('comparison.title')} />;
  const trails = [...query.data.trails].sort((first, second) => first.distanceM - second.distanceM);
  const selectedTrails = selectTrails(trails, route.params.trailIds);

  function replaceTrail(oldTrail: TrailSummary, newTrail: TrailSummary): void {
    navigation.setParams({
      trailIds: selectedTrails.map((trail) => (trail === oldTrail ? newTrail.id : trail.id)),
    });
  }

  return (
    <Screen
      title={t('comparison.title')}
      footer={
        <Row gap="md">
          {selectedTrails.map(({ id }) => (
            <Button
              key={id}
              flex={1}
              variant="secondary"
              label={t('comparison.view')}
              onPress={() => navigation.navigate('TrailDetail', { trailId: id })}
            />
          ))}
        </Row>
      }
    >
      <Row gap="md" align="stretch">
        {selectedTrails.map((trail, columnIndex) => (
          <ColumnHeader
            key={columnIndex}
            trail={trail}
            alternatives={trails.filter(
              (other) => other === trail || !selectedTrails.includes(other),
            )}
            onChange={(newTrail) => replaceTrail(trail, newTrail)}
          />
        ))}
      </Row>
      <ComparisonTable trails={selectedTrails} />
    </Screen>
  );
}

interface ColumnHeaderProps {
  trail: TrailSummary;
  alternatives: readonly TrailSummary[];
  onChange: (trail: TrailSummary) => void;
}

function ColumnHeader({ trail, alternatives, onChange }: ColumnHeaderProps) {
  const { t } = useTranslation('mountain');
  const { formatName, formatTrailFigures } = useCatalogText();
  const width = (useWindowDimensions().width - 2 * spacing.lg - spacing.md) / COLUMN_COUNT;
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Column flex={1} justify="space-between">
      <Column gap="sm">
        <TrailThumbnail trail={trail} width={width} height={THUMBNAIL_HEIGHT} />
        <Text role="heading" variant="rowTitle" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>
          {formatName(trail)}
        </Text>
      </Column>
      {alternatives.length > 1 && (
        <Row>
          <Chip hasMenu label={t('comparison.change')} onPress={() => setIsChoosing(true)} />
        </Row>
      )}
      <OptionSheet
        isOpen={isChoosing}
        title={t('comparison.choose')}
        options={alternatives.map((value) => ({
          value,
          label: formatName(value),
          description: formatTrailFigures(value),
        }))}
        value={trail}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </Column>
  );
}
