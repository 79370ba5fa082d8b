import {
  FLAG_DEFAULTS,
  formatTimestamp,
  getNextFlagNumber,
  type AccurateFix,
  type Flag,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';

export interface FlagService {
  createFlag(huntId: string, fix: AccurateFix): Promise<Flag>;
  /** A blank `note` removes the note. */
  updateFlagNote(flagId: string, note: string): Promise<Flag>;
  deleteFlag(flagId: string): Promise<void>;
}

export function createFlagService({ adapters, repository, stores }: AccountContext): FlagService {
  return {
    createFlag(huntId, { lat, lon, accuracyM }) {
      const nowMs = adapters.clock.getNowMs();
      return repository.insertRecord('flag', adapters.device.createUuid(), {
        ...FLAG_DEFAULTS,
        huntId,
        lat,
        lon,
        accuracyM,
        flagNumber: getNextFlagNumber(stores.flag.getState().getByHuntId(huntId)),
        source: 'phone',
        createdAt: formatTimestamp(nowMs),
        utcOffsetMinutes: adapters.clock.getUtcOffsetMinutes(nowMs),
      });
    },
    updateFlagNote: (flagId, note) =>
      repository.updateRecord('flag', flagId, { note: note.trim() || null }),

    deleteFlag: (flagId) => repository.deleteRecord('flag', flagId),
  };
}
