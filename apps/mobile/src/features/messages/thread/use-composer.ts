import { MAX_MESSAGE_LENGTH } from '@hiking/api/messages';
import { containsProhibitedText } from '@hiking/domain/moderation';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useOverlays } from '../../../ui';
import { useContentTerms } from '../../moderation';
import { usePhotoChooser } from '../../photos';

const MAX_PHOTO_COUNT = 10;
/** Keeps an upload near 1 MB, for a weak signal. */
const MAX_PHOTO_DIMENSION_PX = 2048;

/** The text of the composer, which is stored on each change. */
function useDraft(threadId: string) {
  const { messages } = useAccountRuntime();
  const { showError } = useOverlays();
  const [draft, setDraft] = useState<string>();

  useEffect(() => {
    messages
      .getDraft(threadId)
      .then((storedText) => setDraft((text) => text ?? storedText), showError);
  }, [messages, showError, threadId]);

  useEffect(() => {
    if (draft !== undefined) messages.saveDraft(threadId, draft).catch(showError);
  }, [draft, messages, showError, threadId]);

  return [draft ?? '', setDraft] as const;
}

export function useComposer(threadId: string) {
  const { t } = useTranslation('messages');
  const { messages } = useAccountRuntime();
  const { showError } = useOverlays();
  const requestTermsAcceptance = useContentTerms();
  const choosePhotos = usePhotoChooser();
  const [draft, setDraft] = useDraft(threadId);
  const [prohibitedText, setProhibitedText] = useState<string | null>(null);
  const isSendingRef = useRef(false);
  const text = draft.trim();

  function getErrorMessage(): string | undefined {
    if (text.length > MAX_MESSAGE_LENGTH)
      return t('composer.tooLong', { maxLength: MAX_MESSAGE_LENGTH });
    return text === prohibitedText ? t('composer.prohibited') : undefined;
  }

  /** The draft stays until the outbox has it. What was typed in the meantime is kept. */
  async function sendText(): Promise<void> {
    if (containsProhibitedText(text)) return setProhibitedText(text);
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    try {
      if (!(await requestTermsAcceptance())) return;
      await messages.sendText(threadId, text);
      setDraft((newDraft = '') => (newDraft.startsWith(draft) ? newDraft.slice(draft.length) : ''));
    } catch (error) {
      showError(error);
    } finally {
      isSendingRef.current = false;
    }
  }

  async function addPhotos(): Promise<void> {
    if (!(await requestTermsAcceptance())) return;
    choosePhotos({
      maxCount: MAX_PHOTO_COUNT,
      maxDimensionPx: MAX_PHOTO_DIMENSION_PX,
      onChosen: (photos) => messages.sendPhotos(threadId, photos),
    });
  }

  const errorMessage = getErrorMessage();
  return {
    draft,
    setDraft,
    errorMessage,
    canSend: text !== '' && errorMessage === undefined,
    sendText,
    addPhotos: () => addPhotos().catch(showError),
  };
}
