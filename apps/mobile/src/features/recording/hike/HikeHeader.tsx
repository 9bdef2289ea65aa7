import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LocationErrorCode } from '../../../platform/location-provider';
import { Column, MenuButton, Row, spacing } from '../../../ui';
import { GuidanceCard } from '../../follow/GuidanceCard';
import { HikeNotice } from './HikeNotice';
import { SummitBanner } from './SummitBanner';
import { useReachedSummit } from './use-reached-summit';

interface HikeHeaderProps {
  locationErrorCode: LocationErrorCode | null;
  onHeightChange: (height: number) => void;
}

/** What floats at the top of the map. At a summit, its banner replaces the guidance. */
export function HikeHeader({ locationErrorCode, onHeightChange }: HikeHeaderProps) {
  const insets = useSafeAreaInsets();
  const { summit, dismissSummit } = useReachedSummit();

  return (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
    >
      {summit ? (
        <SummitBanner key={summit.id} summit={summit} onDismiss={dismissSummit} />
      ) : (
        <Row gap="sm" align="flex-start" style={styles.row}>
          <MenuButton variant="floating" />
          <GuidanceCard />
        </Row>
      )}
      <HikeNotice locationErrorCode={locationErrorCode} />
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
