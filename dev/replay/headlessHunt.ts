import { isAccurateFix, type Hunt, type LocationFix, type TrackFigures } from '@furrow/core';
import { createServices } from '@furrow/mobile/services/createServices';
import type { RecordingService } from '@furrow/mobile/services/hunts/recordingService';
import type { Account } from '@furrow/mobile/services/openAccount';

import { buildFakeSession } from '../fakes/buildFakeSession';
import { createFakeAdapters, type FakeAdapters } from '../fakes/createFakeAdapters';

/** Starts a hunt in the app's own services, and returns the account that records it. */
export async function startHeadlessHunt(adapters: FakeAdapters): Promise<Account> {
  const account = await createServices(adapters).sessionService.startSession(buildFakeSession());
  await account.recordingService.startHunt();
  return account;
}

/** Delivers `fixes` one by one, advancing the clock to the time of each that is not late. */
export async function deliverFixes(
  { clock, locationProvider }: FakeAdapters,
  fixes: readonly LocationFix[],
): Promise<void> {
  for (const fix of fixes) {
    clock.advanceBy(Math.max(0, fix.recordedAtMs - clock.getNowMs()));
    await locationProvider.deliverFixes([fix]);
  }
}

/** Advances the clock to the last of `sortedFixes`, and computes the live figures only once. */
export async function recordFixBatch(
  { clock }: FakeAdapters,
  recordingService: RecordingService,
  sortedFixes: readonly LocationFix[],
): Promise<void> {
  const startMs = clock.getNowMs();
  clock.advanceBy((sortedFixes.at(-1)?.recordedAtMs ?? startMs) - startMs);
  await recordingService.recordFixes(sortedFixes);
}

/** Records and ends a hunt without computing its live figures for each of `sortedFixes`. */
export async function recordHuntInOneBatch(
  adapters: FakeAdapters,
  sortedFixes: readonly LocationFix[],
): Promise<Hunt> {
  const { recordingService } = await startHeadlessHunt(adapters);
  await recordFixBatch(adapters, recordingService, sortedFixes);
  return recordingService.endHunt();
}

/** Records `fixes` as one hunt and returns the figures that its summary shows. */
export async function replayFixes(fixes: readonly LocationFix[]): Promise<TrackFigures> {
  if (!fixes.some(isAccurateFix)) {
    throw new Error(`None of the ${fixes.length} fixes has a position accurate to 25 m`);
  }
  const startedAtMs = fixes.reduce((minMs, fix) => Math.min(minMs, fix.recordedAtMs), Infinity);
  const adapters = createFakeAdapters(startedAtMs);
  const account = await startHeadlessHunt(adapters);
  await deliverFixes(adapters, fixes);

  const hunt = await account.recordingService.endHunt();
  const track = await account.huntService.loadTrack(hunt.id);
  await account.closeAccount();
  if (!track) throw new Error(`Hunt ${hunt.id} has no track file`);
  return track.figures;
}
