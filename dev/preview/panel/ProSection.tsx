import { getProState } from '@furrow/core';
import type { SessionService } from '@furrow/mobile/services/account/session/sessionService';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppProcess, usePreview } from '../usePreview';
import { OptionGroup } from './OptionGroup';
import { PanelSection } from './PanelSection';

const PRO_OPTIONS = [
  { value: 'free', label: 'Free' },
  { value: 'active', label: 'Pro' },
  { value: 'lapsed', label: 'Lapsed' },
] as const;

function ProControls({ store }: Pick<SessionService, 'store'>): ReactElement | null {
  const { control } = usePreview();
  const { user } = useStore(store);
  if (!user) return null;

  return (
    <PanelSection title="Subscription">
      <OptionGroup
        label="Pro state"
        isLabelHidden
        options={PRO_OPTIONS}
        value={getProState(user)}
        onChange={control.setProState}
      />
    </PanelSection>
  );
}

export function ProSection(): ReactElement | null {
  const { app } = useAppProcess();
  return app && <ProControls store={app.services.sessionService.store} />;
}
