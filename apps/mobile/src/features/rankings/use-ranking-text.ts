import type { Ranking, RankingEntry } from '@hiking/api/rankings';
import type { RankingMetric } from '@hiking/domain/mission';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';

export function useRankingText(metric: RankingMetric) {
  const { t } = useTranslation('rankings');
  const { formatDistance, formatElevation, formatNumber } = useFormatter();

  function formatScore(score: number): string {
    if (metric === 'summits') return t('summitCount', { count: score });
    return metric === 'distance' ? formatDistance(score) : formatElevation(score);
  }

  return {
    formatScore,
    formatEntry: ({ position, displayName, score }: RankingEntry) =>
      t('entry', { position, name: displayName, score: formatScore(score) }),

    formatOwnPosition({ own, hikerCount }: Ranking): string {
      if (own === null) return t('own.unranked');
      const position = formatNumber(own.position);
      return own.isVisible
        ? t('own.visible', { position, total: formatNumber(hikerCount) })
        : t('own.hidden', { position });
    },
  };
}
