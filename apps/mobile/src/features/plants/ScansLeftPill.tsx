import { useTranslation } from 'react-i18next';
import { useQuota } from '../quota/use-quota';
import { OverlayPill } from './OverlayPill';

/** A premium member sees nothing. */
export function ScansLeftPill() {
  const { t } = useTranslation('plants');
  const { remainingCount } = useQuota('plant');
  if (remainingCount === null) return null;
  return <OverlayPill label={t('scansLeft', { count: remainingCount })} />;
}
