import { DETENTS_PER_STEP } from '@furrow/core';
import type { ReactElement } from 'react';

import { WatchFrame } from '../../watch/WatchFrame';
import { OptionGroup } from '../panel/OptionGroup';
import { usePreview, useHostState } from '../usePreview';

const WRIST_OPTIONS = [
  { value: true, label: 'Wrist raised' },
  { value: false, label: 'Wrist lowered' },
];

const CROWN_BUTTONS = [
  { label: 'Turn the crown up', symbol: '▲', detentCount: -DETENTS_PER_STEP },
  { label: 'Turn the crown down', symbol: '▼', detentCount: DETENTS_PER_STEP },
];

/** react-native-web has no font scale. It gives each `Text` a `dir`, and each icon is aria-hidden. */
const LARGE_TEXT_CSS = `[aria-label="Watch display"] [dir]:not([aria-hidden] *) { zoom: 1.3 }`;

export function WatchOnWrist(): ReactElement {
  const { control, watch } = usePreview();
  const diameterDp = useHostState((state) => state.watchDiameterDp);
  const isWristRaised = useHostState((state) => state.isWristRaised);
  const isTextLarge = useHostState((state) => state.isWatchTextLarge);
  const isAppInstalled = useHostState((state) => state.watchLinkStatus !== 'appNotInstalled');

  return (
    <div className="flex shrink-0 flex-col">
      {isTextLarge && <style>{LARGE_TEXT_CSS}</style>}
      <div className="relative self-center">
        <WatchFrame watch={watch} diameter={diameterDp} isAppInstalled={isAppInstalled} />
        <div className="absolute -right-3 top-1/2 flex -translate-y-1/2 flex-col gap-8">
          {CROWN_BUTTONS.map(({ label, symbol, detentCount }) => (
            <button
              key={label}
              aria-label={label}
              title={label}
              onClick={() => watch.hardware.turnCrown(detentCount)}
              className="h-12 w-8 rounded-full text-xs text-secondary hover:bg-divider active:opacity-70"
            >
              {symbol}
            </button>
          ))}
        </div>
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
