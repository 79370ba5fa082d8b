export type CancelTimeout = () => void;

export interface Clock {
  getNowMs(): number;
  /** Minutes east of UTC in the phone's current time zone at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number;
  startTimeout(callback: () => void, delayMs: number): CancelTimeout;
}
