import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../../../ui';
import { LOCKED_COLORS, TIER_COLORS } from '../../missions/badges/badge-colors';
import { Emblem } from '../../missions/badges/emblems';

/** A hexagonal emblem of a flag on a snow-capped peak. `size` is its height. */
export function SummitBadge({ size, isLocked }: { size: number; isLocked?: boolean }) {
  const { scheme } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={(size * 64) / 72} height={size} viewBox="0 0 64 72">
        <Emblem series="summit" colors={isLocked ? LOCKED_COLORS[scheme] : TIER_COLORS.green} />
      </Svg>
    </View>
  );
}
