import { G, Path, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../../ui';
import { PEAK_NAME_FONT_SIZE, truncatePeakName } from '../peak-label';
import { Disc, MARKER_SIZE, MarkerCanvas } from './Disc';

export const LABELED_PEAK_HEIGHT = 72;

const PEAK_SHAPE = { radius: 12, trianglePath: 'M0 -5L4.8 3.4H-4.8Z' };
const FEATURED_PEAK_SHAPE = { radius: 17, trianglePath: 'M0 -6.8L6.5 4.6H-6.5Z' };

interface HaloTextProps {
  text: string;
  baselineY: number;
  fontSize: number;
  color: string;
}

function HaloText({ text, baselineY, fontSize, color }: HaloTextProps) {
  const { colors } = useTheme();
  const textProps = {
    y: baselineY,
    fontSize,
    fontFamily: fonts.bold,
    textAnchor: 'middle',
  } as const;
  return (
    <>
      <SvgText
        {...textProps}
        fill={colors.background}
        stroke={colors.background}
        strokeWidth={3.5}
        strokeLinejoin="round"
      >
        {text}
      </SvgText>
      <SvgText {...textProps} fill={color}>
        {text}
      </SvgText>
    </>
  );
}

interface PeakArtworkProps {
  width: number;
  height: number;
  isFeatured: boolean;
  label: { name: string; elevation: string; isAbove: boolean } | null;
}

export function PeakArtwork({ width, height, isFeatured, label }: PeakArtworkProps) {
  const { colors } = useTheme();
  const { radius, trianglePath } = isFeatured ? FEATURED_PEAK_SHAPE : PEAK_SHAPE;
  const color = isFeatured ? colors.accent : colors.brand;
  const symbolColor = isFeatured ? colors.brand : colors.onBrand;
  const discY = label?.isAbove ? height - MARKER_SIZE : 0;
  const nameBaselineY = label?.isAbove ? -radius - 18 : radius + 14;

  return (
    <MarkerCanvas width={width} height={height}>
      <G transform={`translate(0 ${discY})`}>
        <Disc radius={radius} color={color} ringColor={symbolColor} ringWidth={radius / 6} />
        <Path
          d={trianglePath}
          fill={symbolColor}
          stroke={symbolColor}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        {label && (
          <>
            <HaloText
              text={label.elevation}
              baselineY={nameBaselineY + 13}
              fontSize={11}
              color={colors.textSecondary}
            />
            <HaloText
              text={truncatePeakName(label.name)}
              baselineY={nameBaselineY}
              fontSize={PEAK_NAME_FONT_SIZE}
              color={colors.text}
            />
          </>
        )}
      </G>
    </MarkerCanvas>
  );
}
