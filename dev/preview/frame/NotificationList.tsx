import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePreview } from '../usePreview';

export function NotificationList({ emptyText }: { emptyText: string }): ReactElement {
  const { shownNotifications } = useStore(usePreview().host.notifier.store);
  if (shownNotifications.length === 0) return <p className="text-sm text-secondary">{emptyText}</p>;

  return (
    <ul aria-label="Notifications" className="flex w-full flex-col gap-2 text-left">
      {shownNotifications.map(({ id, title, body }) => (
        <li key={id} className="rounded-row bg-selection px-4 py-3 text-sm">
          <p className="font-bold">{title}</p>
          <p className="text-secondary">{body}</p>
        </li>
      ))}
    </ul>
  );
}
