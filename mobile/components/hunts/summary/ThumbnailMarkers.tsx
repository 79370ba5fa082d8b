import { COLORS } from '@furrow/theme';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MapMarker } from '../../../utils/map/markerStacks';
import { getScreenDistance, type ScreenPoint } from '../../../utils/map/mercator';
import { MarkerDisc } from '../../map/MarkerDisc';
import { Glyph } from '../../ui/Glyph';
import { Text } from '../../ui/Text';

const MIN_DISC_DISTANCE_POINTS = 38;
const MAX_DISC_COUNT = 8;

interface ThumbnailMarker {
  marker: MapMarker;
  /** From the center of the view box, in its units. */
  offset: ScreenPoint;
}

interface ThumbnailMarkersProps {
  /** The most important first. */
  markers: readonly ThumbnailMarker[];
  viewBox: { width: number; height: number };
}

/** The markers that fit at full size without hiding the heatmap or each other. */
function selectDiscs(markers: readonly ThumbnailMarker[], scale: number): ThumbnailMarker[] {
  const discs: ThumbnailMarker[] = [];
  for (const candidate of markers) {
    const hasSpace = discs.every(
      ({ offset }) =>
        getScreenDistance(offset, candidate.offset) * scale >= MIN_DISC_DISTANCE_POINTS,
    );
    if (hasSpace && discs.length < MAX_DISC_COUNT) discs.push(candidate);
  }
  return discs;
}

/** Covers an SVG that fills the same parent. A marker that does not fit is drawn as a dot. */
export function ThumbnailMarkers({ markers, viewBox }: ThumbnailMarkersProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = Math.min(width / viewBox.width, height / viewBox.height);
  const discs = selectDiscs(markers, scale);
  const dots = markers.filter((marker) => !discs.includes(marker));

  return (
    <View
      testID="thumbnail-markers"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      className="absolute inset-0"
    >
      {scale > 0 &&
        [...dots, ...discs].map(({ marker, offset }, index) => (
          <View
            key={marker.id}
            testID={`thumbnail-marker-${marker.glyph}`}
            className="absolute -ml-8 -mt-5 h-10 w-16 items-center justify-center"
            style={{ left: width / 2 + offset.x * scale, top: height / 2 + offset.y * scale }}
          >
            <MarkerShape marker={marker} isDot={index < dots.length} />
          </View>
        ))}
    </View>
  );
}

function MarkerShape({
  marker: { glyph, flag },
  isDot,
}: {
  marker: MapMarker;
  isDot: boolean;
}): ReactElement {
  if (isDot) {
    return (
      <View
        className="h-3.5 w-3.5 rounded-full border-[2.5px] border-background"
        style={{ backgroundColor: COLORS[glyph] }}
      />
    );
  }
  if (!flag) return <MarkerDisc glyph={glyph} />;
  return (
    <View className="h-8 flex-row items-center gap-0.5 rounded-full border-[2.5px] border-background bg-flag px-2">
      <Glyph name="flag" size={14} color="background" />
      <Text variant="labelBold" color="background" maxFontSizeMultiplier={1}>
        {flag.flagNumber}
      </Text>
    </View>
  );
}
