import type { ReactElement } from 'react';

import { useHostState, usePreview } from '../usePreview';
import { GpxFileButton } from './GpxFileButton';
import { OptionGroup } from './OptionGroup';
import { PanelSection } from './PanelSection';
import { ReplayProgress } from './ReplayProgress';

const ACTIVITY_OPTIONS = [
  { value: 'walking', label: 'Walk lanes' },
  { value: 'digging', label: 'Stop and dig' },
] as const;

export function FieldSection(): ReactElement {
  const { control } = usePreview();
  const activity = useHostState((state) => state.activity);
  const walkedDistanceM = useHostState((state) => Math.round(state.walkedDistanceM));
  const replayFileName = useHostState((state) => state.replay?.fileName);

  return (
    <PanelSection title="Field" status={replayFileName ?? `${walkedDistanceM} m walked`}>
      {replayFileName ? (
        <ReplayProgress />
      ) : (
        <OptionGroup
          label="Activity"
          isLabelHidden
          options={ACTIVITY_OPTIONS}
          value={activity}
          onChange={control.setActivity}
        />
      )}
      <GpxFileButton />
    </PanelSection>
  );
}
