import { PORTAL_PATH } from '@furrow/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePreview } from '../usePreview';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const MAX_LISTED_MAIL_COUNT = 3;

function OpenLinkButton({ linkUrl }: { linkUrl: string }): ReactElement {
  const { control } = usePreview();
  const { pathname, search } = new URL(linkUrl);
  return pathname.startsWith(PORTAL_PATH) ? (
    <PanelButton label="Open link in the portal" onClick={() => window.open(linkUrl)} />
  ) : (
    <PanelButton
      label="Open link in the app"
      onClick={() => control.openRoute(`/verify${search}`)}
    />
  );
}

export function MailSection(): ReactElement {
  const { host } = usePreview();
  const { url: serverUrl, mailStore } = host.devServer;
  const { receivedMail } = useStore(mailStore);

  return (
    <PanelSection title="Mail" status={`${receivedMail.length} received`}>
      {receivedMail.length === 0 && (
        <p className="text-sm text-secondary">
          Sign-in links for the app and the portal arrive here.
        </p>
      )}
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
            {linkUrl && <OpenLinkButton linkUrl={linkUrl} />}
          </div>
        </article>
      ))}
    </PanelSection>
  );
}
