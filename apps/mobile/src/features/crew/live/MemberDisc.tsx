import { Circle, G, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../../ui';
import { Disc, MarkerCanvas } from '../../map/markers/Disc';
import type { MemberView } from '../state/member-views';
import { APPEARANCE_BY_STATUS, getInitials } from './member-appearance';
import type { MemberCluster } from './member-clusters';

export const MEMBER_MARKER_RADIUS = 16.5;

function CenteredText({
  text,
  fontSize,
  color,
}: {
  text: string;
  fontSize: number;
  color: string;
}) {
  return (
    <SvgText
      y={fontSize * 0.36}
      fontSize={fontSize}
      fontFamily={fonts.bold}
      textAnchor="middle"
      fill={color}
    >
      {text}
    </SvgText>
  );
}

/** A member's initials on the color of their status. */
export function MemberDisc({ member: { displayName, status } }: { member: MemberView }) {
  const { colors } = useTheme();
  return (
    <MarkerCanvas>
      <Circle r={20} fill={colors[APPEARANCE_BY_STATUS[status].color]} />
      <CenteredText text={getInitials(displayName)} fontSize={14} color={colors.surface} />
    </MarkerCanvas>
  );
}

/** The map's form of MemberDisc, with a badge that counts the other members of the cluster. */
export function MemberMarker({
  cluster: { member, otherMemberCount },
}: {
  cluster: MemberCluster;
}) {
  const { colors } = useTheme();
  const hasSos = member.status === 'sos';

  return (
    <MarkerCanvas>
      <Disc
        radius={MEMBER_MARKER_RADIUS}
        color={colors[APPEARANCE_BY_STATUS[member.status].color]}
        ringColor={colors.onBrand}
        ringWidth={2}
        hasGlow={hasSos}
      />
      <CenteredText
        text={hasSos ? 'SOS' : getInitials(member.displayName)}
        fontSize={11}
        color={colors.surface}
      />
      {otherMemberCount > 0 && (
        <G transform="translate(9 -14.5)">
          <Rect x={-13} y={-7.5} width={26} height={15} rx={7.5} fill={colors.text} />
          <CenteredText text={`+${otherMemberCount}`} fontSize={10} color={colors.surface} />
        </G>
      )}
    </MarkerCanvas>
  );
}
