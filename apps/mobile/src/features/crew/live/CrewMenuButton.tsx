import type { Crew } from '@hiking/api/crews';
import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { IconButton, useOverlays } from '../../../ui';
import { useCrewActions } from './use-crew-actions';

export function CrewMenuButton({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const { showActionSheet } = useOverlays();
  const { endCrew, leaveCrew, renewPin } = useCrewActions(crew);
  const isLeader = useAccountRuntime().userId === crew.ownerId;
  const params = { crewId: crew.id };

  function showMenu(): void {
    const actions = [
      isLeader && {
        icon: Route,
        label: t(crew.route ? 'route.change' : 'route.set'),
        onPress: () => navigation.navigate('CrewRoute', params),
      },
      isLeader && {
        icon: KeyRound,
        label: t('actions.renewPin.label'),
        description: t('pin.validUntil', { time: formatDateTime(crew.expiresAt) }),
        onPress: renewPin,
      },
      {
        icon: Images,
        label: t('memories.title'),
        description: t('memories.description'),
        onPress: () => navigation.navigate('CrewMemory', params),
      },
      crew.members.length > 1 && {
        icon: LogOut,
        label: t('actions.leave.label'),
        isDestructive: true,
        onPress: leaveCrew,
      },
      isLeader && {
        icon: CircleStop,
        label: t('actions.end.label'),
        isDestructive: true,
        onPress: endCrew,
      },
    ];
    showActionSheet({ title: crew.name, actions: actions.filter((action) => action !== false) });
  }

  return <IconButton icon={Ellipsis} label={t('menu')} variant="floating" onPress={showMenu} />;
}
