import type { Overlay } from '@furrow/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecords } from '../../hooks/useRecords';
import { useAccount } from '../../hooks/useServices';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

function OverlaySwitch({ overlay }: { overlay: Overlay }): ReactElement {
  const { t } = useTranslation();
  const { store, setOverlayVisibility } = useAccount().overlayService;
  const { hiddenIds, imageUris } = useStore(store);
  const [setVisibility] = useAsyncAction('setOverlayVisibility', setOverlayVisibility);
  const hasImage = overlay.imageKey in imageUris;

  return (
    <SwitchRow
      icon={hasImage ? 'map-outline' : 'cloud-download-outline'}
      label={overlay.name}
      hint={hasImage ? undefined : t('overlays.downloading')}
      isOn={!hiddenIds.includes(overlay.id)}
      onChange={(isVisible) => void setVisibility(overlay.id, isVisible)}
    />
  );
}

/** One switch per overlay, sorted by `name`. Without Pro, it shows only the overlay count. */
export function OverlaySwitches(): ReactNode {
  const { t } = useTranslation();
  const { hasPro } = useProAccess();
  const overlays = useRecords('overlay');

  if (overlays.length === 0) return null;
  if (!hasPro) {
    const message = t('overlays.kept', { count: overlays.length });
    return <Notice tone="accent" icon="lock-closed-outline" message={message} />;
  }
  return [...overlays]
    .sort((first, second) => first.name.localeCompare(second.name))
    .map((overlay) => <OverlaySwitch key={overlay.id} overlay={overlay} />);
}
