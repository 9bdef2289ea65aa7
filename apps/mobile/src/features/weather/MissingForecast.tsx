import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Icon,
  radii,
  Row,
  Skeleton,
  spacing,
  Text,
  useHasLargeText,
} from '../../ui';
import type { MissingForecastCause } from './use-forecast';

const ICON_BY_CAUSE = { notCovered: CloudOff, offline: WifiOff, failed: CloudAlert };
const WEEK_STRIP_HEIGHT = 76;

interface MissingForecastProps {
  /** Null while the forecast is loading. */
  cause: MissingForecastCause | null;
  onRetry: () => void;
}

/** Replaces the WeekStrip, at the same height. */
export function MissingForecast({ cause, onRetry }: MissingForecastProps) {
  const { t } = useTranslation(['weather', 'common']);
  const hasLargeText = useHasLargeText();
  if (cause === null) return <WeekSkeleton />;

  const retryButton = cause === 'failed' && (
    <Button label={t('common:actions.retry')} variant="secondary" size="small" onPress={onRetry} />
  );
  return (
    <Row role="status" gap="md" style={[styles.container, styles.message]}>
      <Icon icon={ICON_BY_CAUSE[cause]} size={24} color="textSecondary" />
      <Column flex={1}>
        <Text variant="control">{t(`missing.${cause}.title`)}</Text>
        <Text variant="label" color="textSecondary">
          {t(`missing.${cause}.message`)}
        </Text>
        {hasLargeText && retryButton && <Row style={styles.stackedButton}>{retryButton}</Row>}
      </Column>
      {!hasLargeText && retryButton}
    </Row>
  );
}

function WeekSkeleton() {
  const { t } = useTranslation('weather');
  return (
    <Row accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      {Array.from({ length: 7 }, (_, dayIndex) => (
        <Column key={dayIndex} flex={1} align="center" gap="sm">
          <Skeleton width={26} height={10} />
          <Skeleton width={22} height={22} radius={radii.pill} />
          <Skeleton width={34} height={10} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: WEEK_STRIP_HEIGHT },
  message: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm },
  stackedButton: { marginTop: spacing.sm },
});
