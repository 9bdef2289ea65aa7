import { useId, type ReactNode } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from './palette';

/** The position of a part's origin in the scene, and its size relative to the default. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
}

export function Placed({ x, y, scale = 1, children }: Placement & { children: ReactNode }) {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}

interface SkyProps {
  width: number;
  height: number;
  topColor: string;
  bottomColor: string;
}

export function Sky({ width, height, topColor, bottomColor }: SkyProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="0.65" stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

/** The moon in the dark theme. The origin is the center. */
export function Sun(placement: Placement) {
  const { sun } = usePalette();
  return (
    <Placed {...placement}>
      <Circle r={29} fill={sun} opacity={0.12} />
      <Circle r={21} fill={sun} opacity={0.22} />
      <Circle r={14} fill={sun} />
    </Placed>
  );
}

/** The origin is the center of the base. */
export function Cloud({ color, ...placement }: Placement & { color?: string }) {
  const { cloud } = usePalette();
  return (
    <Placed {...placement}>
      <Path
        d="M-24 0a6 6 0 0 1 0-12h3a13 13 0 0 1 24-5a9 9 0 0 1 14 6h4a5.5 5.5 0 0 1 0 11z"
        fill={color ?? cloud}
      />
    </Placed>
  );
}

export function Birds(placement: Placement) {
  const { rockShade } = usePalette();
  return (
    <Placed {...placement}>
      <Path
        d="M0 0q4-3 7 1q3-4 7-2M17 10q3-2 5 1q2-3 5-2"
        stroke={rockShade}
        strokeWidth={1.4}
        strokeLinecap="round"
        fill="none"
      />
    </Placed>
  );
}

/** 195 wide and 110 high. The origin is the summit. */
export function Peak({ hasSnow = true, ...placement }: Placement & { hasSnow?: boolean }) {
  const palette = usePalette();
  return (
    <Placed {...placement}>
      <Path
        d="M0 0L-14 16L-22 19L-44 50L-53 53L-95 110H100L62 58L52 55L28 24L20 22Z"
        fill={palette.rock}
      />
      <Path
        d="M0 0L20 22L28 24L52 55L62 58L100 110H18L26 84L6 62L12 44L-2 26L3 14Z"
        fill={palette.rockShade}
      />
      <Path
        d="M-44 50L-34 66L-40 82L-24 68ZM-14 52L-10 72L-17 90L-2 73Z"
        fill={palette.rockShade}
        opacity={0.45}
      />
      {hasSnow && (
        <>
          <Path
            d="M0 0L-14 16L-22 19L-33 34.5L-20 30L-15 41L-6 32L4 34L-2 26L3 14Z"
            fill={palette.snow}
          />
          <Path
            d="M0 0L20 22L28 24L38 37L25 33L22 43L13 33L4 34L-2 26L3 14Z"
            fill={palette.snowShade}
          />
        </>
      )}
    </Placed>
  );
}

/** Each tree is 40 high at scale 1, with its origin at the foot of the trunk. */
export function Pines({
  trees,
}: {
  trees: readonly (readonly [x: number, y: number, scale: number])[];
}) {
  const palette = usePalette();
  return trees.map(([x, y, scale]) => (
    <Placed key={`${x},${y}`} x={x} y={y} scale={scale}>
      <Rect x={-1.2} y={-6} width={2.4} height={6} fill={palette.pineShade} />
      <Path d="M0-40L-7-27H-4L-10-16H-6L-13-5H13L6-16H10L4-27H7Z" fill={palette.pine} />
      <Path d="M0-40V-5H13L6-16H10L4-27H7Z" fill={palette.pineShade} />
    </Placed>
  ));
}

/** The origin is the center of the base. */
export function Boulder(placement: Placement) {
  const palette = usePalette();
  return (
    <Placed {...placement}>
      <Path d="M-14 0L-11-10L-2-15L9-12L15 0Z" fill={palette.snowShade} />
      <Path d="M-2-15L9-12L15 0H1L3-8Z" fill={palette.rock} />
    </Placed>
  );
}
