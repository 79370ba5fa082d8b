import { COLORS, type ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BASE_DIAMETER_DP } from '../../hooks/useScale';

/** SVG draws nothing for an arc whose ends coincide. */
const MAX_SWEEP_DEG = 359.9;
const EDGE_MARGIN_DP = 2;

/** Angles run clockwise from the top. */
interface Arc {
  startDeg: number;
  sweepDeg: number;
  color: ColorName;
  opacity?: number;
}

interface ArcsProps {
  arcs: Arc[];
  /** Of the parent view, before scaling. The default is the whole display. */
  diameter?: number;
  strokeWidth?: number;
  testID?: string;
}

function formatPoint(radius: number, angleDeg: number): string {
  const angleRad = (angleDeg * Math.PI) / 180;
  return `${(radius * Math.sin(angleRad)).toFixed(3)} ${(-radius * Math.cos(angleRad)).toFixed(3)}`;
}

function buildArcPath(radius: number, { startDeg, sweepDeg }: Arc): string {
  const end = formatPoint(radius, startDeg + Math.min(sweepDeg, MAX_SWEEP_DEG));
  return `M${formatPoint(radius, startDeg)}A${radius} ${radius} 0 ${sweepDeg > 180 ? 1 : 0} 1 ${end}`;
}

/** Draws along the inside edge of its round parent, and takes no touches. */
export function Arcs({
  arcs,
  diameter = BASE_DIAMETER_DP,
  strokeWidth = 6,
  testID,
}: ArcsProps): ReactElement {
  const radius = (diameter - strokeWidth) / 2 - EDGE_MARGIN_DP;

  return (
    <View aria-hidden testID={testID} style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-diameter / 2} ${-diameter / 2} ${diameter} ${diameter}`}
      >
        {arcs.map((arc, index) => (
          <Path
            key={index}
            d={buildArcPath(radius, arc)}
            fill="none"
            stroke={COLORS[arc.color]}
            strokeLinecap="round"
            strokeOpacity={arc.opacity}
            strokeWidth={strokeWidth}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
