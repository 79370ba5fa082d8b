import {
  findSiteAt,
  FLAG_DEFAULTS,
  formatTimestamp,
  hasPosition,
  type Flag,
  type FlagOutcome,
  type OptionalPosition,
  type Position,
} from '@furrow/core';
import { Mutex } from 'async-mutex';

import type { AccountContext } from '../accountContext';
import { createFlagGuidance, type FlagGuidance } from './flagGuidance';
import { buildRenumberingEdits, selectFlagNumber, type FlagScope } from './flagNumbering';

/**
 * The defaults are a new id, the current time, the phone, and the hunt's site or, without a hunt,
 * the site at the position. `flagNumber` is replaced when it is in use.
 */
type FlagDetails = Partial<
  Pick<Flag, 'id' | 'createdAt' | 'utcOffsetMinutes' | 'source' | 'siteId' | 'flagNumber'>
>;

type FlagPosition = Pick<OptionalPosition, 'lat' | 'lon'> | null;

/** No two open flags of a site share a number: after any write, the newer one is renumbered. */
export interface FlagService extends FlagGuidance {
  createFlag(
    huntId: string | null,
    position: OptionalPosition | null,
    details?: FlagDetails,
  ): Promise<Flag>;
  /** The number that `createFlag` would assign. */
  getNextFlagNumber(huntId: string | null, position: Position | null): number;
  /** A blank `note` removes the note. */
  updateFlagNote(flagId: string, note: string): Promise<Flag>;
  moveFlag(flagId: string, position: OptionalPosition): Promise<Flag>;
  /** Stores only the outcome. `FindService` closes a flag together with its find or trash. */
  closeFlag(flagId: string, outcome: FlagOutcome, closedAtMs?: number): Promise<Flag>;
  /** The flag gets a new number if its own was reused while it was closed. */
  reopenFlag(flagId: string): Promise<Flag>;
  deleteFlag(flagId: string): Promise<void>;
}

export function createFlagService(context: AccountContext): FlagService {
  const { adapters, errorLog, repository, stores } = context;
  const { clock, device } = adapters;
  // Held from reading the numbers in use until the new one is stored.
  const numberMutex = new Mutex();

  function findSiteId(position: FlagPosition): string | null {
    if (!position || !hasPosition(position)) return null;
    return (
      findSiteAt(stores.site.getState().getAll(), stores.hunt.getState().getAll(), position)?.id ??
      null
    );
  }

  function buildScope(huntId: string | null, position: FlagPosition): FlagScope {
    const hunt = huntId ? stores.hunt.getState().getById(huntId) : undefined;
    return {
      huntId,
      siteId: hunt ? hunt.siteId : findSiteId(position),
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
    };
  }

  function insertFlag(
    huntId: string | null,
    position: OptionalPosition | null,
    details: FlagDetails,
  ): Promise<Flag> {
    const huntScope = buildScope(huntId, position);
    const scope = { ...huntScope, siteId: details.siteId ?? huntScope.siteId };
    const createdAt = details.createdAt ?? formatTimestamp(clock.getNowMs());
    return repository.insertRecord('flag', details.id ?? device.createUuid(), {
      ...FLAG_DEFAULTS,
      ...scope,
      accuracyM: position?.accuracyM ?? null,
      flagNumber: selectFlagNumber(stores, { ...scope, flagNumber: details.flagNumber }),
      source: details.source ?? 'phone',
      createdAt,
      utcOffsetMinutes:
        details.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(Date.parse(createdAt)),
    });
  }

  function startRenumbering(): void {
    if (buildRenumberingEdits(stores).length === 0) return;
    numberMutex
      .runExclusive(() => repository.writeEdits(buildRenumberingEdits(stores)))
      .catch((error: unknown) => errorLog.logError('renumberFlags', error));
  }

  stores.flag.subscribe(startRenumbering);
  stores.site.subscribe(startRenumbering);

  return {
    ...createFlagGuidance(context),

    createFlag: (huntId, position, details = {}) =>
      numberMutex.runExclusive(() => insertFlag(huntId, position, details)),

    getNextFlagNumber: (huntId, position) => selectFlagNumber(stores, buildScope(huntId, position)),

    updateFlagNote: (flagId, note) =>
      repository.updateRecord('flag', flagId, { note: note.trim() || null }),

    moveFlag: (flagId, { lat, lon, accuracyM }) =>
      repository.updateRecord('flag', flagId, { lat, lon, accuracyM }),

    closeFlag: (flagId, outcome, closedAtMs = clock.getNowMs()) =>
      repository.updateRecord('flag', flagId, { outcome, closedAt: formatTimestamp(closedAtMs) }),

    reopenFlag: (flagId) =>
      numberMutex.runExclusive(() =>
        repository.updateRecord('flag', flagId, {
          outcome: null,
          closedAt: null,
          flagNumber: selectFlagNumber(stores, repository.getRecord('flag', flagId)),
        }),
      ),

    deleteFlag: (flagId) => repository.deleteRecord('flag', flagId),
  };
}
