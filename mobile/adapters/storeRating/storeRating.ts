export interface StoreRating {
  /** The system decides whether to display its prompt, and does not report the decision. */
  requestRating(): Promise<void>;
}
