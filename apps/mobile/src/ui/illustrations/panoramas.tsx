import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { Flag, Hiker, MapPin, Signpost } from './figures';
import { usePalette } from './palette';
import { Birds, Boulder, Cloud, Peak, Pines, Sky, Sun } from './scenery';

interface PanoramaProps {
  /** Drawn behind the distant ridge. */
  sky: ReactNode;
  ridgeOffsetY?: number;
  children: ReactNode;
}

/** A 390 by 520 landscape that fills its parent. A short parent crops the sky. */
function Panorama({ sky, ridgeOffsetY = 0, children }: PanoramaProps) {
  const palette = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 520" preserveAspectRatio="xMidYMax slice">
        <Sky width={390} height={520} topColor={palette.skyTop} bottomColor={palette.skyBottom} />
        {sky}
        <Path
          d="M0 330L34 300L58 316L104 282L170 330L250 296L296 318L346 284L390 318V520H0Z"
          fill={palette.farRidge}
          transform={`translate(0 ${ridgeOffsetY})`}
        />
        {children}
      </Svg>
    </View>
  );
}

export function ExplorePanorama() {
  const palette = usePalette();
  return (
    <Panorama sky={<Sun x={96} y={222} scale={1.9} />}>
      <Cloud x={310} y={150} scale={1.5} />
      <Cloud x={54} y={250} scale={1.1} />
      <Birds x={270} y={232} scale={1.3} />
      <Peak x={66} y={300} scale={1.1} hasSnow={false} />
      <Peak x={322} y={306} scale={1.1} hasSnow={false} />
      <Peak x={190} y={236} scale={1.7} />
      <Path d="M0 384Q70 362 160 398T390 378V520H0Z" fill={palette.farHill} />
      <Path
        d="M110 428C150 410 270 406 330 420S300 456 220 462S70 446 110 428Z"
        fill={palette.water}
      />
      <Path
        d="M180 426H232M244 434H280M166 440H200"
        stroke={palette.snow}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.6}
      />
      <Pines
        trees={[
          [84, 404, 0.6],
          [100, 408, 0.75],
          [296, 412, 0.6],
          [312, 412, 0.8],
          [330, 414, 0.6],
        ]}
      />
      <Path d="M0 424Q80 424 170 456T390 432V520H0Z" fill={palette.hill} />
      <Path d="M0 470Q110 462 200 490T390 470V520H0Z" fill={palette.nearHill} />
      <Pines
        trees={[
          [18, 478, 2.4],
          [56, 482, 1.7],
          [338, 494, 1.7],
          [372, 490, 2.5],
        ]}
      />
      <Signpost x={122} y={480} scale={1.1} />
      <MapPin x={66} y={297} scale={0.8} />
      <MapPin x={322} y={303} scale={0.8} />
      <MapPin x={190} y={232} scale={1.25} />
    </Panorama>
  );
}

export function RecordingPanorama() {
  const palette = usePalette();
  const { colors } = useTheme();
  const routeSections = [
    { path: 'M150 470C210 462 290 452 286 428S206 408 214 384', color: colors.speedFast },
    { path: 'M214 384C220 364 292 362 286 338S236 322 240 300', color: colors.speedMedium },
    { path: 'M240 300C243 284 272 282 268 264', color: colors.speedSlow },
  ];

  return (
    <Panorama sky={<Sun x={88} y={236} scale={1.7} />}>
      <Cloud x={300} y={134} scale={1.4} />
      <Cloud x={138} y={262} />
      <Peak x={110} y={306} hasSnow={false} />
      <Peak x={262} y={212} scale={1.9} />
      <Path d="M0 372Q90 356 190 392T390 384V520H0Z" fill={palette.farHill} />
      <Pines
        trees={[
          [330, 424, 0.8],
          [350, 420, 1],
          [370, 424, 0.7],
          [176, 408, 0.7],
        ]}
      />
      <Path d="M0 428Q110 410 220 440T390 436V520H0Z" fill={palette.hill} />
      <G fill="none" strokeLinecap="round">
        <Path
          d={routeSections.map(({ path }) => path).join('')}
          stroke={colors.onBrand}
          strokeWidth={10}
        />
        {routeSections.map(({ path, color }) => (
          <Path key={path} d={path} stroke={color} strokeWidth={5.5} />
        ))}
      </G>
      <Circle cx={268} cy={262} r={7} fill={colors.brand} stroke={colors.onBrand} strokeWidth={3} />
      <Path d="M0 462Q120 452 210 486T390 484V520H0Z" fill={palette.nearHill} />
      <Pines
        trees={[
          [20, 474, 2.3],
          [364, 502, 1.8],
        ]}
      />
      <Boulder x={186} y={488} />
      <Hiker x={112} y={478} scale={2} />
    </Panorama>
  );
}

export function SummitPanorama() {
  const palette = usePalette();
  return (
    <Panorama sky={<Sun x={196} y={270} scale={5} />}>
      <Cloud x={66} y={236} scale={1.2} />
      <Birds x={300} y={226} scale={1.4} />
      <Peak x={48} y={318} />
      <Peak x={346} y={326} scale={0.95} />
      <Path
        d="M0 392a30 30 0 0 1 52-6a26 26 0 0 1 44 6H290a28 28 0 0 1 48-4a30 30 0 0 1 52 2V520H0Z"
        fill={palette.cloudShade}
      />
      <Path
        d="M40 520L96 440L116 432L146 374L166 364H226L246 376L272 428L292 438L356 520Z"
        fill={palette.rock}
      />
      <Path
        d="M226 364L246 376L272 428L292 438L356 520H214L232 470L206 430L218 396L204 364Z"
        fill={palette.rockShade}
      />
      <Path
        d="M146 374L160 408L148 440L176 410ZM116 432L130 462L120 490L146 464Z"
        fill={palette.rockShade}
        opacity={0.45}
      />
      <Path
        d="M0 446a34 34 0 0 1 58 8a28 28 0 0 1 44 22a24 24 0 0 1 34 26H262a26 26 0 0 1 32-28a30 30 0 0 1 46-22a32 32 0 0 1 50-10V520H0Z"
        fill={palette.cloud}
      />
      <Flag x={226} y={365} scale={2.2} />
      <Hiker x={182} y={364} scale={1.8} isCheering />
    </Panorama>
  );
}

/** Composed for a wide parent, which shows only the lowest 200 units. */
export function RangePanorama() {
  const palette = usePalette();
  return (
    <Panorama sky={<Sun x={130} y={404} scale={1.4} />} ridgeOffsetY={124}>
      <Cloud x={336} y={392} />
      <Peak x={186} y={414} scale={0.75} hasSnow={false} />
      <Peak x={262} y={374} scale={1.1} />
      <Path d="M0 462Q80 444 180 474T390 460V520H0Z" fill={palette.farHill} />
      <Path d="M0 492Q110 476 220 496T390 488V520H0Z" fill={palette.hill} />
      <Pines
        trees={[
          [318, 510, 0.9],
          [342, 514, 1.3],
          [370, 510, 1],
        ]}
      />
    </Panorama>
  );
}
