import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';

import { useToastStore } from '../../store/toastStore';

export function RootLayout(): ReactElement {
  const { message } = useToastStore();

  return (
    <>
      <Outlet />
      <ScrollRestoration />
      <div
        aria-live="polite"
        className="pointer-events-none fixed inset-x-4 bottom-6 flex justify-center"
      >
        {message && (
          <p className="flex items-center gap-2.5 rounded-card border border-hairline bg-surface px-5 py-3.5 text-sm font-bold shadow-2xl">
            <CircleCheck size={20} className="shrink-0 text-success" />
            {message}
          </p>
        )}
      </div>
    </>
  );
}
