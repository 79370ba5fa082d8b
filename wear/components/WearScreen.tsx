import type { ReactElement } from 'react';

import { usePage } from '../hooks/usePage';
import { useWearState } from '../hooks/useWearServices';
import { ControlsPage } from './controls/ControlsPage';
import { CurrentFace } from './faces/CurrentFace';
import { FaceAction } from './faces/FaceAction';
import { RainLockFace } from './faces/RainLockFace';
import { GestureSurface } from './input/GestureSurface';
import { SwipeArea } from './input/SwipeArea';

export function WearScreen(): ReactElement | null {
  const isLoaded = useWearState((state) => state.isLoaded);
  const isDimmed = useWearState((state) => state.isDimmed);
  const isInputLocked = useWearState((state) => state.isInputLocked);
  const { page, showFace, showControls } = usePage();

  if (!isLoaded) return null;
  if (isInputLocked && !isDimmed) return <RainLockFace />;

  return (
    <SwipeArea onSwipeLeft={showControls} onSwipeRight={showFace}>
      {page === 'controls' ? (
        <ControlsPage onClose={showFace} />
      ) : (
        <>
          <GestureSurface>
            <CurrentFace />
          </GestureSurface>
          {!isDimmed && <FaceAction onShowControls={showControls} />}
        </>
      )}
    </SwipeArea>
  );
}
