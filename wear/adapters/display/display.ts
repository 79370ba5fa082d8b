export interface Display {
  /** True in ambient mode, and while the app is not in front. */
  isDimmed(): boolean;
  /**
   * Fires when `isDimmed` may have changed, and about once a minute in ambient mode. Returns a
   * function that removes `listener`.
   */
  onUpdate(listener: () => void): () => void;
}
