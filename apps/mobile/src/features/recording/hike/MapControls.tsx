import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, IconButton, radii, Row, spacing, Text, useTheme } from '../../../ui';
import { useRecorderState } from '../use-recorder';
import { HikeOptionsButton } from './HikeOptionsButton';
import type { HikeCamera } from './use-hike-camera';

const LEGEND_COLORS = ['speedSlow', 'speedMedium', 'speedFast'] as const;

export function MapControls({ camera }: { camera: HikeCamera }) {
  const { t } = useTranslation('recording');
  const styles = useStyles();
  const hasHike = useRecorderState().recordId !== null;

  return (
    <Row gap="sm" align="flex-end" justify="flex-end" style={styles.controls}>
      {hasHike && <SpeedLegend />}
      {hasHike && <HikeOptionsButton />}
      <IconButton
        icon={camera.isTracking ? LocateFixed : Locate}
        label={t('actions.showPosition')}
        variant="floating"
        size="large"
        isDisabled={!camera.hasPosition}
        onPress={camera.showPosition}
      />
    </Row>
  );
}

function SpeedLegend() {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Row gap="xs" style={styles.legend}>
      <Text variant="caption" weight="bold">
        {t('legend.slow')}
      </Text>
      {LEGEND_COLORS.map((color) => (
        <View key={color} style={[styles.swatch, { backgroundColor: colors[color] }]} />
      ))}
      <Text variant="caption" weight="bold">
        {t('legend.fast')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  controls: { pointerEvents: 'box-none' },
  legend: {
    marginRight: 'auto',
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  swatch: { width: 14, height: 5, borderRadius: radii.pill },
}));
