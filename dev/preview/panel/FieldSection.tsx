import type { ReactElement } from 'react';

import { usePreview, useWorldState } from '../usePreview';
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
  const activity = useWorldState((state) => state.activity);
  const walkedDistanceM = useWorldState((state) => Math.round(state.walkedDistanceM));
  const replayFileName = useWorldState((state) => state.replay?.fileName);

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
