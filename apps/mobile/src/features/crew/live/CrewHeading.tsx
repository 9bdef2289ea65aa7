import type { Crew } from '@hiking/api/crews';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Column, Row, Tag, Text } from '../../../ui';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { useDisconnectedDataTime } from '../hooks';
import { SharingChip } from './SharingChip';

/** The part of the sheet that stays visible when it is collapsed. */
export function CrewHeading({ crew }: { crew: Crew }) {
  const { t } = useTranslation('crew');
  const { formatTime } = useFormatter();
  const { formatName } = useCatalogText();
  const dataTimeMs = useDisconnectedDataTime();

  return (
    <Row gap="sm">
      <Column flex={1}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {crew.name}
        </Text>
        {dataTimeMs === null ? (
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {joinDetails([
              t('memberCount', { count: crew.members.length }),
              crew.route && formatName(crew.route),
            ])}
          </Text>
        ) : (
          <Tag
            icon={WifiOff}
            tone="warning"
            label={t('offline', { time: formatTime(dataTimeMs) })}
          />
        )}
      </Column>
      <SharingChip />
    </Row>
  );
}
