import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PdfPhotos } from '../../services/pdf/pdfService';
import { getPdfTitle, renderPdfHtml, type PdfDocument } from '../../utils/pdf/pdfDocument';
import { formatLocalTime } from '../../utils/timeFormatters';
import { useStatusTimeMs } from '../permissions/usePermissionEntries';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount, useAdapters } from '../useServices';

interface PdfPreview {
  /** `photos` and `html` are null while the photos load. */
  photos: PdfPhotos | null;
  html: string | null;
  isSharing: boolean;
  sharePdf: () => void;
  reloadPhotos: () => void;
}

export function usePdfPreview(document: PdfDocument): PdfPreview {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { pdfService } = useAccount();
  const nowMs = useStatusTimeMs();
  const date = formatLocalTime(nowMs, clock.getUtcOffsetMinutes(nowMs), 'date');
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ keyList: string; photos: PdfPhotos } | null>(null);
  const signalRef = useRef<AbortSignal>(undefined);
  const { photoSidePx } = document;
  // A string, so that a new `document` with the same photos does not load them again.
  const keyList = document.photoKeys.join();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    signalRef.current = signal;
    void pdfService
      .loadPhotos(keyList.split(',').filter(Boolean), photoSidePx, signal)
      .then((photos) => {
        if (!signal.aborted) setResult({ keyList, photos });
      });
    return () => controller.abort();
  }, [attemptCount, keyList, pdfService, photoSidePx]);

  const photos = result?.keyList === keyList ? result.photos : null;
  const html = useMemo(
    () => photos && renderPdfHtml(document, photos.dataUrisByKey, date),
    [date, document, photos],
  );
  const [sharePdf, isSharing] = useAsyncAction(
    'sharePdf',
    async () => html && pdfService.sharePdf(html, getPdfTitle(document), signalRef.current),
    t('pdf.preview.failed'),
  );

  function reloadPhotos(): void {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }

  return { photos, html, isSharing, sharePdf, reloadPhotos };
}
