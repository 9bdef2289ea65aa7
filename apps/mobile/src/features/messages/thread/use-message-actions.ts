import { ApiError } from '@hiking/api/errors';
import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useDescribeError, useOverlays, type SheetAction } from '../../../ui';
import { useModerationActions } from '../../moderation';
import type { ThreadItem } from '../thread-items';

/** Returns a function that lists what the author can do with a message. */
function useAuthorActions(): (item: ThreadItem) => SheetAction[] {
  const { t } = useTranslation(['messages', 'common']);
  const { messages } = useAccountRuntime();
  const { requestConfirmation, showError } = useOverlays();
  const describeError = useDescribeError();

  return ({ id: messageId, threadId, sendState, errorCode }) => {
    async function deleteMessage(): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: t('deletion.title'),
        message: t(sendState ? 'deletion.unsentMessage' : 'deletion.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await messages.deleteMessage({ threadId, messageId });
    }

    const deleteAction = {
      label: t('common:actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteMessage().catch(showError),
    };
    if (sendState !== 'rejected') return [deleteAction];
    const retryAction = {
      label: t('common:actions.retry'),
      description: describeError(errorCode && new ApiError(errorCode, 'The message was rejected'))
        .title,
      icon: RotateCw,
      onPress: () => messages.retryMessage({ threadId, messageId }).catch(showError),
    };
    return [retryAction, deleteAction];
  };
}

/** Returns a function that opens the action sheet of a message. */
export function useMessageActions(): (item: ThreadItem) => void {
  const { t } = useTranslation('messages');
  const { haptics, shareSheet } = useServices();
  const { userId } = useAccountRuntime();
  const { showActionSheet, showError } = useOverlays();
  const listAuthorActions = useAuthorActions();
  const listModerationActions = useModerationActions();

  return (item) => {
    const { id: contentId, userId: authorId, displayName: authorName, text } = item;
    if (authorId === null) return;
    const actions =
      authorId === userId
        ? listAuthorActions(item)
        : listModerationActions({ contentType: 'message', contentId, authorId, authorName });
    const shareAction = {
      label: t('shareText'),
      icon: Copy,
      onPress: () => shareSheet.shareText(text).catch(showError),
    };
    haptics.playFeedback('selection');
    showActionSheet({
      title: text || t('photo'),
      actions: text ? [shareAction, ...actions] : actions,
    });
  };
}
