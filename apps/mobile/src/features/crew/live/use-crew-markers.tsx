import { getAlertFix, MAX_CREW_SIZE } from '@hiking/domain/crew';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { MARKER_SIZE, MarkerCanvas } from '../../map/markers/Disc';
import type { TopoMarker } from '../../map/TopoMap';
import { useMapArtwork } from '../../map/use-map-artwork';
import { useCrewState, usePositionAlerts } from '../hooks';
import type { MemberView } from '../state/member-views';
import { clusterMembers, type MemberCluster } from './member-clusters';
import { MEMBER_MARKER_RADIUS, MemberMarker } from './MemberDisc';

/** Above every marker of `useMapArtwork`. */
const ALERT_Z_INDEX = 10;
const MAX_MEMBER_Z_INDEX = ALERT_Z_INDEX + MAX_CREW_SIZE;
const OWN_Z_INDEX = MAX_MEMBER_Z_INDEX + 1;
const SOS_Z_INDEX = OWN_Z_INDEX + 1;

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

/** Returns the markers of the position alerts, the other members and the user. */
export function useCrewMarkers(
  members: readonly MemberView[],
  zoom: number,
  onSelect: (cluster: MemberCluster) => void,
): TopoMarker[] {
  const { t } = useTranslation('crew');
  const { scheme } = useTheme();
  const { createPositionMarker } = useMapArtwork();
  const { ownFix } = useCrewState();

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
        zIndex: ALERT_Z_INDEX,
        accessibilityLabel: t('positionAlert.received', { name }),
      },
    ];
  });

  const memberMarkers = clusterMembers(members, zoom).map((cluster, rank): TopoMarker => {
    const { member, position, otherMemberCount } = cluster;
    const { userId, displayName: name, status } = member;
    return {
      ...MARKER_FRAME,
      id: userId,
      position,
      anchor: { x: 0.5, y: 0.5 },
      radius: otherMemberCount > 0 ? undefined : MEMBER_MARKER_RADIUS,
      content: <MemberMarker cluster={cluster} />,
      contentKey: JSON.stringify([scheme, status, name, otherMemberCount]),
      zIndex: status === 'sos' ? SOS_Z_INDEX : MAX_MEMBER_Z_INDEX - rank,
      accessibilityLabel: t(otherMemberCount > 0 ? 'member.clusterMarker' : 'member.marker', {
        name,
        otherMemberCount,
      }),
      onPress: () => onSelect(cluster),
    };
  });

  const ownMarkers = ownFix ? [{ ...createPositionMarker(ownFix), zIndex: OWN_Z_INDEX }] : [];
  return [...alertMarkers, ...memberMarkers, ...ownMarkers];
}
