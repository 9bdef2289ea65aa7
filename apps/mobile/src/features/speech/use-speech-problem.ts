import type { Language } from '@hiking/domain/locale';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../platform/services-context';
import { useOverlays, type Action } from '../../ui';
import type { SpeechProblem } from './speaker';

interface ProblemDescription {
  title: string;
  message: string;
  action?: Action;
}

/** Without `canShowAction`, a missing voice is described by its manual installation steps. */
export function useDescribeSpeechProblem({ canShowAction }: { canShowAction: boolean }) {
  const { t } = useTranslation('speech');
  const { openVoiceInstaller } = useServices().speechSynthesizer;
  const { showToast } = useOverlays();

  return useCallback(
    (problem: SpeechProblem, language: Language): ProblemDescription => {
      if (problem === 'failed') return { title: t('failed.title'), message: t('failed.message') };
      const title = t(`noVoice.title.${language}`);
      const manualDescription = { title, message: t('noVoice.settingsMessage') };
      if (!canShowAction || openVoiceInstaller === null) return manualDescription;
      return {
        title,
        message: t('noVoice.installMessage'),
        action: {
          label: t('noVoice.install'),
          onPress: () => void openVoiceInstaller().catch(() => showToast(manualDescription)),
        },
      };
    },
    [t, canShowAction, openVoiceInstaller, showToast],
  );
}
