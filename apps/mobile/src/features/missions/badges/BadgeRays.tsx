import type { MissionTier } from '@hiking/domain/mission';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { TIER_COLORS } from './badge-colors';

const RAY_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

/** A burst that fills its square parent, behind an earned badge. */
export function BadgeRays({ tier }: { tier: MissionTier }) {
  const { field, shade } = TIER_COLORS[tier];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <Circle r={39} fill={field} fillOpacity={0.22} />
        {RAY_ANGLES_DEG.map((angleDeg) => (
          <G key={angleDeg} transform={`rotate(${angleDeg})`}>
            <Path d="M0-43v-5.5" stroke={shade} strokeWidth={1.8} strokeLinecap="round" />
            <Circle cx={11.5} cy={-43} r={1} fill={shade} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
