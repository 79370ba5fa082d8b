import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePreview } from '../usePreview';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const MAX_LISTED_MAIL_COUNT = 3;

export function MailSection(): ReactElement | null {
  const { world, control } = usePreview();
  const { url: serverUrl, mailStore } = world.devServer;
  const { receivedMail } = useStore(mailStore);
  if (receivedMail.length === 0) return null;

  return (
    <PanelSection title="Mail" status={`${receivedMail.length} received`}>
      {receivedMail.slice(0, MAX_LISTED_MAIL_COUNT).map(({ id, subject, to, linkUrl }) => (
        <article
          key={id}
          aria-label={`Mail to ${to}`}
          className="rounded-tile bg-surface p-3 text-sm"
        >
          <p className="px-1 font-bold">{subject}</p>
          <p className="truncate px-1 pb-2 text-secondary">{to}</p>
          <div className="flex gap-2">
            {/* In this tab, because a second preview would share the phone's storage. */}
            <PanelButton
              label="Read"
              onClick={() => location.assign(`${serverUrl}/dev/mail/${id}`)}
            />
            {linkUrl && (
              <PanelButton
                label="Open link in the app"
                onClick={() => control.openRoute(`/verify${new URL(linkUrl).search}`)}
              />
            )}
          </div>
        </article>
      ))}
    </PanelSection>
  );
}
