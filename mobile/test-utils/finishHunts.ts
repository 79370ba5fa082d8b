import { waitUntilIdle } from './syncedApps';
import { walkNorth } from './walking';

/** Records and finishes `huntCount` short hunts, then waits for the sync that this starts. */
export async function finishHunts(phone, huntCount = 1) {
  for (let index = 0; index < huntCount; index += 1) {
    await phone.account.recordingService.startHunt();
    await walkNorth(phone, { distanceM: 30 });
    await phone.account.recordingService.endHunt();
  }
  await waitUntilIdle(phone);
}
