import {
  isChunkDue,
  MAX_CHUNK_FIX_COUNT,
  packedFixSchema,
  parseJson,
  watchFixChunkSchema,
  type PackedFix,
  type WatchFixChunk,
} from '@furrow/core';
import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import type { WearContext } from './wearContext';

const FIX_PREFIX = 'v2/fix/';
const CHUNK_PREFIX = 'v2/chunk/';
const BUFFER_HUNT_KEY = 'v2/bufferHunt';

const bufferHuntSchema = watchFixChunkSchema.pick({
  userId: true,
  huntId: true,
  huntStartedAtMs: true,
});
export type BufferHunt = z.infer<typeof bufferHuntSchema>;

/**
 * Writes each fix twice: alone into the buffer, then as part of a chunk. No write grows with the
 * hunt. A failed write rejects, but its fixes stay in memory and are still sent.
 */
export interface FixStorage {
  appendFix(fix: PackedFix, hunt: BufferHunt): Promise<void>;
  /** Moves the buffer into chunks, including the fixes that an earlier launch left in it. */
  flushBuffer(): Promise<void>;
  removeChunks(acknowledgedIds: string[]): Promise<void>;
}

function getFixKey([recordedAtMs]: PackedFix): string {
  return FIX_PREFIX + recordedAtMs;
}

function getFirstFixMs({ fixes }: WatchFixChunk): number {
  return fixes[0]?.[0] ?? 0;
}

export function createFixStorage({ adapters, store }: WearContext): FixStorage {
  const { device, keyValueStore } = adapters;
  const mutex = new Mutex();
  let isLoaded = false;
  let buffer: PackedFix[] = [];
  let bufferHunt: BufferHunt | null = null;
  let isBufferHuntStored = false;

  async function readValues<T>(prefix: string, schema: z.ZodType<T>): Promise<T[]> {
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = await keyValueStore.multiGet(keys);
    return entries.map(([, json]) => parseJson(json, schema)).filter((value) => value !== null);
  }

  async function loadFixes(): Promise<void> {
    const chunks = await readValues(CHUNK_PREFIX, watchFixChunkSchema);
    const fixes = await readValues(FIX_PREFIX, packedFixSchema);
    bufferHunt = parseJson(await keyValueStore.getItem(BUFFER_HUNT_KEY), bufferHuntSchema);

    // A kill between the two writes of `writeChunks` leaves a chunk's fixes in the buffer too.
    const chunkedKeys = new Set(chunks.flatMap((chunk) => chunk.fixes.map(getFixKey)));
    await keyValueStore.multiRemove(fixes.map(getFixKey).filter((key) => chunkedKeys.has(key)));
    buffer = fixes
      .filter((fix) => !chunkedKeys.has(getFixKey(fix)))
      .sort(([firstMs], [secondMs]) => firstMs - secondMs);
    chunks.sort((first, second) => getFirstFixMs(first) - getFirstFixMs(second));
    isLoaded = true;
    store.setState({ chunks });
  }

  function runAfterLoad(task: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      if (!isLoaded) await loadFixes();
      await task();
    });
  }

  async function writeChunks(): Promise<void> {
    while (bufferHunt && buffer.length > 0) {
      const fixes = buffer.splice(0, MAX_CHUNK_FIX_COUNT);
      const chunk = { id: device.createUuid(), type: 'fixes' as const, ...bufferHunt, fixes };
      await keyValueStore
        .setItem(CHUNK_PREFIX + chunk.id, JSON.stringify(chunk))
        .finally(() => store.setState(({ chunks }) => ({ chunks: [...chunks, chunk] })));
      await keyValueStore.multiRemove(fixes.map(getFixKey));
    }
  }

  async function writeFix(fix: PackedFix): Promise<void> {
    if (!isBufferHuntStored)
      await keyValueStore.setItem(BUFFER_HUNT_KEY, JSON.stringify(bufferHunt));
    isBufferHuntStored = true;
    await keyValueStore.setItem(getFixKey(fix), JSON.stringify(fix));
  }

  async function writeChunksIfDue(): Promise<void> {
    const isDue = isChunkDue({
      fixCount: buffer.length,
      durationMs: (buffer.at(-1)?.[0] ?? 0) - (buffer[0]?.[0] ?? 0),
      unacknowledgedChunkCount: store.getState().chunks.length,
    });
    if (isDue) await writeChunks();
  }

  return {
    flushBuffer: () => runAfterLoad(writeChunks),

    appendFix: (fix, hunt) =>
      runAfterLoad(async () => {
        if (hunt.huntId !== bufferHunt?.huntId) {
          await writeChunks();
          bufferHunt = hunt;
          isBufferHuntStored = false;
        }
        buffer.push(fix);
        await writeFix(fix).finally(writeChunksIfDue);
      }),

    removeChunks: (acknowledgedIds) =>
      runAfterLoad(async () => {
        const { chunks } = store.getState();
        const removedIds = chunks.map(({ id }) => id).filter((id) => acknowledgedIds.includes(id));
        if (removedIds.length === 0) return;

        await keyValueStore.multiRemove(removedIds.map((id) => CHUNK_PREFIX + id));
        store.setState({ chunks: chunks.filter(({ id }) => !removedIds.includes(id)) });
      }),
  };
}
