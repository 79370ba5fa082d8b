import { COLORS, type ColorName } from '@furrow/theme';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getSliderProps } from '../getSliderProps';

/** Half of the thumb, which is also the padding on each side of the track. */
const THUMB_RADIUS = 12;
const ACCESSIBILITY_STEP = 0.05;

interface ScrubberDot {
  id: string;
  color: ColorName;
  progress: number;
}

interface ScrubberProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers in place of `progress`. */
  valueText: string;
  /** Compared by identity. */
  dots: readonly ScrubberDot[];
  /** `progress` is outside 0 to 1 when the finger is past an end of the track. */
  onSeek: (progress: number) => void;
}

export function Scrubber({
  label,
  progress,
  valueText,
  dots,
  onSeek,
}: ScrubberProps): ReactElement {
  const [trackWidth, setTrackWidth] = useState(1);

  function seekToTouch({ x }: { x: number }): void {
    onSeek((x - THUMB_RADIUS) / trackWidth);
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        {...getSliderProps({
          label,
          progress,
          valueText,
          onStep: (direction) => onSeek(progress + direction * ACCESSIBILITY_STEP),
        })}
        collapsable={false}
        className="h-12 flex-1 px-3"
      >
        <View
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          className="pointer-events-none flex-1 justify-center"
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-selection">
            <View className="h-full bg-primary" style={{ width: `${progress * 100}%` }} />
          </View>
          <ScrubberDots dots={dots} />
          <View
            className="absolute -ml-3 h-6 w-6 rounded-full border-2 border-background bg-white"
            style={{ left: `${progress * 100}%` }}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const ScrubberDots = memo(function ScrubberDots({
  dots,
}: Pick<ScrubberProps, 'dots'>): ReactElement[] {
  return dots.map(({ id, color, progress }) => (
    <View
      key={id}
      className="absolute -ml-1.5 h-3 w-3 rounded-full border-[1.5px] border-background"
      style={{ left: `${progress * 100}%`, backgroundColor: COLORS[color] }}
    />
  ));
});
