import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  Button,
  Column,
  createThemedStyles,
  IconButton,
  Row,
  spacing,
  useIsShortScreen,
  useOverlays,
} from '../../../ui';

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

interface MapControlsProps extends Pick<ViewProps, 'onLayout'> {
  onShowOverview: () => void;
}

export function MapControls({ onLayout, onShowOverview }: MapControlsProps) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const isCompact = useIsShortScreen();
  const Stack = isCompact ? Column : Row;
  return (
    <Stack gap="sm" style={styles.controls} onLayout={onLayout}>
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
  // The padding clears the map's attribution.
  controls: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  floatingButton: { flexShrink: 1, backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
