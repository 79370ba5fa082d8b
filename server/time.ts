/** The source of every stored time. SQL takes times as parameters and never calls `now()`. */
export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
