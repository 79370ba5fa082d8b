import { useRef, useState } from 'react';

interface FlowOverlayProps {
  isVisible: boolean;
  onClosed: () => void;
}

export interface OverlayFlow<Name> {
  getOverlayProps: (name: Name) => FlowOverlayProps;
  /** Closes the visible overlay, then opens `name`. */
  switchOverlay: (name: Name) => void;
  /** Closes the visible overlay, then calls `onEnd` and `nextAction`. */
  endFlow: (nextAction?: () => void) => void;
}

/**
 * Shows sheets and dialogs one at a time, starting with `initialName`. Each step waits until the
 * previous overlay has left the screen, because iOS cannot present a modal before that.
 */
export function useOverlayFlow<Name extends string>(
  initialName: Name,
  onEnd: () => void,
): OverlayFlow<Name> {
  const [visibleName, setVisibleName] = useState<Name | null>(initialName);
  const nextStepRef = useRef<(() => void) | null>(null);

  function closeOverlay(nextStep: () => void): void {
    // A closing overlay still takes presses. The first one decides.
    nextStepRef.current ??= nextStep;
    setVisibleName(null);
  }

  function runNextStep(): void {
    const nextStep = nextStepRef.current;
    nextStepRef.current = null;
    nextStep?.();
  }

  return {
    getOverlayProps: (name) => ({ isVisible: name === visibleName, onClosed: runNextStep }),
    switchOverlay: (name) => closeOverlay(() => setVisibleName(name)),
    endFlow: (nextAction) =>
      closeOverlay(() => {
        onEnd();
        nextAction?.();
      }),
  };
}
