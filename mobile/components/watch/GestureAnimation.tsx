import type { WatchItemType } from '@furrow/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { WATCH_ITEM_STYLES } from '../../constants/watchItems';
import { useLoopTime } from '../../hooks/watch/useLoopTime';
import { Glow } from '../ui/Glow';
import { ItemDisc } from './ItemDisc';
import { WatchIllustration } from './WatchIllustration';

const LOOP_DURATION_MS = 4000;
/** Each list of keyframes: start to appear, fully shown, start to leave, gone. */
const RAISE_KEYFRAMES_MS = [0, 450, 3500, LOOP_DURATION_MS];
const RESULT_KEYFRAMES_MS = [1700, 1900, 3400, 3700];
const TAP_STARTS_MS = { flag: [950], find: [800, 1200] };
const TAP_DURATION_MS = 380;
/** The frame that stands still under reduced motion. */
const STILL_FRAME_MS = 2500;
const LOWERED_ANGLE_DEGREES = -28;

function TapRipple({
  timeMs,
  startMs,
}: {
  timeMs: SharedValue<number>;
  startMs: number;
}): ReactElement {
  const style = useAnimatedStyle(() => {
    const progress = (timeMs.get() - startMs) / TAP_DURATION_MS;
    return {
      opacity: interpolate(progress, [0, 0.2, 1], [0, 1, 0], 'clamp'),
      transform: [{ scale: interpolate(progress, [0, 1], [0.5, 1.5], 'clamp') }],
    };
  });

  return (
    <Animated.View style={[styles.layer, style]}>
      <View className="h-9 w-9 rounded-full bg-primary" />
    </Animated.View>
  );
}

/** A loop in which the wrist rises, a finger taps, and the watch confirms the item. */
export function GestureAnimation({
  type,
}: {
  type: Exclude<WatchItemType, 'trash'>;
}): ReactElement {
  const timeMs = useLoopTime(LOOP_DURATION_MS, STILL_FRAME_MS);
  const wristStyle = useAnimatedStyle(() => {
    const lowering = interpolate(timeMs.get(), RAISE_KEYFRAMES_MS, [1, 0, 0, 1]) ** 2;
    return {
      opacity: 1 - lowering / 2,
      transform: [{ rotate: `${lowering * LOWERED_ANGLE_DEGREES}deg` }],
    };
  });
  const resultStyle = useAnimatedStyle(() => ({
    opacity: interpolate(timeMs.get(), RESULT_KEYFRAMES_MS, [0, 1, 1, 0], 'clamp'),
  }));

  return (
    <Animated.View style={wristStyle}>
      <WatchIllustration diameter={68}>
        {TAP_STARTS_MS[type].map((startMs) => (
          <TapRipple key={startMs} timeMs={timeMs} startMs={startMs} />
        ))}
        <Animated.View style={[styles.layer, resultStyle]}>
          <Glow tone={WATCH_ITEM_STYLES[type].tone} edge="top" />
          <ItemDisc type={type} size={38} />
        </Animated.View>
      </WatchIllustration>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
