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

import type { CancelTimeout } from '../../adapters/clock/clock';
import type { DownloadEvent } from '../../adapters/offlinePacks/offlinePacks';
import type { AccountContext } from '../accountContext';
import { openAccountState } from '../storage/storedState';

/** A download without an event for this time is `failed`. Later progress reverts that. */
const STALL_TIMEOUT_MS = 60_000;

interface OfflineAreaState {
  /** Newest first. */
  areas: OfflineArea[];
  /** The downloaded fraction, from 0 to 1, by area id. It is not stored. */
  fractionsById: Record<string, number>;
}

/** The areas stay on this phone. Unfinished downloads resume at launch and on reconnecting. */
export interface OfflineAreaService {
  store: StoreApi<OfflineAreaState>;
  /** Resolves once the download has started or failed. Rejects past one of `OFFLINE_LIMITS`. */
  createArea(name: string, region: OfflineRegion): Promise<OfflineArea>;
  /** Does nothing unless the area has failed. */
  retryDownload(areaId: string): Promise<void>;
  deleteArea(areaId: string): Promise<void>;
}

export async function openOfflineAreaService(context: AccountContext): Promise<OfflineAreaService> {
  const { adapters, closeSignal, errorLog } = context;
  const { clock, connectivity, device, offlinePacks } = adapters;
  const storedAreas = await openAccountState(context, 'offlineAreas');
  const store = createStore<OfflineAreaState>(() => ({ areas: [], fractionsById: {} }));
  /** The areas whose last write failed. `store` reports them as `failed`, so the user can retry. */
  const unsavedAreaIds = new Set<string>();
  const stallTimeoutsById = new Map<string, CancelTimeout>();
  const mutex = new Mutex();

  const getAreas = (): OfflineArea[] => store.getState().areas;
  const findArea = (areaId: string): OfflineArea | undefined =>
    getAreas().find(({ id }) => id === areaId);

  function publishAreas(): void {
    const areas = storedAreas.store
      .getState()
      .map((area) => (unsavedAreaIds.has(area.id) ? { ...area, status: 'failed' as const } : area));
    store.setState({ areas });
  }

  /** Never rejects. */
  async function setStatus(
    areaId: string,
    status: OfflineArea['status'],
    sizeBytes?: number,
  ): Promise<void> {
    try {
      await storedAreas.updateState((areas) => {
        const area = areas.find(({ id }) => id === areaId);
        if (!area || area.status === status || closeSignal.aborted) return areas;
        const updatedArea = { ...area, status, sizeBytes: sizeBytes ?? area.sizeBytes };
        return areas.map((item) => (item.id === areaId ? updatedArea : item));
      });
      if (unsavedAreaIds.delete(areaId)) publishAreas();
    } catch (error) {
      errorLog.logError('saveOfflineAreas', error);
      unsavedAreaIds.add(areaId);
      publishAreas();
    }
  }

  function restartStallTimeout(areaId: string): void {
    stallTimeoutsById.get(areaId)?.();
    const failArea = (): void => void setStatus(areaId, 'failed');
    stallTimeoutsById.set(areaId, clock.startTimeout(failArea, STALL_TIMEOUT_MS));
  }

  function handleEvent(areaId: string, event: DownloadEvent): Promise<void> {
    stallTimeoutsById.get(areaId)?.();
    switch (event.type) {
      case 'progress':
        restartStallTimeout(areaId);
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
      await setStatus(area.id, 'downloading');
      restartStallTimeout(area.id);
      await offlinePacks.startDownload(area.id, area, (event) => void handleEvent(area.id, event));
    } catch (error) {
      await handleEvent(area.id, { type: 'error', message: String(error) });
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
    await storedAreas.updateState((areas) => [area, ...areas]);
    await startDownload(area);
    return area;
  }

  /** Without a network this fails the downloads, which can otherwise stall without an error. */
  function restartUnfinishedDownloads(): void {
    void mutex.runExclusive(async () => {
      await Promise.all(
        getAreas()
          .filter(({ status }) => status !== 'ready')
          .map(startDownload),
      );
    });
  }

  publishAreas();
  storedAreas.store.subscribe(publishAreas);
  const removeListener = connectivity.onConnectivityChange(restartUnfinishedDownloads);
  closeSignal.addEventListener('abort', () => {
    removeListener();
    for (const cancelTimeout of stallTimeoutsById.values()) cancelTimeout();
  });
  restartUnfinishedDownloads();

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
          await storedAreas.updateState((areas) => areas.filter(({ id }) => id !== areaId));
        } catch (error) {
          // The area is still listed, and must not be `ready` without its tiles.
          await setStatus(areaId, 'failed');
          throw error;
        }
      }),
  };
}
