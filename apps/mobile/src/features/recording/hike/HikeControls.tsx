import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../../navigation/use-open-tab';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, createThemedStyles, Row, spacing } from '../../../ui';
import { StartRecordingButton } from '../StartRecordingButton';
import { useRecorderState } from '../use-recorder';
import { StopButton } from './StopButton';
import { useHikeLayout } from './use-hike-layout';

export function HikeControls() {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const hasHike = useRecorderState().recordId !== null;
  const isMinimal = useHikeLayout() === 'minimal';
  const openTab = useOpenTab();

  if (hasHike) {
    return (
      <Row gap="sm" align="stretch" style={styles.bar}>
        <StopButton />
        <PauseButton />
      </Row>
    );
  }
  return (
    <Row gap="sm" align="stretch" style={styles.bar}>
      {!isMinimal && (
        <Button
          label={t('actions.findTrail')}
          variant="secondary"
          size="large"
          flex={1}
          onPress={() => openTab('Map')}
        />
      )}
      <StartRecordingButton icon={Play} size="large" flex={4} />
    </Row>
  );
}

function PauseButton() {
  const { t } = useTranslation('recording');
  const { haptics } = useServices();
  const { recorder } = useAccountRuntime().hike;
  const { status } = useRecorderState();
  const isRecording = status === 'recording';

  function togglePause() {
    haptics.playFeedback('selection');
    if (isRecording) recorder.pauseRecording();
    else recorder.resumeRecording();
  }

  return (
    <Button
      icon={isRecording ? Pause : Play}
      label={t(isRecording ? 'actions.pause' : 'actions.resume')}
      size="large"
      flex={4}
      isDisabled={status === 'closing'}
      onPress={togglePause}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
}));
