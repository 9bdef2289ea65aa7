import type { MissionOverview } from '@hiking/api/missions';
import { useTranslation } from 'react-i18next';
import { Card, Column, ProgressBar, Row, Text } from '../../../ui';
import { SummitBadge } from '../../records/summary/SummitBadge';
import { MissionBadge } from '../badges/MissionBadge';
import { isEarned } from '../series';

const MAX_BADGE_COUNT = 3;

/** The number of earned badges, beside the latest ones. */
export function BadgeShelf({ overview: { missions } }: { overview: MissionOverview }) {
  const { t } = useTranslation('missions');
  const earnedMissions = missions
    .filter(isEarned)
    .sort((first, second) => first.badgeAt! - second.badgeAt!);

  return (
    <Card variant="brand">
      <Column gap="md">
        <Row gap="sm">
          <Column flex={1}>
            <Text variant="numeral" color="onBrand">
              {`${earnedMissions.length} / ${missions.length}`}
            </Text>
            <Text variant="label" color="onBrand">
              {t(earnedMissions.length === 0 ? 'noBadges' : 'badgesEarned')}
            </Text>
          </Column>
          {earnedMissions.length === 0 && <SummitBadge size={56} />}
          {earnedMissions.slice(-MAX_BADGE_COUNT).map((mission) => (
            <MissionBadge key={mission.id} mission={mission} size={52} />
          ))}
        </Row>
        <ProgressBar
          color="accent"
          label={t('badgesEarned')}
          fraction={earnedMissions.length / missions.length}
        />
      </Column>
    </Card>
  );
}
