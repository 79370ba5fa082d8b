import { parseTrackFileInChunks, sortByTime, type Payload } from '@furrow/core';
import {
  buildTrackEntries,
  decodeText,
  type ImportPlan,
  type PhotoAddition,
  type PlannedFile,
  type PlannedFind,
  type PlannedHunt,
  type ReportProgress,
  type ZipArchive,
} from '@furrow/core/import';

import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import { writeTrackVersion } from '../hunts/trackVersions';
import { getMediaPath } from '../media/mediaPaths';
import { buildLinkEdits } from '../sites/linkSiteRecords';
import type { RecordEdit } from '../storage/recordEdits';

const BATCH_RECORD_COUNT = 100;
/** For the progress bar: a file takes about as long as this many records. */
const RECORDS_PER_FILE = 50;

export interface WriteContext extends AccountContext {
  findNumberCounter: FindNumberCounter;
  archive: ZipArchive | null;
  reportProgress: ReportProgress;
  /** Resolves once a removal of the import would delete the files of `mediaKeys`. */
  storePendingKeys(mediaKeys: string[]): Promise<void>;
}

/** One atomic write of records, after the writes of their files. */
interface Batch {
  recordCount: number;
  mediaKeys: string[];
  /** Writes the files, and resolves to the edits that name them. */
  prepareEdits(context: WriteContext): Promise<RecordEdit[]>;
}

type PlannedItem = ImportPlan['records'][keyof ImportPlan['records']][number];

function splitIntoBatches<T extends { id: string; files?: PlannedFile[] }>(
  items: readonly T[],
  buildEdits: (batchItems: T[], context: WriteContext) => Promise<RecordEdit[]> | RecordEdit[],
): Batch[] {
  return Array.from({ length: Math.ceil(items.length / BATCH_RECORD_COUNT) }, (_, index) => {
    const batchItems = items.slice(index * BATCH_RECORD_COUNT, (index + 1) * BATCH_RECORD_COUNT);
    const files = batchItems.flatMap((item) => item.files ?? []);
    return {
      recordCount: batchItems.length,
      mediaKeys: files.map(({ mediaKey }) => mediaKey),
      async prepareEdits(context) {
        await copyFiles(context, files);
        return buildEdits(batchItems, context);
      },
    };
  });
}

async function copyFiles(context: WriteContext, files: readonly PlannedFile[]): Promise<void> {
  const { adapters, archive, userId } = context;
  for (const [index, { mediaKey, archivePath }] of files.entries()) {
    const reportProgress = (): Promise<void> => context.reportProgress(index / files.length);
    await reportProgress();
    const bytes = await archive?.readEntry(archivePath, reportProgress);
    if (bytes) await adapters.fileStore.appendBytes(getMediaPath(userId, mediaKey), bytes);
  }
}

function buildInsertions(items: readonly PlannedItem[]): RecordEdit[] {
  return items.map((item) => ({ ...item, type: 'insert' }));
}

async function buildFindInsertions(
  finds: PlannedFind[],
  context: WriteContext,
): Promise<RecordEdit[]> {
  const count = finds.filter(({ needsNumber }) => needsNumber).length;
  let nextNumber = count > 0 ? await context.findNumberCounter.reserveFindNumber(count) : 0;
  return finds.map(({ id, payload, needsNumber }) => {
    const findNumber = needsNumber ? nextNumber++ : payload.findNumber;
    return { type: 'insert', entity: 'find', id, payload: { ...payload, findNumber } };
  });
}

function buildPhotoUpdates(additions: PhotoAddition[], { repository }: WriteContext): RecordEdit[] {
  return additions.map(({ entity, id, files }) => {
    const photoKeys = [
      ...repository.getRecord(entity, id).photoKeys,
      ...files.map(({ mediaKey }) => mediaKey),
    ];
    return { type: 'update', entity, id, changes: { photoKeys } };
  });
}

/** A finished hunt of an export keeps its file and figures. Any other hunt is analyzed. */
async function writeHuntTrack(context: WriteContext, hunt: PlannedHunt): Promise<Payload<'hunt'>> {
  const { payload, track, files = [] } = hunt;
  if (!track && payload.status === 'finished') {
    await copyFiles(context, files);
    return payload;
  }
  const yieldToUi = (): Promise<void> => context.reportProgress(0);
  const bytes = files[0] && (await context.archive?.readEntry(files[0].archivePath, yieldToUi));
  const entries = track
    ? await buildTrackEntries(track.points, track.shiftMs, yieldToUi)
    : await parseTrackFileInChunks(bytes ? decodeText(bytes) : '', yieldToUi);
  const startedAtMs = Date.parse(payload.startedAt);
  const endedAtMs = entries.reduce(
    (maxMs, entry) => Math.max(maxMs, entry.recordedAtMs),
    startedAtMs,
  );
  const { fields } = await writeTrackVersion(
    context,
    { entries, startedAtMs, endedAtMs },
    payload.trackKey,
  );
  return { ...payload, ...fields, status: 'finished' };
}

function buildHuntBatch(hunt: PlannedHunt): Batch {
  return {
    recordCount: 1,
    mediaKeys: [hunt.payload.trackKey],
    prepareEdits: async (context) =>
      buildInsertions([{ ...hunt, payload: await writeHuntTrack(context, hunt) }]),
  };
}

function getBatchCost({ recordCount, mediaKeys }: Batch): number {
  return recordCount + mediaKeys.length * RECORDS_PER_FILE;
}

/** No record is written before its files, or before a record that it names. */
export async function writeImport(context: WriteContext, plan: ImportPlan): Promise<void> {
  const { permission, site, hunt, find, flag } = plan.records;
  const batches = [
    ...splitIntoBatches([...permission, ...site], buildInsertions),
    ...hunt.map(buildHuntBatch),
    ...splitIntoBatches(
      sortByTime(find, ({ payload }) => payload.createdAt),
      buildFindInsertions,
    ),
    ...splitIntoBatches(flag, buildInsertions),
    ...splitIntoBatches(plan.links, buildLinkEdits),
    ...splitIntoBatches(plan.photoAdditions, buildPhotoUpdates),
  ];
  const highestNumber = find.reduce(
    (highest, { payload }) => Math.max(highest, payload.findNumber ?? 0),
    0,
  );
  await context.findNumberCounter.raiseCounter(highestNumber);

  const totalCost = batches.reduce((sum, batch) => sum + getBatchCost(batch), 0);
  let finishedCost = 0;
  for (const batch of batches) {
    const reportProgress: ReportProgress = (fraction) =>
      context.reportProgress((finishedCost + fraction * getBatchCost(batch)) / totalCost);
    await reportProgress(0);
    if (batch.mediaKeys.length > 0) await context.storePendingKeys(batch.mediaKeys);
    await context.repository.writeEdits(await batch.prepareEdits({ ...context, reportProgress }));
    finishedCost += getBatchCost(batch);
  }
  await context.reportProgress(1);
}
