import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useDescribeError } from '../feedback/error-cause';
import { ActionSheet, type ActionSheetOptions } from './ActionSheet';
import { ConfirmDialog, type ConfirmationOptions } from './ConfirmDialog';
import { PortalHost } from './Portal';
import { TextPromptDialog, type TextPromptOptions } from './TextPromptDialog';
import { Toast, type ToastOptions } from './Toast';

const TOAST_DURATION_MS = 5000;

interface Overlays {
  /** Resolves with false when the user cancels. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Resolves with the output of `options.schema`, or with null when the user cancels. */
  requestText: (options: TextPromptOptions) => Promise<string | null>;
  showActionSheet: (options: ActionSheetOptions) => void;
  showToast: (options: ToastOptions) => void;
  /** Shows the cause of `error` in a toast. */
  showError: (error: unknown) => void;
}

const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (overlays === null) throw new Error('useOverlays requires an OverlayProvider ancestor');
  return overlays;
}

/** Hosts dialogs, modal sheets and toasts. Modals from `useOverlays` open one at a time, in order. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const describeError = useDescribeError();
  const [modalQueue, setModalQueue] = useState<{ id: number; node: ReactNode }[]>([]);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const nextModalId = useRef(0);
  const [activeModal] = modalQueue;

  const overlays = useMemo<Overlays>(() => {
    function openModal<Result>(renderModal: (closeModal: (result: Result) => void) => ReactNode) {
      return new Promise<Result>((resolve) => {
        const id = nextModalId.current++;
        const node = renderModal((result) => {
          setModalQueue((modals) => modals.filter((modal) => modal.id !== id));
          resolve(result);
        });
        setModalQueue((modals) => [...modals, { id, node }]);
      });
    }

    return {
      requestConfirmation: (options) =>
        openModal((closeModal) => <ConfirmDialog {...options} onResult={closeModal} />),
      requestText: (options) =>
        openModal((closeModal) => <TextPromptDialog {...options} onResult={closeModal} />),
      showActionSheet: (options) =>
        openModal<void>((closeModal) => <ActionSheet {...options} onClose={closeModal} />),
      showToast: setToast,
      showError: (error) => setToast({ ...describeError(error), tone: 'danger' }),
    };
  }, [describeError]);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <OverlaysContext value={overlays}>
      <PortalHost>
        {children}
        {activeModal && <Fragment key={activeModal.id}>{activeModal.node}</Fragment>}
      </PortalHost>
      {toast && <Toast {...toast} />}
    </OverlaysContext>
  );
}
