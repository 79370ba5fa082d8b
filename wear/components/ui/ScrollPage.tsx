import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BASE_DIAMETER_DP, useScale } from '../../hooks/useScale';
import { useWearServices } from '../../hooks/useWearServices';
import { Arcs } from './Arcs';

const SCROLL_DP_PER_DETENT = 54;
const TRACK = { startDeg: 65, sweepDeg: 50, color: 'selection' } as const;
const MIN_THUMB_SWEEP_DEG = 8;

/** Scrolls by touch and by crown, with the curved indicator that Google Play requires. */
export function ScrollPage({ children }: PropsWithChildren): ReactElement {
  const { onCrownTurn } = useWearServices();
  const scale = useScale();
  const scrollView = useRef<ScrollView>(null);
  /** Several turns can arrive before the scroll event of the first. */
  const targetOffsetY = useRef(0);
  const [offsetY, setOffsetY] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const viewportHeight = BASE_DIAMETER_DP * scale;
  const maxOffsetY = contentHeight - viewportHeight;
  const sweepDeg = Math.max(MIN_THUMB_SWEEP_DEG, (TRACK.sweepDeg * viewportHeight) / contentHeight);
  const startDeg = TRACK.startDeg + ((TRACK.sweepDeg - sweepDeg) * offsetY) / maxOffsetY;

  useEffect(
    () =>
      onCrownTurn((detentCount) => {
        const y = targetOffsetY.current + detentCount * SCROLL_DP_PER_DETENT;
        targetOffsetY.current = Math.max(0, Math.min(maxOffsetY, y));
        scrollView.current?.scrollTo({ y: targetOffsetY.current, animated: false });
      }),
    [onCrownTurn, maxOffsetY],
  );

  return (
    <>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={[styles.content, { gap: 5 * scale }]}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          targetOffsetY.current = contentOffset.y;
          setOffsetY(contentOffset.y);
        }}
      >
        {children}
      </ScrollView>
      {maxOffsetY > 0 && (
        <Arcs
          testID="watch-scroll-indicator"
          strokeWidth={3}
          arcs={[TRACK, { startDeg, sweepDeg, color: 'foreground' }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The first and last rows can reach the part of a round display that is wide enough for them.
  content: { alignItems: 'center', paddingTop: '11%', paddingBottom: '26%' },
});
