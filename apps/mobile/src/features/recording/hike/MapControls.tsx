import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, Row, spacing } from '../../../ui';
import { ScanPlantButton } from '../../plants/ScanPlantButton';
import { useRecorderState } from '../use-recorder';
import { HikeOptionsButton } from './HikeOptionsButton';
import { SpeedLegend } from './SpeedLegend';
import type { HikeCamera } from './use-hike-camera';
import { useHikeLayout } from './use-hike-layout';

export function MapControls({ camera }: { camera: HikeCamera }) {
  const { t } = useTranslation('recording');
  const hasHike = useRecorderState().recordId !== null;
  const isCompact = useHikeLayout() !== 'regular';

  return (
    <Row gap="sm" align="flex-end" justify="flex-end" style={styles.controls}>
      {hasHike && (
        <View style={styles.leading}>{isCompact ? <ScanPlantButton /> : <SpeedLegend />}</View>
      )}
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
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  // The bottom margin clears the logo of the native map.
  leading: { marginRight: 'auto', marginBottom: spacing.xl },
});
