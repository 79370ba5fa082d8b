import { useRef, useState } from 'react';

interface FlowModalProps {
  isVisible: boolean;
  onClosed: () => void;
}

export interface ModalFlow<Name> {
  getModalProps: (name: Name) => FlowModalProps;
  /** Closes the visible modal, then opens `name`. */
  switchModal: (name: Name) => void;
  /** Closes the visible modal, then calls `onEnd` and `nextAction`. */
  endFlow: (nextAction?: () => void) => void;
}

/**
 * Shows sheets and dialogs one at a time, starting with `initialName`. Each step waits until the
 * previous modal has left the screen, because iOS cannot present a modal before that.
 */
export function useModalFlow<Name extends string>(
  initialName: Name,
  onEnd: () => void,
): ModalFlow<Name> {
  const [visibleName, setVisibleName] = useState<Name | null>(initialName);
  const nextStepRef = useRef<(() => void) | null>(null);

  function closeModal(nextStep: () => void): void {
    // A closing modal still takes presses, so only the first `nextStep` is kept.
    nextStepRef.current ??= nextStep;
    setVisibleName(null);
  }

  function runNextStep(): void {
    const nextStep = nextStepRef.current;
    nextStepRef.current = null;
    nextStep?.();
  }

  return {
    getModalProps: (name) => ({ isVisible: name === visibleName, onClosed: runNextStep }),
    switchModal: (name) => closeModal(() => setVisibleName(name)),
    endFlow: (nextAction) =>
      closeModal(() => {
        onEnd();
        nextAction?.();
      }),
  };
}
