import type { YieldToUi } from '@furrow/core';

const TIME_SLICE_MS = 10;

/** A call of `yieldToUi` costs up to a frame, so chunks within `TIME_SLICE_MS` run together. */
export function createSlicedYield(yieldToUi: YieldToUi): YieldToUi {
  let sliceEndMs = 0;
  return async () => {
    if (performance.now() < sliceEndMs) return;
    await yieldToUi();
    sliceEndMs = performance.now() + TIME_SLICE_MS;
  };
}
