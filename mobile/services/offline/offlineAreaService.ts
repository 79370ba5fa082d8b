import {
  estimateDownload,
  findExceededOfflineLimit,
  OFFLINE_LIMITS,
  offlineAreaSchema,
  type OfflineArea,
  type OfflineRegion,
} from '@furrow/core';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DownloadEvent } from '../../adapters/offlinePacks/offlinePacks';
import type { AccountContext } from '../accountContext';
import { createStoredAreas } from './storedAreas';

interface OfflineAreaState {
  /** Newest first. */
  areas: OfflineArea[];
  /** The downloaded fraction, from 0 to 1, by area id. It is not stored. */
  fractionsById: Record<string, number>;
}

/** The areas stay on this phone. Opening the service resumes their interrupted downloads. */
export interface OfflineAreaService {
  store: StoreApi<OfflineAreaState>;
  /** Resolves once the download has started or failed. Rejects past one of `OFFLINE_LIMITS`. */
  createArea(name: string, region: OfflineRegion): Promise<OfflineArea>;
  /** Does nothing unless the area has failed. */
  retryDownload(areaId: string): Promise<void>;
  deleteArea(areaId: string): Promise<void>;
}

export async function openOfflineAreaService({
  adapters,
  closeSignal,
  errorLog,
  userId,
}: AccountContext): Promise<OfflineAreaService> {
  const { connectivity, device, offlinePacks } = adapters;
  const storedAreas = createStoredAreas(adapters, userId);
  const initialAreas = (await storedAreas.readValue()) ?? [];
  const store = createStore<OfflineAreaState>(() => ({ areas: initialAreas, fractionsById: {} }));
  const mutex = new Mutex();

  const getAreas = (): OfflineArea[] => store.getState().areas;
  const findArea = (areaId: string): OfflineArea | undefined =>
    getAreas().find(({ id }) => id === areaId);
  const getDownloadingAreas = (): OfflineArea[] =>
    getAreas().filter(({ status }) => status === 'downloading');

  /** The store changes before the write, so that a failure is shown even when the disk is full. */
  function setStatus(areaId: string, status: OfflineArea['status'], sizeBytes?: number): void {
    const area = findArea(areaId);
    if (!area || area.status === status || closeSignal.aborted) return;
    const updatedArea = { ...area, status, sizeBytes: sizeBytes ?? area.sizeBytes };
    store.setState({ areas: getAreas().map((item) => (item === area ? updatedArea : item)) });
    mutex
      .runExclusive(() => storedAreas.writeValue(getAreas()))
      .catch((error) => errorLog.logError('saveOfflineAreas', error));
  }

  /** Applies `transform` again after the write, because a status can change during it. */
  async function updateAreas(transform: (areas: OfflineArea[]) => OfflineArea[]): Promise<void> {
    await storedAreas.writeValue(transform(getAreas()));
    store.setState({ areas: transform(getAreas()) });
  }

  function handleEvent(areaId: string, event: DownloadEvent): void {
    switch (event.type) {
      case 'progress':
        store.setState(({ fractionsById }) => ({
          fractionsById: { ...fractionsById, [areaId]: event.fraction },
        }));
        return setStatus(areaId, 'downloading');
      case 'complete':
        return setStatus(areaId, 'ready', event.sizeBytes);
      case 'error':
        errorLog.logError('downloadOfflineArea', event.message);
        return setStatus(areaId, 'failed');
    }
  }

  async function startDownload(area: OfflineArea): Promise<void> {
    try {
      if (!(await connectivity.isOnline())) return setStatus(area.id, 'failed');
      setStatus(area.id, 'downloading');
      await offlinePacks.startDownload(area.id, area, (event) => handleEvent(area.id, event));
    } catch (error) {
      handleEvent(area.id, { type: 'error', message: String(error) });
    }
  }

  async function createArea(name: string, region: OfflineRegion): Promise<OfflineArea> {
    const limit = findExceededOfflineLimit(getAreas(), region);
    if (limit) {
      throw new RangeError(`Cannot create offline area: ${limit} exceeds ${OFFLINE_LIMITS[limit]}`);
    }
    const area = offlineAreaSchema.parse({
      ...region,
      id: device.createUuid(),
      name,
      sizeBytes: estimateDownload(region).sizeBytes,
      status: 'downloading',
    });
    await updateAreas((areas) => [area, ...areas]);
    await startDownload(area);
    return area;
  }

  // A download can stall without an error when the network is lost. Later progress reverts this.
  const removeListener = connectivity.onConnectivityChange((isOnline) => {
    if (!isOnline) for (const { id } of getDownloadingAreas()) setStatus(id, 'failed');
  });
  closeSignal.addEventListener('abort', removeListener);
  for (const area of getDownloadingAreas()) void mutex.runExclusive(() => startDownload(area));

  return {
    store,
    createArea: (name, region) => mutex.runExclusive(() => createArea(name, region)),
    retryDownload: (areaId) =>
      mutex.runExclusive(async () => {
        const area = findArea(areaId);
        if (area?.status === 'failed') await startDownload(area);
      }),
    deleteArea: (areaId) =>
      mutex.runExclusive(async () => {
        await offlinePacks.deletePack(areaId);
        try {
          await updateAreas((areas) => areas.filter(({ id }) => id !== areaId));
        } catch (error) {
          // The area is still listed, and must not be `ready` without its tiles.
          setStatus(areaId, 'failed');
          throw error;
        }
      }),
  };
}
