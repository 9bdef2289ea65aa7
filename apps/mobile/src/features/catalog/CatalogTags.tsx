import { getTrailDifficulty, type SeasonTag, type TrailFigures } from '@hiking/domain/catalog';
import Award from 'lucide-react-native/icons/award';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';
import { Tag, type Tone } from '../../ui';
import { SEASON_APPEARANCES } from './seasons';
import { useCatalogText } from './use-catalog-text';

const TONE_BY_DIFFICULTY = { easy: 'success', moderate: 'info', hard: 'warning' } as const;

export function Top100Tag({ tone = 'success' }: { tone?: Tone }) {
  const { t } = useTranslation('catalog');
  return <Tag label={t('top100')} icon={Award} tone={tone} />;
}

export function ForestTrailTag() {
  const { t } = useTranslation('catalog');
  return <Tag label={t('forestTrail')} icon={Trees} tone="success" />;
}

export function SeasonalTag({ tag }: { tag: SeasonTag }) {
  const { formatSeason } = useCatalogText();
  const { icon, tone } = SEASON_APPEARANCES[tag];
  return <Tag label={formatSeason(tag)} icon={icon} tone={tone} />;
}

/** Renders nothing when the elevation gain is unknown. */
export function DifficultyTag({ trail }: { trail: TrailFigures }) {
  const { t } = useTranslation('catalog');
  const difficulty = getTrailDifficulty(trail);
  return (
    difficulty && (
      <Tag label={t(`difficulty.${difficulty}`)} tone={TONE_BY_DIFFICULTY[difficulty]} />
    )
  );
}
