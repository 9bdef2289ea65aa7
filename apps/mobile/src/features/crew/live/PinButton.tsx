import type { Crew } from '@hiking/api/crews';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useOverlays,
} from '../../../ui';
import { useServerTimeMs } from '../hooks';
import { useCrewActions } from './use-crew-actions';

/** Shares the PIN. Once it has expired, the leader renews it and a member is told to ask. */
export function usePinInvitation(crew: Crew) {
  const { t } = useTranslation('crew');
  const { shareSheet } = useServices();
  const { showError, showToast } = useOverlays();
  const { renewPin } = useCrewActions(crew);
  const isLeader = useAccountRuntime().userId === crew.ownerId;
  const isExpired = useServerTimeMs() >= crew.expiresAt;

  function inviteHikers(): void {
    const { name, pin } = crew;
    if (!isExpired) shareSheet.shareText(t('pin.invitation', { name, pin })).catch(showError);
    else if (isLeader) void renewPin();
    else showToast({ message: t('pin.askLeader') });
  }

  return { isExpired, inviteHikers };
}

export function PinButton({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const { isExpired, inviteHikers } = usePinInvitation(crew);
  const { pin } = crew;

  if (isExpired) {
    return (
      <Touchable onPress={inviteHikers} style={styles.pill}>
        <Icon icon={KeyRound} size={16} color="textSecondary" />
        <Text variant="control" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('pin.expired')}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('pin.share', { digits: [...pin].join(' ') })}
      onPress={inviteHikers}
      style={styles.pill}
    >
      <Text variant="label" color="textSecondary" allowFontScaling={false}>
        PIN
      </Text>
      <Text isTabular variant="numeralSmall" allowFontScaling={false}>
        {`${pin.slice(0, 3)}\u00a0${pin.slice(3)}`}
      </Text>
      <Icon icon={Share} size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
