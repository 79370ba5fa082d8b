import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPRINGS } from '../../constants/motion';
import { playHaptic } from '../../utils/haptics';
import { Pressable } from './Pressable';

const DRAG_THRESHOLD = 8;
const STRETCH_DURATION_MS = 80;

interface SlidingTrackProps {
  segments: readonly { label: string; content: ReactNode }[];
  selectedIndex: number;
  /** Called for a tap on any segment, and for a drag that ends on another segment. */
  onSelect: (index: number) => void;
  accessibilityLabel?: string;
}

/** A row of equal segments over one indicator, which springs to the selection and can be dragged. */
export function SlidingTrack({
  segments,
  selectedIndex,
  onSelect,
  accessibilityLabel,
}: SlidingTrackProps): ReactElement {
  const segmentCount = segments.length;
  const hasDragged = useSharedValue(false);
  const trackWidth = useSharedValue(0);
  const indicatorIndex = useSharedValue(selectedIndex);
  const stretch = useSharedValue(0);

  useEffect(() => {
    if (indicatorIndex.get() === selectedIndex) return;
    indicatorIndex.set(withSpring(selectedIndex, SPRINGS.slide));
    stretch.set(
      withSequence(
        withTiming(1, { duration: STRETCH_DURATION_MS }),
        withSpring(0, SPRINGS.stretch),
      ),
    );
  }, [indicatorIndex, selectedIndex, stretch]);

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => {
      hasDragged.set(false);
    })
    .onStart(() => {
      hasDragged.set(true);
      stretch.set(withSpring(1, SPRINGS.stretch));
    })
    .onUpdate(({ x }) => {
      const dragIndex = clamp((x / trackWidth.get()) * segmentCount - 0.5, 0, segmentCount - 1);
      if (Math.round(dragIndex) !== Math.round(indicatorIndex.get())) {
        scheduleOnRN(playHaptic, 'selection');
      }
      indicatorIndex.set(dragIndex);
    })
    .onEnd((_event, isCompleted) => {
      const targetIndex = isCompleted ? Math.round(indicatorIndex.get()) : selectedIndex;
      indicatorIndex.set(withSpring(targetIndex, SPRINGS.slide));
      stretch.set(withSpring(0, SPRINGS.stretch));
      if (targetIndex !== selectedIndex) scheduleOnRN(onSelect, targetIndex);
    });

  const indicatorStyle = useAnimatedStyle(() => ({
    left: `${(indicatorIndex.get() * 100) / segmentCount}%`,
    transform: [{ scaleX: 1 + 0.08 * stretch.get() }, { scaleY: 1 - 0.06 * stretch.get() }],
  }));

  function handlePress(index: number): void {
    // The release that ends a drag must not also press the segment where the drag began.
    if (hasDragged.get()) {
      hasDragged.set(false);
      return;
    }
    if (index !== selectedIndex) playHaptic('selection');
    onSelect(index);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        role="tablist"
        aria-label={accessibilityLabel}
        collapsable={false}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width)}
        className="grow flex-row"
      >
        <Animated.View
          style={[
            { position: 'absolute', top: 0, bottom: 0, width: `${100 / segmentCount}%` },
            indicatorStyle,
          ]}
        >
          <View className="flex-1 rounded-full bg-selection" />
        </Animated.View>
        {segments.map(({ label, content }, index) => (
          <Pressable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={index === selectedIndex}
            // Labels have little room to scale, so iOS enlarges them on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => handlePress(index)}
            className="-my-1 min-h-12 flex-1 items-center justify-center active:opacity-70"
          >
            {content}
          </Pressable>
        ))}
      </View>
    </GestureDetector>
  );
}
