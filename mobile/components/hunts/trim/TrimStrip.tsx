import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TrimRange } from '../../../hooks/hunts/trim/useTrimRange';
import { getProgressAtTime } from '../../../utils/hunts/huntReplay';
import type { RangeEdge } from '../../../utils/hunts/trimRange';
import { HANDLE_WIDTH, TrimHandle } from './TrimHandle';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 44;
/** A shorter movement only selects a handle. */
const MIN_DRAG_POINTS = 4;

interface TrimStripProps {
  trim: TrimRange;
  /** From 0 to 1. Compared by identity. */
  activityLevels: readonly number[];
  edgeTimes: Record<RangeEdge, string>;
}

/** A drag that begins anywhere on the strip moves the nearer handle. */
export function TrimStrip({ trim, activityLevels, edgeTimes }: TrimStripProps): ReactElement {
  const { fullRange, range } = trim;
  const [trackWidth, setTrackWidth] = useState(1);
  const startProgress = getProgressAtTime(fullRange, range.startMs);
  const endProgress = getProgressAtTime(fullRange, range.endMs);
  const startX = HANDLE_WIDTH + startProgress * trackWidth;
  const endX = HANDLE_WIDTH + endProgress * trackWidth;
  const msPerPoint = (fullRange.endMs - fullRange.startMs) / trackWidth;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_DRAG_POINTS, MIN_DRAG_POINTS])
    .onBegin(({ x }) => trim.beginDrag(x < (startX + endX) / 2 ? 'startMs' : 'endMs'))
    .onUpdate(({ translationX }) => trim.updateDrag(translationX * msPerPoint))
    .onEnd(trim.endDrag);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - 2 * HANDLE_WIDTH)}
        className="h-16 flex-row items-center rounded-row bg-surface"
        style={{ paddingHorizontal: HANDLE_WIDTH }}
      >
        <ActivityBars
          levels={activityLevels}
          firstKeptIndex={Math.round(startProgress * activityLevels.length)}
          lastKeptIndex={Math.round(endProgress * activityLevels.length) - 1}
        />
        <View
          className="absolute h-full border-y-[3px] border-primary"
          style={{ left: startX - 1, width: endX - startX + 2 }}
        >
          <View className="-m-[3px] flex-1 rounded-[10px] border-4 border-primary" />
        </View>
        <TrimHandle edge="startMs" x={startX} time={edgeTimes.startMs} trim={trim} />
        <TrimHandle edge="endMs" x={endX} time={edgeTimes.endMs} trim={trim} />
      </View>
    </GestureDetector>
  );
}

interface ActivityBarsProps {
  levels: readonly number[];
  firstKeptIndex: number;
  lastKeptIndex: number;
}

const ActivityBars = memo(function ActivityBars({
  levels,
  firstKeptIndex,
  lastKeptIndex,
}: ActivityBarsProps): ReactElement[] {
  return levels.map((level, index) => {
    const isKept = index >= firstKeptIndex && index <= lastKeptIndex;
    return (
      <View key={index} className="flex-1 items-center">
        <View
          className={`w-[3px] rounded-full ${isKept ? 'bg-accent' : 'bg-outline'}`}
          style={{ height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }}
        />
      </View>
    );
  });
});
