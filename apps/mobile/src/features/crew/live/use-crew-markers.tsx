import { getAlertFix } from '@hiking/domain/crew';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { MARKER_SIZE, MarkerCanvas } from '../../map/markers/Disc';
import type { TopoMarker } from '../../map/TopoMap';
import { usePositionAlerts } from '../hooks';
import type { MemberView } from '../state/member-views';
import { MEMBER_MARKER_RADIUS, MemberDisc } from './MemberDisc';

/** Above every marker of `useMapArtwork`. */
const BASE_Z_INDEX = 10;
const MARKER_FRAME = { width: MARKER_SIZE, height: MARKER_SIZE };

function PinArtwork() {
  const { colors } = useTheme();
  return (
    <MarkerCanvas>
      <Path
        d="M0 20C-4 12-13 4-13-6A13 13 0 0 1 13-6C13 4 4 12 0 20Z"
        fill={colors.route}
        stroke={colors.onBrand}
        strokeWidth={2}
      />
      <Circle cy={-6} r={4.5} fill={colors.onBrand} />
    </MarkerCanvas>
  );
}

/** Returns the markers of the other members, the most urgent on top, and of position alerts. */
export function useCrewMarkers(
  members: readonly MemberView[],
  onSelect: (userId: string) => void,
): TopoMarker[] {
  const { t } = useTranslation('crew');
  const { scheme } = useTheme();

  const alertMarkers = usePositionAlerts().flatMap((alert): TopoMarker[] => {
    const position = getAlertFix(alert);
    const name = members.find(({ userId }) => userId === alert.fromUserId)?.displayName;
    if (position === null || name === undefined) return [];
    return [
      {
        ...MARKER_FRAME,
        id: alert.id,
        position,
        anchor: { x: 0.5, y: 1 },
        content: <PinArtwork />,
        contentKey: scheme,
        zIndex: BASE_Z_INDEX,
        accessibilityLabel: t('positionAlert.received', { name }),
      },
    ];
  });

  const memberMarkers = members.flatMap((member, rank): TopoMarker[] => {
    const { userId, displayName, fix, status, isSelf } = member;
    if (fix === null || isSelf) return [];
    return [
      {
        ...MARKER_FRAME,
        id: userId,
        position: fix,
        anchor: { x: 0.5, y: 0.5 },
        radius: MEMBER_MARKER_RADIUS,
        content: <MemberDisc isMarker member={member} />,
        contentKey: JSON.stringify([scheme, status, displayName]),
        zIndex: BASE_Z_INDEX + members.length - rank,
        accessibilityLabel: t('member.marker', { name: displayName }),
        onPress: () => onSelect(userId),
      },
    ];
  });

  return [...alertMarkers, ...memberMarkers];
}
