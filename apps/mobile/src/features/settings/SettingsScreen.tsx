import BookOpen from 'lucide-react-native/icons/book-open';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Screen } from '../../ui';
import { AccountSection } from './AccountSection';
import { PermissionSection } from './PermissionSection';
import { PreferenceSection } from './PreferenceSection';
import { SettingsSection } from './SettingsSection';
import { useSignOut } from './use-sign-out';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <Screen title={t('common:navigation.settings')}>
      <AccountSection />
      <PreferenceSection />
      <PermissionSection />
      <SettingsSection title={t('about')}>
        <ListRow
          icon={BookOpen}
          title={t('credits.title')}
          onPress={() => navigation.navigate('DataCredits')}
        />
      </SettingsSection>
      <ListGroup>
        <ListRow
          icon={LogOut}
          color="danger"
          title={t('signOut.action')}
          hasChevron={false}
          onPress={signOut}
        />
      </ListGroup>
    </Screen>
  );
}
