export interface StoreReview {
  /** The system decides whether to display its prompt, and does not report the decision. */
  requestReview(): Promise<void>;
}
