import type { ReactElement } from 'react';

import { getReplayStatus } from '../host/replay';
import { useHostState, usePreview } from '../usePreview';
import { PanelButton } from './PanelButton';

const MESSAGES = {
  waiting: 'Start a hunt on the phone to play this track.',
  playing: 'Playing at the clock’s speed.',
  finished: 'Track played. End the hunt on the phone to see its summary.',
};

export function ReplayProgress(): ReactElement | null {
  const { control } = usePreview();
  const status = useHostState(getReplayStatus);
  const percentage = useHostState(({ replay, replayFixes }) =>
    replay ? Math.round((100 * replay.nextFixIndex) / replayFixes.length) : 0,
  );
  if (status === 'none') return null;

  return (
    <>
      <div
        role="progressbar"
        aria-label="Replay"
        aria-valuenow={percentage}
        className="h-2 rounded-full bg-selection"
      >
        <div className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
      </div>
      <p role="status" className="text-sm text-secondary">
        {MESSAGES[status]}
      </p>
      <div className="flex gap-2">
        <PanelButton label="Stop replay" onClick={control.stopReplay} />
        {status === 'playing' && (
          <PanelButton label="Skip to the end" isPrimary onClick={control.skipToReplayEnd} />
        )}
      </div>
    </>
  );
}
