import type { LocationFix } from '@furrow/core';
import type {
  LocationAccess,
  LocationProvider,
} from '@furrow/mobile/adapters/location/locationProvider';

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = {
    permission: 'always',
    canAskAgain: true,
    isPrecise: true,
    isServiceEnabled: true,
  };
  isBackgroundTaskRegistered = false;
  private readonly positionListeners = new Set<(fix: LocationFix) => void>();
  private backgroundFixHandler: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  async getAccess(): Promise<LocationAccess> {
    return this.access;
  }

  async requestWhileInUsePermission(): Promise<void> {
    if (this.access.permission !== 'undetermined') return;
    this.access = { ...this.access, permission: 'whileInUse' };
  }

  async requestAlwaysPermission(): Promise<void> {
    if (this.access.permission !== 'whileInUse') return;
    this.access = { ...this.access, permission: 'always' };
  }

  async watchPosition(listener: (fix: LocationFix) => void): Promise<() => void> {
    this.positionListeners.add(listener);
    return () => this.positionListeners.delete(listener);
  }

  async startBackgroundUpdates(): Promise<void> {
    if (!this.isGranted()) {
      throw new Error(`Cannot start location updates: permission is ${this.access.permission}`);
    }
    this.isBackgroundTaskRegistered = true;
  }

  async stopBackgroundUpdates(): Promise<void> {
    this.isBackgroundTaskRegistered = false;
  }

  setBackgroundFixHandler(handler: (fixes: LocationFix[]) => Promise<void>): void {
    this.backgroundFixHandler = handler;
  }

  /** Delivers one batch as the platform would, and resolves once the app has handled it. */
  async deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (!this.isGranted() || !this.access.isServiceEnabled) return;
    for (const listener of this.positionListeners) fixes.forEach((fix) => listener(fix));
    if (this.isBackgroundTaskRegistered) await this.backgroundFixHandler?.(fixes);
  }

  private isGranted(): boolean {
    return this.access.permission === 'whileInUse' || this.access.permission === 'always';
  }
}
