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
  const [isConsentDialogOpen, setIsConsentDialogOpen] = useState(false);

  function submitConsent(isGranted: boolean): void {
    setIsConsentDialogOpen(false);
    void sharer.setConsent(isGranted);
  }

  async function toggleSharing(): Promise<void> {
    if (!isSharing) return setIsConsentDialogOpen(true);
    if (hasSos) return showToast({ message: t('sharing.duringSos') });
    const isConfirmed = await requestConfirmation({
      title: t('sharing.stop.title'),
      message: t('sharing.stop.message'),
      confirmLabel: t('sharing.stop.label'),
    });
    if (isConfirmed) submitConsent(false);
  }

  return (
    <>
      <Chip {...appearance} onPress={toggleSharing} />
      <Dialog
        isOpen={isConsentDialogOpen || (isFocused && consent === 'undecided')}
        title={t('sharing.consent.title')}
        message={t('sharing.consent.message')}
        onClose={() => submitConsent(false)}
        actions={[
          {
            label: t('common:actions.notNow'),
            variant: 'secondary',
            onPress: () => submitConsent(false),
          },
          { label: t('sharing.consent.label'), onPress: () => submitConsent(true) },
        ]}
      />
    </>
  );
}
