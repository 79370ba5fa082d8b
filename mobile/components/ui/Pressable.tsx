import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { useTapGuard } from '../../hooks/useTapGuard';
import type { Tap } from '../../store/tapGuardStore';

interface PressableProps extends NativePressableProps {
  /** Acts on every tap of a quick series, as a stepper must. */
  isRepeatable?: boolean;
}

/** Returns null for a press without a position, which comes from a screen reader or a keyboard. */
function readTap({ nativeEvent, timeStamp }: Partial<GestureResponderEvent> = {}): Tap | null {
  if (!nativeEvent?.pageX || timeStamp === undefined) return null;
  // A touch has its own `timestamp`. For a mouse click, there is only `timeStamp`.
  return {
    pageX: nativeEvent.pageX,
    pageY: nativeEvent.pageY,
    timeMs: nativeEvent.timestamp ?? timeStamp,
  };
}

/** The base of every control. It ignores the second tap of a double tap that began on any control. */
export function Pressable({
  onPress,
  isRepeatable = false,
  ...pressableProps
}: PressableProps): ReactElement {
  const { isSecondTap, recordFirstTap } = useTapGuard();

  function handlePress(event: GestureResponderEvent): void {
    const tap = readTap(event);
    if (tap && isSecondTap(tap)) return;
    if (tap && !isRepeatable) recordFirstTap(tap);
    onPress?.(event);
  }

  return <NativePressable {...pressableProps} onPress={handlePress} />;
}
