import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { ContentRules } from './ContentRules';

/** Returns a function that shows the terms unless they are accepted, and resolves with whether they are. */
export function useContentTerms(): () => Promise<boolean> {
  const { t } = useTranslation('moderation');
  const { moderation } = useAccountRuntime();
  const { requestConfirmation } = useOverlays();

  return async () => {
    if (await moderation.hasAcceptedTerms()) return true;
    const isAccepted = await requestConfirmation({
      title: t('terms.title'),
      content: <ContentRules />,
      confirmLabel: t('terms.accept'),
    });
    if (isAccepted) await moderation.acceptTerms();
    return isAccepted;
  };
}
