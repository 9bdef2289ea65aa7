import { REPORT_REASONS, type ContentType, type Report } from '@hiking/api/moderation';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays, type SheetAction } from '../../ui';

interface ModerationTarget {
  contentType: ContentType;
  contentId: string;
  authorId: string;
  authorName: string;
}

/** Returns a function that lists the Report and Block actions; the user's own content has none. */
export function useModerationActions(): (target: ModerationTarget) => SheetAction[] {
  const { t } = useTranslation('moderation');
  const { moderation, userId } = useAccountRuntime();
  const { requestConfirmation, showActionSheet, showError, showToast } = useOverlays();

  async function sendReport(report: Report): Promise<void> {
    await moderation.reportContent(report);
    showToast({ message: t('report.confirmation') });
  }

  function showReportReasons({ contentType, contentId }: ModerationTarget): void {
    showActionSheet({
      title: t('report.title'),
      actions: REPORT_REASONS.map((reason) => ({
        label: t(`report.reasons.${reason}`),
        onPress: () => sendReport({ contentType, contentId, reason }).catch(showError),
      })),
    });
  }

  async function blockAuthor({ authorId, authorName: name }: ModerationTarget): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('block.title', { name }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await moderation.setBlock({ id: authorId, displayName: name }, true);
  }

  return (target) => {
    if (target.authorId === userId) return [];
    return [
      { label: t('report.action'), icon: Flag, onPress: () => showReportReasons(target) },
      {
        label: t('block.action', { name: target.authorName }),
        icon: UserX,
        isDestructive: true,
        onPress: () => blockAuthor(target).catch(showError),
      },
    ];
  };
}
