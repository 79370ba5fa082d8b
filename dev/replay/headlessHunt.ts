import { isAccurateFix, type LocationFix, type TrackFigures } from '@furrow/core';
import { createServices } from '@furrow/mobile/services/createServices';
import type { Account } from '@furrow/mobile/services/openAccount';

import { buildFakeSession } from '../fakes/buildFakeSession';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';

export interface HeadlessHunt {
  adapters: FakeAdapters;
  account: Account;
}

/** Starts a hunt in the app's own services, on fake adapters. */
export async function startHeadlessHunt(startedAtMs: number): Promise<HeadlessHunt> {
  const adapters = createFakeAdapters(startedAtMs);
  const account = await createServices(adapters).sessionService.startSession(buildFakeSession());
  await account.recordingService.startHunt();
  return { adapters, account };
}

/** Advances the clock to the time of `fix`, unless the fix is late, and delivers it. */
export function deliverFix(
  { clock, locationProvider }: FakeAdapters,
  fix: LocationFix,
): Promise<void> {
  clock.advanceBy(Math.max(0, fix.recordedAtMs - clock.getNowMs()));
  return locationProvider.deliverFixes([fix]);
}

/** Records `fixes` as one hunt and returns the figures that its summary shows. */
export async function replayFixes(fixes: readonly LocationFix[]): Promise<TrackFigures> {
  if (!fixes.some(isAccurateFix)) {
    throw new Error(`None of the ${fixes.length} fixes has an accuracy of 25 m or better`);
  }
  const startedAtMs = fixes.reduce((minMs, fix) => Math.min(minMs, fix.recordedAtMs), Infinity);
  const { adapters, account } = await startHeadlessHunt(startedAtMs);
  for (const fix of fixes) await deliverFix(adapters, fix);

  const { id, distanceM, activeSeconds, idleSeconds, areaM2 } =
    await account.recordingService.endHunt();
  const track = await account.huntService.loadTrack(id);
  await account.closeAccount();
  const segmentCount = track?.figures.segmentCount ?? 0;
  return { distanceM, activeSeconds, idleSeconds, areaM2, segmentCount };
}
