import type { Season } from '@hiking/terrain/season';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { buildRidgeScene, RIDGE_HEIGHT, RIDGE_WIDTH } from './ridge-geometry';
import { Sky } from './scenery';

const SUN_COLOR = '#FFF8E1';

const SKY_BY_TIME_OF_DAY = {
  dawn: { topColor: '#6C86B8', bottomColor: '#F7D3CE' },
  noon: { topColor: '#4A8FCB', bottomColor: '#CFE7F0' },
  dusk: { topColor: '#5F86A6', bottomColor: '#F9DAAE' },
};

const PALETTE_BY_SEASON = {
  spring: {
    farRidge: '#C3CFD2',
    peak: '#9DBE8E',
    shade: '#6C9678',
    farHill: '#8DBB6A',
    nearHill: '#5C9A5E',
  },
  summer: {
    farRidge: '#A9C9C6',
    peak: '#6FA577',
    shade: '#457C62',
    farHill: '#3B7550',
    nearHill: '#24563B',
  },
  autumn: {
    farRidge: '#D2BFAC',
    peak: '#C39A5B',
    shade: '#8A7549',
    farHill: '#B5632F',
    nearHill: '#7C4426',
  },
  winter: {
    farRidge: '#BCCADB',
    peak: '#F7FAFC',
    shade: '#93AACB',
    farHill: '#7F9AAB',
    nearHill: '#46656C',
  },
};

interface RidgeIllustrationProps {
  /** Determines the shape, so that a mountain always has the same picture. */
  seed: string;
  season: Season;
}

/** The picture of a mountain that has no elevation data. It fills its parent. */
export function RidgeIllustration({ seed, season }: RidgeIllustrationProps) {
  const scene = useMemo(() => buildRidgeScene(seed), [seed]);
  const palette = PALETTE_BY_SEASON[season];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${RIDGE_WIDTH} ${RIDGE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Sky width={RIDGE_WIDTH} height={RIDGE_HEIGHT} {...SKY_BY_TIME_OF_DAY[scene.timeOfDay]} />
        <Circle cx={scene.sunX} cy={104} r={30} fill={SUN_COLOR} opacity={0.25} />
        <Circle cx={scene.sunX} cy={104} r={18} fill={SUN_COLOR} />
        <Path d={scene.farRidge} fill={palette.farRidge} />
        {scene.peaks.map(({ body, shade }, peakIndex) => (
          <G key={peakIndex}>
            <Path d={body} fill={palette.peak} />
            <Path d={shade} fill={palette.shade} />
          </G>
        ))}
        <Path d={scene.farHill} fill={palette.farHill} />
        <Path d={scene.nearHill} fill={palette.nearHill} />
      </Svg>
    </View>
  );
}
