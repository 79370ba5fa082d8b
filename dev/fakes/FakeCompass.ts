import type { Compass } from '@furrow/mobile/adapters/compass/compass';

/** Reports nothing until `reportHeading` is called, like a phone without a compass. */
export class FakeCompass implements Compass {
  private readonly listeners = new Set<(headingDeg: number | null) => void>();

  watchHeading(listener: (headingDeg: number | null) => void): Promise<() => void> {
    this.listeners.add(listener);
    return Promise.resolve(() => void this.listeners.delete(listener));
  }

  reportHeading(headingDeg: number | null): void {
    for (const listener of this.listeners) listener(headingDeg);
  }
}
