import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Flag, Hiker, MapPin, Signpost, Tent, WarningSign } from './figures';
import { usePalette } from './palette';
import { Birds, Boulder, Cloud, Peak, Pines, Sun } from './scenery';
import { Vignette } from './Vignette';

function Footpath() {
  const { path } = usePalette();
  return (
    <Path
      d="M92 200C96 180 146 172 140 160C136 152 112 148 128 138L134 139C124 147 156 150 158 162C160 178 132 184 138 200Z"
      fill={path}
    />
  );
}

function TwinPeaks() {
  return (
    <>
      <Peak x={78} y={78} scale={0.62} hasSnow={false} />
      <Peak x={136} y={50} scale={0.88} />
    </>
  );
}

function Forest() {
  return (
    <Pines
      trees={[
        [42, 150, 0.7],
        [56, 156, 0.95],
        [184, 160, 1],
        [200, 152, 0.7],
      ]}
    />
  );
}

export function TrailIllustration() {
  return (
    <Vignette sky={<Sun x={74} y={52} />} peaks={<TwinPeaks />}>
      <Cloud x={184} y={62} scale={0.8} />
      <Footpath />
      <Forest />
      <Hiker x={118} y={188} scale={1.1} />
    </Vignette>
  );
}

export function EmptyRecordsIllustration() {
  const { snow } = usePalette();
  return (
    <Vignette sky={<Sun x={72} y={54} />} peaks={<TwinPeaks />}>
      <Cloud x={188} y={70} scale={0.7} />
      <Path
        d="M130 134C108 124 112 116 128 110S118 98 126 90"
        stroke={snow}
        strokeWidth={2.2}
        strokeDasharray="0.1 5"
        strokeLinecap="round"
        fill="none"
      />
      <Flag x={136} y={50} scale={0.9} />
      <Footpath />
      <Forest />
      <Signpost x={90} y={182} />
    </Vignette>
  );
}

export function NoResultsIllustration() {
  const palette = usePalette();
  const magnifier = (
    <G strokeLinecap="round" fill="none">
      <Path d="M162 118L178 136" stroke={palette.trousers} strokeWidth={7} />
      <Path d="M178 136L208 170" stroke={palette.gear} strokeWidth={14} />
      <Circle
        cx={132}
        cy={84}
        r={44}
        fill={palette.snow}
        fillOpacity={0.3}
        stroke={palette.trousers}
        strokeWidth={7}
      />
      <Path d="M100 78a33 33 0 0 1 18-24" stroke={palette.snow} strokeWidth={4} />
    </G>
  );
  return (
    <Vignette
      sky={<Cloud x={62} y={62} scale={0.8} />}
      peaks={<TwinPeaks />}
      foreground={magnifier}
    >
      <Forest />
      <Boulder x={116} y={176} scale={0.8} />
    </Vignette>
  );
}

export function OfflineIllustration() {
  const palette = usePalette();
  const noSignalCloud = (
    <>
      <Cloud x={174} y={72} scale={2.1} color={palette.snowShade} />
      <Cloud x={174} y={69} scale={2.1} color={palette.snow} />
      <Path
        d="M143 43a24 24 0 0 1 32 0M149 50a15 15 0 0 1 20 0M159 58v0.1"
        stroke={palette.rockShade}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M145 31L173 61" stroke={palette.gear} strokeWidth={4} strokeLinecap="round" />
    </>
  );
  return (
    <Vignette peaks={<Peak x={88} y={56} scale={0.85} />} foreground={noSignalCloud}>
      <Forest />
      <Tent x={118} y={174} />
    </Vignette>
  );
}

export function ErrorIllustration() {
  return (
    <Vignette sky={<Cloud x={70} y={60} />} peaks={<TwinPeaks />}>
      <Cloud x={178} y={84} scale={0.9} />
      <Footpath />
      <Forest />
      <Boulder x={146} y={172} scale={1.5} />
      <Boulder x={124} y={180} scale={0.9} />
      <Boulder x={148} y={184} scale={0.5} />
      <WarningSign x={94} y={182} scale={1.1} />
    </Vignette>
  );
}

export function LocationIllustration() {
  const { snow } = usePalette();
  return (
    <Vignette
      sky={<Sun x={124} y={40} scale={0.8} />}
      peaks={
        <>
          <Peak x={172} y={72} scale={0.7} />
          <Peak x={72} y={62} scale={0.75} />
        </>
      }
    >
      <Ellipse cx={120} cy={168} rx={48} ry={15} fill={snow} opacity={0.22} />
      <Ellipse cx={120} cy={168} rx={28} ry={8.5} fill={snow} opacity={0.4} />
      <Forest />
      <MapPin x={120} y={167} scale={1.9} />
    </Vignette>
  );
}

export function SummitIllustration() {
  return (
    <Vignette sky={<Sun x={124} y={58} scale={2} />} peaks={<Peak x={118} y={66} scale={1.05} />}>
      <Flag x={118} y={67} scale={1.4} />
      <Birds x={48} y={62} />
      <Cloud x={186} y={100} scale={0.9} />
      <Footpath />
      <Forest />
    </Vignette>
  );
}
