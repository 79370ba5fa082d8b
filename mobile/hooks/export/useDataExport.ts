import { useEffect, useRef, useState } from 'react';

import type { ExportResult } from '../../services/export/exportService';
import { playHaptic } from '../../utils/haptics';
import { useAccount } from '../useServices';

export type ExportState =
  { status: 'idle' } | { status: 'running'; percent: number } | ExportResult;

export interface DataExport {
  state: ExportState;
  includesImages: boolean;
  setIncludesImages(includesImages: boolean): void;
  startExport(): Promise<void>;
  cancelExport(): void;
}

/** Leaving the screen cancels a running export. */
export function useDataExport(): DataExport {
  const { exportService } = useAccount();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const [includesImages, setIncludesImages] = useState(true);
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
    startExport,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
