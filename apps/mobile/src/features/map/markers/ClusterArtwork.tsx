import { Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../../ui';
import { Disc, MarkerCanvas } from './Disc';

export function getClusterShape(count: number): { radius: number; fontSize: number } {
  if (count < 10) return { radius: 15, fontSize: 13.5 };
  if (count < 100) return { radius: 16.5, fontSize: 13.5 };
  if (count < 1000) return { radius: 18, fontSize: 12.5 };
  return { radius: 19, fontSize: count < 10_000 ? 11 : 9.5 };
}

export function ClusterArtwork({ count }: { count: number }) {
  const { colors } = useTheme();
  const { radius, fontSize } = getClusterShape(count);
  return (
    <MarkerCanvas>
      <Disc radius={radius} color={colors.surface} ringColor={colors.primary} ringWidth={2} />
      <SvgText
        y={fontSize * 0.36}
        fontSize={fontSize}
        fontFamily={fonts.bold}
        textAnchor="middle"
        fill={colors.primary}
      >
        {String(count)}
      </SvgText>
    </MarkerCanvas>
  );
}
