import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import type { Action, IconComponent } from '../../ui';
import { useSession } from '../session/use-session';

interface SessionProblem {
  icon: IconComponent;
  title: string;
  message: string;
  action: Action;
}

/** Describes why the server refuses the session. Returns null while it accepts it. */
export function useSessionProblem(): SessionProblem | null {
  const { t } = useTranslation(['onboarding', 'account']);
  const navigation = useNavigation();
  const session = useSession();

  if (!session?.isExpired) return null;
  if (session.isDeleted) {
    return {
      icon: UserX,
      title: t('account:deletedElsewhere.title'),
      message: t('account:deletedElsewhere.message'),
      action: {
        label: t('account:deletedElsewhere.review'),
        onPress: () => navigation.navigate('DeletedAccount'),
      },
    };
  }
  return {
    icon: CloudOff,
    title: t('expired.title'),
    message: t('expired.message'),
    action: { label: t('expired.action'), onPress: () => navigation.navigate('SignInEmail') },
  };
}
