import { estimateDownload, type OfflineRegion } from '@furrow/core';
import type { ServiceAdapters } from '@furrow/mobile/adapters/adapters';
import type {
  DownloadEvent,
  DownloadListener,
  OfflinePacks,
} from '@furrow/mobile/adapters/offlinePacks/offlinePacks';

const KEY_PREFIX = 'fakeOfflinePacks/';
const STEP_COUNT = 20;
const STEP_DURATION_MS = 500;
/** Makes the downloaded `sizeBytes` differ from `estimateDownload`, as with Mapbox. */
const SIZE_TO_ESTIMATE_RATIO = 0.8;

type Dependencies = Pick<ServiceAdapters, 'clock' | 'connectivity' | 'keyValueStore'>;

/** A download takes ten seconds of `clock`, fails without a network, and stores its progress. */
export class FakeOfflinePacks implements OfflinePacks {
  private readonly cancelFunctions = new Map<string, () => void>();

  constructor(private readonly dependencies: Dependencies) {}

  async startDownload(
    packId: string,
    region: OfflineRegion,
    listener: DownloadListener,
  ): Promise<void> {
    const { clock, connectivity, keyValueStore } = this.dependencies;
    const key = KEY_PREFIX + packId;
    const sizeBytes = Math.round(estimateDownload(region).sizeBytes * SIZE_TO_ESTIMATE_RATIO);
    let completedStepCount = Number(await keyValueStore.getItem(key));
    let hasNetwork = await connectivity.isOnline();
    const removeListener = connectivity.onConnectivityChange((isOnline) => {
      hasNetwork = isOnline;
    });
    let cancelStep = clock.startTimeout(runStep, STEP_DURATION_MS);

    function cancelDownload(): void {
      cancelStep();
      removeListener();
    }

    function endDownload(event: DownloadEvent): void {
      cancelDownload();
      listener(event);
    }

    function runStep(): void {
      if (!hasNetwork) return endDownload({ type: 'error', message: 'The network is unreachable' });
      completedStepCount += 1;
      if (completedStepCount >= STEP_COUNT) return endDownload({ type: 'complete', sizeBytes });

      keyValueStore
        .setItem(key, String(completedStepCount))
        .catch((error) => endDownload({ type: 'error', message: String(error) }));
      cancelStep = clock.startTimeout(runStep, STEP_DURATION_MS);
      listener({ type: 'progress', fraction: completedStepCount / STEP_COUNT });
    }

    this.cancelFunctions.get(packId)?.();
    this.cancelFunctions.set(packId, cancelDownload);
    listener({ type: 'progress', fraction: completedStepCount / STEP_COUNT });
  }

  async deletePack(packId: string): Promise<void> {
    this.cancelFunctions.get(packId)?.();
    await this.dependencies.keyValueStore.removeItem(KEY_PREFIX + packId);
  }

  async hasPack(packId: string): Promise<boolean> {
    return (await this.dependencies.keyValueStore.getItem(KEY_PREFIX + packId)) !== null;
  }
}
