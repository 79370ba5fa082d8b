import type { ColorName } from '@furrow/theme';
import { useEffect, useState, type ReactElement } from 'react';

import { useWearServices } from '../../hooks/useWearServices';
import { Arcs } from './Arcs';

const FRAME_INTERVAL_MS = 30;

interface ProgressRingProps {
  /** On the monotonic clock. */
  startedAtMs: number;
  durationMs: number;
  color: ColorName;
  diameter?: number;
  strokeWidth?: number;
}

/** Fills on the clock that times the action, so the ring closes when the action happens. */
export function ProgressRing({
  startedAtMs,
  durationMs,
  color,
  ...sizeProps
}: ProgressRingProps): ReactElement {
  const { clock } = useWearServices();
  const [frameAtMs, setFrameAtMs] = useState(startedAtMs);
  const fraction = Math.max(0, frameAtMs - startedAtMs) / durationMs;

  useEffect(() => {
    let cancelTimeout = clock.startTimeout(renderFrame, FRAME_INTERVAL_MS);
    function renderFrame(): void {
      setFrameAtMs(clock.getMonotonicMs());
      cancelTimeout = clock.startTimeout(renderFrame, FRAME_INTERVAL_MS);
    }
    return () => cancelTimeout();
  }, [clock]);

  return (
    <Arcs
      testID="watch-progress-ring"
      arcs={[{ startDeg: 0, sweepDeg: 360 * fraction, color }]}
      {...sizeProps}
    />
  );
}
