import { formatTimestamp, type AccurateFix, type Flag } from '@furrow/core';

import type { AccountContext } from '../accountContext';

export interface FlagService {
  createFlag(huntId: string, fix: AccurateFix): Promise<Flag>;
  /** A blank `note` removes the note. */
  updateFlagNote(flagId: string, note: string): Promise<Flag>;
  deleteFlag(flagId: string): Promise<void>;
}

export function createFlagService({ adapters, repository }: AccountContext): FlagService {
  return {
    createFlag: (huntId, { lat, lon, accuracyM }) =>
      repository.insertRecord('flag', adapters.device.createUuid(), {
        huntId,
        lat,
        lon,
        accuracyM,
        note: null,
        source: 'phone',
        createdAt: formatTimestamp(adapters.clock.getNowMs()),
      }),

    updateFlagNote: (flagId, note) =>
      repository.updateRecord('flag', flagId, { note: note.trim() || null }),

    deleteFlag: (flagId) => repository.deleteRecord('flag', flagId),
  };
}
