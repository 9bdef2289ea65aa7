import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n';
import {
  Icon,
  ListRow,
  radii,
  spacing,
  Text,
  toneColors,
  useTheme,
  type IconComponent,
  type Tone,
} from '../../ui';
import { joinDetails } from '../catalog/use-catalog-text';
import type { ImportResult } from './gpx-importer';

const APPEARANCE_BY_OUTCOME: Record<ImportResult['outcome'], { icon: IconComponent; tone: Tone }> =
  {
    hike: { icon: Check, tone: 'success' },
    route: { icon: Route, tone: 'info' },
    duplicate: { icon: Copy, tone: 'neutral' },
    failed: { icon: CircleAlert, tone: 'danger' },
  };

export function ImportResultRow({ result }: { result: ImportResult }) {
  const { t } = useTranslation('gpx');
  const { colors } = useTheme();
  const { formatDistance, formatFullDate } = useFormatter();
  const navigation = useNavigation();
  const { icon, tone } = APPEARANCE_BY_OUTCOME[result.outcome];
  const { foreground, background } = toneColors[tone];
  const leading = (
    <View style={[styles.iconBackground, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );

  if (result.outcome === 'failed') {
    return (
      <ListRow title={result.fileName} leading={leading}>
        <Text variant="label" color={foreground}>
          {t(`failures.${result.failure}`)}
        </Text>
      </ListRow>
    );
  }

  const { id, title, startedAt, timeZone, distanceM } = result.record;
  const details = [
    startedAt !== null && formatFullDate(startedAt, timeZone),
    formatDistance(distanceM),
    !result.fileName.startsWith(title) && result.fileName,
  ];
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(details)}
      leading={leading}
      onPress={() => navigation.navigate('RecordSummary', { recordId: id })}
    >
      <Text variant="label" color={foreground}>
        {t(`outcomes.${result.outcome}`)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  iconBackground: { padding: spacing.md, borderRadius: radii.pill },
});
