export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** The source of every stored time. SQL takes times as parameters and never calls `now()`. */
export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
