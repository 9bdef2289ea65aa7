import LocateOff from 'lucide-react-native/icons/locate-off';
import Radio from 'lucide-react-native/icons/radio';
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../../navigation/use-open-tab';
import { CompactBar } from '../../ui';
import {
  useCrewState,
  useDisconnectedDataTime,
  useIsSharing,
  useMembers,
  useOwnSos,
  useSharingProblem,
} from './hooks';
import { useSosTitle } from './sos/SosStatusNotice';
import { countNeedingAttention } from './state/member-views';

/** Shows on the other tabs that the position is being shared, or that there is an SOS. */
export function CrewBar() {
  const { snapshot } = useCrewState();
  return useOwnSos() === null && snapshot === null ? null : <ActiveCrewBar />;
}

function ActiveCrewBar() {
  const { t } = useTranslation('crew');
  const members = useMembers();
  const ownSos = useOwnSos();
  const isSharing = useIsSharing();
  const problem = useSharingProblem();
  const isDisconnected = useDisconnectedDataTime() !== null;
  const getSosTitle = useSosTitle();
  const openTab = useOpenTab();
  const openCrew = () => openTab('Crew');
  const sosBarProps = { icon: Siren, tone: 'danger', onPress: openCrew } as const;
  const senders = members.filter(({ sos, isSelf }) => sos && !isSelf);
  const count = countNeedingAttention(members);

  if (ownSos) return <CompactBar {...sosBarProps} title={getSosTitle(ownSos)} />;
  if (senders.length > 0) {
    const name = senders.map(({ displayName }) => displayName).join(', ');
    return <CompactBar {...sosBarProps} title={t('incoming.title', { name })} />;
  }
  if (!isSharing) return null;
  if (isDisconnected || problem === 'gpsOff' || problem === 'permissionDenied') {
    return (
      <CompactBar
        icon={isDisconnected ? WifiOff : LocateOff}
        tone="warning"
        title={t('sharing.interrupted')}
        onPress={openCrew}
      />
    );
  }
  return (
    <CompactBar
      icon={Radio}
      tone={count > 0 ? 'warning' : 'success'}
      title={t(count > 0 ? 'sharing.on' : 'sharing.bar')}
      detail={count > 0 ? t('attentionCount', { count }) : undefined}
      onPress={openCrew}
    />
  );
}
