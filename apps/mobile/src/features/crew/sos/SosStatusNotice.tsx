import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice, useAnnouncement } from '../../../ui';
import { useCrewState } from '../hooks';
import { findMemberName } from '../state/crew-state';
import type { OwnSos } from '../state/own-sos';

const APPEARANCE_BY_STATUS = {
  notSent: { icon: CloudOff, tone: 'danger' },
  signInRequired: { icon: TriangleAlert, tone: 'danger' },
  undeliverable: { icon: TriangleAlert, tone: 'danger' },
  noRecipients: { icon: TriangleAlert, tone: 'danger' },
  sent: { icon: Check, tone: 'warning' },
  seen: { icon: CheckCheck, tone: 'success' },
} as const;

export function useSosTitle(): (sos: OwnSos) => string {
  const { t } = useTranslation('crew');
  return ({ status, seenByUserIds }) =>
    t(`sos.${status}.title`, { seenCount: seenByUserIds.length });
}

/** `onNavigate` is called before the notice opens the sign-in screen. */
export function SosStatusNotice({ sos, onNavigate }: { sos: OwnSos; onNavigate?: () => void }) {
  const { t } = useTranslation('crew');
  const navigation = useNavigation();
  const state = useCrewState();
  const title = useSosTitle()(sos);
  const names = sos.seenByUserIds.flatMap((userId) => findMemberName(state, userId) ?? []);
  useAnnouncement(title);

  function openSignIn(): void {
    onNavigate?.();
    navigation.navigate('SignInEmail');
  }

  return (
    <Notice
      {...APPEARANCE_BY_STATUS[sos.status]}
      title={title}
      message={t(`sos.${sos.status}.message`, { names: names.join(', ') })}
      action={
        sos.status === 'signInRequired'
          ? { label: t('sos.signIn'), onPress: openSignIn }
          : undefined
      }
    />
  );
}
