import type { MissionSeries } from '@hiking/domain/mission';
import type { ComponentType } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { BadgeColors } from './badge-colors';

function DistanceScene({ ink, highlight }: BadgeColors) {
  return (
    <>
      <Circle cx={41} cy={24} r={4.5} fill={highlight} />
      <Path d="M22 43 34 31.5l5.5 4.5L47 29l10 10v11H22Z" fill={ink} fillOpacity={0.5} />
      <Path d="M7 47c9-5.5 19-7.5 30-6.5s14 3 20 4v5.75L32 64.5 7 50.25Z" fill={ink} />
      <Path
        d="M39 41.5c-10 1.5-10 4.5-4.5 7.5 4.5 2.6-2 6.2-11.5 9.2l9 5.2 4.5-2.6C48 53.5 48 50 39.5 47c-5.5-2-5-3.7 1.5-5.3Z"
        fill={highlight}
      />
      <Path d="M20 44V20.5" stroke={ink} strokeWidth={1.8} />
      <Path d="M15 22.5h11l3 2.75L26 28H15ZM24 30.5h-9.5L12 32.75 14.5 35H24Z" fill={ink} />
      <Path d="M17.5 25.25H25" stroke={highlight} strokeWidth={1.2} />
    </>
  );
}

function SummitScene({ field, ink, highlight }: BadgeColors) {
  return (
    <>
      <Circle cx={18} cy={27} r={4} fill={highlight} />
      <Path d="m34 48 12-15 11 14v3.25L32 64.5Z" fill={ink} fillOpacity={0.5} />
      <Path d="M9 51.4 30 27l21 26.7L32 64.5Z" fill={ink} />
      <Path d="m30 29.5-7.2 8.4 4.4-1.4 2.8 3.5 2.6-3.6 4 1.4Z" fill={highlight} />
      <Path d="M30 28V14.5" stroke={ink} strokeWidth={1.6} />
      <Path d="M30 14.5h10.5l-2.6 3.25 2.6 3.25H30Z" fill={ink} />
      <Path
        d="M31 61c8-4-8-6-5-9.5 1.6-1.8 7-2.5 5-7"
        fill="none"
        stroke={field}
        strokeWidth={1.4}
      />
    </>
  );
}

/** Five peaks between the sun and the moon, as on a Korean royal screen. */
function Top100Scene({ field, ink, highlight }: BadgeColors) {
  return (
    <>
      <Circle cx={18.5} cy={23.5} r={3.2} fill={highlight} />
      <Circle cx={45.5} cy={23.5} r={3.2} fill={ink} fillOpacity={0.5} />
      <Path d="m7 43 5.5-9 6 9h27l6-9 5.5 9v7.25L32 64.5 7 50.25Z" fill={ink} fillOpacity={0.5} />
      <Path d="M10 52 20.5 31l3.7 5L32 16.5 39.8 36l3.7-5L54 52 32 64.5Z" fill={ink} />
      <Path d="m32 20.5-3.8 9.5 2.3-1.2 1.5 2.7 1.5-2.7 2.3 1.2Z" fill={highlight} />
      <G fill="none" stroke={field} strokeWidth={2.2}>
        <Path d="m20.5 44.5 2.7-2V53" />
        <Rect x={27.2} y={42.5} width={6} height={10.5} rx={3} />
        <Rect x={36.8} y={42.5} width={6} height={10.5} rx={3} />
      </G>
    </>
  );
}

const PINE_PATH = 'M0-30l5 9H3l5 8.5H5.2L10.5-4H1.3v5h-2.6v-5h-9.2l5.3-8.5H-8l5-8.5h-2Z';

function ForestScene({ ink, highlight }: BadgeColors) {
  return (
    <>
      <Circle cx={43.5} cy={22} r={3.2} fill={highlight} />
      <G fill={ink} fillOpacity={0.5}>
        <Path d={PINE_PATH} transform="translate(17 47) scale(0.76)" />
        <Path d={PINE_PATH} transform="translate(47.5 47) scale(0.66)" />
      </G>
      <Path d={PINE_PATH} transform="translate(32 45) scale(1.06)" fill={ink} />
      <Path d="M7 48.5q25-7 50 0v1.75L32 64.5 7 50.25Z" fill={ink} />
      <Path d="M40 46.5c-15 1.5-21 6-14.5 13l6.5 3.8 5-2.9c-10-6-7-10.5 5-13.7Z" fill={highlight} />
    </>
  );
}

/** The globe rises behind a range, in the place of the sun. */
function GlobeScene({ field, ink, highlight }: BadgeColors) {
  const ridgePath = 'M7 50.25 18 38.5l8 8 6.5-4 4.5 3 9-10 11 13.5v1.25L32 64.5Z';
  return (
    <>
      <G fill="none" stroke={ink} strokeWidth={1.2}>
        <Circle cx={32} cy={31} r={14.5} fill={highlight} strokeWidth={1.7} />
        <Ellipse cx={32} cy={31} rx={7} ry={14.5} />
        <Path d="M32 16.5v29M17.5 31h29M20.5 22.3q11.5 4.4 23 0M20.5 39.7q11.5-4.4 23 0" />
      </G>
      <Path d={ridgePath} fill={field} stroke={field} strokeWidth={1.5} />
      <Path d={ridgePath} fill={ink} />
      <Path
        d="m18 41-3.6 3.9 2.2-.6 1.4 1.8 1.4-1.8 2.4.5ZM46 38l-4.2 4.7 2.6-.8 1.6 2.2 1.4-2.2 2.4.8Z"
        fill={highlight}
      />
    </>
  );
}

const SCENES: Record<MissionSeries, ComponentType<BadgeColors>> = {
  distance: DistanceScene,
  summit: SummitScene,
  top100: Top100Scene,
  forestTrail: ForestScene,
  global: GlobeScene,
};

/** The hexagon of a series, in a box of 64 by 72. */
export function Emblem({ series, colors }: { series: MissionSeries; colors: BadgeColors }) {
  const { field, shade, ink } = colors;
  const Scene = SCENES[series];
  const innerPath = 'M32 7.5 57 21.75v28.5L32 64.5 7 50.25v-28.5Z';
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M32 4 60 20v32L32 68 4 52V20Z" fill={field} stroke={field} strokeWidth={7} />
      <Path
        d="M32 .5a3.5 3.5 0 0 1 1.74.46l28 16A3.5 3.5 0 0 1 63.5 20v32a3.5 3.5 0 0 1-1.76 3.04l-28 16a3.5 3.5 0 0 1-1.74.46v-7l25-14.25v-28.5L32 7.5Z"
        fill={shade}
      />
      <Scene {...colors} />
      <Path d={innerPath} fill="none" stroke={ink} strokeWidth={1.5} />
    </G>
  );
}
