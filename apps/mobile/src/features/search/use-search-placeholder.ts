import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../ui';

/** Returns `label`, or a single word where large text would truncate it. */
export function useSearchPlaceholder(label: string): string {
  const { t } = useTranslation('search');
  return useHasLargeText() ? t('shortPlaceholder') : label;
}
