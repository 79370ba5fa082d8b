import { PORTAL_PATH } from '@furrow/core';
import { useEffect, type ReactElement } from 'react';

import { SAMPLE_OLD_MAP_PATH } from '../../server/devApi';
import { usePreview } from '../usePreview';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

export function PortalSection(): ReactElement {
  const { url: serverUrl, refreshMail } = usePreview().host.devServer;

  // The portal requests its sign-in link from another tab.
  useEffect(() => {
    document.addEventListener('visibilitychange', refreshMail);
    return () => document.removeEventListener('visibilitychange', refreshMail);
  }, [refreshMail]);

  return (
    <PanelSection title="Web portal">
      <p className="text-sm text-secondary">
        Sign in with the address under More. The link arrives in Mail below.
      </p>
      <div className="flex gap-2">
        <PanelButton
          label="Open portal"
          onClick={() => window.open(`${serverUrl}${PORTAL_PATH}`)}
        />
        <PanelButton
          label="Get a sample map"
          onClick={() => window.open(`${serverUrl}/dev${SAMPLE_OLD_MAP_PATH}`)}
        />
      </div>
    </PanelSection>
  );
}
