import Flower2 from 'lucide-react-native/icons/flower-2';
import Focus from 'lucide-react-native/icons/focus';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Icon,
  Notice,
  radii,
  Row,
  Skeleton,
  spacing,
  Text,
  useAnnouncement,
  useTheme,
} from '../../../ui';
import { useQuota } from '../../quota/use-quota';
import { SCAN_STATUS_ICONS } from '../status-styles';

const PHOTO_TIPS = [
  { name: 'subject', icon: Flower2 },
  { name: 'framing', icon: Focus },
  { name: 'light', icon: Sun },
] as const;

export function ScanProgress() {
  const { t } = useTranslation('plants');
  const { colors } = useTheme();
  return (
    <Column accessible role="progressbar" aria-label={t('identifying')} gap="lg">
      <Row gap="md">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="heading" style={styles.rowText}>
          {t('identifying')}
        </Text>
      </Row>
      <Column gap="sm">
        <Skeleton width="45%" height={14} />
        <Skeleton height={14} />
        <Skeleton width="80%" height={14} />
      </Column>
      <Skeleton height={120} radius={radii.card} />
    </Column>
  );
}

/** Says why a photo has no result, and what happens next. */
export function ScanStatus({ status }: { status: keyof typeof SCAN_STATUS_ICONS }) {
  const { t } = useTranslation('plants');
  const { isExhausted } = useQuota('plant');
  const title = t(`status.${status}.title`);
  const cause = status === 'waiting' && isExhausted ? 'limitReached' : status;
  useAnnouncement(title);

  return (
    <>
      <Column gap="sm">
        <Row gap="md">
          <Icon icon={SCAN_STATUS_ICONS[status]} size={24} color="warning" />
          <Text role="heading" variant="heading" style={styles.rowText}>
            {title}
          </Text>
        </Row>
        <Text color="textSecondary">{t(`status.${cause}.message`)}</Text>
      </Column>
      {status === 'unidentified' && (
        <Card variant="muted" style={styles.tips}>
          {PHOTO_TIPS.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <Icon icon={icon} color="primary" />
              <Text variant="control" weight="medium" style={styles.rowText}>
                {t(`tips.${name}`)}
              </Text>
            </Row>
          ))}
        </Card>
      )}
      <Notice icon={TriangleAlert} tone="warning" message={t('unknownPlantWarning')} />
    </>
  );
}

const styles = StyleSheet.create({
  rowText: { flex: 1 },
  tips: { gap: spacing.md },
});
