import { MS_PER_DAY, type SyncRecord } from '@furrow/core';

import type { AccountContext } from '../accountContext';
import type { RecordWrite } from '../storage/recordStorage';
import { getMediaTaskStatus, listMediaTasks, type RecordMediaTask } from './mediaTasks';
import type { SyncStore } from './syncState';

const RECENT_PERIOD_MS = 30 * MS_PER_DAY;

/** The download tasks of all records, by media key. */
interface DownloadIndex {
  /** These download on any network. */
  recentEntries: ReadonlyMap<string, RecordMediaTask>;
  /** These download on Wi-Fi or on request. */
  deferredEntries: ReadonlyMap<string, RecordMediaTask>;
}

/** The files of permissions and overlays are needed without signal, so they are never deferred. */
function isDeferred(record: SyncRecord, nowMs: number): boolean {
  if (!record.payload) return false;
  const cutoffMs = nowMs - RECENT_PERIOD_MS;
  if (record.entity === 'find') return Date.parse(record.payload.createdAt) < cutoffMs;
  return record.entity === 'hunt' && Date.parse(record.payload.startedAt) < cutoffMs;
}

/** Also keeps the download counts of `store`. No write iterates over `deferredEntries`. */
export function createDownloadIndex(
  { adapters, storage }: AccountContext,
  store: SyncStore,
): DownloadIndex {
  const recentEntries = new Map<string, RecordMediaTask>();
  const deferredEntries = new Map<string, RecordMediaTask>();
  const deferredKeysNotOnServer = new Set<string>();

  function removeEntry({ task: { mediaKey } }: RecordMediaTask): void {
    recentEntries.delete(mediaKey);
    deferredEntries.delete(mediaKey);
    deferredKeysNotOnServer.delete(mediaKey);
  }

  function addEntry(entry: RecordMediaTask): void {
    const { mediaKey, failure } = entry.task;
    if (isDeferred(entry.record, adapters.clock.getNowMs())) {
      deferredEntries.set(mediaKey, entry);
      if (failure?.code === 'not_found') deferredKeysNotOnServer.add(mediaKey);
    } else {
      recentEntries.set(mediaKey, entry);
    }
  }

  function applyWrites(writes: readonly RecordWrite[]): void {
    const previousRecords = writes.flatMap(({ previous }) => previous ?? []);
    const nextRecords = writes.map(({ next }) => next);
    const previousEntries = listMediaTasks(previousRecords, 'download');
    const nextEntries = listMediaTasks(nextRecords, 'download');
    if (previousEntries.length === 0 && nextEntries.length === 0) return;
    previousEntries.forEach(removeEntry);
    nextEntries.forEach(addEntry);

    const statuses = [...recentEntries.values()].map(({ task }) => getMediaTaskStatus(task));
    store.setState({
      downloadCount: statuses.filter((status) => status !== 'overdue').length,
      hasFailedDownload: statuses.includes('failed'),
      deferredFileCount: deferredEntries.size - deferredKeysNotOnServer.size,
    });
  }

  const recordsWithTasks = storage.getUnsettledRecords().filter(({ mediaTasks }) => mediaTasks);
  applyWrites(recordsWithTasks.map((next) => ({ previous: undefined, next })));
  storage.onWrite(applyWrites);
  return { recentEntries, deferredEntries };
}
