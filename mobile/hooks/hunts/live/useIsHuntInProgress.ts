import { useStore } from 'zustand';

import { useAccount } from '../../useServices';

/** True while this phone has a recording or paused hunt. Another phone's hunt does not count. */
export function useIsHuntInProgress(): boolean {
  const { stores, deviceId } = useAccount();
  return useStore(stores.hunt, (hunts) =>
    hunts
      .getAll()
      .some((hunt) => hunt.status !== 'finished' && hunt.recordingDeviceId === deviceId),
  );
}
