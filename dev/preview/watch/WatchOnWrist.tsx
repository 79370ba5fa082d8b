import type { ReactElement } from 'react';

import { WatchFrame } from '../../watch/WatchFrame';
import { OptionGroup } from '../panel/OptionGroup';
import { usePreview, useHostState } from '../usePreview';

const WRIST_OPTIONS = [
  { value: true, label: 'Wrist raised' },
  { value: false, label: 'Wrist lowered' },
];

export function WatchOnWrist(): ReactElement {
  const { control, watch } = usePreview();
  const diameterDp = useHostState((state) => state.watchDiameterDp);
  const isWristRaised = useHostState((state) => state.isWristRaised);
  const isAppInstalled = useHostState((state) => state.watchLinkStatus !== 'appNotInstalled');

  return (
    <div className="flex shrink-0 flex-col">
      <div className="self-center">
        <WatchFrame watch={watch} diameter={diameterDp} isAppInstalled={isAppInstalled} />
      </div>
      <OptionGroup
        label="Wrist"
        isLabelHidden
        options={WRIST_OPTIONS}
        value={isWristRaised}
        onChange={(value) => control.updateWatch({ isWristRaised: value })}
      />
    </div>
  );
}
