import type { WearDevice } from '@furrow/wear/adapters/adapters';

import { Listeners } from './Listeners';

export class FakeWearDevice implements WearDevice {
  private batteryPercent = 80;
  private headingDeg: number | null = null;
  private readonly backListeners = new Listeners();
  private readonly crownListeners = new Listeners<number>();
  private readonly batteryListeners = new Listeners<number>();
  private readonly headingListeners = new Listeners<number | null>();

  constructor(readonly exitApp: () => Promise<void>) {}

  createUuid(): string {
    return crypto.randomUUID();
  }

  onBackPress(listener: () => void): () => void {
    return this.backListeners.addListener(listener);
  }

  onCrownTurn(listener: (detentCount: number) => void): () => void {
    return this.crownListeners.addListener(listener);
  }

  onBatteryChange(listener: (percent: number) => void): () => void {
    listener(this.batteryPercent);
    return this.batteryListeners.addListener(listener);
  }

  onHeadingChange(listener: (headingDeg: number | null) => void): () => void {
    if (this.headingDeg !== null) listener(this.headingDeg);
    return this.headingListeners.addListener(listener);
  }

  isCompassRunning(): boolean {
    return this.headingListeners.hasListeners();
  }

  pressBack(): void {
    this.backListeners.emitValue();
  }

  turnCrown(detentCount: number): void {
    this.crownListeners.emitValue(detentCount);
  }

  setBatteryPercent(percent: number): void {
    if (percent === this.batteryPercent) return;
    this.batteryPercent = percent;
    this.batteryListeners.emitValue(percent);
  }

  /** Null stands for a watch without a compass. */
  setHeadingDeg(headingDeg: number | null): void {
    if (headingDeg === this.headingDeg) return;
    this.headingDeg = headingDeg;
    this.headingListeners.emitValue(headingDeg);
  }
}
