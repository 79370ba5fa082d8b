import { WATCH_ITEM_TYPES, type WatchItemType } from '@furrow/core';
import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { WATCH_ITEM_STYLES } from '../../constants/watchItems';
import { useLoopTime } from '../../hooks/watch/useLoopTime';
import { ItemDisc } from './ItemDisc';
import { WatchIllustration } from './WatchIllustration';

const DIAMETER = 68;
const STEP_DURATION_MS = 1300;
const FADE_DURATION_MS = 150;
const STEP_ANGLE_DEG = 40;
/** An arc of 26 degrees beside the crown. */
const ARC_PATH = 'M29.2 -6.7A30 30 0 0 1 29.2 6.7';

interface StepProps {
  type: WatchItemType;
  index: number;
}

function StepArc({ type, index, opacity }: StepProps & { opacity: number }): ReactElement {
  return (
    <View style={styles.layer}>
      <Svg width={DIAMETER} height={DIAMETER} viewBox="-34 -34 68 68">
        <Path
          d={ARC_PATH}
          transform={`rotate(${(index - 1) * STEP_ANGLE_DEG})`}
          fill="none"
          stroke={COLORS[WATCH_ITEM_STYLES[type].tone]}
          strokeLinecap="round"
          strokeOpacity={opacity}
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}

function SelectedStep({
  timeMs,
  ...step
}: StepProps & { timeMs: SharedValue<number> }): ReactElement {
  const startMs = step.index * STEP_DURATION_MS;
  const endMs = startMs + STEP_DURATION_MS;
  const style = useAnimatedStyle(() => {
    const keyframesMs = [startMs, startMs + FADE_DURATION_MS, endMs - FADE_DURATION_MS, endMs];
    return { opacity: interpolate(timeMs.get(), keyframesMs, [0, 1, 1, 0], 'clamp') };
  });

  return (
    <Animated.View style={[styles.layer, style]}>
      <StepArc {...step} opacity={1} />
      <ItemDisc type={step.type} size={38} />
    </Animated.View>
  );
}

/** A loop in which the crown's dial steps through the item types. */
export function DialAnimation(): ReactElement {
  const timeMs = useLoopTime(WATCH_ITEM_TYPES.length * STEP_DURATION_MS, 2.5 * STEP_DURATION_MS);

  return (
    <WatchIllustration diameter={DIAMETER}>
      {WATCH_ITEM_TYPES.map((type, index) => (
        <View key={type} style={styles.layer}>
          <StepArc type={type} index={index} opacity={0.35} />
          <SelectedStep type={type} index={index} timeMs={timeMs} />
        </View>
      ))}
    </WatchIllustration>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
