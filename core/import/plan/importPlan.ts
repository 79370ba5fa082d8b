import { formatTimestamp, type EntityRecord, type Payload, type UnitSystem } from '../../records';
import type { RecordChanges } from '../../sync';
import type { ImportProblems, ItemLabel } from '../importProblem';
import type { TimedPoint } from '../sourceItems';
import type { TableChoices, TableFormat } from '../table/tableFormat';

/** In the order of writing: a record names only records of earlier entities, or of its own. */
export const IMPORTED_ENTITIES = ['permission', 'site', 'hunt', 'find', 'flag'] as const;
export type ImportedEntity = (typeof IMPORTED_ENTITIES)[number];

/** In the order in which their links depend on each other. */
export const LINKED_ENTITIES = ['site', 'hunt', 'find', 'flag'] as const;
export type LinkedEntity = (typeof LINKED_ENTITIES)[number];

/** Each choice has a default. Dates are `YYYY-MM-DD`. */
export interface ImportChoices extends TableChoices {
  pinEntity?: 'find' | 'flag';
  /** By the `importKey` of a track without usable times. The first is the default of the others. */
  huntDates?: Record<string, string>;
  /** For every find that has no date. */
  findDate?: string;
}

export interface PlanContext {
  importId: string;
  deviceId: string;
  nowMs: number;
  unitSystem: UnitSystem;
  /** The account's live records. */
  records: { [E in ImportedEntity]: readonly EntityRecord<E>[] };
  /** Written into records, in the user's language. */
  texts: { undatedFind: string; estimatedTimes: string; unnamedSite: string };
  createUuid(): string;
  getUtcOffsetMinutes(epochMs: number): number;
}

/** A file to copy from the archive. */
export interface PlannedFile {
  mediaKey: string;
  archivePath: string;
}

export interface PlannedRecord<E extends ImportedEntity> {
  entity: E;
  id: string;
  payload: Payload<E>;
  files?: PlannedFile[];
}

export interface PlannedHunt extends PlannedRecord<'hunt'> {
  /** The source of its track file and its figures. `shiftMs` is added to every time. */
  track?: { points: TimedPoint[]; shiftMs: number };
}

export interface PlannedFind extends PlannedRecord<'find'> {
  label: ItemLabel;
  /** Its number is reserved when it is written. */
  needsNumber: boolean;
  /** False when `createdAt` is not from the file. */
  isDated: boolean;
}

/** Photos for a record that an earlier part of the same export created. */
export interface PhotoAddition {
  entity: 'find' | 'permission';
  id: string;
  files: PlannedFile[];
}

/** Fills a record's empty reference to a hunt or a site. */
export type PlannedLink = {
  [E in LinkedEntity]: { entity: E; id: string; changes: RecordChanges<E> };
}[LinkedEntity];

/** Everything that an import would write. Building it changes nothing. */
export interface ImportPlan extends ImportProblems {
  importId: string;
  records: {
    permission: PlannedRecord<'permission'>[];
    site: PlannedRecord<'site'>[];
    hunt: PlannedHunt[];
    find: PlannedFind[];
    flag: PlannedRecord<'flag'>[];
  };
  /** Written after `records`, in order. */
  links: PlannedLink[];
  photoAdditions: PhotoAddition[];
  /** The items that the account already has. */
  repeatCount: number;
  unplacedItems: ItemLabel[];
  /** `date` is null until the user chooses it. */
  undatedHunts: { importKey: string; name: string; date: string | null }[];
  undatedFinds: { count: number; date: string } | null;
  tableFormat: TableFormat | null;
}

export function createEmptyPlan(importId: string): ImportPlan {
  return {
    importId,
    records: { permission: [], site: [], hunt: [], find: [], flag: [] },
    links: [],
    photoAdditions: [],
    repeatCount: 0,
    skippedItems: [],
    warnings: [],
    unplacedItems: [],
    undatedHunts: [],
    undatedFinds: null,
    tableFormat: null,
  };
}

/** The account's records and those of `plan`, with its `links` so far. */
export function listRecordsAfterImport<E extends LinkedEntity>(
  entity: E,
  plan: ImportPlan,
  { nowMs, records }: PlanContext,
): EntityRecord<E>[] {
  const updatedAt = formatTimestamp(nowMs);
  const plannedRecords: { [K in LinkedEntity]: PlannedRecord<K>[] } = plan.records;
  const changesById = new Map(plan.links.map(({ id, changes }) => [id, changes]));
  return [
    ...records[entity].map((record) =>
      changesById.has(record.id) ? { ...record, ...changesById.get(record.id) } : record,
    ),
    ...plannedRecords[entity].map(({ id, payload }) => ({ ...payload, id, updatedAt })),
  ];
}

/** The number of the account's records of `entity` that `links` changes. */
export function countLinkedRecords({ links, records }: ImportPlan, entity: LinkedEntity): number {
  const ids = new Set(links.filter((link) => link.entity === entity).map(({ id }) => id));
  for (const { id } of records[entity]) ids.delete(id);
  return ids.size;
}

export function countPlannedItems({
  records,
  photoAdditions,
}: ImportPlan): Record<ImportedEntity | 'photo', number> {
  const photoOwners = [...records.find, ...records.permission, ...photoAdditions];
  return {
    hunt: records.hunt.length,
    find: records.find.length,
    flag: records.flag.length,
    site: records.site.filter(({ payload }) => payload.mergedIntoId === null).length,
    permission: records.permission.length,
    photo: photoOwners.reduce((count, { files = [] }) => count + files.length, 0),
  };
}

/** False for a later part of an export, whose photos belong to the import of the first part. */
export function createsRecords({ records }: ImportPlan): boolean {
  return IMPORTED_ENTITIES.some((entity) => records[entity].length > 0);
}

export function needsDateOrder({ tableFormat }: ImportPlan): boolean {
  return (
    tableFormat !== null && tableFormat.ambiguousDate !== null && tableFormat.dateOrder === null
  );
}
