import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../platform/services-context';
import {
  Button,
  Column,
  createThemedStyles,
  FloatingHeader,
  radii,
  spacing,
  Text,
  useHasLargeText,
  useIsShortScreen,
} from '../../ui';
import { AccountDeletedDialog } from '../account/AccountDeletedDialog';
import { usePasskeySignIn } from '../account/use-passkeys';
import { LanguageChip } from './LanguageChip';
import { WelcomePager } from './WelcomePager';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'account', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isShortScreen = useIsShortScreen();
  const { passkeyAuthenticator } = useServices();
  const passkeySignIn = usePasskeySignIn();

  return (
    <Column flex={1} style={{ paddingBottom: insets.bottom }}>
      <ScrollView bounces={false} contentContainerStyle={styles.introduction}>
        {/* A short screen crops the panorama's sky, which is the background of the header. */}
        <WelcomePager accessory={isShortScreen && <LanguageChip />} />
        {!isShortScreen && (
          <FloatingHeader
            leading={
              <View style={styles.appName}>
                <Text variant="rowTitle" maxFontSizeMultiplier={1}>
                  {t('common:appName')}
                </Text>
              </View>
            }
            actions={<LanguageChip variant="floating" />}
          />
        )}
      </ScrollView>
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
        {!hasLargeText && (
          <Text variant="label" color="textSecondary" align="center">
            {t('welcome.freeFeatures')}
          </Text>
        )}
      </View>
      <AccountDeletedDialog />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { flexGrow: 1 },
  appName: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
