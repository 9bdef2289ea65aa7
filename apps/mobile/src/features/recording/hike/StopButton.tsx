import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, Dialog, useOverlays, type ButtonProps } from '../../../ui';
import { HikeTotals } from '../HikeTotals';
import { useFinishHike, useRecorderState } from '../use-recorder';

function useDiscardHike(): (needsConfirmation: boolean) => Promise<void> {
  const { t } = useTranslation('recording');
  const { recorder } = useAccountRuntime().hike;
  const { requestConfirmation, showError } = useOverlays();
  const confirmation = {
    title: t('discardDialog.title'),
    message: t('discardDialog.message'),
    confirmLabel: t('finishDialog.discard'),
    isDestructive: true,
  };

  return async (needsConfirmation) => {
    if (needsConfirmation && !(await requestConfirmation(confirmation))) return;
    await recorder.discardRecording().catch(showError);
  };
}

/** Asks before it ends the hike, and recording continues meanwhile. */
export function StopButton() {
  const { t } = useTranslation(['recording', 'common']);
  const { status, track } = useRecorderState();
  const [isOpen, setIsOpen] = useState(false);
  const finishHike = useFinishHike();
  const discardHike = useDiscardHike();
  const hasTrack = track.lastAcceptedPoint !== null;

  function closeAndRun(command: () => Promise<void>) {
    setIsOpen(false);
    void command();
  }

  const actions: ButtonProps[] = [
    {
      label: t('finishDialog.discard'),
      variant: 'secondary',
      onPress: () => closeAndRun(() => discardHike(hasTrack)),
    },
    { label: t('common:actions.cancel'), variant: 'secondary', onPress: () => setIsOpen(false) },
  ];
  if (hasTrack)
    actions.push({ label: t('finishDialog.save'), onPress: () => closeAndRun(finishHike) });

  return (
    <>
      <Button
        icon={Square}
        label={t('actions.stop')}
        variant="secondary"
        size="large"
        flex={1}
        isLoading={status === 'closing'}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isOpen}
        title={t(hasTrack ? 'finishDialog.title' : 'finishDialog.emptyTitle')}
        message={hasTrack ? undefined : t('finishDialog.emptyMessage')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      >
        {hasTrack && <HikeTotals />}
      </Dialog>
    </>
  );
}
