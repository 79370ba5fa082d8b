import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import { PageLayout } from './PageLayout';

interface MessagePageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function MessagePage({
  icon: Icon,
  title,
  message,
  children,
}: MessagePageProps): ReactElement {
  return (
    <PageLayout>
      <div className="mx-auto flex max-w-sm flex-col items-center pt-12 text-center sm:pt-24">
        <div className="grid size-20 place-items-center rounded-full bg-accent text-background shadow-[0_0_72px] shadow-glow-accent/40">
          <Icon size={36} />
        </div>
        <div aria-live="polite">
          <h1 className="mt-7 text-3xl">{title}</h1>
          <p className="mt-2 text-secondary">{message}</p>
        </div>
        <div className="mt-8 flex w-full flex-col gap-2">{children}</div>
      </div>
    </PageLayout>
  );
}
