import { Circle, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../../ui';
import { Disc, MarkerCanvas } from '../../map/markers/Disc';
import type { MemberView } from '../state/member-views';
import { APPEARANCE_BY_STATUS, getInitials } from './member-appearance';

export const MEMBER_MARKER_RADIUS = 16.5;

/** A member's initials on the color of their status, in the list and on the map. */
export function MemberDisc({ member, isMarker }: { member: MemberView; isMarker?: boolean }) {
  const { colors } = useTheme();
  const color = colors[APPEARANCE_BY_STATUS[member.status].color];
  const isSosMarker = isMarker && member.status === 'sos';
  const fontSize = isMarker ? 11 : 14;

  return (
    <MarkerCanvas>
      {isMarker ? (
        <Disc
          radius={MEMBER_MARKER_RADIUS}
          color={color}
          ringColor={colors.onBrand}
          ringWidth={2}
          hasGlow={isSosMarker}
        />
      ) : (
        <Circle r={20} fill={color} />
      )}
      <SvgText
        y={fontSize * 0.36}
        fontSize={fontSize}
        fontFamily={fonts.bold}
        textAnchor="middle"
        fill={colors.surface}
      >
        {isSosMarker ? 'SOS' : getInitials(member.displayName)}
      </SvgText>
    </MarkerCanvas>
  );
}
