/** The touch or turn that wakes the display must not also log an item. */
export const WAKE_GUARD_MS = 250;

interface InputTimings {
  maxContactMs: number;
  /** The longest gap between the taps of a double tap. */
  sequenceTimeoutMs: number;
  /** How long a control or face that has just appeared ignores new touches. */
  appearanceGuardMs: number;
}

export function getInputTimings(isGlovesEnabled: boolean): InputTimings {
  return isGlovesEnabled
    ? { maxContactMs: 900, sequenceTimeoutMs: 650, appearanceGuardMs: 700 }
    : { maxContactMs: 400, sequenceTimeoutMs: 350, appearanceGuardMs: 400 };
}

/** False for the second tap of a double tap whose first tap made the control appear. */
export function canPressControl(touch: {
  appearedAtMs: number;
  touchedAtMs: number;
  isGlovesEnabled: boolean;
}): boolean {
  const { appearanceGuardMs } = getInputTimings(touch.isGlovesEnabled);
  return touch.touchedAtMs - touch.appearedAtMs >= appearanceGuardMs;
}
