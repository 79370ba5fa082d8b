import { useRef, useState } from 'react';

import { useAsyncAction } from './useAsyncAction';

interface ConfirmDialogOptions<Subject> {
  /** The name under which a failure of `onConfirm` is logged. */
  operation: string;
  errorMessage?: string;
  /** Runs while the dialog shows a spinner. If it rejects, the dialog stays open. */
  onConfirm?: (subject: Subject) => Promise<unknown>;
  /** Runs once a confirmed dialog has left the screen. Only then can iOS navigate. */
  afterConfirm?: (subject: Subject) => void;
}

export interface ConfirmDialogState<Subject = void> {
  /** The argument of the latest `openDialog` call. Undefined again once that dialog is canceled. */
  subject: Subject | undefined;
  openDialog: (subject: Subject) => void;
  dialogProps: {
    isVisible: boolean;
    isPending: boolean;
    onConfirm: () => void;
    onClose: () => void;
    onClosed: () => void;
  };
}

/** The state of a `ConfirmDialog`. For a dialog that follows a sheet, use `useModalFlow`. */
export function useConfirmDialog<Subject = void>({
  operation,
  errorMessage,
  onConfirm,
  afterConfirm,
}: ConfirmDialogOptions<Subject>): ConfirmDialogState<Subject> {
  const [request, setRequest] = useState<{ subject: Subject } | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const isConfirmedRef = useRef(false);
  const [confirmRequest, isPending] = useAsyncAction(
    operation,
    async () => {
      if (request) await onConfirm?.(request.subject);
      isConfirmedRef.current = true;
      setIsVisible(false);
    },
    errorMessage,
  );

  function handleClosed(): void {
    if (request && isConfirmedRef.current) afterConfirm?.(request.subject);
    else if (!isVisible) setRequest(null);
    isConfirmedRef.current = false;
  }

  return {
    subject: request?.subject,
    openDialog(subject) {
      setRequest({ subject });
      setIsVisible(true);
    },
    dialogProps: {
      isVisible,
      isPending,
      onConfirm: confirmRequest,
      onClose: () => setIsVisible(false),
      onClosed: handleClosed,
    },
  };
}
