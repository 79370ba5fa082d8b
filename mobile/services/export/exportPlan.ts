import {
  formatFindNumber,
  formatTimestamp,
  getMediaKeys,
  mapChunks,
  type Entity,
  type EntityRecord,
  type Find,
  type Flag,
  type Hunt,
  type Site,
  type SyncRecord,
  type YieldToUi,
} from '@furrow/core';

import { listSyncRecords } from '../../store/recordStore';
import { getHuntTitle } from '../../utils/hunts/huntTitle';
import type { AccountContext } from '../accountContext';
import type { ComplianceService } from '../compliance/complianceService';
import { formatFieldTime } from './fieldTime';

const CHUNK_RECORD_COUNT = 500;
const MAX_TITLE_LENGTH = 50;
/** Windows refuses these in a file name, and a slash would start a directory. */
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}\s<>:"/\\|?*.]+/gu;

export interface PlannedMedia {
  mediaKey: string;
  kind: 'track' | 'image';
  /** The path inside the archive. */
  path: string;
}

export interface PlannedHunt {
  hunt: Hunt;
  finds: readonly Find[];
  flags: readonly Flag[];
  path: string;
}

/** A snapshot, so that a sync during the export cannot make its files disagree. */
export interface ExportPlan {
  exportedAt: string;
  recordsByEntity: Record<string, readonly EntityRecord<Entity>[]>;
  finds: readonly Find[];
  sites: readonly Site[];
  hunts: PlannedHunt[];
  media: PlannedMedia[];
}

type ReservePath = (stem: string, extension: string) => string;

/** Find numbers and hunt titles can repeat, and most file systems ignore case. */
function createPathReserver(): ReservePath {
  const reservedPaths = new Set<string>();
  return (stem, extension) => {
    let path = `${stem}.${extension}`;
    for (let copyNumber = 2; reservedPaths.has(path.toLowerCase()); copyNumber += 1) {
      path = `${stem}_${copyNumber}.${extension}`;
    }
    reservedPaths.add(path.toLowerCase());
    return path;
  };
}

function getHuntStem(hunt: Hunt): string {
  const date = formatFieldTime(hunt.startedAt, hunt.utcOffsetMinutes, 'YYYY-MM-DD');
  const title = [...getHuntTitle(hunt)].slice(0, MAX_TITLE_LENGTH).join('');
  return `${date} ${title}`.replace(RESERVED_CHARACTER_PATTERN, ' ').trim();
}

function getArchivePath(
  record: SyncRecord,
  mediaKey: string,
  index: number,
  reservePath: ReservePath,
): string {
  if (record.entity !== 'find' || !record.payload) return `media/${mediaKey}`;
  const label = formatFindNumber(record.payload) ?? `unnumbered-${record.id.slice(0, 8)}`;
  return reservePath(`photos/find-${label}-${index + 1}`, 'jpg');
}

function planRecordMedia(record: SyncRecord, reservePath: ReservePath): PlannedMedia[] {
  return getMediaKeys(record).map((mediaKey, index) => ({
    mediaKey,
    kind: record.entity === 'hunt' ? 'track' : 'image',
    path: getArchivePath(record, mediaKey, index, reservePath),
  }));
}

export async function planExport(
  { adapters, stores }: AccountContext,
  { checkFind, getReport }: ComplianceService,
  yieldToUi: YieldToUi,
): Promise<ExportPlan> {
  // Every store is read before the first yield.
  const reservePath = createPathReserver();
  const syncRecords = listSyncRecords(stores);
  const storedRecordsByEntity = Object.fromEntries(
    Object.entries(stores).map(([entity, store]) => [entity, store.getState().getAll()]),
  );
  const storedFinds = stores.find.getState().getAll();
  const sites = stores.site.getState().getAll();
  const hunts = stores.hunt
    .getState()
    .getAll()
    .map((hunt) => ({
      hunt,
      finds: stores.find.getState().getByHuntId(hunt.id),
      flags: stores.flag.getState().getByHuntId(hunt.id),
      path: reservePath(`hunts/${getHuntStem(hunt)}`, 'gpx'),
    }));
  await yieldToUi();

  // The stored `complianceStatus` predates any later change of rules or of Pro access.
  const findChunks = await mapChunks(storedFinds, CHUNK_RECORD_COUNT, yieldToUi, (chunk) =>
    chunk.map((find) => ({
      ...find,
      complianceStatus: checkFind(find).status,
      reportStatus: getReport(find)?.status ?? find.reportStatus,
    })),
  );
  const finds = findChunks.flat();
  const mediaChunks = await mapChunks(syncRecords, CHUNK_RECORD_COUNT, yieldToUi, (chunk) =>
    chunk.flatMap((record) => planRecordMedia(record, reservePath)),
  );

  return {
    exportedAt: formatTimestamp(adapters.clock.getNowMs()),
    recordsByEntity: { ...storedRecordsByEntity, find: finds },
    finds,
    sites,
    hunts,
    media: mediaChunks.flat(),
  };
}
