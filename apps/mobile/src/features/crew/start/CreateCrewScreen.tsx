import { createCrewEndpoint, MAX_CREW_NAME_LENGTH, newCrewSchema } from '@hiking/api/crews';
import { MAX_CREW_SIZE } from '@hiking/domain/crew';
import { valibotResolver } from '@hookform/resolvers/valibot';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, FormTextField, Screen } from '../../../ui';
import { FormHeading } from '../../onboarding/FormHeading';
import { useSession } from '../../session/use-session';
import { useEnterCrew } from './use-enter-crew';

export function CreateCrewScreen() {
  const { t } = useTranslation('crew');
  const { api } = useAccountRuntime();
  const displayName = useSession()?.user.displayName ?? '';
  // One id for every attempt, so that a retry after a lost response creates no second crew.
  const [crewId] = useState(useServices().createUuid);
  const { enterCrew, errorMessage, isPending } = useEnterCrew((body: { name: string }) =>
    api.request(createCrewEndpoint, { params: { crewId }, body }),
  );
  const { control, handleSubmit } = useForm({
    defaultValues: { name: t('create.defaultName', { name: displayName }) },
    resolver: valibotResolver(newCrewSchema),
  });
  const createCrew = handleSubmit((body) => enterCrew(body));

  return (
    <Screen
      footer={<Button label={t('create.action')} isLoading={isPending} onPress={createCrew} />}
    >
      <FormHeading
        icon={UsersRound}
        title={t('create.title')}
        message={t('create.message', { maxCount: MAX_CREW_SIZE })}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('create.nameLabel')}
        invalidMessage={t('create.invalidName', { maxLength: MAX_CREW_NAME_LENGTH })}
        errorMessage={errorMessage}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => createCrew()}
      />
    </Screen>
  );
}
