export interface Compass {
  /**
   * Reports where the top of the phone points, clockwise from north in [0, 360), or null while the
   * reading is unreliable. A phone without a compass reports nothing. Needs the location permission,
   * and supports one `listener` at a time. Resolves to a function that stops watching.
   */
  watchHeading(listener: (headingDeg: number | null) => void): Promise<() => void>;
}
