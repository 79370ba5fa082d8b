import { useState, type ReactElement } from 'react';

import { PanelButton } from './PanelButton';

interface EraseButtonProps {
  label: string;
  warning: string;
  confirmLabel: string;
  onConfirm: () => unknown;
}

export function EraseButton({
  label,
  warning,
  confirmLabel,
  onConfirm,
}: EraseButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isConfirming) return <PanelButton label={label} onClick={() => setIsConfirming(true)} />;

  function confirmErasure(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <div className="flex w-full flex-wrap gap-2">
      <p className="w-full text-sm text-warning">{warning}</p>
      <PanelButton label="Cancel" onClick={() => setIsConfirming(false)} />
      <PanelButton label={confirmLabel} isPrimary onClick={confirmErasure} />
    </div>
  );
}
