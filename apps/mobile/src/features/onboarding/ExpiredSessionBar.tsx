import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { CompactBar, useIsOnline, useHasLargeText } from '../../ui';
import { useSession } from '../session/use-session';

/** Offers a new sign-in while the session is expired and the device is online. */
export function ExpiredSessionBar() {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const session = useSession();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();

  if (!session?.isExpired || !isOnline) return null;
  return (
    <CompactBar
      icon={CloudOff}
      tone="warning"
      title={t('expired.title')}
      detail={hasLargeText ? undefined : t('expired.action')}
      onPress={() => navigation.navigate('SignInEmail')}
    />
  );
}
