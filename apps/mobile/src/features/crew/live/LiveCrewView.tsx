import type { Crew } from '@hiking/api/crews';
import type { LatLon } from '@hiking/domain/geo';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, FloatingHeader, MapSheet, MenuButton, sizes, spacing } from '../../../ui';
import { useForegroundFixes, useMembers } from '../hooks';
import { SosFooter } from '../sos/SosFooter';
import { ChatButton } from './ChatButton';
import { CrewMap } from './CrewMap';
import { CrewMenuButton } from './CrewMenuButton';
import { CrewSheetContent } from './CrewSheetContent';
import { MapControls } from './MapControls';
import { MemberSheet } from './MemberSheet';
import { PinButton } from './PinButton';
import { PositionAlertNotice } from './PositionAlertNotice';
import { useCrewCamera } from './use-crew-camera';
import { useIsShortScreen } from './use-is-short-screen';
import { useSheetLayout } from './use-sheet-layout';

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
  const sheet = useSheetLayout(members);
  const noticeTop = useSafeAreaInsets().top + sizes.header;
  const [noticeHeight, setNoticeHeight] = useState(0);
  const isShortScreen = useIsShortScreen();
  // On a short screen, the controls would cover the buttons of the notice.
  const hasMapControls = !isShortScreen || noticeHeight === 0;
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
          <PositionAlertNotice onShowPosition={showPosition} />
        </View>
        <MapSheet
          {...sheet.sheetProps}
          hasFooter
          accessory={hasMapControls && <MapControls onShowOverview={camera.showOverview} />}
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
