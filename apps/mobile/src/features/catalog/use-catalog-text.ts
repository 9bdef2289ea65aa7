import type { Mountain, SeasonTag, TrailFigures, TrailSummary } from '@hiking/domain/catalog';
import { computeDistanceM, type LatLon } from '@hiking/domain/geo';
import { getLocalizedName, type NamedEntity } from '@hiking/domain/locale';
import { isAscent } from '@hiking/domain/suggestion';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter, type Formatter } from '../../i18n';
import { SEASON_APPEARANCES } from './seasons';

const MIN_ROUNDED_DISTANCE_M = 10_000;

/** Joins the parts that are present into one line. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function getRouteType(trail: TrailSummary) {
  if (trail.forestTrailId !== null) return 'section';
  if (trail.shape === 'loop') return trail.reachesSummit ? 'summitLoop' : 'loop';
  if (!trail.reachesSummit) return 'oneWay';
  return isAscent(trail) ? 'toSummit' : 'overSummit';
}

function createCatalogText(t: TFunction<'catalog'>, formatter: Formatter) {
  const { language, formatDistance, formatDuration, formatElevation, formatLongDistance } =
    formatter;
  const formatRoundedDistance = (distanceM: number) =>
    distanceM < MIN_ROUNDED_DISTANCE_M
      ? formatDistance(distanceM)
      : formatLongDistance(distanceM, 0);
  const formatTrailDuration = (trail: TrailFigures) => formatDuration(trail.estDurationMin * 60);

  return {
    formatTrailDuration,
    formatName: (entity: NamedEntity) => getLocalizedName(entity, language),
    formatSeason: (tag: SeasonTag) => t(`seasons.${SEASON_APPEARANCES[tag].messageKey}`),
    formatRouteType: (trail: TrailSummary) => t(`routeTypes.${getRouteType(trail)}`),

    /** "836 m · 24 trails · 4 km away" */
    formatMountainFigures: (mountain: Mountain, userPosition: LatLon | null) =>
      joinDetails([
        formatElevation(mountain.summitElevM),
        mountain.trailCount > 0 && t('trailCount', { count: mountain.trailCount }),
        userPosition &&
          t('distanceAway', {
            distance: formatRoundedDistance(computeDistanceM(userPosition, mountain)),
          }),
      ]),

    /** "3.6 km · 2 h 10 min · ↑ 764 m". A duration without the climb would mislead, so it is omitted. */
    formatTrailFigures: (trail: TrailFigures) =>
      joinDetails([
        formatDistance(trail.distanceM),
        trail.elevGainM !== null && formatTrailDuration(trail),
        trail.elevGainM === null ? t('unknownGain') : `↑ ${formatElevation(trail.elevGainM)}`,
      ]),
  };
}

/** Returns formatters of catalog entities in the user's language and units. */
export function useCatalogText() {
  const { t } = useTranslation('catalog');
  const formatter = useFormatter();
  return useMemo(() => createCatalogText(t, formatter), [t, formatter]);
}
