import { INITIAL_SAMPLER_STATE, packFix, reduceSampler, type SamplerEvent } from '@furrow/core';

import { selectUserId } from '../store/selectors';
import type { WearState } from '../store/wearStore';
import type { BufferHunt, FixStorage } from './fixStorage';
import { combineStops, playVibration, type StopService, type WearContext } from './wearContext';

function selectRecordingHunt(state: WearState): BufferHunt | null {
  const { hunt } = state;
  if (hunt?.status !== 'recording') return null;
  return { userId: selectUserId(state), huntId: hunt.id, huntStartedAtMs: hunt.startedAtMs };
}

/** Stores the watch's fixes whenever a hunt is recording, whichever device started it. */
export function startTrailRecorder(context: WearContext, fixStorage: FixStorage): StopService {
  const { adapters, store } = context;
  let samplerState = INITIAL_SAMPLER_STATE;

  async function reportWrite(write: Promise<void>): Promise<void> {
    try {
      await write;
      if (store.getState().isTrailSaveFailing) store.setState({ isTrailSaveFailing: false });
    } catch (error) {
      if (store.getState().isTrailSaveFailing) return;
      console.warn('Writing fixes failed:', error);
      store.setState({ isTrailSaveFailing: true });
      playVibration(context, 'failure');
    }
  }

  function dispatchEvent(event: SamplerEvent, hunt: BufferHunt): void {
    const { state, sample } = reduceSampler(samplerState, event);
    samplerState = state;
    if (sample) void reportWrite(fixStorage.appendFix(packFix(sample), hunt));
  }

  void reportWrite(fixStorage.flushBuffer());
  return combineStops([
    adapters.locationProvider.onFix((fix) => {
      const hunt = selectRecordingHunt(store.getState());
      if (hunt) dispatchEvent({ type: 'fix', fix }, hunt);
    }),
    store.subscribe((state, previous) => {
      const previousHunt = selectRecordingHunt(previous);
      if (!previousHunt || previousHunt.huntId === selectRecordingHunt(state)?.huntId) return;
      dispatchEvent({ type: 'stop' }, previousHunt);
      void reportWrite(fixStorage.flushBuffer());
    }),
  ]);
}
