import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { Column, MapSheet, Row, spacing, Text } from '../../../ui';
import type { LocationStatus } from '../../location/use-current-position';
import { useRecorderState } from '../use-recorder';
import { DaylightTag, GpsTag } from './ConditionTags';
import { MainFigures, SecondaryFigures } from './LiveFigures';

/** The height of the sheet's handle plus the gap below its first child. */
const SHEET_CHROME_HEIGHT = 36;
const ESTIMATED_CONTENT_HEIGHT = 148;

interface HikeSheetProps {
  locationStatus: LocationStatus;
  accessory: ReactNode;
  /** The expanded sheet stops below the header, so that its warnings stay visible. */
  headerHeight: number;
  onHeightChange: (height: number) => void;
}

/** The first snap point shows the main figures, and the second one all figures. */
export function HikeSheet({
  locationStatus,
  accessory,
  headerHeight,
  onHeightChange,
}: HikeSheetProps) {
  const hasHike = useRecorderState().recordId !== null;
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);

  function resizeSheet({ nativeEvent }: LayoutChangeEvent) {
    setContentHeight(nativeEvent.layout.height);
    // The sheet reports only a change of snap point, not a change of that point's height.
    onHeightChange(nativeEvent.layout.height + SHEET_CHROME_HEIGHT);
  }

  if (!hasHike) {
    return (
      <MapSheet key="ready" hasFooter accessory={accessory} onHeightChange={onHeightChange}>
        <ReadyContent locationStatus={locationStatus} />
      </MapSheet>
    );
  }
  return (
    <MapSheet
      key="figures"
      hasFooter
      fitsContent
      headerBottom={headerHeight + spacing.sm}
      snapPoints={[contentHeight + SHEET_CHROME_HEIGHT]}
      accessory={accessory}
    >
      <Column gap="md" onLayout={resizeSheet}>
        <MainFigures locationStatus={locationStatus} />
      </Column>
      <SecondaryFigures locationStatus={locationStatus} />
    </MapSheet>
  );
}

function ReadyContent({ locationStatus }: { locationStatus: LocationStatus }) {
  const { t } = useTranslation('recording');
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {t('ready.title')}
      </Text>
      <Row gap="sm" canWrap>
        <GpsTag {...locationStatus} />
        {locationStatus.fix && <DaylightTag position={locationStatus.fix} />}
      </Row>
      <Text color="textSecondary">{t('ready.message')}</Text>
    </Column>
  );
}
