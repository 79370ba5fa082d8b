import type { CurrentHunt, WatchHuntEvent } from '@furrow/core';

import { selectUnfinishedHunt, selectUserId } from '../store/selectors';
import type { Change, ChangeSaver } from './changeSaver';
import type { LocationService } from './locationService';
import type { WearContext } from './wearContext';

/** Each method does nothing when the hunt's status does not allow it. */
export interface HuntService {
  startHunt(): Promise<void>;
  pauseHunt(): Promise<void>;
  resumeHunt(): Promise<void>;
  /** `endedAtMs` defaults to the current time. */
  endHunt(endedAtMs?: number): Promise<void>;
}

const REQUIRED_STATUSES: Record<'pause' | 'resume' | 'end', CurrentHunt['status'][]> = {
  pause: ['recording'],
  resume: ['paused'],
  end: ['recording', 'paused'],
};

export function createHuntService(
  { adapters: { clock, device }, store }: WearContext,
  { saveChange }: ChangeSaver,
  locationService: LocationService,
): HuntService {
  function buildChange(event: Omit<WatchHuntEvent, 'id' | 'userId'>): Change {
    const message = { id: device.createUuid(), userId: selectUserId(store.getState()), ...event };
    return { messages: [message], vibration: 'confirmation', notice: null };
  }

  function changeStatus(type: keyof typeof REQUIRED_STATUSES, atMs?: number): Promise<void> {
    const nowMs = Math.round(clock.getNowMs());
    return saveChange('change', ({ hunt }) => {
      if (!hunt || !REQUIRED_STATUSES[type].includes(hunt.status)) return null;
      // `statusChangedAtMs` can come from the phone's clock, which may be ahead of the watch's.
      const at = atMs ?? Math.max(nowMs, hunt.statusChangedAtMs + 1);
      return buildChange({ type, at, huntId: hunt.id, huntStartedAtMs: hunt.startedAtMs });
    });
  }

  return {
    pauseHunt: () => changeStatus('pause'),
    resumeHunt: () => changeStatus('resume'),
    endHunt: (endedAtMs) => changeStatus('end', endedAtMs),

    startHunt() {
      const at = Math.round(clock.getNowMs());
      const { lat = null, lon = null } = locationService.getRecentFix() ?? {};
      return saveChange('change', (state) => {
        if (selectUnfinishedHunt(state)) return null;
        const huntId = device.createUuid();
        return buildChange({ type: 'start', at, huntId, huntStartedAtMs: at, lat, lon });
      });
    },
  };
}
