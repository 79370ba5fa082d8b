import { WAKE_GUARD_MS } from './inputTimings';
import { WATCH_ITEM_TYPES, type WatchItemType } from './watchMessage';

export const DIAL_COUNTDOWN_MS = 1500;
/** A shorter turn is a brush against the crown. */
export const DETENTS_PER_STEP = 2;
const CANCEL_DETENT_COUNT = 1;
/** Ends a turn that has selected nothing. */
const REST_TIMEOUT_MS = 1000;

/**
 * `detentCount` is signed and can be fractional; 1 is one click of a rotating bezel. Send `timeout`
 * at `getDialDeadlineMs`.
 */
export type DialEvent =
  | { type: 'turn'; atMs: number; detentCount: number }
  | { type: 'timeout' | 'wake' | 'dim'; atMs: number };

interface Turn {
  /** In detents from the turn's start. */
  offset: number;
  /** The `offset` that was furthest from the start, in either direction. */
  peakOffset: number;
  lastEventAtMs: number;
  /** A cancelled turn stays open, so that the rest of its movement cannot start a new one. */
  isCancelled: boolean;
}

export interface DialState {
  isDimmed: boolean;
  /** The end of the wake guard. */
  blockedUntilMs: number;
  turn: Turn | null;
}

interface DialResult {
  state: DialState;
  loggedType: WatchItemType | null;
}

export const INITIAL_DIAL_STATE: DialState = { isDimmed: false, blockedUntilMs: 0, turn: null };

/** What the countdown will log. Null while the dial is hidden. */
export function getDialSelection({ turn }: DialState): WatchItemType | null {
  if (!turn || turn.isCancelled) return null;
  const stepCount = Math.floor(Math.abs(turn.peakOffset) / DETENTS_PER_STEP);
  return WATCH_ITEM_TYPES[Math.min(stepCount, WATCH_ITEM_TYPES.length) - 1] ?? null;
}

export function getDialDeadlineMs(state: DialState): number | null {
  if (!state.turn) return null;
  return state.turn.lastEventAtMs + (getDialSelection(state) ? DIAL_COUNTDOWN_MS : REST_TIMEOUT_MS);
}

function advanceTurn(state: DialState, atMs: number, detentCount: number): Turn {
  const isBlocked = state.isDimmed || atMs < state.blockedUntilMs;
  const turn = state.turn ?? { offset: 0, peakOffset: 0, lastEventAtMs: atMs, isCancelled: false };
  const offset = turn.offset + detentCount;
  const reversedDetentCount = (turn.peakOffset - offset) * Math.sign(turn.peakOffset);
  const isReversed = getDialSelection(state) !== null && reversedDetentCount >= CANCEL_DETENT_COUNT;
  return {
    offset,
    peakOffset: Math.abs(offset) > Math.abs(turn.peakOffset) ? offset : turn.peakOffset,
    lastEventAtMs: atMs,
    isCancelled: turn.isCancelled || isBlocked || isReversed,
  };
}

function closeTurn(state: DialState): DialResult {
  return { state: { ...state, turn: null }, loggedType: getDialSelection(state) };
}

function applyEvent(state: DialState, event: DialEvent): DialResult {
  switch (event.type) {
    case 'turn': {
      const turn = advanceTurn(state, event.atMs, event.detentCount);
      return { state: { ...state, turn }, loggedType: null };
    }
    case 'dim':
      // Timers stop while the display is dimmed, so the turn cannot wait for its countdown.
      return closeTurn({ ...state, isDimmed: true });
    case 'wake': {
      const blockedUntilMs = event.atMs + WAKE_GUARD_MS;
      return { state: { ...state, isDimmed: false, blockedUntilMs }, loggedType: null };
    }
    case 'timeout':
      return { state, loggedType: null };
  }
}

/** `atMs` is on a monotonic clock. Any event past the deadline closes the turn first. */
export function reduceDial(state: DialState, event: DialEvent): DialResult {
  const deadlineMs = getDialDeadlineMs(state);
  if (deadlineMs === null || event.atMs < deadlineMs) return applyEvent(state, event);

  const closed = closeTurn(state);
  return { state: applyEvent(closed.state, event).state, loggedType: closed.loggedType };
}
