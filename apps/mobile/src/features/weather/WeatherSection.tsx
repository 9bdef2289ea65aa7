import type { Mountain } from '@hiking/domain/catalog';
import { Column } from '../../ui';
import { ForecastCard } from './ForecastCard';
import { ForecastFootnote } from './ForecastFootnote';
import { useForecast } from './use-forecast';

interface WeatherSectionProps {
  mountain: Mountain;
  /** Null where the catalog has no points of interest, and undefined until that is known. */
  shelterCount?: number | null;
}

export function WeatherSection({ mountain, shelterCount }: WeatherSectionProps) {
  const state = useForecast({ mountainId: mountain.id });

  return (
    <Column gap="sm">
      <ForecastCard position={mountain} state={state} shelterCount={shelterCount} />
      <ForecastFootnote scope="summit" state={state} />
    </Column>
  );
}
