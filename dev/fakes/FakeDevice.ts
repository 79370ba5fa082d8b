import type { Device, DeviceInfo } from '@furrow/mobile/adapters/device/device';

/** Kept from before a test installs fake timers, which would never run the callback. */
const startRealTimeout = setTimeout;

export class FakeDevice implements Device {
  regionCode: string | null = 'GB';
  decimalSeparator = (0.5).toLocaleString().charAt(1);
  is24HourClock = true;
  openSettingsCallCount = 0;
  private isAppInForeground = true;
  private readonly foregroundListeners = new Set<(isInForeground: boolean) => void>();

  createUuid(): string {
    return crypto.randomUUID();
  }

  getDeviceInfo(): DeviceInfo {
    return { appVersion: '1.0.0', deviceModel: 'Fake phone', systemVersion: 'Fake OS 1' };
  }

  getRegionCode(): string | null {
    return this.regionCode;
  }

  getDecimalSeparator(): string {
    return this.decimalSeparator;
  }

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }

  isInForeground(): boolean {
    return this.isAppInForeground;
  }

  onForegroundChange(listener: (isInForeground: boolean) => void): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  yieldToUi(): Promise<void> {
    return new Promise((resolve) => startRealTimeout(resolve, 0));
  }

  async openSettings(): Promise<void> {
    this.openSettingsCallCount += 1;
  }

  setIsInForeground(isInForeground: boolean): void {
    this.isAppInForeground = isInForeground;
    for (const listener of this.foregroundListeners) listener(isInForeground);
  }
}
