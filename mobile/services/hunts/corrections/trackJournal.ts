import { getMediaKeys } from '@furrow/core';

import type { AccountContext } from '../../accountContext';
import { openAccountState } from '../../storage/storedState';
import { deleteTrackFile } from '../trackFiles';

/** Call before writing a new version of a track. `trackKeys` are the old key and the new one. */
export async function journalTrackKeys(
  context: AccountContext,
  huntId: string,
  trackKeys: string[],
): Promise<void> {
  const journal = await openAccountState(context, 'trackJournal');
  await journal.writeState({ huntId, trackKeys });
}

/** Deletes each journaled file that its hunt does not name, as a killed process can leave one. */
export async function deleteOrphanedTracks(context: AccountContext): Promise<void> {
  const journal = await openAccountState(context, 'trackJournal');
  const entry = journal.store.getState();
  // Without `storedHunt`, the record is corrupt and its `trackKey` is unknown.
  const storedHunt = entry && context.storage.getStoredRecord('hunt', entry.huntId);
  if (!storedHunt) return;

  const namedKeys = getMediaKeys(storedHunt.record);
  for (const trackKey of entry.trackKeys) {
    if (!namedKeys.includes(trackKey)) await deleteTrackFile(context, trackKey);
  }
}
