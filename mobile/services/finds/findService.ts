import {
  areValuesEqual,
  FIND_DEFAULTS,
  formatTimestamp,
  isTrash,
  type Find,
  type OptionalPosition,
  type Payload,
} from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { ComplianceService } from '../compliance/complianceService';
import type { RecordEdit } from '../storage/recordEdits';
import { createSuffixTracker, type SuffixTracker } from './findNumberSuffixTracker';
import { getFindUtcOffset } from './findTime';

/** Set by this service, the repository or the server. */
type DerivedField =
  'complianceStatus' | 'utcOffsetMinutes' | 'removedPhotoKeys' | 'findNumberSuffix';

export type FindChanges = Partial<Omit<Payload<'find'>, DerivedField>>;

/** An omitted field gets its value in `FIND_DEFAULTS`. */
export type FindInput = FindChanges &
  Pick<Find, 'id' | 'category' | 'huntId' | 'createdAt' | 'source'>;

type TrashInput = Pick<Find, 'huntId'> &
  Partial<OptionalPosition & Pick<Find, 'id' | 'siteId' | 'createdAt' | 'source'>>;

/** Set from the circumstances of the find, or outside its form. */
type ContextField =
  | keyof OptionalPosition
  | 'findNumber'
  | 'huntId'
  | 'siteId'
  | 'groupId'
  | 'createdAt'
  | 'source'
  | 'needsCompletion'
  | 'region'
  | 'reportStatus'
  | 'reportReference'
  | 'importId'
  | 'importKey';

/** The fields of the find form. A new field of a find is one of these until it is listed above. */
export type FindDetails = Omit<Payload<'find'>, DerivedField | ContextField>;

/** A change to one of these completes a quick find from the watch. */
const DETAIL_FIELDS: (keyof FindDetails)[] = [
  'category',
  'title',
  'material',
  'quantity',
  'estAge',
  'depthCm',
  'weightKg',
  'detectorReading',
  'notes',
  'photoKeys',
];

/** Sync erases the file of each photo that an edit or a deletion removes. */
export interface FindService extends SuffixTracker {
  /** `siteId` defaults to the hunt's and `region` to the user's. The same write closes the flag `flagId`. */
  createFind(input: FindInput, flagId?: string | null): Promise<Find>;
  /** Creates one piece of trash without a number. `createdAt` defaults to the current time. */
  logTrash(input: TrashInput, flagId?: string | null): Promise<Find>;
  updateFind(findId: string, changes: FindChanges): Promise<Find>;
  deleteFind(findId: string): Promise<void>;
  /** Deletes the find, and reopens the flag `flagId` in the same write. */
  undoFind(findId: string, flagId?: string | null): Promise<void>;
}

export function createFindService(
  context: AccountContext,
  { checkFind, getCurrentRegionId }: ComplianceService,
): FindService {
  const { adapters, repository, stores } = context;
  const { clock, device } = adapters;

  /** Empty when the flag has been deleted. */
  function buildFlagEdits(
    flagId: string | null | undefined,
    changes: Pick<Payload<'flag'>, 'closedAt' | 'outcome'>,
  ): RecordEdit[] {
    if (!flagId || !stores.flag.getState().getById(flagId)) return [];
    return [{ type: 'update', entity: 'flag', id: flagId, changes }];
  }

  /** A group has the id of its first find, which joins it when the second is created. */
  function buildGroupEdits(groupId: string | null): RecordEdit[] {
    if (!groupId || stores.find.getState().getById(groupId)?.groupId !== null) return [];
    return [{ type: 'update', entity: 'find', id: groupId, changes: { groupId } }];
  }

  async function createFind(input: FindInput, flagId?: string | null): Promise<Find> {
    const hunt = input.huntId ? stores.hunt.getState().getById(input.huntId) : undefined;
    const fields = {
      ...FIND_DEFAULTS,
      ...input,
      siteId: input.siteId ?? hunt?.siteId ?? null,
      region: input.region ?? getCurrentRegionId(),
      utcOffsetMinutes: getFindUtcOffset(clock, Date.parse(input.createdAt), hunt),
    };
    const payload = { ...fields, complianceStatus: checkFind(fields).status };
    await repository.writeEdits([
      { type: 'insert', entity: 'find', id: input.id, payload },
      ...buildGroupEdits(payload.groupId),
      ...buildFlagEdits(flagId, {
        closedAt: formatTimestamp(clock.getNowMs()),
        outcome: isTrash(input) ? 'trash' : 'find',
      }),
    ]);
    return repository.getRecord('find', input.id);
  }

  return {
    ...createSuffixTracker(context),
    createFind,

    logTrash: (input, flagId) =>
      createFind(
        {
          ...input,
          category: 'trash',
          id: input.id ?? device.createUuid(),
          createdAt: input.createdAt ?? formatTimestamp(clock.getNowMs()),
          source: input.source ?? 'phone',
        },
        flagId,
      ),

    async updateFind(findId, changes) {
      const previous = repository.getRecord('find', findId);
      const next = { ...previous, ...changes };
      const hasSameDetails = DETAIL_FIELDS.every((name) =>
        areValuesEqual(previous[name], next[name]),
      );
      const hasSameTime = next.createdAt === previous.createdAt;
      const derivedChanges = {
        needsCompletion: next.needsCompletion && hasSameDetails,
        utcOffsetMinutes: hasSameTime
          ? previous.utcOffsetMinutes
          : getFindUtcOffset(clock, Date.parse(next.createdAt), previous),
      };
      return repository.updateRecord('find', findId, {
        ...changes,
        ...derivedChanges,
        complianceStatus: checkFind({ ...next, ...derivedChanges }).status,
      });
    },

    deleteFind: (findId) => repository.deleteRecord('find', findId),

    undoFind: (findId, flagId) =>
      repository.writeEdits([
        ...buildFlagEdits(flagId, { closedAt: null, outcome: null }),
        { type: 'delete', entity: 'find', id: findId },
      ]),
  };
}
