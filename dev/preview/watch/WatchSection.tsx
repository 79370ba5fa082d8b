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

const PHONE_OPTIONS = [
  { value: false, label: 'In a pocket' },
  { value: true, label: 'Left here' },
];

const HEADING_OPTIONS = [
  { value: 0, label: 'North' },
  { value: 90, label: 'East' },
  { value: 180, label: 'South' },
  { value: 270, label: 'West' },
  { value: null, label: 'No compass' },
];

const BATTERY_OPTIONS = [80, 15, 5].map((value) => ({ value, label: `${value}%` }));

const TEXT_SIZE_OPTIONS = [
  { value: false, label: 'Standard text' },
  { value: true, label: 'Largest text' },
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
  const isPhoneLeft = useHostState((state) => state.phoneLeftAtM !== null);

  return (
    <PanelSection title="Watch">
      <OptionGroup
        label="The wearer’s phone"
        options={PHONE_OPTIONS}
        value={isPhoneLeft}
        onChange={control.setIsPhoneLeft}
      />
      <WatchOptions name="watchLinkStatus" label="Link to the phone" options={LINK_OPTIONS} />
      <PanelButton label="Restart the watch" onClick={control.restartWatch} />
      <WatchOptions name="watchGps" label="Watch GPS" options={GPS_OPTIONS} />
      <WatchOptions name="watchHeadingDeg" label="Compass" options={HEADING_OPTIONS} />
      <WatchOptions name="watchBatteryPercent" label="Watch battery" options={BATTERY_OPTIONS} />
      <WatchOptions name="watchDiameterDp" label="Display" options={DIAMETER_OPTIONS} />
      <WatchOptions name="isWatchTextLarge" label="Text size" options={TEXT_SIZE_OPTIONS} />
    </PanelSection>
  );
}
