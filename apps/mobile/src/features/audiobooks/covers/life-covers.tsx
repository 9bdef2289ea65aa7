import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../../ui/illustrations/palette';
import { Boulder, Cloud, Peak, Pines } from '../../../ui/illustrations/scenery';
import { Copies, CoverSky, Stroke } from './parts';

export function FallenTreeCover() {
  const palette = usePalette();
  return (
    <>
      <CoverSky topColor="#A9CF86" bottomColor="#EEF3C8" />
      <Path
        d="M8 0H24L27 160H4ZM44 0H52L54 160H42ZM172 0H190L194 160H168Z"
        fill={palette.hill}
        opacity={0.55}
      />
      <Path d="M70 0H104L150 150H62ZM112 0H126L176 150H158Z" fill="#FFFBE0" opacity={0.6} />
      <Path d="M0 140Q70 126 130 138T200 134V200H0Z" fill={palette.hill} />
      <Path d="M0 170Q90 154 200 166V200H0Z" fill={palette.nearHill} />
      <Pines
        trees={[
          [72, 124, 0.9],
          [112, 122, 1.9],
          [154, 119, 1.15],
          [184, 117, 0.6],
        ]}
      />
      <Path d="M36 122L200 114V160L36 170Z" fill={palette.woodShade} />
      <Stroke
        d="M70 152L112 149M126 154L176 150M142 141L196 138"
        stroke="#5E3B1C"
        strokeWidth={2}
      />
      <Path
        d="M36 120L200 112V126Q188 136 176 127Q160 140 146 129Q128 142 112 131Q94 144 80 133Q62 142 50 132Z"
        fill="#9CCB5A"
      />
      <Ellipse cx={36} cy={146} rx={17} ry={24.5} fill="#E2BC84" />
      <G fill="none" stroke={palette.wood} strokeWidth={1.4}>
        <Ellipse cx={36} cy={146} rx={11} ry={17} />
        <Ellipse cx={36} cy={146} rx={5} ry={8} />
      </G>
      <Copies
        placements={[
          [128, 178, 1.2, -6],
          [148, 180, 0.8, 10],
          [72, 180, 0.7, 0],
        ]}
      >
        <Rect x={-2.5} y={-12} width={5} height={12} rx={2} fill={palette.path} />
        <Path d="M-11-10a11 10 0 0 1 22 0Z" fill={palette.gear} />
      </Copies>
    </>
  );
}

function Porter() {
  const palette = usePalette();
  return (
    <>
      <Stroke
        d="M88 128L84 142L77 155M92 128L101 137L99 149"
        stroke={palette.trousers}
        strokeWidth={8}
      />
      <Stroke d="M76 158L83 157M98 152L106 150" stroke={palette.woodShade} strokeWidth={6} />
      <G transform="rotate(10 84 126)">
        <Rect x={52} y={98} width={29} height={26} rx={2} fill={palette.wood} />
        <Rect x={48} y={73} width={33} height={24} rx={2} fill="#DDB27A" />
        <Rect x={54} y={54} width={34} height={18} rx={2} fill={palette.backpack} />
        <Copies
          placements={[
            [63, 43, 1, 0],
            [71, 43, 1, 0],
            [79, 43, 1, 0],
          ]}
        >
          <Ellipse rx={3.6} ry={4.8} fill={palette.snow} />
        </Copies>
        <Rect x={57} y={44} width={28} height={9} rx={2} fill={palette.gearShade} />
        <Stroke d="M82 74V126H52M64 55V124" stroke={palette.woodShade} strokeWidth={2} />
      </G>
      <Stroke d="M94 106L90 124" stroke={palette.gear} strokeWidth={15} />
      <Stroke d="M95 106L99 117L106 113" stroke={palette.gearShade} strokeWidth={6} />
      <Circle cx={100} cy={92} r={7} fill={palette.skin} />
      <Path d="M92 93a8 8 0 0 1 15.5-4Z" fill={palette.snow} />
    </>
  );
}

export function PortersPaceCover() {
  const palette = usePalette();
  return (
    <>
      <CoverSky topColor="#8CC6E6" bottomColor="#E6F3F2" />
      <Cloud x={30} y={46} scale={0.9} />
      <Peak x={156} y={40} scale={1.05} />
      <Path d="M0 140Q90 142 200 96V200H0Z" fill={palette.farHill} />
      <Path d="M162 102H180V113H162Z" fill={palette.path} />
      <Path d="M158 103L171 92L184 103Z" fill={palette.gearShade} />
      <Path d="M0 176L200 122V200H0Z" fill={palette.hill} />
      <Path d="M0 178L200 123V128L0 194Z" fill={palette.path} />
      <Path d="M60 200Q140 168 200 162V200Z" fill={palette.nearHill} />
      <Pines
        trees={[
          [16, 166, 1.1],
          [36, 158, 0.7],
        ]}
      />
      <Boulder x={160} y={174} scale={1.2} />
      <Porter />
    </>
  );
}
