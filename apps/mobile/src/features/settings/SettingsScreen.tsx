import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow, Screen } from '../../ui';
import { AccountSection } from './AccountSection';
import { PermissionSection } from './PermissionSection';
import { PreferenceSection } from './PreferenceSection';
import { PrivacySection } from './PrivacySection';
import { SettingsSection } from './SettingsSection';
import { useOpenLegalPage } from './use-open-legal-page';
import { useSignOut } from './use-sign-out';

const LEGAL_PAGES = [
  { pageName: 'terms', icon: FileText },
  { pageName: 'privacy', icon: Shield },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'account', 'common']);
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();
  const signOut = useSignOut();

  return (
    <Screen title={t('common:navigation.settings')}>
      <AccountSection />
      <PreferenceSection />
      <PrivacySection />
      <PermissionSection />
      <SettingsSection title={t('about')}>
        <ListRow
          icon={BookOpen}
          title={t('credits.title')}
          onPress={() => navigation.navigate('DataCredits')}
        />
        {LEGAL_PAGES.map(({ pageName, icon }) => (
          <ListRow
            key={pageName}
            icon={icon}
            title={t(`legal.${pageName}`)}
            trailing={<Icon icon={ExternalLink} size={18} color="textSecondary" />}
            hasChevron={false}
            onPress={() => openLegalPage(pageName)}
          />
        ))}
      </SettingsSection>
      <ListGroup>
        <ListRow icon={LogOut} title={t('signOut.action')} hasChevron={false} onPress={signOut} />
        <ListRow
          icon={UserX}
          color="danger"
          title={t('account:deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </Screen>
  );
}
