import { emailSchema } from '@hiking/api/auth';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { RootScreenProps } from '../../navigation/routes';
import { Button, Column, FormTextField, Screen, Text } from '../../ui';
import { useSession } from '../session/use-session';
import { LegalLinks } from '../settings/LegalLinks';
import { FormHeading } from './FormHeading';
import { SignInErrorNotice } from './SignInErrorNotice';
import { useRequestSignInCode } from './use-email-sign-in';

const formSchema = v.object({ email: emailSchema });

/** An expired session can be renewed only for its own address, whose records are on the phone. */
export function SignInEmailScreen({ navigation }: RootScreenProps<'SignInEmail'>) {
  const { t } = useTranslation('onboarding');
  const expiredSession = useSession();
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: expiredSession?.user.email ?? '' },
    resolver: valibotResolver(formSchema),
  });

  const sendCode = handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, { onSuccess: (params) => navigation.navigate('SignInCode', params) });
  });
  const enterEarlierCode = handleSubmit(({ email }) =>
    navigation.navigate('SignInCode', { email, resendAtMs: 0 }),
  );

  return (
    <Screen
      footer={
        <Button label={t('email.submit')} isLoading={codeRequest.isPending} onPress={sendCode} />
      }
    >
      <FormHeading
        icon={Mail}
        title={t(expiredSession ? 'expired.action' : 'email.title')}
        message={t(expiredSession ? 'expired.message' : 'email.message')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        invalidMessage={t('email.invalid')}
        placeholder="name@example.com"
        readOnly={expiredSession !== null}
        autoFocus={expiredSession === null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => sendCode()}
      />
      {codeRequest.isError && (
        <SignInErrorNotice
          error={codeRequest.error}
          onRetry={sendCode}
          limitAction={{ label: t('limited.enterCode'), onPress: enterEarlierCode }}
        />
      )}
      <Column>
        <Text variant="label" color="textSecondary" align="center">
          {t('email.consent')}
        </Text>
        <LegalLinks />
      </Column>
    </Screen>
  );
}
