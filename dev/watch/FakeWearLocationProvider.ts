import type { LocationFix } from '@furrow/core';
import type { WearLocationProvider } from '@furrow/wear/adapters/adapters';

import { Listeners } from './Listeners';

export class FakeWearLocationProvider implements WearLocationProvider {
  isGranted = true;
  isRunning = false;
  isLowPower = false;
  permissionRequestCount = 0;
  readonly startListeners = new Listeners();
  private readonly fixListeners = new Listeners<LocationFix>();

  hasPermission(): boolean {
    return this.isGranted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isGranted;
  }

  async startUpdates(): Promise<void> {
    if (!this.isGranted) throw new Error('Cannot start location updates: isGranted is false');
    this.isRunning = true;
    this.startListeners.emitValue();
  }

  async setIsLowPower(isLowPower: boolean): Promise<void> {
    this.isLowPower = isLowPower;
  }

  async stopUpdates(): Promise<void> {
    this.isRunning = false;
  }

  onFix(listener: (fix: LocationFix) => void): () => void {
    return this.fixListeners.addListener(listener);
  }

  /** Does nothing while updates are stopped. */
  emitFix(fix: LocationFix): void {
    if (this.isRunning) this.fixListeners.emitValue(fix);
  }
}
