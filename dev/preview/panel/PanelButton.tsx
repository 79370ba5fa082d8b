import type { ReactElement } from 'react';

interface PanelButtonProps {
  label: string;
  isPrimary?: boolean;
  onClick: () => unknown;
}

export function PanelButton({ label, isPrimary, onClick }: PanelButtonProps): ReactElement {
  const variantClassName = isPrimary ? 'bg-primary px-6 text-background' : 'grow bg-selection px-4';
  return (
    <button
      onClick={() => onClick()}
      className={`min-h-12 rounded-full font-bold text-sm hover:opacity-85 active:opacity-70 [@media(pointer:fine)]:min-h-10 ${variantClassName}`}
    >
      {label}
    </button>
  );
}
