import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootScreenProps } from '../../navigation/routes';
import { Button, Column, FloatingHeader, spacing, Text } from '../../ui';
import { LanguageChip } from './LanguageChip';
import { WelcomePager } from './WelcomePager';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const insets = useSafeAreaInsets();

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
        <Text variant="label" color="textSecondary" align="center">
          {t('welcome.freeFeatures')}
        </Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
