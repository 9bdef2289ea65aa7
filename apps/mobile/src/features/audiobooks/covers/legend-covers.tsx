import { Circle, Path } from 'react-native-svg';
import { Birds, Cloud, Pines } from '../../../ui/illustrations/scenery';
import { Copies, CoverSky, Stroke } from './parts';

export function UlsanRockCover() {
  return (
    <>
      <CoverSky topColor="#F3A58C" bottomColor="#FDE7C4" />
      <Circle cx={40} cy={62} r={30} fill="#FFF4D6" opacity={0.35} />
      <Circle cx={40} cy={62} r={19} fill="#FFF4D6" />
      <Path
        d="M14 160L24 102Q32 84 44 96L48 76Q60 58 72 74L76 58Q90 38 104 58L108 64Q122 44 134 68L138 80Q152 62 160 88L164 102Q176 90 181 110L190 160Z"
        fill="#EFE0D0"
      />
      <Path
        d="M44 96L48 150H38L37 92ZM72 74L70 150H62L64 68ZM104 58L108 64L106 88L96 50ZM134 68L138 80L140 150H130L126 57ZM160 88L164 102L166 150H154L152 74ZM181 110L190 160H176L175 100Z"
        fill="#BFA59C"
      />
      <Stroke
        d="M79 102q7 7 14 0M107 102q7 7 14 0M95 117q5 4 10 0"
        stroke="#7D625C"
        strokeWidth={2.2}
      />
      <Stroke d="M79 113h3M118 113h3" stroke="#F3A58C" strokeWidth={6} opacity={0.6} />
      <Path d="M0 134Q40 126 84 142Q140 128 200 138V200H0Z" fill="#5E9A7E" />
      <Cloud x={34} y={160} scale={1.6} />
      <Cloud x={158} y={164} scale={1.8} />
      <Path d="M0 168Q60 152 110 168T200 162V200H0Z" fill="#3D7F53" />
      <Pines
        trees={[
          [20, 198, 1.2],
          [44, 196, 0.8],
          [160, 198, 0.8],
          [182, 200, 1.3],
        ]}
      />
      <Birds x={146} y={34} scale={1.1} />
    </>
  );
}

export function FujiContestCover() {
  return (
    <>
      <CoverSky topColor="#F1E2C0" bottomColor="#FBF4E2" />
      <Circle cx={104} cy={60} r={30} fill="#F2AE00" />
      <Path
        d="M70 170L116 100L121 88L126 95L132 78L138 88L144 68L150 80L156 64L162 82L168 74L174 92L180 86L186 102L192 98L200 116V170Z"
        fill="#5C8878"
      />
      <Path
        d="M156 64L162 82L168 74L174 92L180 86L186 102L192 98L200 116V170H166L152 120L159 100Z"
        fill="#3A6558"
      />
      <Path d="M-20 170Q28 130 48 78H70Q92 134 146 170Z" fill="#35599B" />
      <Path d="M62 78H70Q92 134 146 170H84Z" fill="#24407A" />
      <Path
        d="M48 78H70Q75 92 84 106L73 101L68 112L59 101L50 112L46 101L35 106Q43 92 48 78Z"
        fill="#FFFFFF"
      />
      <Stroke d="M58 75L158 61" stroke="#A9743F" strokeWidth={5} />
      <Stroke d="M156 58L57 72Q44 74 40 84" stroke="#7CC4E0" strokeWidth={2.6} />
      <Copies
        placements={[
          [35, 91, 1, 25],
          [27, 100, 0.8, 30],
        ]}
      >
        <Path d="M0-5Q5 2 0 3Q-5 2 0-5Z" fill="#7CC4E0" />
      </Copies>
      <Path d="M0 166Q100 152 200 166V200H0Z" fill="#1B3560" />
      <Stroke d="M-4 146H44M22 155H84M128 140H204M112 149H164" stroke="#FFFFFF" strokeWidth={9} />
      <Stroke
        d="M24 182q8-6 16 0t16 0M92 188q8-6 16 0t16 0M148 179q8-6 16 0t16 0"
        stroke="#7CC4E0"
        strokeWidth={1.6}
      />
    </>
  );
}
