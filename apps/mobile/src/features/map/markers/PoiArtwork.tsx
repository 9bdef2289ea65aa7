import type { PoiType } from '@hiking/domain/catalog';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme, type ColorName } from '../../../ui';
import { POI_ICONS } from '../poi-icons';
import { Disc, MarkerCanvas } from './Disc';

export const POI_RADIUS = 12;

const ICON_COLORS: Record<PoiType, ColorName> = {
  trailhead: 'primary',
  parking: 'text',
  transit: 'text',
  viewpoint: 'success',
  spring: 'route',
  campsite: 'warning',
  shelter: 'warning',
};

export function PoiArtwork({ type }: { type: PoiType }) {
  const { colors } = useTheme();
  return (
    <View>
      <MarkerCanvas>
        <Disc
          radius={POI_RADIUS}
          color={colors.surface}
          ringColor={colors.fieldBorder}
          ringWidth={1}
        />
      </MarkerCanvas>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Icon icon={POI_ICONS[type]} size={14} color={ICON_COLORS[type]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
