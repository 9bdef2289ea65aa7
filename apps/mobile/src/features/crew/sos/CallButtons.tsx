import { isInKorea, KOREA_POLICE_NUMBER, KOREA_RESCUE_NUMBER } from '@hiking/domain/rescue';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../../platform/services-context';
import { Button, Dialog, TextField, useOverlays, type ButtonProps } from '../../../ui';
import { useCrewState } from '../hooks';
import { getBestFix } from '../state/crew-state';

type CallButtonProps = Pick<ButtonProps, 'flex' | 'icon' | 'style'>;

function useOpenDialer(): (phoneNumber: string) => Promise<void> {
  const { t } = useTranslation('crew');
  const { externalApps } = useServices();
  const { showToast } = useOverlays();
  return (phoneNumber) =>
    externalApps
      .openDialer(phoneNumber)
      .catch(() => showToast({ message: t('call.unavailable'), tone: 'danger' }));
}

/** iOS cannot open its dialer without a number, so there the number is entered first. */
function OpenPhoneButton(buttonProps: CallButtonProps) {
  const { t } = useTranslation(['crew', 'common']);
  const openDialer = useOpenDialer();
  const fix = getBestFix(useCrewState());
  const [phoneNumber, setPhoneNumber] = useState<string | null>(null);
  const closeDialog = () => setPhoneNumber(null);

  function openPhone(): void {
    if (Platform.OS === 'ios') setPhoneNumber(fix && isInKorea(fix) ? KOREA_RESCUE_NUMBER : '');
    else void openDialer('');
  }

  function callNumber(): void {
    void openDialer(phoneNumber ?? '');
    closeDialog();
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant="secondary"
        label={t('call.openPhone')}
        onPress={openPhone}
      />
      <Dialog
        isOpen={phoneNumber !== null}
        title={t('call.dialogTitle')}
        onClose={closeDialog}
        actions={[
          { label: t('common:actions.cancel'), variant: 'secondary', onPress: closeDialog },
          { label: t('call.action'), icon: Phone, isDisabled: !phoneNumber, onPress: callNumber },
        ]}
      >
        <TextField
          label={t('call.numberLabel')}
          defaultValue={phoneNumber ?? ''}
          onChangeText={setPhoneNumber}
          inputMode="tel"
          autoFocus
        />
      </Dialog>
    </>
  );
}

/** The buttons of one Row: 119 and 112 when the device's region is Korea, else "Open phone". */
export function CallButtons({
  hasIcons = true,
  ...layoutProps
}: Omit<CallButtonProps, 'icon'> & { hasIcons?: boolean }) {
  const buttonProps = { ...layoutProps, icon: hasIcons ? Phone : undefined };
  const { deviceInfo } = useServices();
  const openDialer = useOpenDialer();

  if (deviceInfo.getLocale().regionCode !== 'KR') return <OpenPhoneButton {...buttonProps} />;
  return [KOREA_RESCUE_NUMBER, KOREA_POLICE_NUMBER].map((phoneNumber) => (
    <Button
      {...buttonProps}
      key={phoneNumber}
      variant="secondary"
      label={phoneNumber}
      onPress={() => openDialer(phoneNumber)}
    />
  ));
}
