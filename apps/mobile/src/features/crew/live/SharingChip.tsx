import { useIsFocused } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Chip, Dialog, useOverlays } from '../../../ui';
import { useCrewState, useIsSharing, useOwnSos, useSharingProblem } from '../hooks';

function useChipAppearance() {
  const { t } = useTranslation('crew');
  const problem = useSharingProblem();
  if (!useIsSharing()) return { icon: EyeOff, label: t('sharing.off') };
  if (problem === 'gpsOff' || problem === 'permissionDenied') {
    return { icon: LocateOff, label: t('sharing.noLocation') };
  }
  return { icon: Radio, label: t('sharing.on'), isSelected: true };
}

/** Shows whether the position is shared and switches that. It asks once in each new crew. */
export function SharingChip() {
  const { t } = useTranslation(['crew', 'common']);
  const { sharer } = useAccountRuntime().crew;
  const { requestConfirmation, showToast } = useOverlays();
  const { consent } = useCrewState();
  const isSharing = useIsSharing();
  const hasSos = useOwnSos() !== null;
  const appearance = useChipAppearance();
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
      <Chip {...appearance} onPress={toggleSharing} />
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
