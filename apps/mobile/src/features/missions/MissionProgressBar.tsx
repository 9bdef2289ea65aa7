import type { MissionStatus } from '@hiking/api/missions';
import { useTranslation } from 'react-i18next';
import { Column, ProgressBar, Row, Text } from '../../ui';
import { isEarned } from './series';
import { useMissionText } from './use-mission-text';

export function MissionProgressBar({ mission }: { mission: MissionStatus }) {
  const { t } = useTranslation('missions');
  const { formatGoal, formatProgress, formatRemainder } = useMissionText();
  const isComplete = isEarned(mission) || mission.value >= mission.target;

  return (
    <Column gap="xs">
      <ProgressBar
        label={formatGoal(mission)}
        fraction={isComplete ? 1 : mission.value / mission.target}
      />
      <Row canWrap justify="space-between" gap="xs">
        <Text variant="label" weight="bold">
          {formatProgress(mission)}
        </Text>
        <Text variant="label" color="textSecondary">
          {isComplete ? t('complete') : formatRemainder(mission)}
        </Text>
      </Row>
    </Column>
  );
}
