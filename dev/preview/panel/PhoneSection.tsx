import type { ReactElement } from 'react';

import type { AppProcessState } from '../host/appProcess';
import { useAppProcess, useHostState, usePreview } from '../usePreview';
import { OptionGroup } from './OptionGroup';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const STATUS_OPTIONS = [
  { value: 'foreground', label: 'On screen' },
  { value: 'background', label: 'In a pocket' },
  { value: 'killed', label: 'Killed' },
] as const;

const GPS_OPTIONS = [
  { value: 'on', label: 'On' },
  { value: 'weak', label: 'Weak' },
  { value: 'off', label: 'Off' },
] as const;

const NETWORK_OPTIONS = [
  { value: false, label: 'Online' },
  { value: true, label: 'Airplane mode' },
];

const STORAGE_OPTIONS = [
  { value: false, label: 'Has space' },
  { value: true, label: 'Full' },
];

export function PhoneSection(): ReactElement {
  const { control } = usePreview();
  const { status } = useAppProcess();
  const gpsSignal = useHostState((state) => state.gpsSignal);
  const isAirplaneMode = useHostState((state) => state.isAirplaneMode);
  const isStorageFull = useHostState((state) => state.isStorageFull);

  async function changeStatus(nextStatus: AppProcessState['status']): Promise<void> {
    if (nextStatus === 'killed') return control.killApp();
    if (status === 'killed') await control.relaunchApp();
    control.setIsInForeground(nextStatus === 'foreground');
  }

  return (
    <PanelSection title="Phone">
      <OptionGroup
        label="App"
        isLabelHidden
        options={STATUS_OPTIONS}
        value={status}
        onChange={changeStatus}
      />
      <PanelButton label="Kill and relaunch the app" onClick={control.relaunchApp} />
      <OptionGroup
        label="Network"
        options={NETWORK_OPTIONS}
        value={isAirplaneMode}
        onChange={control.setIsAirplaneMode}
      />
      <OptionGroup
        label="GPS signal"
        options={GPS_OPTIONS}
        value={gpsSignal}
        onChange={control.setGpsSignal}
      />
      <OptionGroup
        label="Storage"
        options={STORAGE_OPTIONS}
        value={isStorageFull}
        onChange={control.setIsStorageFull}
      />
    </PanelSection>
  );
}
