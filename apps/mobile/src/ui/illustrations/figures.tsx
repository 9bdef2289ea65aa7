import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { usePalette } from './palette';
import { Placed, type Placement } from './scenery';

// The origin of each figure is the point where it touches the ground.

export function Hiker({ isCheering, ...placement }: Placement & { isCheering?: boolean }) {
  const palette = usePalette();
  return (
    <Placed {...placement}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M-1-27L-4-15L-10-5" stroke={palette.trousers} strokeWidth={5.6} />
        <Path d="M1-27L8-17L8-5" stroke={palette.trousers} strokeWidth={5.8} />
        <Path d="M-11-4L-11-2.5L-6-1.5M8-4V-2H13" stroke={palette.woodShade} strokeWidth={4.4} />
        {isCheering && (
          <>
            <Path d="M1-44L-6-55L-10-64" stroke={palette.gearShade} strokeWidth={4.4} />
            <Circle cx={-11} cy={-66.5} r={2.2} fill={palette.skin} />
          </>
        )}
        <G transform="rotate(9 -7 -38)">
          <Rect x={-14} y={-49} width={13} height={21} rx={4.5} fill={palette.backpack} />
          <Rect x={-16} y={-40} width={5} height={9} rx={2} fill={palette.wood} />
          <Rect x={-14.5} y={-54.5} width={13} height={6} rx={3} fill={palette.snowShade} />
        </G>
        <Path d="M3-43L0.5-30" stroke={palette.gear} strokeWidth={11} />
        {!isCheering && <Path d="M17-40L22-1" stroke={palette.trousers} strokeWidth={1.3} />}
        <Path
          d={isCheering ? 'M4-43L14-52L19-63' : 'M3-43L8-35L15-36'}
          stroke={palette.gearShade}
          strokeWidth={4.4}
        />
        <Circle
          cx={isCheering ? 20 : 17.5}
          cy={isCheering ? -65.5 : -36.3}
          r={2.2}
          fill={palette.skin}
        />
        <Circle cx={5.5} cy={-53.5} r={4.7} fill={palette.skin} />
        <Path d="M0.6-56a5 5.4 0 0 1 10 0z" fill={palette.wood} />
        <Path d="M-1.5-55.8H13" stroke={palette.woodShade} strokeWidth={1.6} />
      </G>
    </Placed>
  );
}

export function Flag(placement: Placement) {
  const palette = usePalette();
  return (
    <Placed {...placement}>
      <Path d="M0-26q5-3 10 0t10-1l-4 7l4 5q-5 4-10 1t-10 0z" fill={palette.gear} />
      <Path d="M0 1V-27" stroke={palette.trousers} strokeWidth={1.6} strokeLinecap="round" />
    </Placed>
  );
}

export function MapPin(placement: Placement) {
  const { colors } = useTheme();
  return (
    <Placed {...placement}>
      <Path
        d="M0 0C-5-8-15-15-15-26a15 15 0 0 1 30 0C15-15 5-8 0 0Z"
        fill={colors.accent}
        stroke={colors.brand}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path
        d="M-8-21L-2-33L2-26L4-28L8-21Z"
        fill={colors.brand}
        stroke={colors.brand}
        strokeLinejoin="round"
      />
    </Placed>
  );
}

export function Signpost(placement: Placement) {
  const palette = usePalette();
  return (
    <Placed {...placement}>
      <Rect x={-2} y={-50} width={4} height={50} rx={1.5} fill={palette.woodShade} />
      <Path d="M-13-46H16L23-40L16-34H-13ZM12-30H-14L-20-25L-14-20H12Z" fill={palette.wood} />
      <Path d="M-7-40H12M-10-25H6" stroke={palette.path} strokeWidth={2} strokeLinecap="round" />
    </Placed>
  );
}

export function WarningSign(placement: Placement) {
  const palette = usePalette();
  return (
    <Placed {...placement}>
      <G transform="rotate(-6)">
        <Rect x={-2} y={-30} width={4} height={30} rx={1.5} fill={palette.woodShade} />
        <Path
          d="M0-60L18-29H-18Z"
          fill={palette.backpack}
          stroke={palette.backpack}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Path
          d="M0-50V-40M0-33.5V-33"
          stroke={palette.ink}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
      </G>
    </Placed>
  );
}

export function Tent(placement: Placement) {
  const palette = usePalette();
  return (
    <Placed {...placement}>
      <Ellipse cx={4} rx={44} ry={4} fill={palette.pineShade} opacity={0.3} />
      <Path d="M-10-38L20-35Q28-14 42 0H-10Z" fill={palette.gearShade} />
      <Path d="M-10-38Q0-14 15 0H-35Q-20-14-10-38Z" fill={palette.gear} />
      <Path d="M-10-26Q-7-10 1 0H-21Q-13-10-10-26Z" fill={palette.sun} />
    </Placed>
  );
}
