import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@hiking/api/users';
import { valibotResolver } from '@hookform/resolvers/valibot';
import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAppRuntime } from '../../runtime/runtime-context';
import { Button, FormTextField, Screen, useOverlays } from '../../ui';
import { FormHeading } from './FormHeading';

const formSchema = v.object({ displayName: displayNameSchema });

export function DisplayNameScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { session } = useAppRuntime();
  const { showError } = useOverlays();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: '' },
    resolver: valibotResolver(formSchema),
  });
  const saveDisplayName = handleSubmit(({ displayName }) =>
    session.editProfile({ displayName }).catch(showError),
  );

  return (
    <Screen
      leading={null}
      footer={<Button label={t('common:actions.continue')} onPress={saveDisplayName} />}
    >
      <FormHeading
        icon={UserRound}
        title={t('displayName.title')}
        message={t('displayName.message')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        invalidMessage={t('displayName.invalid', { maxLength: MAX_DISPLAY_NAME_LENGTH })}
        autoFocus
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => saveDisplayName()}
      />
    </Screen>
  );
}
