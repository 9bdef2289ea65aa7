import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  Button,
  Column,
  createThemedStyles,
  IconButton,
  Row,
  spacing,
  useOverlays,
} from '../../../ui';
import { useIsShortScreen } from './use-is-short-screen';

function SharePositionButton({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const { alerts } = useAccountRuntime().crew;
  const { showError, showToast } = useOverlays();
  const { mutate, isPending } = useMutation({
    mutationFn: () => alerts.sendPositionAlert(),
    onSuccess: (outcome) =>
      showToast({
        message: t(`positionAlert.${outcome}`),
        tone: outcome === 'sent' ? 'success' : 'surface',
      }),
    onError: showError,
  });

  const buttonProps = {
    icon: MapPin,
    label: t('positionAlert.send'),
    isLoading: isPending,
    onPress: mutate,
  };
  if (isCompact) return <IconButton {...buttonProps} variant="floating" />;
  return <Button {...buttonProps} variant="secondary" size="small" style={styles.floatingButton} />;
}

export function MapControls({ onShowOverview }: { onShowOverview: () => void }) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  const Stack = isCompact ? Column : Row;
  return (
    <Stack gap="sm" align="flex-end" justify="flex-end" style={styles.controls}>
      <SharePositionButton isCompact={isCompact} />
      <IconButton
        icon={Scan}
        label={t('showOverview')}
        variant="floating"
        onPress={onShowOverview}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // The margin clears the map's attribution.
  controls: { marginBottom: spacing.xs, pointerEvents: 'box-none' },
  floatingButton: { flexShrink: 1, backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
