import type { Crew } from '@hiking/api/crews';
import type { LatLon } from '@hiking/domain/geo';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, FloatingHeader, MapSheet, MenuButton, sizes, spacing } from '../../../ui';
import { useMeasuredSize } from '../../map/use-measured-size';
import { useForegroundFixes, useMembers } from '../hooks';
import { SosFooter } from '../sos/SosFooter';
import { ChatButton } from './ChatButton';
import { CrewMap } from './CrewMap';
import { CrewMenuButton } from './CrewMenuButton';
import { CrewSheetContent } from './CrewSheetContent';
import { MapControls } from './MapControls';
import { MemberSheet } from './MemberSheet';
import { PinButton } from './PinButton';
import { useCrewCamera } from './use-crew-camera';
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
  const headerBottom = useSafeAreaInsets().top + sizes.header;
  const controls = useMeasuredSize();
  const controlsHeight = (controls.measuredSize?.height ?? 0) + spacing.lg;
  const sheet = useSheetLayout(members, headerBottom + controlsHeight);
  const camera = useCrewCamera(members, {
    top: headerBottom,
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
        <CrewMap
          camera={camera}
          controlsSize={controls.measuredSize}
          members={members}
          onSelectMember={selectMember}
        />
        <MapSheet
          {...sheet.sheetProps}
          hasFooter
          accessory={
            <MapControls onLayout={controls.onLayout} onShowOverview={camera.showOverview} />
          }
        >
          <CrewSheetContent
            crew={crew}
            members={members}
            onSelectMember={selectMember}
            onShowPosition={showPosition}
          />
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
