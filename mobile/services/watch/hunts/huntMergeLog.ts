import { areValuesEqual, type Hunt } from '@furrow/core';

import type { AccountContext } from '../../accountContext';
import { openAccountState } from '../../storage/storedState';
import { huntMergeStateSchema, type HuntMergeState } from '../storedSchemas';

const MAX_HUNT_COUNT = 100;

/** Holds the `HuntMergeState` of the latest hunts. */
export interface HuntMergeLog {
  getState(huntId: string): HuntMergeState;
  /** Writes nothing when `changes` equal the stored values. */
  updateState(huntId: string, changes: Partial<HuntMergeState>): Promise<void>;
  /** Follows `joinedHuntId`. Null for a hunt that is unknown or deleted. */
  resolveHunt(huntId: string): Hunt | null;
}

export async function openHuntMergeLog(context: AccountContext): Promise<HuntMergeLog> {
  const storedStates = await openAccountState(context, 'watchHunts');

  function getState(huntId: string): HuntMergeState {
    const states = storedStates.store.getState();
    return (
      states.find((state) => state.huntId === huntId) ?? huntMergeStateSchema.parse({ huntId })
    );
  }

  function resolveHunt(huntId: string): Hunt | null {
    const hunt = context.stores.hunt.getState().getById(huntId);
    if (hunt) return hunt;
    const { joinedHuntId } = getState(huntId);
    return joinedHuntId ? resolveHunt(joinedHuntId) : null;
  }

  return {
    getState,
    resolveHunt,

    async updateState(huntId, changes) {
      await storedStates.updateState((states) => {
        const previous = getState(huntId);
        const next = { ...previous, ...changes };
        if (areValuesEqual(previous, next)) return states;
        return [...states.filter((state) => state !== previous), next].slice(-MAX_HUNT_COUNT);
      });
    },
  };
}
