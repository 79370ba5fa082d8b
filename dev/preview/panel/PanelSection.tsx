import type { ReactElement, ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  /** A live value, shown opposite the title. */
  status?: string;
  children: ReactNode;
}

export function PanelSection({ title, status, children }: PanelSectionProps): ReactElement {
  return (
    <section
      aria-label={title}
      className="flex flex-col gap-2.5 rounded-card border border-hairline bg-glass p-4"
    >
      <div className="flex items-baseline justify-between gap-3">
        <h2 className="font-display text-base">{title}</h2>
        {status && <p className="truncate text-sm tabular-nums text-secondary">{status}</p>}
      </div>
      {children}
    </section>
  );
}
