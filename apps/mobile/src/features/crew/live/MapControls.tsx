import MapPin from 'lucide-react-native/icons/map-pin';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, createThemedStyles, IconButton, Row, spacing, useOverlays } from '../../../ui';

function SharePositionButton() {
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

  return (
    <Button
      icon={MapPin}
      label={t('positionAlert.send')}
      variant="secondary"
      size="small"
      isLoading={isPending}
      onPress={mutate}
      style={styles.floatingButton}
    />
  );
}

export function MapControls({ onShowOverview }: { onShowOverview: () => void }) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  return (
    <Row gap="sm" justify="flex-end" style={styles.controls}>
      <SharePositionButton />
      <IconButton
        icon={Scan}
        label={t('showOverview')}
        variant="floating"
        onPress={onShowOverview}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // The margin clears the map's attribution.
  controls: { marginBottom: spacing.xs, pointerEvents: 'box-none' },
  floatingButton: { flexShrink: 1, backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
