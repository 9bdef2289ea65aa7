import { useIsFocused } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Chip, Dialog, useOverlays } from '../../../ui';
import { useCrewState, useIsSharing, useOwnSos } from '../hooks';

/** Shows whether the position is shared and switches that. It asks once in each new crew. */
export function SharingChip() {
  const { t } = useTranslation(['crew', 'common']);
  const { sharer } = useAccountRuntime().crew;
  const { requestConfirmation, showToast } = useOverlays();
  const { consent } = useCrewState();
  const isSharing = useIsSharing();
  const hasSos = useOwnSos() !== null;
  const isFocused = useIsFocused();
  const [isAsking, setIsAsking] = useState(false);

  function answerConsent(isGranted: boolean): void {
    setIsAsking(false);
    void sharer.setConsent(isGranted);
  }

  async function toggleSharing(): Promise<void> {
    if (!isSharing) return setIsAsking(true);
    if (hasSos) return showToast({ message: t('sharing.duringSos') });
    const isConfirmed = await requestConfirmation({
      title: t('sharing.stop.title'),
      message: t('sharing.stop.message'),
      confirmLabel: t('sharing.stop.label'),
    });
    if (isConfirmed) answerConsent(false);
  }

  return (
    <>
      <Chip
        icon={isSharing ? Radio : EyeOff}
        label={t(isSharing ? 'sharing.on' : 'sharing.off')}
        isSelected={isSharing}
        onPress={toggleSharing}
      />
      <Dialog
        isOpen={isAsking || (isFocused && consent === 'undecided')}
        title={t('sharing.consent.title')}
        message={t('sharing.consent.message')}
        onClose={() => answerConsent(false)}
        actions={[
          {
            label: t('common:actions.notNow'),
            variant: 'secondary',
            onPress: () => answerConsent(false),
          },
          { label: t('sharing.consent.label'), onPress: () => answerConsent(true) },
        ]}
      />
    </>
  );
}
