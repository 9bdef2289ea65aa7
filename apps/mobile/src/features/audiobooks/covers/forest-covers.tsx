import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Boulder, Cloud, Pines } from '../../../ui/illustrations/scenery';
import { Copies, CoverSky, Stroke } from './parts';

function Jay() {
  return (
    <>
      <Stroke d="M96 122L94 142M108 120L110 140" stroke="#7A4F28" strokeWidth={2.5} />
      <Path d="M70 108L26 128Q25 136 33 139L78 120Z" fill="#26343A" />
      <Path d="M76 102L57 113L64 126L88 121Z" fill="#FFFFFF" />
      <Path
        d="M104 66Q108 48 125 50Q141 53 141 70Q144 100 122 117Q98 132 68 114Q80 84 104 66Z"
        fill="#CE9478"
      />
      <Path d="M141 78Q141 103 122 117Q102 129 78 119Q122 116 128 80Z" fill="#EBC3A8" />
      <Path d="M112 82Q124 102 100 113Q80 120 56 115Q82 84 112 82Z" fill="#26343A" />
      <Path d="M90 88L101 112L90 116L80 94Z" fill="#FFFFFF" />
      <Path d="M112 82Q124 102 101 112L90 88Q100 82 112 82Z" fill="#3F8FE0" />
      <Stroke d="M95 92L112 86M98 98L114 92M101 104L113 99" stroke="#173F86" strokeWidth={2} />
      <Stroke d="M112 56L117 58M118 53L123 56M125 53L129 56" stroke="#7A4F28" strokeWidth={1.3} />
      <Path
        d="M139 69Q134 82 124 79Q128 70 139 69ZM139 61L157 65L141 68L154 74L139 72Z"
        fill="#26343A"
      />
      <Circle cx={130} cy={63} r={3.4} fill="#FFFFFF" />
      <Circle cx={130.5} cy={63} r={2} fill="#26343A" />
    </>
  );
}

export function JayAndOakCover() {
  return (
    <>
      <CoverSky topColor="#F4BF62" bottomColor="#FCE6B4" />
      <Circle cx={108} cy={88} r={58} fill="#FFF6DC" opacity={0.75} />
      <Path d="M0 160L40 142L84 160L150 128L200 152V200H0Z" fill="#E9B672" />
      <Path d="M0 182Q60 160 120 178T200 170V200H0Z" fill="#C98A4B" />
      <Path d="M0 150Q90 138 200 128V134Q100 146 0 162Z" fill="#7A4F28" />
      <Copies
        placements={[
          [150, 136, 0.9, 140],
          [172, 132, 1, 14],
          [44, 152, 0.9, 205],
          [2, 14, 1.3, 112],
        ]}
      >
        <OakLeaf color="#CC5526" />
      </Copies>
      <Copies
        placements={[
          [146, 137, 1, 190],
          [176, 133, 0.8, 62],
          [46, 152, 0.8, 150],
          [-2, 22, 1.2, 152],
        ]}
      >
        <OakLeaf color="#6E8B3D" />
      </Copies>
      <Jay />
      <Copies
        placements={[
          [156, 69, 0.9, -12],
          [104, 152, 0.9, 8],
        ]}
      >
        <Path d="M-6 0Q-7 11 0 14Q7 11 6 0Z" fill="#B9762F" />
        <Path d="M-7.5 1Q-7-6-1-6V-9H1V-6Q7-6 7.5 1Z" fill="#5E3B1C" />
      </Copies>
    </>
  );
}

function OakLeaf({ color }: { color: string }) {
  return (
    <>
      <Path
        d="M0-3Q-11-7-6-13Q-17-18-8-24Q-15-33-5-33Q0-46 5-33Q15-33 8-24Q17-18 6-13Q11-7 0-3Z"
        fill={color}
      />
      <Stroke d="M0 0V-31" stroke="#5E3B1C" strokeWidth={1.1} opacity={0.6} />
    </>
  );
}

export function ForestRainCover() {
  return (
    <>
      <CoverSky topColor="#86B3BF" bottomColor="#DCEDE6" />
      <Path d="M0 96L36 68L70 90L122 58L164 86L200 70V200H0Z" fill="#8FB9B1" />
      <Path d="M0 104Q56 88 104 110Q150 92 200 100V200H0Z" fill="#5E9A7E" />
      <Path d="M0 140Q50 120 100 142Q150 122 200 134V200H0Z" fill="#3D7F53" />
      <Path
        d="M101 109C80 122 118 128 92 144C60 162 70 180 44 200H150C132 178 104 170 120 150C138 126 94 122 107 109Z"
        fill="#BDE6EC"
      />
      <G fill="none" stroke="#FFFFFF" strokeWidth={1.3}>
        <Ellipse cx={94} cy={174} rx={19} ry={5.5} />
        <Ellipse cx={94} cy={174} rx={8} ry={2.2} />
        <Ellipse cx={105} cy={147} rx={8} ry={2.2} />
      </G>
      <Pines
        trees={[
          [66, 116, 0.8],
          [140, 116, 0.9],
          [46, 140, 1.4],
          [160, 146, 1.5],
          [16, 182, 2.3],
          [190, 190, 2.3],
        ]}
      />
      <Boulder x={136} y={186} />
      <Boulder x={60} y={176} scale={0.7} />
      <Stroke
        d="M30 52l-3 11M52 60l-3 11M74 50l-3 11M70 78l-3 9M132 50l-3 11M152 62l-3 11M176 48l-3 11M184 78l-3 11M14 74l-3 11M128 80l-3 9M38 84l-2 8"
        stroke="#FFFFFF"
        strokeWidth={1.6}
        opacity={0.85}
      />
      <Cloud x={48} y={40} scale={1.3} color="#E4EEEA" />
      <Cloud x={148} y={36} scale={1.5} />
      <Path d="M101 52C95 66 86 73 86 83a15 15 0 0 0 30 0C116 73 107 66 101 52Z" fill="#FFFFFF" />
      <Stroke d="M109 84a9 9 0 0 1-8 8" stroke="#86B3BF" strokeWidth={2.4} />
    </>
  );
}
