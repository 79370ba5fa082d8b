import type { WatchItemType } from './watchMessage';

const WAKE_GUARD_MS = 250;
const SEQUENCE_TIMEOUT_MS = 350;
const MIN_GAP_MS = 40;
const MAX_CONTACT_MS = 400;
const MAX_MOVEMENT_DP = 20;
const MAX_TAP_COUNT = 3;
const COOLDOWN_MS = 1000;

/**
 * Send `touchStart` for every pointer and `touchEnd` when the last one lifts. Send `timeout` at
 * `getGestureDeadlineMs`, and `pinch` only when the user has enabled it.
 */
export type GestureEvent =
  | { type: 'touchStart' | 'touchMove'; atMs: number; x: number; y: number }
  | { type: 'touchEnd' | 'touchCancel' | 'timeout' | 'wake' | 'dim' | 'pinch'; atMs: number };

export interface Gesture {
  type: WatchItemType;
  /** The time of the first touch. */
  atMs: number;
}

interface Touch {
  atMs: number;
  x: number;
  y: number;
}

interface TapSequence {
  startedAtMs: number;
  tapCount: number;
  /** A rejected sequence stays open, so that its remaining taps cannot start a new one. */
  isRejected: boolean;
  /** The start of the latest contact. */
  contact: Touch;
  /** Null while a pointer is down. */
  releasedAtMs: number | null;
}

export interface GestureState {
  isDimmed: boolean;
  /** The end of the wake guard or of the cooldown, whichever is later. */
  blockedUntilMs: number;
  sequence: TapSequence | null;
}

export interface GestureResult {
  state: GestureState;
  gesture: Gesture | null;
}

export const INITIAL_GESTURE_STATE: GestureState = {
  isDimmed: false,
  blockedUntilMs: 0,
  sequence: null,
};

/** When the open sequence closes, or null if none is waiting for another tap. */
export function getGestureDeadlineMs({ sequence }: GestureState): number | null {
  if (!sequence || sequence.releasedAtMs === null) return null;
  return sequence.releasedAtMs + SEQUENCE_TIMEOUT_MS;
}

/** More than `COOLDOWN_MS` remaining means that the clock was set back, which must not block. */
function isBlocked(state: GestureState, atMs: number): boolean {
  const remainingMs = state.blockedUntilMs - atMs;
  return state.isDimmed || (remainingMs > 0 && remainingMs <= COOLDOWN_MS);
}

function acceptGesture(state: GestureState, gesture: Gesture, atMs: number): GestureResult {
  return { state: { ...state, sequence: null, blockedUntilMs: atMs + COOLDOWN_MS }, gesture };
}

function closeSequence(state: GestureState, atMs: number): GestureResult {
  const { sequence } = state;
  if (!sequence || sequence.isRejected || sequence.releasedAtMs === null) {
    return { state: { ...state, sequence: null }, gesture: null };
  }
  const type = sequence.tapCount === 1 ? 'flag' : 'find';
  return acceptGesture(state, { type, atMs: sequence.startedAtMs }, atMs);
}

function startContact(state: GestureState, { atMs, x, y }: Touch): TapSequence {
  const { sequence } = state;
  const contact = { atMs, x, y };
  if (!sequence) {
    const isRejected = isBlocked(state, atMs);
    return { startedAtMs: atMs, tapCount: 1, isRejected, contact, releasedAtMs: null };
  }

  const { releasedAtMs } = sequence;
  const isSecondPointer = releasedAtMs === null;
  if (isSecondPointer) return { ...sequence, isRejected: true };

  const isBounce = atMs - releasedAtMs < MIN_GAP_MS;
  if (isBounce) return { ...sequence, releasedAtMs: null };

  const tapCount = sequence.tapCount + 1;
  const isRejected = sequence.isRejected || tapCount > MAX_TAP_COUNT;
  return { ...sequence, tapCount, isRejected, contact, releasedAtMs: null };
}

function updateSequence(state: GestureState, event: GestureEvent): TapSequence | null {
  if (event.type === 'touchStart') return startContact(state, event);

  const { sequence } = state;
  if (!sequence || sequence.releasedAtMs !== null) return sequence;
  const { contact, isRejected } = sequence;

  switch (event.type) {
    case 'touchMove': {
      const isDrag = Math.hypot(event.x - contact.x, event.y - contact.y) > MAX_MOVEMENT_DP;
      return { ...sequence, isRejected: isRejected || isDrag };
    }
    case 'touchEnd': {
      const isLongContact = event.atMs - contact.atMs > MAX_CONTACT_MS;
      return { ...sequence, isRejected: isRejected || isLongContact, releasedAtMs: event.atMs };
    }
    case 'touchCancel':
      return { ...sequence, isRejected: true, releasedAtMs: event.atMs };
    default:
      return sequence;
  }
}

function applyEvent(state: GestureState, event: GestureEvent): GestureResult {
  const { atMs } = event;
  switch (event.type) {
    case 'dim':
      // Timers stop while the display is dimmed, so the sequence cannot wait for its timeout.
      return closeSequence({ ...state, isDimmed: true }, atMs);
    case 'wake': {
      const awakeState = { ...state, isDimmed: false };
      const cooldownEndMs = isBlocked(awakeState, atMs) ? state.blockedUntilMs : 0;
      const blockedUntilMs = Math.max(cooldownEndMs, atMs + WAKE_GUARD_MS);
      return { state: { ...awakeState, blockedUntilMs }, gesture: null };
    }
    case 'pinch':
      if (state.sequence || isBlocked(state, atMs)) return { state, gesture: null };
      return acceptGesture(state, { type: 'find', atMs }, atMs);
    default:
      return { state: { ...state, sequence: updateSequence(state, event) }, gesture: null };
  }
}

/** Any event past the deadline closes the sequence first, so a late timer changes no result. */
export function reduceGesture(state: GestureState, event: GestureEvent): GestureResult {
  const deadlineMs = getGestureDeadlineMs(state);
  if (deadlineMs === null || event.atMs < deadlineMs) return applyEvent(state, event);

  const closed = closeSequence(state, deadlineMs);
  const applied = applyEvent(closed.state, event);
  return { state: applied.state, gesture: closed.gesture ?? applied.gesture };
}
