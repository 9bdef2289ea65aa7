import { Path, Text as SvgText, type TextAnchor } from 'react-native-svg';
import { fonts, useTheme } from '../../../ui';
import { HALO_MARGIN, PEAK_NAME_FONT_SIZE, type LabelPosition } from '../peak-label';
import type { Box } from './box';
import { Disc, MarkerCanvas } from './Disc';

const PEAK_SHAPE = { radius: 12, trianglePath: 'M0 -5L4.8 3.4H-4.8Z' };
const FEATURED_PEAK_SHAPE = { radius: 17, trianglePath: 'M0 -6.8L6.5 4.6H-6.5Z' };

// Distances from the top of the label's box.
const NAME_BASELINE_OFFSET = 12;
const ELEVATION_BASELINE_OFFSET = 25;

export function getPeakShape(isFeatured: boolean) {
  return isFeatured ? FEATURED_PEAK_SHAPE : PEAK_SHAPE;
}

interface HaloTextProps {
  text: string;
  x: number;
  y: number;
  textAnchor: TextAnchor;
  fontSize: number;
  color: string;
}

function HaloText({ text, color, ...layoutProps }: HaloTextProps) {
  const { colors } = useTheme();
  const textProps = { ...layoutProps, fontFamily: fonts.bold };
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

interface PeakLabelProps extends LabelPosition {
  name: string;
  elevation: string;
}

/** The width of `box` is an estimate, so text beside the disc is aligned with the nearer edge. */
function getTextAlignment({ side, box }: LabelPosition): { x: number; textAnchor: TextAnchor } {
  if (side === 'right') return { x: box.x + HALO_MARGIN, textAnchor: 'start' };
  if (side === 'left') return { x: box.x + box.width - HALO_MARGIN, textAnchor: 'end' };
  return { x: 0, textAnchor: 'middle' };
}

function PeakLabel({ name, elevation, ...position }: PeakLabelProps) {
  const { colors } = useTheme();
  const alignment = getTextAlignment(position);
  return (
    <>
      <HaloText
        {...alignment}
        text={elevation}
        y={position.box.y + ELEVATION_BASELINE_OFFSET}
        fontSize={11}
        color={colors.textSecondary}
      />
      <HaloText
        {...alignment}
        text={name}
        y={position.box.y + NAME_BASELINE_OFFSET}
        fontSize={PEAK_NAME_FONT_SIZE}
        color={colors.text}
      />
    </>
  );
}

interface PeakArtworkProps {
  frame: Box;
  isFeatured: boolean;
  label: PeakLabelProps | null;
}

export function PeakArtwork({ frame, isFeatured, label }: PeakArtworkProps) {
  const { colors } = useTheme();
  const { radius, trianglePath } = getPeakShape(isFeatured);
  const color = isFeatured ? colors.accent : colors.brand;
  const symbolColor = isFeatured ? colors.brand : colors.onBrand;

  return (
    <MarkerCanvas frame={frame}>
      <Disc radius={radius} color={color} ringColor={symbolColor} ringWidth={radius / 6} />
      <Path
        d={trianglePath}
        fill={symbolColor}
        stroke={symbolColor}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      {label && <PeakLabel {...label} />}
    </MarkerCanvas>
  );
}
