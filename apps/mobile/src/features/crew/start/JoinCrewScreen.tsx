import { joinCrewEndpoint } from '@hiking/api/crews';
import { PIN_DIGIT_COUNT } from '@hiking/domain/crew';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, CodeField, Screen } from '../../../ui';
import { FormHeading } from '../../onboarding/FormHeading';
import { useEnterCrew } from './use-enter-crew';

export function JoinCrewScreen() {
  const { t } = useTranslation('crew');
  const { api } = useAccountRuntime();
  const [pin, setPin] = useState('');
  const { enterCrew, clearError, errorMessage, isPending } = useEnterCrew((body: { pin: string }) =>
    api.request(joinCrewEndpoint, { body }),
  );

  function changePin(nextPin: string): void {
    if (isPending || nextPin === pin) return;
    setPin(nextPin);
    if (nextPin.length === PIN_DIGIT_COUNT) enterCrew({ pin: nextPin });
    else clearError();
  }

  return (
    <Screen
      footer={
        <Button
          label={t('join.action')}
          isDisabled={pin.length < PIN_DIGIT_COUNT}
          isLoading={isPending}
          onPress={() => enterCrew({ pin })}
        />
      }
    >
      <FormHeading icon={KeyRound} title={t('join.title')} message={t('join.message')} />
      <CodeField
        label={t('join.pinLabel')}
        digitCount={PIN_DIGIT_COUNT}
        value={pin}
        onChange={changePin}
        errorMessage={errorMessage}
      />
    </Screen>
  );
}
