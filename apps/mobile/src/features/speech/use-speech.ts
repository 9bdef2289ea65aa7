import type { Language } from '@hiking/domain/locale';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import type { SpeechHandle, SpeechOutcome } from './speaker';
import { useDescribeSpeechProblem } from './use-speech-problem';

/**
 * Speaks in the app's language until the component unmounts. A missing voice or an engine failure
 * is explained in a toast.
 */
export function useSpeech() {
  const { speaker, i18n } = useAppRuntime();
  const { showToast } = useOverlays();
  const describeProblem = useDescribeSpeechProblem({ canShowAction: false });
  const [isSpeaking, setIsSpeaking] = useState(false);
  const handleRef = useRef<SpeechHandle | null>(null);

  const stopSpeaking = useCallback(() => handleRef.current?.stop(), []);
  useEffect(() => stopSpeaking, [stopSpeaking]);

  const speakText = useCallback(
    async (text: string): Promise<SpeechOutcome> => {
      const language = i18n.language as Language;
      const handle = speaker.speakUtterance({ text, language });
      handleRef.current = handle;
      setIsSpeaking(true);
      const outcome = await handle.outcome;
      if (handleRef.current === handle) setIsSpeaking(false);
      if (outcome === 'noVoice' || outcome === 'failed') {
        showToast(describeProblem(outcome, language));
      }
      return outcome;
    },
    [speaker, i18n, showToast, describeProblem],
  );

  return { isSpeaking, speakText, stopSpeaking };
}
