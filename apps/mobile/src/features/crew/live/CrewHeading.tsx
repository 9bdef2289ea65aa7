import type { Crew } from '@hiking/api/crews';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Column, MAX_HEADER_FONT_SCALE, Row, Tag, Text, useHasLargeText } from '../../../ui';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { useDisconnectedDataTime } from '../hooks';
import { SharingChip } from './SharingChip';

/** The part of the sheet that stays visible when it is collapsed. */
export function CrewHeading({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const { formatTime } = useFormatter();
  const { formatName } = useCatalogText();
  const hasLargeText = useHasLargeText();
  const dataTimeMs = useDisconnectedDataTime();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };
  const offlineTag = dataTimeMs !== null && (
    <Tag icon={WifiOff} tone="warning" label={t('offline', { time: formatTime(dataTimeMs) })} />
  );

  return (
    <Column>
      <Row gap="sm">
        <Column flex={1}>
          <Text {...lineProps} role="heading" variant="heading">
            {crew.name}
          </Text>
          {!offlineTag && (
            <Text {...lineProps} variant="label" color="textSecondary">
              {joinDetails([
                t('memberCount', { count: crew.members.length }),
                crew.route && formatName(crew.route),
              ])}
            </Text>
          )}
          {!hasLargeText && offlineTag}
        </Column>
        <SharingChip />
      </Row>
      {hasLargeText && offlineTag}
    </Column>
  );
}
