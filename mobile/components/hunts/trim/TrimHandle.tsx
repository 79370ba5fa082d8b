import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TrimRange } from '../../../hooks/hunts/trim/useTrimRange';
import { getProgressAtTime } from '../../../utils/hunts/huntReplay';
import type { RangeEdge } from '../../../utils/hunts/trimRange';
import { getSliderProps } from '../getSliderProps';

export const HANDLE_WIDTH = 18;

interface TrimHandleProps {
  edge: RangeEdge;
  /** The position of `edge` in the strip. The handle is outside the range, so two never overlap. */
  x: number;
  time: string;
  trim: TrimRange;
}

export function TrimHandle({ edge, x, time, trim }: TrimHandleProps): ReactElement {
  const { t } = useTranslation();
  const isStart = edge === 'startMs';
  const sliderProps = getSliderProps({
    label: t(`hunts.trim.edges.${edge}.handle`),
    progress: getProgressAtTime(trim.fullRange, trim.range[edge]),
    valueText: time,
    onStep: (direction) => trim.stepEdge(edge, direction),
  });

  return (
    <View
      {...sliderProps}
      className={`absolute h-full items-center justify-center bg-primary ${isStart ? 'rounded-l-row' : 'rounded-r-row'}`}
      style={{ left: isStart ? x - HANDLE_WIDTH : x, width: HANDLE_WIDTH }}
    >
      <View
        className={`h-5 w-[3px] rounded-full ${trim.selectedEdge === edge ? 'bg-background' : 'bg-background/30'}`}
      />
    </View>
  );
}
