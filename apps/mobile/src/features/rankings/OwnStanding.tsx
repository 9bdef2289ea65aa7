import type { Ranking } from '@hiking/api/rankings';
import type { RankingMetric } from '@hiking/domain/mission';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../runtime/runtime-context';
import { Avatar, Button, Column, Row, Text, useHasLargeText, useOverlays } from '../../ui';
import { useSession } from '../session/use-session';
import { useRankingText } from './use-ranking-text';

/** The user's position, and the opt-in while others cannot see it. */
export function OwnStanding({ ranking, metric }: { ranking: Ranking; metric: RankingMetric }) {
  const { t } = useTranslation('rankings');
  const { editProfile } = useAppRuntime().session;
  const { showError } = useOverlays();
  const { formatOwnPosition, formatScore } = useRankingText(metric);
  const hasLargeText = useHasLargeText();
  const user = useSession()?.user;
  if (!user) return null;

  return (
    <Column gap="md">
      <Row gap="md">
        {!hasLargeText && (
          <Avatar name={user.displayName} size={44} backgroundColor="accent" color="onAccent" />
        )}
        <Column flex={1}>
          <Text variant="rowTitle">{formatOwnPosition(ranking)}</Text>
          <Text variant="label" color="textSecondary">
            {user.isRankingVisible
              ? t('own.shownAs', { name: user.displayName })
              : t('optIn.message')}
          </Text>
        </Column>
        {ranking.own && <Text variant="numeralSmall">{formatScore(ranking.own.score)}</Text>}
      </Row>
      {!user.isRankingVisible && (
        <Button
          label={t('optIn.action')}
          onPress={() => editProfile({ isRankingVisible: true }).catch(showError)}
        />
      )}
    </Column>
  );
}
