import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useOpenTab } from '../../navigation/use-open-tab';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { Dialog, useOverlays } from '../../ui';
import { HikeTotals } from './HikeTotals';
import { useFinishHike } from './use-recorder';

/** Offers Resume or Finish for a hike that a kill interrupted. The Hike tab offers the same. */
export function RecoveryDialog() {
  const { t } = useTranslation('recording');
  const { recorder } = useAccountRuntime().hike;
  const isInterrupted = useStore(recorder.store, (state) => state.status === 'interrupted');
  const isEmpty = useStore(
    recorder.store,
    (state) => state.recordId !== null && state.track.lastAcceptedPoint === null,
  );
  const { showError } = useOverlays();
  const [isDismissed, setIsDismissed] = useState(false);
  const finishHike = useFinishHike();
  const openTab = useOpenTab();

  const endAction = isEmpty
    ? {
        label: t('finishDialog.discard'),
        onPress: () => recorder.discardRecording().catch(showError),
      }
    : { label: t('actions.finish'), onPress: finishHike };

  function resumeHike() {
    recorder.resumeRecording();
    openTab('Hike');
  }

  return (
    <Dialog
      isOpen={isInterrupted && !isDismissed}
      title={t(isEmpty ? 'finishDialog.emptyTitle' : 'recoveryDialog.title')}
      message={t(isEmpty ? 'finishDialog.emptyMessage' : 'recoveryDialog.message')}
      onClose={() => setIsDismissed(true)}
      actions={[
        { ...endAction, variant: 'secondary' },
        { label: t('actions.resume'), onPress: resumeHike },
      ]}
    >
      <HikeTotals />
    </Dialog>
  );
}
