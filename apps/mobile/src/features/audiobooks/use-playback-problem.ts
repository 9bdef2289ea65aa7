import { useTranslation } from 'react-i18next';
import { useDescribeSpeechProblem } from '../speech/use-speech-problem';
import { usePlayerState } from './use-audiobooks';

/** Returns the explanation of why the story stopped, or null. */
export function usePlaybackProblem() {
  const { t } = useTranslation('audiobooks');
  const describeSpeechProblem = useDescribeSpeechProblem({ canShowAction: true });
  const { edition, problem } = usePlayerState();

  if (edition === null || problem === null) return null;
  if (problem !== 'audioBusy') return describeSpeechProblem(problem, edition.language);
  return { title: t('audioBusy.title'), message: t('audioBusy.message') };
}
