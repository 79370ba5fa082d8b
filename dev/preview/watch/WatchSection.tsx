import type { ReactElement } from 'react';

import { OptionGroup } from '../panel/OptionGroup';
import { PanelButton } from '../panel/PanelButton';
import { PanelSection } from '../panel/PanelSection';
import { usePreview, useHostState } from '../usePreview';
import type { WatchState } from './watchState';

const LINK_OPTIONS = [
  { value: 'linked', label: 'In range' },
  { value: 'outOfRange', label: 'Too far' },
  { value: 'appNotInstalled', label: 'No app' },
  { value: 'notPaired', label: 'Unpaired' },
] as const;

const GPS_OPTIONS = [
  { value: 'on', label: 'Good signal' },
  { value: 'noSignal', label: 'No signal' },
  { value: 'denied', label: 'Refused' },
] as const;

const DIAMETER_OPTIONS = [
  { value: 192, label: 'Small, 192 dp' },
  { value: 227, label: 'Large, 227 dp' },
];

interface WatchOptionsProps<Name extends keyof WatchState> {
  name: Name;
  label: string;
  options: readonly { value: WatchState[Name]; label: string }[];
}

function WatchOptions<Name extends keyof WatchState>({
  name,
  ...groupProps
}: WatchOptionsProps<Name>): ReactElement {
  const { control } = usePreview();
  const value = useHostState((state: WatchState) => state[name]);

  return (
    <OptionGroup
      {...groupProps}
      value={value}
      onChange={(nextValue) => control.updateWatch({ [name]: nextValue })}
    />
  );
}

export function WatchSection(): ReactElement {
  const { control } = usePreview();

  return (
    <PanelSection title="Watch">
      <WatchOptions name="watchLinkStatus" label="Link to the phone" options={LINK_OPTIONS} />
      <PanelButton label="Restart the watch" onClick={control.restartWatch} />
      <WatchOptions name="watchGps" label="Watch GPS" options={GPS_OPTIONS} />
      <WatchOptions name="watchDiameterDp" label="Display" options={DIAMETER_OPTIONS} />
    </PanelSection>
  );
}
