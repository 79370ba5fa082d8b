import type { CancelTimeout, Clock } from '@furrow/mobile/adapters/clock/clock';

interface PendingTimeout {
  dueAtMs: number;
  callback: () => void;
}

/** A clock that moves only when `advanceBy` is called. */
export class FakeClock implements Clock {
  utcOffsetMinutes = 0;
  private readonly timeouts = new Set<PendingTimeout>();

  constructor(private nowMs: number) {}

  getNowMs(): number {
    return this.nowMs;
  }

  getUtcOffsetMinutes(): number {
    return this.utcOffsetMinutes;
  }

  startTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timeout = { dueAtMs: this.nowMs + delayMs, callback };
    this.timeouts.add(timeout);
    return () => this.timeouts.delete(timeout);
  }

  /** Runs the timeouts that become due, in order. A negative `durationMs` sets the clock back. */
  advanceBy(durationMs: number): void {
    const targetMs = this.nowMs + durationMs;
    let timeout = this.findNextTimeout();
    while (timeout && timeout.dueAtMs <= targetMs) {
      this.timeouts.delete(timeout);
      this.nowMs = Math.max(this.nowMs, timeout.dueAtMs);
      timeout.callback();
      timeout = this.findNextTimeout();
    }
    this.nowMs = targetMs;
  }

  private findNextTimeout(): PendingTimeout | undefined {
    return [...this.timeouts].sort((first, second) => first.dueAtMs - second.dueAtMs)[0];
  }
}
