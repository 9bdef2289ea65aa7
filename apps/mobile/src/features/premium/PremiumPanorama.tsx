import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui';
import { Hiker } from '../../ui/illustrations/figures';
import { usePalette } from '../../ui/illustrations/palette';
import {
  Birds,
  Cloud,
  Peak,
  Pines,
  Placed,
  Sky,
  Sun,
  type Placement,
} from '../../ui/illustrations/scenery';

const ROUTE_PATH =
  'M128 226C176 222 236 214 226 196S178 184 186 166S226 156 218 140S200 128 204 116';
const PETAL_ANGLES = [0, 72, 144, 216, 288];

/** A label of the AR finder. The origin is the summit that it points at. */
function PeakLabel(placement: Placement) {
  const { colors } = useTheme();
  return (
    <Placed {...placement}>
      <Path d="M0 0V-16" stroke={colors.primary} strokeWidth={1.5} />
      <Circle r={2.6} fill={colors.accent} stroke={colors.brand} strokeWidth={1.5} />
      <Rect
        x={-28}
        y={-36}
        width={56}
        height={21}
        rx={10.5}
        fill={colors.brand}
        stroke={colors.primary}
      />
      <Path d="M-21-21.5L-16.5-30L-13.5-25L-12-26.5L-9-21.5Z" fill={colors.accent} />
      <Path
        d="M-3-28H19M-3-22.5H10"
        stroke={colors.onBrand}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Placed>
  );
}

/** A flower in the frame of a plant scan. The origin is the center of the blossom. */
function ScannedFlower(placement: Placement) {
  const palette = usePalette();
  const { colors } = useTheme();
  return (
    <Placed {...placement}>
      <Path d="M0 0Q-4 30 2 60" stroke={palette.pineShade} strokeWidth={2.4} fill="none" />
      <Path
        d="M-1 38Q4 20 20 22Q16 38-1 38ZM-1 46Q-8 28-22 32Q-18 46-1 46Z"
        fill={palette.farHill}
      />
      {PETAL_ANGLES.map((angle) => (
        <Ellipse
          key={angle}
          cy={-9.5}
          rx={6}
          ry={8.5}
          fill={palette.snow}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={5} fill={palette.backpack} />
      <Path
        d="M-26-14v-6a6 6 0 0 1 6-6h6M14-26h6a6 6 0 0 1 6 6v6M26 14v6a6 6 0 0 1-6 6h-6M-14 26h-6a6 6 0 0 1-6-6v-6"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
    </Placed>
  );
}

/** The three premium features in one landscape, which fills its parent. */
export function PremiumPanorama() {
  const palette = usePalette();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 14 390 246" preserveAspectRatio="xMidYMax slice">
        <Sky width={390} height={260} topColor={palette.skyTop} bottomColor={palette.skyBottom} />
        <Sun x={268} y={112} scale={2} />
        <Cloud x={356} y={84} scale={0.9} />
        <Birds x={128} y={84} />
        <Path
          d="M0 160L30 138L56 152L88 132L170 168L262 146L300 160L366 132L390 148V260H0Z"
          fill={palette.farRidge}
        />
        <Peak x={122} y={138} scale={0.8} hasSnow={false} />
        <Peak x={312} y={132} scale={0.85} hasSnow={false} />
        <Peak x={206} y={102} scale={1.15} />
        <Path d="M0 192Q80 178 170 202T390 176V260H0Z" fill={palette.farHill} />
        <Path d="M0 214Q110 204 210 218T390 186V260H0Z" fill={palette.hill} />
        <G fill="none" strokeLinecap="round">
          <Path d={ROUTE_PATH} stroke={colors.onBrand} strokeWidth={7} />
          <Path d={ROUTE_PATH} stroke={colors.route} strokeWidth={3.8} />
        </G>
        <Circle cx={186} cy={168} r={11} fill={colors.onBrand} opacity={0.4} />
        <Circle
          cx={186}
          cy={168}
          r={5.5}
          fill={colors.route}
          stroke={colors.onBrand}
          strokeWidth={2.4}
        />
        <Path d="M0 214Q80 214 150 244L250 240Q280 160 390 166V260H0Z" fill={palette.nearHill} />
        <Pines
          trees={[
            [12, 228, 1.9],
            [38, 230, 1.3],
            [380, 200, 1.5],
          ]}
        />
        <Hiker x={82} y={226} scale={1.05} isCheering />
        <ScannedFlower x={328} y={203} scale={0.85} />
        <PeakLabel x={122} y={138} scale={0.8} />
        <PeakLabel x={312} y={132} scale={0.8} />
        <PeakLabel x={206} y={102} />
      </Svg>
    </View>
  );
}
