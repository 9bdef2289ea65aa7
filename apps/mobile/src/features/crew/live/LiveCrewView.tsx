import type { Crew } from '@hiking/api/crews';
import type { LatLon } from '@hiking/domain/geo';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  FloatingHeader,
  MapSheet,
  MenuButton,
  sizes,
  spacing,
  type MapSheetHandle,
} from '../../../ui';
import { useMeasuredSize } from '../../map/use-measured-size';
import { useForegroundFixes, useMembers } from '../hooks';
import { SosFooter } from '../sos/SosFooter';
import { ChatButton } from './ChatButton';
import { CrewMap } from './CrewMap';
import { CrewMenuButton } from './CrewMenuButton';
import { CrewSheetContent } from './CrewSheetContent';
import { MapControls } from './MapControls';
import { MapNotice } from './MapNotice';
import { MemberSheet } from './MemberSheet';
import { PinButton } from './PinButton';
import { useCrewCamera } from './use-crew-camera';

const COLLAPSED_SHEET_HEIGHT = 76;
const RESTING_SHEET_FRACTION = 0.48;
const RESTING_SNAP_INDEX = 1;

function useSheetLayout() {
  const windowSize = useWindowDimensions();
  const { measuredSize, onLayout } = useMeasuredSize();
  const ref = useRef<MapSheetHandle>(null);
  const [height, setHeight] = useState(Infinity);
  const restingHeight = Math.round((measuredSize ?? windowSize).height * RESTING_SHEET_FRACTION);
  const snapPoints = useMemo(
    () => [COLLAPSED_SHEET_HEIGHT, restingHeight, '100%'],
    [restingHeight],
  );

  return {
    onParentLayout: onLayout,
    // The view can mount behind another screen, where the sheet cannot find its initial position.
    sheetKey: measuredSize === null ? 'unmeasured' : 'measured',
    coveredHeight: Math.min(height, restingHeight),
    revealMap: () => height > restingHeight && ref.current?.snapToIndex(RESTING_SNAP_INDEX),
    sheetProps: { ref, snapPoints, initialIndex: RESTING_SNAP_INDEX, onHeightChange: setHeight },
  };
}

function CrewHeader({ crew }: { crew: Crew }) {
  return (
    <FloatingHeader
      leading={<MenuButton variant="floating" />}
      actions={
        <>
          <ChatButton crewId={crew.id} />
          <CrewMenuButton crew={crew} />
        </>
      }
    >
      <PinButton crew={crew} />
    </FloatingHeader>
  );
}

export function LiveCrewView({ crew }: { crew: Crew }) {
  const members = useMembers();
  const sheet = useSheetLayout();
  const noticeTop = useSafeAreaInsets().top + sizes.header;
  const [noticeHeight, setNoticeHeight] = useState(0);
  const camera = useCrewCamera(members, {
    top: noticeTop + noticeHeight,
    bottom: sheet.coveredHeight,
  });
  const [selectedUserId, selectMember] = useState<string | null>(null);
  const selectedMember = members.find(({ userId }) => userId === selectedUserId);
  useForegroundFixes(useIsFocused());

  function showPosition(position: LatLon): void {
    selectMember(null);
    sheet.revealMap();
    camera.showPosition(position);
  }

  return (
    <Column flex={1}>
      <Column flex={1} onLayout={sheet.onParentLayout}>
        <CrewMap camera={camera} members={members} onSelectMember={selectMember} />
        <View
          onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
          style={[styles.notice, { top: noticeTop }]}
        >
          <MapNotice onShowPosition={showPosition} />
        </View>
        <MapSheet
          key={sheet.sheetKey}
          {...sheet.sheetProps}
          hasFooter
          accessory={<MapControls onShowOverview={camera.showOverview} />}
        >
          <CrewSheetContent crew={crew} members={members} onSelectMember={selectMember} />
        </MapSheet>
        <CrewHeader crew={crew} />
      </Column>
      <SosFooter />
      {selectedMember && (
        <MemberSheet
          crew={crew}
          member={selectedMember}
          onShowPosition={showPosition}
          onClose={() => selectMember(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
