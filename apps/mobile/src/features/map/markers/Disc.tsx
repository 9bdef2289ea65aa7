import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { sizes } from '../../../ui';
import { createCenteredBox, type Box } from './box';

export const MARKER_SIZE = sizes.touchTarget;
export const MARKER_FRAME = createCenteredBox(MARKER_SIZE / 2);

const SHADOW_SPREADS = [3, 2, 1];

interface MarkerCanvasProps {
  /** Relative to the marker's position. */
  frame?: Box;
  children: ReactNode;
}

/** An SVG canvas whose origin is the marker's position. */
export function MarkerCanvas({ frame = MARKER_FRAME, children }: MarkerCanvasProps) {
  const { x, y, width, height } = frame;
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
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
