import { useEffect, useRef, useState } from 'react';

import type { ExportResult } from '../../services/export/exportService';
import { MAX_BATCH_IMAGE_COUNT, type ImageBatch } from '../../services/export/imageBatches';
import { playHaptic } from '../../utils/haptics';
import { useAccount } from '../useServices';

export type ExportState =
  { status: 'idle' } | { status: 'running'; percent: number } | ExportResult;

export interface DataExport {
  state: ExportState;
  includesImages: boolean;
  setIncludesImages(includesImages: boolean): void;
  /** Empty when the images are left out, or when one archive holds them all. */
  imageBatches: ImageBatch[];
  imageBatch: ImageBatch | undefined;
  /** Also leaves a finished export, so that the next batch can start. */
  selectImageBatch(batchId: string): void;
  startExport(): Promise<void>;
  cancelExport(): void;
}

/** Lists the batches again after each pull, which can add images. */
function useImageBatches(): ImageBatch[] {
  const { exportService, syncService } = useAccount();
  const [batches, setBatches] = useState(exportService.listImageBatches);
  useEffect(
    () =>
      syncService.store.subscribe(({ lastPulledAt }, previousState) => {
        if (lastPulledAt !== previousState.lastPulledAt)
          setBatches(exportService.listImageBatches());
      }),
    [exportService, syncService],
  );
  return batches;
}

/** Leaving the screen cancels a running export. */
export function useDataExport(): DataExport {
  const { exportService } = useAccount();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const [includesImages, setIncludesImages] = useState(true);
  const [batchId, setBatchId] = useState<string>();
  const allBatches = useImageBatches();
  const imageCount = allBatches.reduce((count, { mediaKeys }) => count + mediaKeys.length, 0);
  const imageBatches = includesImages && imageCount > MAX_BATCH_IMAGE_COUNT ? allBatches : [];
  const imageBatch = imageBatches.find(({ id }) => id === batchId) ?? imageBatches[0];
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Renders once per percent, however many files there are. */
  function showProgress(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    setState((previousState) =>
      previousState.status === 'running' && previousState.percent === percent
        ? previousState
        : { status: 'running', percent },
    );
  }

  async function startExport(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ status: 'running', percent: 0 });
    const result = await exportService.exportData({
      includesImages,
      imageBatch,
      signal: controllerRef.current.signal,
      onProgress: showProgress,
    });
    controllerRef.current = null;
    if (result.status === 'ready') playHaptic('success');
    setState(result);
  }

  return {
    state,
    includesImages,
    setIncludesImages,
    imageBatches,
    imageBatch,
    selectImageBatch(selectedId) {
      setBatchId(selectedId);
      if (selectedId !== imageBatch?.id) setState({ status: 'idle' });
    },
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
