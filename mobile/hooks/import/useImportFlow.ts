import { ImportError, type ImportChoices } from '@furrow/core/import';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../adapters/filePicker/filePicker';
import type { ImportPreview } from '../../services/import/importService';
import { playHaptic } from '../../utils/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { useAccount, useAdapters, useServices } from '../useServices';
import { useCancellableTask } from './useCancellableTask';

export type ImportState =
  | { status: 'idle' }
  | { status: 'reading' | 'saving'; fileName: string }
  | { status: 'refused'; error: ImportError }
  | { status: 'preview' | 'done'; preview: ImportPreview };

export interface ImportFlow {
  state: ImportState;
  percent: number;
  choices: ImportChoices;
  /** True while the preview does not yet reflect `choices`. */
  isPlanning: boolean;
  chooseFile(): Promise<void>;
  changeChoices(changes: ImportChoices): void;
  saveImport(preview: ImportPreview): Promise<void>;
  cancelTask(): void;
  resetFlow(): void;
}

/** Leaving the screen cancels a running import. */
export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const { filePicker } = useAdapters();
  const { errorLog } = useServices();
  const { importService } = useAccount();
  const { percent, runTask, cancelTask } = useCancellableTask();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [file, setFile] = useState<PickedFile | null>(null);
  const [choices, setChoices] = useState<ImportChoices>({});
  const latestChoicesRef = useRef(choices);

  useEffect(
    () => () => void file?.releaseFile().catch((error) => errorLog.logError('releaseFile', error)),
    [file, errorLog],
  );

  function replaceChoices(nextChoices: ImportChoices): void {
    latestChoicesRef.current = nextChoices;
    setChoices(nextChoices);
  }

  async function readFile(pickedFile: PickedFile): Promise<ImportState> {
    try {
      const preview = await runTask(async ({ signal, onProgress }) => {
        const source = await importService.readFile(pickedFile, {
          signal,
          onProgress: (fraction) => onProgress(fraction / 2),
        });
        const plan = await importService.planImport(
          source,
          {},
          {
            signal,
            onProgress: (fraction) => onProgress((1 + fraction) / 2),
          },
        );
        return { fileName: pickedFile.name, source, plan };
      });
      return preview ? { status: 'preview', preview } : { status: 'idle' };
    } catch (error) {
      if (error instanceof ImportError) return { status: 'refused', error };
      setState({ status: 'idle' });
      throw error;
    }
  }

  const [chooseFile] = useAsyncAction(
    'readImportFile',
    async () => {
      const pickedFile = await filePicker.pickFile();
      if (!pickedFile) return;
      setFile(pickedFile);
      replaceChoices({});
      setState({ status: 'reading', fileName: pickedFile.name });
      setState(await readFile(pickedFile));
    },
    t('import.start.pickFailed'),
  );

  const [planAgain, isPlanning] = useAsyncAction('planImport', (preview: ImportPreview) =>
    runTask(async ({ signal }) => {
      let plannedChoices: ImportChoices | undefined;
      while (plannedChoices !== latestChoicesRef.current) {
        plannedChoices = latestChoicesRef.current;
        const plan = await importService.planImport(preview.source, plannedChoices, { signal });
        if (!signal.aborted) setState({ status: 'preview', preview: { ...preview, plan } });
      }
    }),
  );

  const [saveImport] = useAsyncAction('saveImport', async (preview: ImportPreview) => {
    let status: 'preview' | 'done' = 'preview';
    setState({ status: 'saving', fileName: preview.fileName });
    await runTask(async (options) => {
      await importService.saveImport(preview, options);
      status = 'done';
      playHaptic('success');
    }).finally(() => setState({ status, preview }));
  });

  return {
    state,
    percent,
    choices,
    isPlanning,
    chooseFile,
    saveImport,
    cancelTask,
    changeChoices(changes) {
      if (state.status !== 'preview') return;
      replaceChoices({ ...latestChoicesRef.current, ...changes });
      void planAgain(state.preview);
    },
    resetFlow() {
      cancelTask();
      setFile(null);
      setState({ status: 'idle' });
    },
  };
}
