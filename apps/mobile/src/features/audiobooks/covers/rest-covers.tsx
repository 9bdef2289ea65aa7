import { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../../ui/illustrations/palette';
import { Birds, Boulder, Pines, Sun } from '../../../ui/illustrations/scenery';
import { CoverSky, Stroke } from './parts';

function SeatedHiker() {
  const palette = usePalette();
  return (
    <>
      <Boulder x={96} y={154} scale={1.8} />
      <Stroke d="M96 124L116 124L124 146" stroke={palette.trousers} strokeWidth={9} />
      <Stroke d="M124 150H133" stroke={palette.woodShade} strokeWidth={7} />
      <Stroke d="M93 101L95 119" stroke={palette.gear} strokeWidth={17} />
      <Stroke d="M94 101L103 112L113 107" stroke={palette.gearShade} strokeWidth={6.5} />
      <Rect x={113} y={99} width={9} height={10} rx={2} fill={palette.snow} />
      <Stroke d="M118 95q-3-4 0-7t0-7" stroke={palette.snow} strokeWidth={1.6} />
      <Circle cx={94} cy={84} r={7.5} fill={palette.skin} />
      <Path d="M86 81a8 8.5 0 0 1 16 0Z" fill={palette.wood} />
      <Stroke d="M82 81H106" stroke={palette.woodShade} strokeWidth={2.4} />
      <Rect x={50} y={127} width={20} height={29} rx={7} fill={palette.backpack} />
      <Rect x={54} y={141} width={12} height={10} rx={3} fill={palette.wood} />
      <Rect x={48} y={120} width={24} height={9} rx={4.5} fill={palette.snowShade} />
    </>
  );
}

export function TrailsideRestCover() {
  const palette = usePalette();
  return (
    <>
      <CoverSky topColor="#A8DCD2" bottomColor="#FBF1CC" />
      <Sun x={156} y={70} scale={1.2} />
      <Path d="M0 116L44 96L78 108L128 86L164 106L200 92V200H0Z" fill={palette.farRidge} />
      <Path d="M0 126Q70 112 130 130T200 120V200H0Z" fill={palette.farHill} />
      <Path d="M0 146Q100 138 200 156V200H0Z" fill={palette.hill} />
      <Path d="M0 176Q100 162 200 176V186Q100 174 0 192Z" fill={palette.path} />
      <Path
        d="M14 156Q22 100 16 40H28Q28 62 30 72L48 46L53 50L31 90Q30 124 36 156Z"
        fill={palette.woodShade}
      />
      <Path d="M0 0H104Q116 24 92 34Q88 58 60 52Q42 70 22 56Q8 64 0 58Z" fill={palette.nearHill} />
      <Path d="M0 0H78Q82 22 58 24Q46 44 26 32Q10 42 0 34Z" fill={palette.pine} />
      <Birds x={140} y={32} />
      <SeatedHiker />
    </>
  );
}

export function MountainDuskCover() {
  return (
    <>
      <CoverSky topColor="#1E2554" bottomColor="#E5939A" />
      <Stroke
        d="M22 30h.1M58 18h.1M84 46h.1M112 22h.1M178 24h.1M186 58h.1M14 64h.1M122 56h.1"
        stroke="#FFFFFF"
        strokeWidth={2}
      />
      <Path d="M50 46L52 54L60 56L52 58L50 66L48 58L40 56L48 54Z" fill="#FFF4D6" />
      <Path d="M152 38a15 15 0 1 0 13 23a13 13 0 0 1-13-23Z" fill="#FFF4D6" />
      <Path d="M0 112L30 92L58 110L92 88L134 114L170 96L200 110V200H0Z" fill="#8A6C9E" />
      <Path d="M0 126L40 116L76 134L150 116L200 132V200H0Z" fill="#544C84" />
      <Path d="M0 164Q60 140 120 144T200 152V200H0Z" fill="#232A4E" />
      <Stroke d="M136 102q-5-6 0-11t0-11" stroke="#F1DDE4" strokeWidth={2.4} opacity={0.6} />
      <Path d="M98 124H146V148H98Z" fill="#5E3B3C" />
      <Path d="M91 126L104 109H133V104H139V109L153 126Z" fill="#161B38" />
      <Path d="M105 131H116V140H105ZM127 131H137V148H127Z" fill="#FFD680" />
      <Path d="M127 148H137L150 176H116Z" fill="#FFD680" opacity={0.2} />
      <Stroke d="M68 143H88M71 143V150M85 143V149" stroke="#B98A6A" strokeWidth={2.4} />
      <Pines
        trees={[
          [18, 186, 1.5],
          [42, 190, 1],
          [182, 186, 1.4],
        ]}
      />
    </>
  );
}
