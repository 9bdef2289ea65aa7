import type { ReactNode } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { Sky } from '../../../ui/illustrations/scenery';

/** The width and the height of a cover's coordinate system. */
export const COVER_SIZE = 200;

export function CoverSky(colors: { topColor: string; bottomColor: string }) {
  return <Sky width={COVER_SIZE} height={COVER_SIZE} {...colors} />;
}

/** An unfilled path with round ends. */
export function Stroke(props: PathProps) {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

interface CopiesProps {
  placements: readonly (readonly [x: number, y: number, scale: number, rotationDeg: number])[];
  children: ReactNode;
}

/** Draws `children` once at each placement. */
export function Copies({ placements, children }: CopiesProps) {
  return placements.map(([x, y, scale, rotationDeg], index) => (
    <G key={index} transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})`}>
      {children}
    </G>
  ));
}
