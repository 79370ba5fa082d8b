import { useId, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';

interface DialogProps {
  title: string;
  message: string;
  /** Called for the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  // Closing before the element is removed returns the focus to where it was.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={onClose}
      className="w-[26rem] rounded-dialog border border-hairline bg-sheet p-7 text-foreground backdrop:bg-background/75"
    >
      <h2 id={titleId} className="text-2xl">
        {title}
      </h2>
      <p className="mb-6 mt-2 text-secondary">{message}</p>
      <div className="flex flex-col gap-2">{children}</div>
    </dialog>
  );
}
