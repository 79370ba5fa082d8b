import { getInputTimings, WAKE_GUARD_MS } from './inputTimings';

const MIN_GAP_MS = 40;
const MAX_MOVEMENT_DP = 20;
const MAX_TAP_COUNT = 3;
const COOLDOWN_MS = 1000;

/**
 * Send `touchStart` for every pointer and `touchEnd` when the last one lifts. Send `timeout` at
 * `getGestureDeadlineMs`, `appear` when the face or its button replaces a control, and `pinch` only
 * when the user has enabled it.
 */
export type GestureEvent =
  | ContactEvent
  | {
      type: 'touchEnd' | 'touchCancel' | 'timeout' | 'wake' | 'dim' | 'appear' | 'pinch';
      atMs: number;
    };

export interface Gesture {
  /** `press` is one tap on a button of the face. Two taps are a `find`, on a button too. */
  type: 'flag' | 'find' | 'press';
  /** The time of the first touch. */
  atMs: number;
}

interface Touch {
  atMs: number;
  x: number;
  y: number;
}

interface ContactEvent extends Touch {
  type: 'touchStart' | 'touchMove';
  isOnButton?: boolean;
}

interface TapSequence {
  startedAtMs: number;
  /** Of the first touch. */
  isOnButton: boolean;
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
  isGlovesEnabled: boolean;
  /** The latest end of the wake guard, the appearance guard and the cooldown. */
  blockedUntilMs: number;
  sequence: TapSequence | null;
}

export interface GestureResult {
  state: GestureState;
  gesture: Gesture | null;
}

export const INITIAL_GESTURE_STATE: GestureState = {
  isDimmed: false,
  isGlovesEnabled: false,
  blockedUntilMs: 0,
  sequence: null,
};

/** When the open sequence closes, or null if none is waiting for another tap. */
export function getGestureDeadlineMs({ sequence, isGlovesEnabled }: GestureState): number | null {
  if (!sequence || sequence.releasedAtMs === null) return null;
  return sequence.releasedAtMs + getInputTimings(isGlovesEnabled).sequenceTimeoutMs;
}

/** More than `COOLDOWN_MS` remaining means that the clock was set back, which must not block. */
function isBlocked(state: GestureState, atMs: number): boolean {
  const remainingMs = state.blockedUntilMs - atMs;
  return state.isDimmed || (remainingMs > 0 && remainingMs <= COOLDOWN_MS);
}

function extendBlock(state: GestureState, atMs: number, durationMs: number): GestureResult {
  const currentEndMs = isBlocked(state, atMs) ? state.blockedUntilMs : 0;
  const blockedUntilMs = Math.max(currentEndMs, atMs + durationMs);
  return { state: { ...state, blockedUntilMs }, gesture: null };
}

function acceptGesture(state: GestureState, gesture: Gesture, atMs: number): GestureResult {
  return { state: { ...state, sequence: null, blockedUntilMs: atMs + COOLDOWN_MS }, gesture };
}

function closeSequence(state: GestureState, atMs: number): GestureResult {
  const { sequence } = state;
  if (!sequence || sequence.isRejected || sequence.releasedAtMs === null) {
    return { state: { ...state, sequence: null }, gesture: null };
  }
  const singleTapType = sequence.isOnButton ? 'press' : 'flag';
  const type = sequence.tapCount === 1 ? singleTapType : 'find';
  return acceptGesture(state, { type, atMs: sequence.startedAtMs }, atMs);
}

function startContact(state: GestureState, event: ContactEvent): TapSequence {
  const { atMs, x, y, isOnButton = false } = event;
  const { sequence } = state;
  const contact = { atMs, x, y };
  if (!sequence) {
    const isRejected = isBlocked(state, atMs);
    return { startedAtMs: atMs, isOnButton, tapCount: 1, isRejected, contact, releasedAtMs: null };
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
      // A deliberate press of a button lasts as long as a gloved tap.
      const { maxContactMs } = getInputTimings(state.isGlovesEnabled || sequence.isOnButton);
      const isLongContact = event.atMs - contact.atMs > maxContactMs;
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
    case 'wake':
      return extendBlock({ ...state, isDimmed: false }, atMs, WAKE_GUARD_MS);
    case 'appear':
      return extendBlock(state, atMs, getInputTimings(state.isGlovesEnabled).appearanceGuardMs);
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
