import type { Display } from '@furrow/wear/adapters/adapters';

import { Listeners } from './Listeners';

export class FakeDisplay implements Display {
  private isWristLowered = false;
  private readonly updateListeners = new Listeners();

  isDimmed(): boolean {
    return this.isWristLowered;
  }

  onUpdate(listener: () => void): () => void {
    return this.updateListeners.addListener(listener);
  }

  raiseWrist(): void {
    this.isWristLowered = false;
    this.updateListeners.emitValue();
  }

  /** Repeating the call stands for the ambient update that comes once a minute. */
  lowerWrist(): void {
    this.isWristLowered = true;
    this.updateListeners.emitValue();
  }
}
