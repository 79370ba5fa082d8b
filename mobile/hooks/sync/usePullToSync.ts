import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../utils/haptics';
import { useSyncRefresh } from './useSyncRefresh';

const DRAG_THRESHOLD = 10;
/** The strip grows by this fraction of the drag. */
const DRAG_RATIO = 0.6;
const TRIGGER_HEIGHT = 40;
const MAX_HEIGHT = 64;

type PullPhase = 'pull' | 'release' | 'syncing';

interface PullToSync {
  gesture: PanGesture;
  /** Null while the strip is closed. */
  phase: PullPhase | null;
  stripHeight: SharedValue<number>;
}

export function usePullToSync(): PullToSync {
  const { onRefresh } = useSyncRefresh();
  const [phase, setPhase] = useState<PullPhase | null>(null);
  const stripHeight = useSharedValue(0);

  async function finishPull(shouldSync: boolean): Promise<void> {
    if (shouldSync) {
      setPhase('syncing');
      stripHeight.set(withTiming(TRIGGER_HEIGHT));
      await onRefresh();
    }
    setPhase(null);
    stripHeight.set(withTiming(0));
  }

  const gesture = Gesture.Pan()
    .enabled(phase !== 'syncing')
    .activeOffsetY(DRAG_THRESHOLD)
    .failOffsetY(-DRAG_THRESHOLD)
    .onStart(() => scheduleOnRN(setPhase, 'pull'))
    .onUpdate(({ translationY }) => {
      const height = clamp(translationY * DRAG_RATIO, 0, MAX_HEIGHT);
      const isPastTrigger = height >= TRIGGER_HEIGHT;
      const wasPastTrigger = stripHeight.get() >= TRIGGER_HEIGHT;
      stripHeight.set(height);
      if (isPastTrigger === wasPastTrigger) return;
      scheduleOnRN(setPhase, isPastTrigger ? 'release' : 'pull');
      scheduleOnRN(playHaptic, 'selection');
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(finishPull, isCompleted && stripHeight.get() >= TRIGGER_HEIGHT);
    });

  return { gesture, phase, stripHeight };
}
