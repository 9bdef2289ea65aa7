import { FREE_LIMIT_BY_FEATURE, QUOTA_FEATURES } from '@hiking/domain/quota';
import Leaf from 'lucide-react-native/icons/leaf';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListGroup, ListRow, Text, useHasLargeText } from '../../ui';

const ICON_BY_FEATURE = { plant: Leaf, preview3d: Rotate3d, ar: ScanEye };

export function BenefitTable({ isPremium }: { isPremium: boolean }) {
  const { t } = useTranslation('premium');
  const hasLargeText = useHasLargeText();
  const align = hasLargeText ? 'left' : 'right';

  return (
    <ListGroup>
      {QUOTA_FEATURES.map((feature) => (
        <ListRow
          key={feature}
          icon={ICON_BY_FEATURE[feature]}
          title={t(`features.${feature}.name`)}
          subtitle={t(`features.${feature}.benefit`)}
          accessory={
            <Column gap="xxs" style={!hasLargeText && styles.limits}>
              <Text variant="control" weight="bold" color="success" align={align}>
                {t('unlimited')}
              </Text>
              {!isPremium && (
                <Text variant="caption" color="textSecondary" align={align}>
                  {t(`features.${feature}.freeLimit`, { limit: FREE_LIMIT_BY_FEATURE[feature] })}
                </Text>
              )}
            </Column>
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ limits: { maxWidth: '40%' } });
