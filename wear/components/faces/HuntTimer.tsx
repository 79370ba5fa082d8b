import { formatElapsedTime } from '@furrow/core';
import type { ReactElement } from 'react';

import { useWearState } from '../../hooks/useWearServices';
import { selectElapsedSeconds } from '../../store/selectors';
import { WearText } from '../ui/WearText';

/** A separate component, so that each second renders only this text. */
export function HuntTimer(): ReactElement {
  const elapsedSeconds = useWearState(selectElapsedSeconds);
  const isPaused = useWearState(({ hunt }) => hunt?.status === 'paused');

  return (
    <WearText
      adjustsFontSizeToFit
      variant="figure"
      role="timer"
      color={isPaused ? 'placeholder' : 'foreground'}
      numberOfLines={1}
    >
      {formatElapsedTime(elapsedSeconds)}
    </WearText>
  );
}
