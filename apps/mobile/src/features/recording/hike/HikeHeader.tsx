import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocationErrorCode } from '../../../platform/location-provider';
import { Column, MenuButton, Notice, Row, spacing } from '../../../ui';
import { GuidanceCard } from '../../follow/GuidanceCard';
import { LocationNotice, usePermission } from '../../permissions';
import { SummitBanner } from './SummitBanner';
import { useHikeLayout } from './use-hike-layout';
import { useHikeNotice } from './use-hike-notice';
import { useReachedSummit } from './use-reached-summit';

interface HikeHeaderProps {
  locationErrorCode: LocationErrorCode | null;
  onHeightChange: (height: number) => void;
}

/** The views that float at the top of the map. */
export function HikeHeader({ locationErrorCode, onHeightChange }: HikeHeaderProps) {
  const insets = useSafeAreaInsets();
  const { summit, dismissSummit } = useReachedSummit();
  const { isGranted } = usePermission('location');
  const notice = useHikeNotice(locationErrorCode);
  const layout = useHikeLayout();
  const hasNotice = !isGranted || notice !== null;
  const hasRoomForGuidance = layout === 'regular' || !(summit || hasNotice);
  const hasRoomForSummit = layout !== 'minimal' || !hasNotice;

  return (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      {summit && hasRoomForSummit && (
        <SummitBanner key={summit.id} summit={summit} onDismiss={dismissSummit} />
      )}
      {hasRoomForGuidance && (
        <Row gap="sm" align="flex-start" style={styles.row}>
          <MenuButton variant="floating" />
          <GuidanceCard layout={layout} />
        </Row>
      )}
      {!isGranted && <LocationNotice isFloating />}
      {isGranted && notice && <Notice {...notice} isFloating />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  row: { pointerEvents: 'box-none' },
});
