import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Dialog } from '../../ui';
import { HikeTotals } from './HikeTotals';
import { useFinishHike } from './use-recorder';

/** Offers Resume or Finish for a hike that a kill interrupted. The Hike tab offers the same. */
export function RecoveryDialog() {
  const { t } = useTranslation('recording');
  const { recorder } = useAccountRuntime().hike;
  const isInterrupted = useStore(recorder.store, (state) => state.status === 'interrupted');
  const [isDismissed, setIsDismissed] = useState(false);
  const finishHike = useFinishHike();
  const openTab = useOpenTab();

  function resumeHike() {
    recorder.resumeRecording();
    openTab('Hike');
  }

  return (
    <Dialog
      isOpen={isInterrupted && !isDismissed}
      title={t('recoveryDialog.title')}
      message={t('recoveryDialog.message')}
      onClose={() => setIsDismissed(true)}
      actions={[
        { label: t('actions.finish'), variant: 'secondary', onPress: finishHike },
        { label: t('actions.resume'), onPress: resumeHike },
      ]}
    >
      <HikeTotals />
    </Dialog>
  );
}
