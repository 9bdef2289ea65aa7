import type { QuotaFeature } from '@hiking/domain/quota';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tag, type Tone } from '../../ui';
import { useQuota } from './use-quota';

interface QuotaTagProps {
  feature: QuotaFeature;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** The number of free uses left. A premium member sees nothing. */
export function QuotaTag({ feature, ...tagProps }: QuotaTagProps) {
  const { t } = useTranslation('premium');
  const { remainingCount, limit } = useQuota(feature);

  if (remainingCount === null) return null;
  return (
    <Tag {...tagProps} label={t(`features.${feature}.remaining`, { remainingCount, limit })} />
  );
}
