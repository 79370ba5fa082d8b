import { formatElapsedTime } from '@furrow/core';
import type { ReactElement } from 'react';

import { useWearState } from '../../hooks/useWearServices';
import { selectElapsedMs } from '../../store/selectors';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';
import { GestureLegend } from './GestureLegend';
import { StatusBadge } from './StatusBadge';
import { StatusLine } from './StatusLine';

/** A separate component, so that each second renders only this text. */
function HuntTimer({ isPaused }: { isPaused: boolean }): ReactElement {
  const elapsedMs = useWearState(selectElapsedMs);

  return (
    <WearText variant="timer" role="timer" color={isPaused ? 'placeholder' : 'foreground'}>
      {formatElapsedTime(elapsedMs / 1000)}
    </WearText>
  );
}

export function HuntFace({ isPaused }: { isPaused: boolean }): ReactElement {
  const isPhoneReachable = useWearState((state) => state.isPhoneReachable);

  return (
    <FaceLayout glowTone={isPhoneReachable && !isPaused ? 'accent' : undefined}>
      <StatusLine />
      <HuntTimer isPaused={isPaused} />
      <GestureLegend hasCounts />
      <StatusBadge />
    </FaceLayout>
  );
}
