import type { Connectivity } from '@furrow/mobile/adapters/connectivity/connectivity';

export class FakeConnectivity implements Connectivity {
  /** False is mobile data or a metered Wi-Fi. */
  hasWifi = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(public hasNetwork = true) {}

  async isOnline(): Promise<boolean> {
    return this.hasNetwork;
  }

  async isOnUnmeteredWifi(): Promise<boolean> {
    return this.hasNetwork && this.hasWifi;
  }

  onConnectivityChange(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `false` is airplane mode. */
  setIsOnline(isOnline: boolean): void {
    this.hasNetwork = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }
}
