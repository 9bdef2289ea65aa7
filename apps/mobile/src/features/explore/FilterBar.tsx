import { SEASON_TAGS } from '@hiking/domain/catalog';
import { createRanges, type MountainFilter, type NumberRange } from '@hiking/domain/filter';
import { LENGTH_UNITS } from '@hiking/domain/format';
import type { UnitSystem } from '@hiking/domain/locale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { Chip } from '../../ui';
import { HorizontalList } from '../catalog/HorizontalList';
import { OptionSheet, type Option } from '../catalog/OptionSheet';
import { SEASON_APPEARANCES } from '../catalog/seasons';
import { useCatalogText } from '../catalog/use-catalog-text';

const RANGE_CRITERIA = ['distanceM', 'estDurationMin', 'elevGainM'] as const;
type RangeCriterion = (typeof RANGE_CRITERIA)[number];

const { short: FOOT, long: MILE } = LENGTH_UNITS.imperial;
const DURATION_RANGES = createRanges([60, 120, 240, 360]);

/** The limits are round numbers in each unit system. */
const RANGES_BY_UNIT_SYSTEM: Record<UnitSystem, Record<RangeCriterion, NumberRange[]>> = {
  metric: {
    distanceM: createRanges([3000, 6000, 10_000, 15_000]),
    estDurationMin: DURATION_RANGES,
    elevGainM: createRanges([300, 600, 1000]),
  },
  imperial: {
    distanceM: createRanges([2, 4, 6, 10].map((miles) => miles * MILE.lengthM)),
    estDurationMin: DURATION_RANGES,
    elevGainM: createRanges([1000, 2000, 3000].map((feet) => feet * FOOT.lengthM)),
  },
};

interface FilterBarProps {
  filter: MountainFilter;
  onChange: (filter: MountainFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const { t } = useTranslation('explore');
  const { units } = useFormatter();
  const { formatSeason } = useCatalogText();
  const formatRange = useRangeFormatter();

  return (
    <HorizontalList>
      {RANGE_CRITERIA.map((criterion) => (
        <FilterChip
          key={criterion}
          title={t(`filters.${criterion}`)}
          value={filter[criterion]}
          valueLabel={filter[criterion] && formatRange(criterion, filter[criterion])}
          options={RANGES_BY_UNIT_SYSTEM[units][criterion].map((range) => ({
            value: range,
            label: formatRange(criterion, range),
          }))}
          onChange={(range) => onChange({ ...filter, [criterion]: range })}
        />
      ))}
      <FilterChip
        title={t('filters.seasonTag')}
        value={filter.seasonTag}
        valueLabel={filter.seasonTag && formatSeason(filter.seasonTag)}
        options={SEASON_TAGS.map((tag) => ({
          value: tag,
          label: formatSeason(tag),
          icon: SEASON_APPEARANCES[tag].icon,
        }))}
        onChange={(seasonTag) => onChange({ ...filter, seasonTag })}
      />
    </HorizontalList>
  );
}

function useRangeFormatter() {
  const { t } = useTranslation('explore');
  const { formatLongDistance, formatDuration, formatElevation } = useFormatter();
  const formatterByCriterion: Record<RangeCriterion, (limit: number) => string> = {
    distanceM: (distanceM) => formatLongDistance(distanceM, 0),
    estDurationMin: (durationMin) => formatDuration(durationMin * 60),
    elevGainM: formatElevation,
  };

  return (criterion: RangeCriterion, { min, max }: NumberRange): string => {
    const formatLimit = formatterByCriterion[criterion];
    if (max === null) return t('filters.over', { min: formatLimit(min) });
    if (min === 0) return t('filters.under', { max: formatLimit(max) });
    return t('filters.between', { min: formatLimit(min), max: formatLimit(max) });
  };
}

interface FilterChipProps<Value> {
  title: string;
  value: Value | null;
  valueLabel: string | null;
  options: Option<Value>[];
  onChange: (value: Value | null) => void;
}

function FilterChip<Value>({ valueLabel, options, ...sheetProps }: FilterChipProps<Value>) {
  const { t } = useTranslation('explore');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        hasMenu
        variant="floating"
        label={valueLabel ?? sheetProps.title}
        isSelected={valueLabel !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        {...sheetProps}
        isOpen={isOpen}
        options={[{ value: null, label: t('filters.any') }, ...options]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
