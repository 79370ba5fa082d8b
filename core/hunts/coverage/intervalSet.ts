export interface Interval {
  westX: number;
  eastX: number;
}

/** A union of intervals. Adding one costs least near the one that was added last. */
export class IntervalSet {
  /** Disjoint, from west to east. */
  private readonly intervals: Interval[];
  private lastIndex: number;

  /** Empty, or a copy of `source`. */
  constructor(source?: IntervalSet) {
    this.intervals = source?.intervals.map(({ westX, eastX }) => ({ westX, eastX })) ?? [];
    this.lastIndex = source?.lastIndex ?? 0;
  }

  /** Returns by how much the total length has grown. */
  addInterval({ westX, eastX }: Interval): number {
    const { intervals } = this;
    const index = this.findFirstIndexReaching(westX);
    const interval = intervals[index];
    this.lastIndex = index;
    if (!interval || interval.westX > eastX) {
      intervals.splice(index, 0, { westX, eastX });
      return eastX - westX;
    }

    let previousLength = interval.eastX - interval.westX;
    let next = intervals[index + 1];
    while (next && next.westX <= eastX) {
      previousLength += next.eastX - next.westX;
      interval.eastX = next.eastX;
      intervals.splice(index + 1, 1);
      next = intervals[index + 1];
    }
    if (westX < interval.westX) interval.westX = westX;
    if (eastX > interval.eastX) interval.eastX = eastX;
    return interval.eastX - interval.westX - previousLength;
  }

  /** The index of the first interval whose `eastX` is at least `x`, or else the interval count. */
  private findFirstIndexReaching(x: number): number {
    const { intervals } = this;
    let index = this.lastIndex;
    while (index > 0 && (intervals[index - 1]?.eastX ?? Infinity) >= x) index -= 1;
    while ((intervals[index]?.eastX ?? Infinity) < x) index += 1;
    return index;
  }
}
