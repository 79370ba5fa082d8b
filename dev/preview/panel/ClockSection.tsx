import { MS_PER_MINUTE } from '@furrow/core';
import type { ReactElement } from 'react';

import { useFormattedTime, useHostState, usePreview } from '../usePreview';
import { OptionGroup } from './OptionGroup';
import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';

const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'medium' });
const SKIP_MINUTES = [1, 10, 60];
const SPEED_OPTIONS = [
  { value: 0, label: 'Stopped' },
  { value: 1, label: '1×' },
  { value: 10, label: '10×' },
  { value: 60, label: '60×' },
];

export function ClockSection(): ReactElement {
  const { control } = usePreview();
  const clockSpeed = useHostState((state) => state.clockSpeed);
  const time = useFormattedTime(CLOCK_FORMAT);

  return (
    <PanelSection title="Clock" status={time}>
      <OptionGroup
        label="Clock speed"
        isLabelHidden
        options={SPEED_OPTIONS}
        value={clockSpeed}
        onChange={control.setClockSpeed}
      />
      <div className="flex gap-2">
        {SKIP_MINUTES.map((minutes) => (
          <PanelButton
            key={minutes}
            label={`+${minutes} min`}
            onClick={() => control.advanceClock(minutes * MS_PER_MINUTE)}
          />
        ))}
      </div>
    </PanelSection>
  );
}
