import type { GestureEvent } from './gestureReducer';

/** The part of React Native's `GestureResponderEvent` that the gesture reducer reads. */
interface ResponderEvent {
  nativeEvent: { timestamp: number; pageX: number; pageY: number };
}

interface ResponderProps {
  onStartShouldSetResponder(): boolean;
  onResponderStart(event: ResponderEvent): void;
  onResponderMove(event: ResponderEvent): void;
  onResponderRelease(event: ResponderEvent): void;
  onResponderTerminate(event: ResponderEvent): void;
}

/** The event's own time keeps a double tap intact when JavaScript receives both taps at once. */
function getTouch({ nativeEvent }: ResponderEvent): { atMs: number; x: number; y: number } {
  return { atMs: nativeEvent.timestamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
}

/** The props of a view that feeds the gesture reducer, on the watch and on the practice pad. */
export function buildGestureResponder(
  dispatchEvent: (event: GestureEvent) => void,
): ResponderProps {
  return {
    onStartShouldSetResponder: () => true,
    onResponderStart: (event) => dispatchEvent({ type: 'touchStart', ...getTouch(event) }),
    onResponderMove: (event) => dispatchEvent({ type: 'touchMove', ...getTouch(event) }),
    onResponderRelease: (event) => dispatchEvent({ type: 'touchEnd', ...getTouch(event) }),
    onResponderTerminate: (event) => dispatchEvent({ type: 'touchCancel', ...getTouch(event) }),
  };
}
