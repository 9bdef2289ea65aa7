import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Copies, CoverSky, Stroke } from './parts';

const PETAL_PATH = 'M0 0C-15-10-13-32 4-50C3-32 12-14 0 0Z';

export function FawnLilyCover() {
  return (
    <>
      <CoverSky topColor="#DCCBEA" bottomColor="#FBEFE6" />
      <Stroke
        d="M18 170V0M18 70L40 40M176 170V0M176 90L196 62M176 52L158 26M46 170V96"
        stroke="#C9B7D8"
        strokeWidth={5}
        opacity={0.6}
      />
      <Circle cx={108} cy={80} r={52} fill="#FFFFFF" opacity={0.6} />
      <Path d="M0 156Q60 142 110 156T200 150V200H0Z" fill="#C8A888" />
      <Path
        d="M0 158Q24 146 52 154Q34 168 0 170ZM200 152Q178 150 156 162Q180 168 200 164Z"
        fill="#FFFFFF"
      />
      <Path d="M0 182Q90 160 200 180V200H0Z" fill="#8C6446" />
      <Stroke
        d="M94 178C90 130 72 70 94 54C108 46 116 66 116 92"
        stroke="#8A5A5A"
        strokeWidth={3}
      />
      <Copies
        placements={[
          [94, 180, 1, -58],
          [95, 180, 1.08, 56],
        ]}
      >
        <Path d="M0 0C-22-20-18-52 0-72C18-52 22-20 0 0Z" fill="#74AE68" />
        <Path d="M0 0V-72C18-52 22-20 0 0Z" fill="#4E9160" />
        <Stroke
          d="M-7-22v-4M6-30v-6M-7-40v-5M4-50v-3M6-17v-2"
          stroke="#6B4F5C"
          strokeWidth={4.5}
          opacity={0.5}
        />
      </Copies>
      <Stroke d="M113 94L108 110M116 94V116M119 94L124 110" stroke="#E8C9DE" strokeWidth={1.8} />
      <Stroke d="M108 109L106 116M116 113V121M124 109L126 116" stroke="#4A2456" strokeWidth={3.2} />
      <Copies
        placements={[
          [116, 96, 0.95, -30],
          [116, 96, 0.95, 34],
        ]}
      >
        <Path d={PETAL_PATH} fill="#A04FA6" />
      </Copies>
      <Copies
        placements={[
          [116, 97, 0.9, -62],
          [116, 97, 0.9, 68],
          [116, 98, 1, 2],
        ]}
      >
        <Path d={PETAL_PATH} fill="#D482C8" />
        <Stroke d="M-6-14L-4-9L-1-14L1-9L3-14" stroke="#6B2E78" strokeWidth={1.3} />
      </Copies>
    </>
  );
}

export function MossCover() {
  return (
    <>
      <CoverSky topColor="#10291C" bottomColor="#2C6846" />
      <G fill="#C9F26B" opacity={0.12}>
        <Circle cx={40} cy={50} r={24} />
        <Circle cx={160} cy={36} r={16} />
        <Circle cx={176} cy={92} r={26} />
        <Circle cx={96} cy={26} r={9} />
      </G>
      <Copies
        placements={[
          [40, 140, 0.8, -12],
          [66, 130, 1.05, -5],
          [92, 126, 0.85, 2],
          [146, 134, 1.1, 6],
          [170, 144, 0.7, 14],
        ]}
      >
        <Stroke d="M0 0C-4-26-4-54 4-66" stroke="#E3A35C" strokeWidth={1.8} />
        <Path d="M3-65C2-78 16-80 25-72C18-62 8-60 3-65Z" fill="#F0743E" />
        <Path d="M19-76L31-73L22-68Z" fill="#FFD680" />
      </Copies>
      <Path
        d="M0 150Q10 128 34 132Q50 112 78 122Q104 108 128 122Q158 114 172 134Q192 132 200 148V200H0Z"
        fill="#74AE68"
      />
      <Path d="M0 176Q24 152 56 164Q90 146 122 164Q166 148 200 174V200H0Z" fill="#3D7F53" />
      <Copies
        placements={[
          [18, 148, 0.8, 0],
          [48, 136, 1, 20],
          [80, 138, 0.9, 5],
          [150, 138, 1, 12],
          [182, 152, 0.8, 30],
          [116, 146, 0.8, 25],
          [32, 180, 1.3, 10],
          [92, 176, 1.5, 28],
          [156, 180, 1.3, 0],
        ]}
      >
        <Path
          d="M0-13L2-5L9-9L5-2L13 0L5 2L9 9L2 5L0 13L-2 5L-9 9L-5 2L-13 0L-5-2L-9-9L-2-5Z"
          fill="#C9F26B"
        />
        <Circle r={2} fill="#74AE68" />
      </Copies>
      <Circle cx={118} cy={106} r={18} fill="#CDEFF0" opacity={0.8} />
      <Path d="M101 111Q118 122 135 111A18 18 0 0 1 101 111Z" fill="#8CCBB0" />
      <Ellipse cx={111} cy={98} rx={5} ry={3.5} fill="#FFFFFF" />
    </>
  );
}
