import type { Season } from '@hiking/terrain/season';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { buildRidgePaths, RIDGE_HEIGHT, RIDGE_WIDTH } from './ridge-geometry';
import { Sky } from './scenery';

const SUN_COLOR = '#FFF8E1';

const PALETTE_BY_SEASON = {
  spring: {
    skyTop: '#6FA3CF',
    skyBottom: '#FBE6E4',
    farRidge: '#C3CFD2',
    peak: '#9DBE8E',
    shade: '#6C9678',
    farHill: '#E5AFBD',
    nearHill: '#5C9A5E',
  },
  summer: {
    skyTop: '#5A9BD3',
    skyBottom: '#E2F0EE',
    farRidge: '#A9C9C6',
    peak: '#6FA577',
    shade: '#457C62',
    farHill: '#3B7550',
    nearHill: '#24563B',
  },
  autumn: {
    skyTop: '#6C8FBB',
    skyBottom: '#F8DDBB',
    farRidge: '#D2BFAC',
    peak: '#C39A5B',
    shade: '#8A7549',
    farHill: '#B5632F',
    nearHill: '#7C4426',
  },
  winter: {
    skyTop: '#6589B5',
    skyBottom: '#E3EAF2',
    farRidge: '#BCCADB',
    peak: '#F7FAFC',
    shade: '#AFC2D8',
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
  const paths = useMemo(() => buildRidgePaths(seed), [seed]);
  const palette = PALETTE_BY_SEASON[season];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${RIDGE_WIDTH} ${RIDGE_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Sky
          width={RIDGE_WIDTH}
          height={RIDGE_HEIGHT}
          topColor={palette.skyTop}
          bottomColor={palette.skyBottom}
        />
        <Circle cx={paths.sunX} cy={116} r={30} fill={SUN_COLOR} opacity={0.25} />
        <Circle cx={paths.sunX} cy={116} r={18} fill={SUN_COLOR} />
        <Path d={paths.farRidge} fill={palette.farRidge} />
        {paths.peaks.map(({ body, shade }, peakIndex) => (
          <G key={peakIndex}>
            <Path d={body} fill={palette.peak} />
            <Path d={shade} fill={palette.shade} />
          </G>
        ))}
        <Path d={paths.farHill} fill={palette.farHill} />
        <Path d={paths.nearHill} fill={palette.nearHill} />
      </Svg>
    </View>
  );
}
