import type { ReactElement } from 'react';

import { useFormattedTime, useHostState } from '../usePreview';
import { TIME_FORMAT } from './timeFormats';

const SIGNAL_BAR_HEIGHTS = [4, 6.5, 9, 11.5];

export function SystemBars(): ReactElement {
  const time = useFormattedTime(TIME_FORMAT);
  const signalOpacity = useHostState(({ isAirplaneMode }) => (isAirplaneMode ? 0.25 : 1));
  return (
    <div aria-hidden className="pointer-events-none absolute inset-0 flex flex-col justify-between">
      <div className="flex h-[var(--status-bar-height)] items-center justify-between pl-9 pr-7">
        <span className="font-bold text-base tabular-nums">{time}</span>
        <svg width="50" height="12" fill="currentColor">
          {SIGNAL_BAR_HEIGHTS.map((height, index) => (
            <rect
              key={height}
              x={index * 4.5}
              y={12 - height}
              width="3"
              height={height}
              rx="1"
              opacity={signalOpacity}
            />
          ))}
          <rect
            x="24.5"
            y="0.5"
            width="22"
            height="11"
            rx="3.5"
            fill="none"
            stroke="currentColor"
          />
          <rect x="26.5" y="2.5" width="16" height="7" rx="1.8" />
          <rect x="48" y="4" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      <div className="flex h-[var(--home-bar-height)] items-end justify-center overflow-hidden">
        <div className="mb-2 h-[5px] w-[134px] rounded-full bg-white" />
      </div>
    </div>
  );
}
