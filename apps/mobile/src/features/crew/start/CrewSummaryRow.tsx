import type { CrewSummary } from '@hiking/api/crews';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { ListRow, radii, RidgeIllustration, Text } from '../../../ui';
import { joinDetails, useCatalogText } from '../../catalog/use-catalog-text';
import { OutlineThumbnail, THUMBNAIL_SIZE } from '../../shared-records/OutlineThumbnail';

/** The crew's route, or else a ridge that is generated from its id. */
function CrewThumbnail({ crew }: { crew: CrewSummary }) {
  if (crew.route) return <OutlineThumbnail outline={crew.route.outline} />;
  return (
    <View style={[styles.frame, THUMBNAIL_SIZE]}>
      <RidgeIllustration seed={crew.id} season="summer" />
    </View>
  );
}

interface CrewSummaryRowProps {
  crew: CrewSummary;
  onPress?: () => void;
}

export function CrewSummaryRow({ crew, ...rowProps }: CrewSummaryRowProps) {
  const { t } = useTranslation('crew');
  const { formatDistance, formatFullDate } = useFormatter();
  const { formatName } = useCatalogText();
  const { name, createdAt, memberCount, route } = crew;

  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={joinDetails([formatFullDate(createdAt), t('memberCount', { count: memberCount })])}
      leading={<CrewThumbnail crew={crew} />}
    >
      {route && (
        <Text variant="label" weight="medium" numberOfLines={1}>
          {joinDetails([formatDistance(route.distanceM), formatName(route)])}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radii.field } });
