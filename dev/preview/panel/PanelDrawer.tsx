import { useRef, type ReactElement, type ReactNode } from 'react';

import { PanelButton } from './PanelButton';

/** Its button sits in the middle of the status bar, where the app draws no control. */
export function PanelDrawer({ children }: { children: ReactNode }): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  return (
    <>
      <button
        aria-label="Open preview controls"
        onClick={() => dialogRef.current?.showModal()}
        className="fixed top-0 flex h-[var(--status-bar-height)] items-center active:opacity-70"
      >
        <span className="flex h-7 max-h-full items-center rounded-full border border-hairline bg-glass px-5 font-bold text-xs text-accent">
          Controls
        </span>
      </button>
      <dialog
        ref={dialogRef}
        aria-label="Preview"
        className="mb-0 max-h-[85%] w-full max-w-[480px] rounded-t-card border-t border-hairline bg-background px-4 text-foreground backdrop:bg-background/60"
      >
        <div className="sticky top-6 z-10 flex h-0 items-start justify-end">
          <PanelButton label="Done" isPrimary onClick={() => dialogRef.current?.close()} />
        </div>
        {children}
      </dialog>
    </>
  );
}
