import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../runtime/runtime-context';
import { ListRow, SwitchRow, useOverlays } from '../../ui';
import { useSession } from '../session/use-session';
import { SettingsSection } from './SettingsSection';

export function PrivacySection() {
  const { t } = useTranslation(['settings', 'account', 'moderation']);
  const navigation = useNavigation();
  const { editProfile } = useAppRuntime().session;
  const { showError } = useOverlays();
  const user = useSession()?.user;

  return (
    <SettingsSection title={t('privacy.title')}>
      <ListRow
        icon={KeyRound}
        title={t('account:passkeys.title')}
        subtitle={t('account:passkeys.summary')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ListRow
        icon={Smartphone}
        title={t('account:devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
      <SwitchRow
        icon={Trophy}
        title={t('privacy.ranking')}
        subtitle={t('privacy.rankingDetail')}
        value={user?.isRankingVisible ?? false}
        onChange={(isRankingVisible) => editProfile({ isRankingVisible }).catch(showError)}
      />
      <ListRow
        icon={Ban}
        title={t('moderation:blocked.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </SettingsSection>
  );
}
