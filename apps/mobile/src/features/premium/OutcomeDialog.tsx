import { useTranslation } from 'react-i18next';
import { Dialog } from '../../ui';
import type { Paywall } from './use-paywall';

/** Explains a purchase or a restore that did not activate premium. A cancellation shows no dialog. */
export function OutcomeDialog({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation(['premium', 'common']);
  const { isPremium, outcome, dismissOutcome } = paywall;

  if (isPremium || !outcome || outcome === 'activated' || outcome === 'canceled') return null;
  return (
    <Dialog
      isOpen
      title={t(`outcomes.${outcome}.title`)}
      message={t(`outcomes.${outcome}.message`, { store: t(`stores.${paywall.storeName}`) })}
      onClose={dismissOutcome}
      actions={[{ label: t('common:actions.ok'), onPress: dismissOutcome }]}
    />
  );
}
