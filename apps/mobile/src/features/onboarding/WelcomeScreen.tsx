import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/services-context';
import { Button, Column, FloatingHeader, spacing, Text } from '../../ui';
import { AccountDeletedDialog } from '../account/AccountDeletedDialog';
import { usePasskeySignIn } from '../account/use-passkeys';
import { LanguageChip } from './LanguageChip';
import { WelcomePager } from './WelcomePager';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'account', 'common']);
  const insets = useSafeAreaInsets();
  const { passkeyAuthenticator } = useServices();
  const passkeySignIn = usePasskeySignIn();

  return (
    <Column flex={1} style={{ paddingBottom: insets.bottom }}>
      <WelcomePager />
      <FloatingHeader
        leading={<Text variant="rowTitle">{t('common:appName')}</Text>}
        actions={<LanguageChip />}
      />
      <View style={styles.actions}>
        <Button
          icon={Mail}
          label={t('welcome.continueWithEmail')}
          onPress={() => navigation.navigate('SignInEmail')}
        />
        {passkeyAuthenticator.isSupported() && (
          <Button
            variant="secondary"
            icon={KeyRound}
            label={t('account:passkeys.signIn')}
            isLoading={passkeySignIn.isPending}
            onPress={passkeySignIn.mutate}
          />
        )}
        <Text variant="label" color="textSecondary" align="center">
          {t('welcome.freeFeatures')}
        </Text>
      </View>
      <AccountDeletedDialog />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
