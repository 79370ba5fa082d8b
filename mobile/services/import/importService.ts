import { formatTimestamp } from '@furrow/core';
import {
  countPlannedItems,
  createsRecords,
  planImport,
  readImportFile,
  type ByteSource,
  type ImportChoices,
  type ImportPlan,
  type ImportSource,
  type PlanContext,
  type ReportProgress,
} from '@furrow/core/import';
import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { i18n } from '../../i18n/i18n';
import { createSlicedYield } from '../../utils/createSlicedYield';
import type { PreferencesService } from '../account/preferencesService';
import type { AccountContext } from '../accountContext';
import type { FindNumberCounter } from '../finds/findNumberCounter';
import { openAccountState } from '../storage/storedState';
import type { ImportEntry } from './importEntry';
import { removeImport } from './removeImport';
import { writeImport } from './writeImport';

export class ImportCancelledError extends Error {}

export interface ImportOptions {
  /** Aborting rejects the call with an `ImportCancelledError`. */
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ImportPreview {
  fileName: string;
  source: ImportSource;
  plan: ImportPlan;
}

export interface ImportService {
  /** Newest first. */
  store: StoreApi<ImportEntry[]>;
  /** Rejects with an `ImportError` for a file that cannot be imported. */
  readFile(file: ByteSource, options?: ImportOptions): Promise<ImportSource>;
  /** Writes nothing. */
  planImport(
    source: ImportSource,
    choices: ImportChoices,
    options?: ImportOptions,
  ): Promise<ImportPlan>;
  /** After a cancellation, a failure or a kill, the records that were written are removed. */
  saveImport(preview: ImportPreview, options?: ImportOptions): Promise<void>;
  /** Resolves to the number of records that remain, because they were edited or are in use. */
  undoImport(importId: string): Promise<number>;
}

export async function openImportService(
  context: AccountContext & {
    findNumberCounter: FindNumberCounter;
    preferencesService: PreferencesService;
  },
): Promise<ImportService> {
  const { closeSignal, errorLog, stores } = context;
  const { clock, device } = context.adapters;
  const { store, updateState } = await openAccountState(context, 'imports');
  const mutex = new Mutex();

  function createReporter({ signal, onProgress }: ImportOptions = {}): ReportProgress {
    const yieldToUi = createSlicedYield(device.yieldToUi);
    return async (fraction) => {
      onProgress?.(fraction);
      await yieldToUi();
      if (signal?.aborted || closeSignal.aborted) throw new ImportCancelledError();
    };
  }

  function buildPlanContext(): PlanContext {
    return {
      importId: device.createUuid(),
      deviceId: context.deviceId,
      nowMs: clock.getNowMs(),
      unitSystem: context.preferencesService.getPreferences().unitSystem,
      records: {
        permission: stores.permission.getState().getAll(),
        site: stores.site.getState().getAll(),
        hunt: stores.hunt.getState().getAll(),
        find: stores.find.getState().getAll(),
        flag: stores.flag.getState().getAll(),
      },
      texts: i18n.t('import.recordTexts', { returnObjects: true }),
      createUuid: () => device.createUuid(),
      getUtcOffsetMinutes: (epochMs) => clock.getUtcOffsetMinutes(epochMs),
    };
  }

  async function updateEntry(importId: string, changes: Partial<ImportEntry>): Promise<void> {
    await updateState((entries) =>
      entries.map((entry) => (entry.importId === importId ? { ...entry, ...changes } : entry)),
    );
  }

  async function removeEntry(importId: string): Promise<void> {
    await updateState((entries) => entries.filter((entry) => entry.importId !== importId));
  }

  async function removeIncompleteImports(): Promise<number> {
    let keptCount = 0;
    for (const entry of store.getState().filter(({ isComplete }) => !isComplete)) {
      keptCount += await removeImport(context, entry);
      await removeEntry(entry.importId);
    }
    return keptCount;
  }

  /** After a failure the entry stays incomplete, so the next import or launch tries again. */
  async function rollBackImports(): Promise<void> {
    if (closeSignal.aborted) return;
    await removeIncompleteImports().catch((error: unknown) =>
      errorLog.logError('rollBackImports', error),
    );
  }

  async function saveImport(
    { fileName, source, plan }: ImportPreview,
    options?: ImportOptions,
  ): Promise<void> {
    const { importId } = plan;
    const importedAt = formatTimestamp(clock.getNowMs());
    const entry = { importId, fileName, importedAt, counts: countPlannedItems(plan) };
    await updateState((entries) => [
      { ...entry, isComplete: false, pendingMediaKeys: [] },
      ...entries,
    ]);
    try {
      await writeImport(
        {
          ...context,
          archive: source.type === 'export' ? source.furrowExport.archive : null,
          reportProgress: createReporter(options),
          storePendingKeys: (pendingMediaKeys) => updateEntry(importId, { pendingMediaKeys }),
        },
        plan,
      );
      if (createsRecords(plan))
        await updateEntry(importId, { isComplete: true, pendingMediaKeys: [] });
      else await removeEntry(importId);
    } catch (error) {
      await rollBackImports();
      throw error;
    }
  }

  await rollBackImports();

  return {
    store,
    readFile: (file, options) => readImportFile(file, clock.getNowMs(), createReporter(options)),
    planImport: (source, choices, options) =>
      mutex.runExclusive(async () => {
        // The plan would count the records of an incomplete import as repeats.
        await removeIncompleteImports();
        return planImport(source, choices, buildPlanContext(), createReporter(options));
      }),
    saveImport: (preview, options) => mutex.runExclusive(() => saveImport(preview, options)),
    undoImport: (importId) =>
      mutex.runExclusive(async () => {
        await updateEntry(importId, { isComplete: false });
        return removeIncompleteImports();
      }),
  };
}
