import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** Shown below the message. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmationOptions {
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen
      title={title}
      message={message}
      onClose={() => onResult(false)}
      actions={[
        {
          label: cancelLabel ?? t('actions.cancel'),
          variant: 'secondary',
          onPress: () => onResult(false),
        },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: () => onResult(true),
        },
      ]}
    >
      {content}
    </Dialog>
  );
}
