import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, sizes, Text, Touchable, useOverlays } from '../../../ui';
import { PlayButton } from '../PlayButton';
import { useListeningHistory, usePlayer } from '../use-audiobooks';

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2];

export function PlayerControls() {
  const { t } = useTranslation('audiobooks');
  const player = usePlayer();

  return (
    <Row justify="space-between">
      <SpeedButton />
      <IconButton
        size="large"
        variant="muted"
        icon={StepBack}
        label={t('player.previous')}
        onPress={() => player.skipSentences(-1)}
      />
      <PlayButton size="large" />
      <IconButton
        size="large"
        variant="muted"
        icon={StepForward}
        label={t('player.next')}
        onPress={() => player.skipSentences(1)}
      />
      <IconButton
        size="large"
        icon={RotateCcw}
        label={t('player.restart')}
        onPress={() => player.seekTo(0)}
      />
    </Row>
  );
}

function SpeedButton() {
  const { t } = useTranslation('audiobooks');
  const { showActionSheet } = useOverlays();
  const player = usePlayer();
  const currentRate = useListeningHistory().rate;
  const title = t('player.speed');
  const actions = PLAYBACK_RATES.map((rate) => ({
    label: `${rate}×`,
    isSelected: rate === currentRate,
    onPress: () => player.setRate(rate),
  }));

  return (
    <Touchable
      aria-label={`${title}: ${currentRate}×`}
      onPress={() => showActionSheet({ title, actions })}
      style={styles.speedButton}
    >
      <Text variant="rowTitle" maxFontSizeMultiplier={1.3}>
        {currentRate}×
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  speedButton: {
    minWidth: sizes.walkingTouchTarget,
    height: sizes.walkingTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
