import type { PropsWithChildren, ReactElement } from 'react';

import { Header } from './Header';

export function PageLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <div className="min-h-dvh bg-page-glow from-glow-accent/20 px-4 sm:px-8">
      <div className="mx-auto max-w-6xl">
        <Header />
        <main className="pb-24 pt-6 sm:pt-10">{children}</main>
      </div>
    </div>
  );
}
