import type { MissionStatus } from '@hiking/api/missions';
import { MISSION_TIERS } from '@hiking/domain/mission';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { LOCKED_COLORS, TIER_COLORS, type BadgeColors } from './badge-colors';
import { Emblem } from './emblems';

const STAR_PATH = 'M0-3.6 1.1-1.3 3.5-1 1.7.7 2.2 3.2 0 2-2.2 3.2-1.7.7-3.5-1-1.1-1.3Z';
const STAR_SPACING = 8;
const SPARKLE_PATH = 'M0-5Q.7-.7 5 0 .7.7 0 5-.7.7-5 0-.7-.7 0-5Z';
const LEAF_PATH = 'M0 0C-4-3-4-9 0-13 4-9 4-3 0 0Z';
const LEAF_TRANSFORMS = [
  'translate(15 61) rotate(-76)',
  'translate(13 53) rotate(-58)',
  'translate(12.5 44) rotate(-46)',
  'translate(12.5 34.5) rotate(-34)',
];
const SIDE_TRANSFORMS = ['translate(0 0)', 'translate(88 0) scale(-1 1)'];

function Laurels({ field, shade }: BadgeColors) {
  return SIDE_TRANSFORMS.map((sideTransform) => (
    <G key={sideTransform} transform={sideTransform}>
      {LEAF_TRANSFORMS.map((transform, index) => (
        <Path
          key={transform}
          d={LEAF_PATH}
          transform={transform}
          fill={index % 2 ? field : shade}
        />
      ))}
    </G>
  ));
}

function Sparkles({ shade }: BadgeColors) {
  return (
    <G fill={shade}>
      <Path d={SPARKLE_PATH} transform="translate(18 10)" />
      <Path d={SPARKLE_PATH} transform="translate(67 7) scale(0.7)" />
      <Path d={SPARKLE_PATH} transform="translate(76 13) scale(0.9)" />
    </G>
  );
}

function Ribbon({ field, shade, ink }: BadgeColors) {
  return (
    <>
      <Path d="M11 69h66l-4 5.5 4 5.5H11l4-5.5Z" fill={shade} />
      <Rect
        x={20}
        y={69.5}
        width={48}
        height={14}
        rx={3}
        fill={ink}
        stroke={field}
        strokeWidth={1.5}
      />
    </>
  );
}

function Stars({ count, color }: { count: number; color: string }) {
  return Array.from({ length: count }, (_, index) => {
    const x = 44 + (index - (count - 1) / 2) * STAR_SPACING;
    return <Path key={index} d={STAR_PATH} transform={`translate(${x} 76.7)`} fill={color} />;
  });
}

function Padlock({ color }: { color: string }) {
  return (
    <>
      <Path d="M41.8 76v-1.3a2.2 2.2 0 0 1 4.4 0V76" fill="none" stroke={color} strokeWidth={1.3} />
      <Rect x={40.2} y={75.6} width={7.6} height={5.4} rx={1.2} fill={color} />
    </>
  );
}

interface MissionBadgeProps {
  mission: Pick<MissionStatus, 'series' | 'tier' | 'badgeAt'>;
  size: number;
}

/** A decorative badge. The stars and ornaments show the tier without relying on its color. */
export function MissionBadge({ mission: { series, tier, badgeAt }, size }: MissionBadgeProps) {
  const { scheme } = useTheme();
  const isLocked = badgeAt === null;
  const colors = isLocked ? LOCKED_COLORS[scheme] : TIER_COLORS[tier];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        {(tier === 'gold' || tier === 'diamond') && <Laurels {...colors} />}
        {tier === 'diamond' && <Sparkles {...colors} />}
        <G transform="translate(12 2)">
          <Emblem series={series} colors={colors} />
        </G>
        <Ribbon {...colors} />
        {isLocked ? (
          <Padlock color={colors.highlight} />
        ) : (
          <Stars count={MISSION_TIERS.indexOf(tier) + 1} color={colors.field} />
        )}
      </Svg>
    </View>
  );
}
