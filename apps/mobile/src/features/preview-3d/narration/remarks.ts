import type { TrailDetail } from '@hiking/domain/catalog';
import { computeDistanceM } from '@hiking/domain/geo';
import { getLocalizedName, type Language } from '@hiking/domain/locale';
import { sampleSeries } from '@hiking/terrain/math';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n';
import type { MeasuredPoi } from '../../trail/trail-points';
import type { TrailProfile } from '../trail-profile';
import { findNotableStretches } from './stretches';

/** A summit beyond this fraction of the trail is its end. */
const END_FRACTION = 0.93;
/** In order of importance. */
const NARRATED_POI_TYPES = ['shelter', 'spring', 'viewpoint', 'campsite'] as const;

/** A voice skips a name in a script of another language. */
const READABLE_NAME_PATTERNS: Record<Language, RegExp> = {
  en: /^[ -\u024f’]+$/,
  ko: /^[ -\u024f’가-힣]+$/,
  ja: /^[ -\u024f’\u3000-\u30ff\u4e00-\u9fff]+$/,
};

export interface NarrationSource extends TrailDetail {
  profile: TrailProfile;
  waysidePoints: MeasuredPoi[];
}

export interface Wording {
  t: TFunction<'preview3d'>;
  formatter: Formatter;
}

interface Remark {
  routeFraction: number;
  caption: string;
}

/** Describes the summit or highest point, and the end of the trail. */
function listDestinationRemarks(
  { trail, mountain, profile }: NarrationSource,
  { t, formatter }: Wording,
): Remark[] {
  const { elevationsM, positions } = profile;
  const { formatElevation, language } = formatter;
  const end = {
    routeFraction: 1,
    caption:
      trail.shape === 'loop'
        ? t('narration.loopEnd')
        : t('narration.end', { elevation: formatElevation(elevationsM.at(-1)!) }),
  };
  if (!trail.reachesSummit) {
    const maxElevationM = Math.max(...elevationsM);
    const routeFraction = elevationsM.indexOf(maxElevationM) / (positions.length - 1);
    return [
      end,
      {
        routeFraction,
        caption: t('narration.highest', { elevation: formatElevation(maxElevationM) }),
      },
    ];
  }

  const distancesM = positions.map((position) => computeDistanceM(position, mountain));
  const summit = {
    routeFraction: distancesM.indexOf(Math.min(...distancesM)) / (positions.length - 1),
    caption: t('narration.summit', {
      mountain: getLocalizedName(mountain, language),
      elevation: formatElevation(mountain.summitElevM),
    }),
  };
  return summit.routeFraction > END_FRACTION ? [summit] : [summit, end];
}

function listPointRemarks(
  { waysidePoints, profile }: NarrationSource,
  { t, formatter: { language } }: Wording,
): Remark[] {
  return NARRATED_POI_TYPES.flatMap((type) =>
    waysidePoints
      .filter(({ poi }) => poi.type === type)
      .map(({ poi, distanceM }) => {
        const sentence = t(`narration.points.${type}`);
        const name = getLocalizedName(poi, language);
        const isReadable = READABLE_NAME_PATTERNS[language].test(name);
        return {
          routeFraction: distanceM / profile.lengthM,
          caption: isReadable ? t('narration.namedPoint', { sentence, name }) : sentence,
        };
      }),
  );
}

/** Returns every candidate remark, the most important first. */
export function listRemarks(source: NarrationSource, wording: Wording): Remark[] {
  const { t, formatter } = wording;
  const stretches = findNotableStretches(source.profile);
  const halfwayElevation = formatter.formatElevation(sampleSeries(source.profile.elevationsM, 0.5));

  function describeStretch(kind: keyof typeof stretches): Remark[] {
    const stretch = stretches[kind];
    if (stretch === null) return [];
    const distance = formatter.formatDistance(Math.round(stretch.lengthM / 10) * 10);
    const height = formatter.formatElevation(Math.abs(stretch.riseM));
    return [
      {
        routeFraction: stretch.startFraction,
        caption: t(`narration.${kind}`, { distance, height }),
      },
    ];
  }

  return [
    ...listDestinationRemarks(source, wording),
    ...describeStretch('climb'),
    ...describeStretch('descent'),
    ...listPointRemarks(source, wording),
    ...describeStretch('gentle'),
    { routeFraction: 0.5, caption: t('narration.halfway', { elevation: halfwayElevation }) },
  ];
}
