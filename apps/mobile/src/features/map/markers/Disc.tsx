import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { sizes } from '../../../ui';

export const MARKER_SIZE = sizes.touchTarget;

const SHADOW_SPREADS = [3, 2, 1];

interface MarkerCanvasProps {
  width?: number;
  height?: number;
  children: ReactNode;
}

/** An SVG canvas whose origin is the marker's position, MARKER_SIZE / 2 below the top edge. */
export function MarkerCanvas({
  width = MARKER_SIZE,
  height = MARKER_SIZE,
  children,
}: MarkerCanvasProps) {
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-MARKER_SIZE / 2} ${width} ${height}`}
    >
      {children}
    </Svg>
  );
}

export interface DiscProps {
  radius: number;
  color: string;
  ringColor: string;
  ringWidth: number;
  hasGlow?: boolean;
}

/** Its shadow is drawn as circles, because Android omits view shadows from a rasterized marker. */
export function Disc({ radius, color, ringColor, ringWidth, hasGlow }: DiscProps) {
  return (
    <>
      {hasGlow && <Circle r={MARKER_SIZE / 2} fill={color} opacity={0.22} />}
      {SHADOW_SPREADS.map((spread) => (
        <Circle key={spread} cy={1} r={radius + spread} fill="black" opacity={0.05} />
      ))}
      <Circle r={radius} fill={ringColor} />
      <Circle r={radius - ringWidth} fill={color} />
    </>
  );
}
