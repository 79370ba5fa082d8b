import { formatTimestamp, hasPosition, type Find, type Flag, type Hunt } from '@furrow/core';

import type { ParsedFindFields } from '../../validation/findFields';
import type { AccountContext } from '../accountContext';
import { isLaterVisit } from '../flags/isLaterVisit';
import type { RecordingService } from '../hunts/recordingService';
import type { FindOrigin } from './findDraft';
import { extractFindspot, type Findspot } from './findspot';

/**
 * A new find here and now, or the `id` of a hunt to add a find to, a flag to close, a find from
 * the same hole, a find to edit or a draft to resume.
 */
export type DraftSource =
  { type: 'new' } | { type: 'hunt' | 'flag' | 'sameHole' | 'find' | 'draft'; id: string };

/** The values with which a form opens. */
export interface DraftSeed {
  origin: FindOrigin;
  /** `current` is the phone's position, which may have yet to arrive. */
  findspot: Findspot | 'current' | null;
  fields?: Partial<ParsedFindFields>;
  flagId?: string;
  groupId?: string | null;
  editedFind?: Find;
}

type SeedContext = AccountContext & { recordingService: RecordingService };

function buildCurrentSeed({ adapters, recordingService, stores }: SeedContext): DraftSeed {
  const nowMs = adapters.clock.getNowMs();
  const { huntId, status } = recordingService.store.getState();
  // `findHuntAt` reads every hunt, and a recording hunt always spans the present.
  const hunt =
    huntId && status === 'recording'
      ? stores.hunt.getState().getById(huntId)
      : recordingService.findHuntAt(nowMs);
  return {
    origin: {
      createdAt: formatTimestamp(nowMs),
      huntId: hunt?.id ?? null,
      siteId: hunt?.siteId ?? null,
    },
    findspot: 'current',
  };
}

function buildRecordSeed(record: Find | Flag): DraftSeed {
  const { createdAt, huntId, siteId } = record;
  return {
    origin: { createdAt, huntId, siteId },
    findspot: hasPosition(record) ? extractFindspot(record) : null,
  };
}

/** The find is dug now if a later hunt has returned to `record`, and otherwise is written up later. */
function buildRevisitSeed(context: SeedContext, record: Find | Flag): DraftSeed {
  const { origin } = buildCurrentSeed(context);
  const seed = buildRecordSeed(record);
  return origin.huntId !== null && origin.huntId !== record.huntId ? { ...seed, origin } : seed;
}

/** The user has left the field of a finished hunt, so the phone's position is not the findspot. */
function buildHuntSeed(context: SeedContext, hunt: Hunt): DraftSeed {
  const currentSeed = buildCurrentSeed(context);
  if (hunt.status !== 'finished' && currentSeed.origin.huntId === hunt.id) return currentSeed;
  return {
    origin: { createdAt: hunt.endedAt ?? hunt.startedAt, huntId: hunt.id, siteId: hunt.siteId },
    findspot: null,
  };
}

function buildFlagSeed(context: SeedContext, flag: Flag): DraftSeed {
  const seed = {
    ...buildRevisitSeed(context, flag),
    fields: { notes: flag.note ?? '' },
    flagId: flag.id,
  };
  if (!isLaterVisit(flag, context.locationService.getCurrentFix())) return seed;
  const { origin } = buildCurrentSeed(context);
  return { ...seed, origin: { ...origin, siteId: origin.siteId ?? flag.siteId } };
}

function buildSameHoleSeed(context: SeedContext, find: Find): DraftSeed {
  const { category, title, material, estAge, depthCm, detectorReading } = find;
  return {
    ...buildRevisitSeed(context, find),
    fields: { category, title, material, estAge, depthCm, detectorReading },
    groupId: find.groupId ?? find.id,
  };
}

/** Returns undefined when the source's record does not exist. */
export function buildDraftSeed(context: SeedContext, source: DraftSource): DraftSeed | undefined {
  if (source.type === 'new') return buildCurrentSeed(context);
  const find = context.stores.find.getState().getById(source.id);
  const flag = context.stores.flag.getState().getById(source.id);
  const hunt = context.stores.hunt.getState().getById(source.id);

  switch (source.type) {
    case 'hunt':
      return hunt && buildHuntSeed(context, hunt);
    case 'flag':
      return flag && buildFlagSeed(context, flag);
    case 'sameHole':
      return find && buildSameHoleSeed(context, find);
    case 'find':
      return (
        find && { ...buildRecordSeed(find), fields: find, groupId: find.groupId, editedFind: find }
      );
    case 'draft':
      return undefined;
  }
}
