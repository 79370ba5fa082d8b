import { Mutex } from 'async-mutex';

import { listSyncRecords } from '../../store/recordStore';
import type { AccountContext } from '../accountContext';
import type { ComplianceService } from '../compliance/complianceService';
import { getMediaPath } from '../media/mediaPaths';
import { planExport, type PlannedMedia } from './exportPlan';
import { formatFieldTime } from './fieldTime';
import { countPhotos, listImageBatches, type ImageBatch } from './imageBatches';
import { createMediaReader } from './mediaReader';
import { writeArchive } from './writeArchive';
import { createZipWriter, ZIP_LIMITS, ZipLimitError } from './zipWriter';

interface ExportOptions {
  includesImages: boolean;
  /** Limits the images to this batch. */
  imageBatch?: ImageBatch;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ExportedArchive {
  file: { uri: string; fileName: string; mimeType: string };
  sizeBytes: number;
  photoCount: number;
  /** The files that are not on this phone and could not be downloaded. */
  missingCounts: Record<PlannedMedia['kind'], number>;
}

export type ExportResult =
  { status: 'ready'; archive: ExportedArchive } | { status: 'cancelled' | 'tooLarge' | 'failed' };

export interface ExportService {
  /** Deletes the latest archive from the cache. Never rejects. */
  deleteArchive(): Promise<void>;
  /** Replaces the previous archive, and leaves no partial one. Never rejects. */
  exportData(options: ExportOptions): Promise<ExportResult>;
  listImageBatches(): ImageBatch[];
}

class ExportCancelledError extends Error {}

function selectMedia(
  media: PlannedMedia[],
  { includesImages, imageBatch }: ExportOptions,
): PlannedMedia[] {
  if (includesImages && !imageBatch) return media;
  const imageKeys = new Set(includesImages ? imageBatch?.mediaKeys : []);
  return media.filter(({ kind, mediaKey }) => kind === 'track' || imageKeys.has(mediaKey));
}

function countPlannedPhotos(media: readonly PlannedMedia[]): number {
  return countPhotos(media.map(({ mediaKey }) => mediaKey));
}

export function createExportService(
  context: AccountContext,
  complianceService: ComplianceService,
): ExportService {
  const { closeSignal, errorLog, userId } = context;
  const { clock, device, fileStore } = context.adapters;
  const mutex = new Mutex();

  function deleteArchive(): Promise<void> {
    return fileStore
      .deleteTemporaryFiles()
      .catch((error: unknown) => errorLog.logError('deleteArchive', error));
  }

  async function checkImageSize(media: readonly PlannedMedia[]): Promise<void> {
    let sizeBytes = 0;
    for (const { mediaKey } of media.filter(({ kind }) => kind === 'image')) {
      sizeBytes += await fileStore.getSizeBytes(getMediaPath(userId, mediaKey));
    }
    if (sizeBytes > ZIP_LIMITS.sizeBytes) {
      throw new ZipLimitError(`${sizeBytes} bytes of images exceed ZIP_LIMITS`);
    }
  }

  async function buildArchive(options: ExportOptions): Promise<ExportedArchive> {
    function throwIfCancelled(): void {
      if (options.signal?.aborted || closeSignal.aborted) throw new ExportCancelledError();
    }

    function onProgress(fraction: number): void {
      throwIfCancelled();
      options.onProgress?.(fraction);
    }

    const yieldToUi = (): Promise<void> => device.yieldToUi().then(throwIfCancelled);
    const plan = await planExport(context, complianceService, yieldToUi);
    const media = selectMedia(plan.media, options);
    await checkImageSize(media);

    const utcOffsetMinutes = clock.getUtcOffsetMinutes(clock.getNowMs());
    const date = formatFieldTime(plan.exportedAt, utcOffsetMinutes, 'YYYY-MM-DD');
    const batchSuffix = options.imageBatch ? `-photos-${options.imageBatch.id}` : '';
    const fileName = `furrow-${date}${batchSuffix}.zip`;
    const file = await fileStore.createTemporaryFile(fileName);
    const writer = createZipWriter(file, plan.exportedAt, yieldToUi);
    const readMedia = createMediaReader(context, options.signal);
    const archiveContext = { readMedia, writer, yieldToUi, onProgress };
    const missingMedia = await writeArchive({ ...plan, media }, archiveContext);
    const sizeBytes = await writer.finishArchive();

    const missingImageCount = missingMedia.filter(({ kind }) => kind === 'image').length;
    return {
      file: { uri: file.getUri(), fileName, mimeType: 'application/zip' },
      sizeBytes,
      photoCount: countPlannedPhotos(media) - countPlannedPhotos(missingMedia),
      missingCounts: { image: missingImageCount, track: missingMedia.length - missingImageCount },
    };
  }

  async function exportData(options: ExportOptions): Promise<ExportResult> {
    await deleteArchive();
    try {
      return { status: 'ready', archive: await buildArchive(options) };
    } catch (error) {
      await deleteArchive();
      if (error instanceof ExportCancelledError) return { status: 'cancelled' };
      errorLog.logError('exportData', error);
      return { status: error instanceof ZipLimitError ? 'tooLarge' : 'failed' };
    }
  }

  // The receiving app can still be reading after the share sheet has closed, so an archive stays
  // until the next launch or sign-out.
  void mutex.runExclusive(deleteArchive);
  closeSignal.addEventListener('abort', () => void mutex.runExclusive(deleteArchive));

  return {
    deleteArchive: () => mutex.runExclusive(deleteArchive),
    exportData: (options) => mutex.runExclusive(() => exportData(options)),
    listImageBatches: () => listImageBatches(listSyncRecords(context.stores)),
  };
}
