import type { LatLon } from '@hiking/domain/geo';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MountainIcon from 'lucide-react-native/icons/mountain';
import Satellite from 'lucide-react-native/icons/satellite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { Column, IconButton, Row } from '../../ui';
import { OptionSheet } from '../catalog/OptionSheet';
import type { MapLayer } from '../map/TopoMap';
import { WeatherChip } from '../weather/WeatherChip';

const LAYER_OPTIONS = [
  { value: 'topographic', icon: MountainIcon },
  { value: 'standard', icon: MapIcon },
  { value: 'satellite', icon: Satellite },
] as const;

interface MapControlsProps {
  center: LatLon;
  layer: MapLayer;
  onLayerChange: (layer: MapLayer) => void;
  onLocate: () => void;
  onWeatherLayout: ViewProps['onLayout'];
  onButtonsLayout: ViewProps['onLayout'];
}

export function MapControls(props: MapControlsProps) {
  const { center, layer, onLayerChange, onLocate } = props;
  const { t } = useTranslation('explore');
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);

  return (
    <Row align="flex-end" justify="space-between" gap="sm" style={styles.container}>
      <Column onLayout={props.onWeatherLayout} style={styles.weather}>
        <WeatherChip position={center} />
      </Column>
      <Column gap="sm" onLayout={props.onButtonsLayout}>
        <IconButton
          variant="floating"
          icon={Layers}
          label={t('layers.title')}
          onPress={() => setIsLayerSheetOpen(true)}
        />
        <IconButton
          variant="floating"
          icon={LocateFixed}
          label={t('locate.label')}
          onPress={onLocate}
        />
      </Column>
      <OptionSheet
        isOpen={isLayerSheetOpen}
        title={t('layers.title')}
        options={LAYER_OPTIONS.map((option) => ({
          ...option,
          label: t(`layers.${option.value}`),
          description: t(`layers.${option.value}Description`),
        }))}
        value={layer}
        onChange={onLayerChange}
        onClose={() => setIsLayerSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  weather: { flexShrink: 1 },
});
