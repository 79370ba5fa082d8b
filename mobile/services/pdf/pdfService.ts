import { awaitWithTimeout } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import { getMediaPath } from '../media/mediaPaths';
import type { SyncService } from '../sync/syncService';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const NATIVE_CALL_TIMEOUT_MS = 60_000;
/** The web view decodes every photo at 4 bytes a pixel, which makes 192 MB at 4:3. */
const MAX_PIXEL_COUNT = 64_000_000;
/** At 4 bytes a character, this stays within the 255 bytes of a file name. */
const MAX_FILE_NAME_LENGTH = 60;
const UNSAFE_FILE_NAME_PATTERN = /[\s\p{Cc}"#%*./:<>?[\\\]^`{|}]+/gu;

export interface PdfPhotos {
  dataUrisByKey: ReadonlyMap<string, string>;
  /** The photos that could not be downloaded or read. */
  missingCount: number;
  /** The photos beyond `MAX_PIXEL_COUNT`. */
  excessCount: number;
}

export interface PdfService {
  /** Downloads the photos, and encodes them again without metadata. Never rejects. */
  loadPhotos(
    photoKeys: readonly string[],
    maxSidePx: number,
    signal?: AbortSignal,
  ): Promise<PdfPhotos>;
  /** Prints `html` and opens the share sheet, unless `signal` has aborted by then. */
  sharePdf(html: string, title: string, signal?: AbortSignal): Promise<void>;
}

function buildFileName(title: string): string {
  const characters = [...title.replace(UNSAFE_FILE_NAME_PATTERN, ' ')];
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join('').trim()}.pdf`;
}

export function createPdfService(
  { adapters, errorLog, userId }: AccountContext,
  syncService: Pick<SyncService, 'fetchMedia'>,
): PdfService {
  const { clock, fileStore, pdfPrinter, photoEncoder, shareSheet } = adapters;

  async function downloadPhotos(photoKeys: readonly string[], signal?: AbortSignal): Promise<void> {
    const downloads = Promise.all(photoKeys.map((key) => syncService.fetchMedia(key, signal)));
    await awaitWithTimeout(downloads, DOWNLOAD_TIMEOUT_MS, clock).catch((error: unknown) =>
      errorLog.logError('downloadPdfPhotos', error),
    );
  }

  /** A stored photo can still hold EXIF data, such as one from an imported archive. */
  async function inlinePhoto(photoKey: string, maxSidePx: number): Promise<string | null> {
    const path = getMediaPath(userId, photoKey);
    if (!(await fileStore.hasFile(path))) return null;
    return pdfPrinter.inlineJpeg(await photoEncoder.encodeJpeg(fileStore.getUri(path), maxSidePx));
  }

  return {
    async loadPhotos(photoKeys, maxSidePx, signal) {
      const includedKeys = photoKeys.slice(0, Math.floor(MAX_PIXEL_COUNT / maxSidePx ** 2));
      await downloadPhotos(includedKeys, signal);

      const dataUrisByKey = new Map<string, string>();
      for (const photoKey of includedKeys) {
        if (signal?.aborted) break;
        const dataUri = await awaitWithTimeout(
          inlinePhoto(photoKey, maxSidePx),
          NATIVE_CALL_TIMEOUT_MS,
          clock,
        ).catch((error: unknown) => errorLog.logError('inlinePdfPhoto', error));
        if (dataUri) dataUrisByKey.set(photoKey, dataUri);
      }
      return {
        dataUrisByKey,
        missingCount: includedKeys.length - dataUrisByKey.size,
        excessCount: photoKeys.length - includedKeys.length,
      };
    },

    async sharePdf(html, title, signal) {
      const bytes = await awaitWithTimeout(
        pdfPrinter.printPdf(html),
        NATIVE_CALL_TIMEOUT_MS,
        clock,
      );
      if (signal?.aborted) return;
      const fileName = buildFileName(title);
      const file = await fileStore.createTemporaryFile(fileName);
      await file.appendChunks([bytes]);
      await shareSheet.shareFile({ uri: file.getUri(), fileName, mimeType: 'application/pdf' });
    },
  };
}
