import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppRuntime } from '../../runtime/runtime-context';
import { Notice, spacing, useIsOnline, useOverlays } from '../../ui';
import { useSession } from '../session/use-session';
import { useAddPasskey } from './use-passkeys';

/** Offers a passkey after an e-mail sign-in, without a step in onboarding. */
export function PasskeyOffer() {
  const { t } = useTranslation('account');
  const { endPasskeyOffer } = useAppRuntime().session;
  const { showError } = useOverlays();
  const session = useSession();
  const isOnline = useIsOnline();
  const addition = useAddPasskey();

  if (!session?.hasPasskeyOffer || session.isExpired || !isOnline) return null;
  return (
    <Notice
      icon={KeyRound}
      message={t('passkeys.offer')}
      action={
        addition.isPending
          ? undefined
          : { label: t('passkeys.offerAction'), onPress: addition.mutate }
      }
      onDismiss={() => endPasskeyOffer().catch(showError)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.sm },
});
