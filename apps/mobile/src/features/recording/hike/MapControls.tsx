import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Column, IconButton, Row, spacing } from '../../../ui';
import { ScanPlantButton } from '../../plants/ScanPlantButton';
import { useRecorderState } from '../use-recorder';
import { HikeOptionsButton } from './HikeOptionsButton';
import { SpeedLegend } from './SpeedLegend';
import type { HikeCamera } from './use-hike-camera';
import { useHikeLayout } from './use-hike-layout';

interface MapControlsProps {
  camera: HikeCamera;
  onLegendLayout: ViewProps['onLayout'];
  onButtonsLayout: ViewProps['onLayout'];
}

export function MapControls({ camera, onLegendLayout, onButtonsLayout }: MapControlsProps) {
  const { t } = useTranslation('recording');
  const hasHike = useRecorderState().recordId !== null;
  const isCompact = useHikeLayout() !== 'regular';

  return (
    <Row align="flex-end" justify="space-between" style={styles.controls}>
      <View onLayout={onLegendLayout} style={styles.legend}>
        {hasHike && !isCompact && <SpeedLegend />}
      </View>
      <Row gap="sm" align="flex-end" onLayout={onButtonsLayout} style={styles.controls}>
        {hasHike && isCompact && <ScanPlantButton />}
        {hasHike && <HikeOptionsButton />}
        <Column gap="sm" style={styles.controls}>
          {hasHike && !isCompact && <ScanPlantButton />}
          <IconButton
            icon={camera.isTracking ? LocateFixed : Locate}
            label={t('actions.showPosition')}
            variant="floating"
            size="large"
            isDisabled={!camera.hasPosition}
            onPress={camera.showPosition}
          />
        </Column>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  // The padding clears the logo of the native map.
  legend: { paddingBottom: spacing.xl, pointerEvents: 'none' },
});
