import type { ReactElement } from 'react';

import { useWearServices, useWearState } from '../hooks/useWearServices';
import { ControlsPage } from './controls/ControlsPage';
import { FacePage } from './faces/FacePage';
import { FlagsPage } from './flags/FlagsPage';
import { RainLockCover } from './input/RainLockCover';
import { SwipeArea } from './input/SwipeArea';
import { RecentPage } from './recent/RecentPage';

const PAGES = { face: FacePage, controls: ControlsPage, flags: FlagsPage, recent: RecentPage };

export function WearScreen(): ReactElement | null {
  const { showPage, goBack } = useWearServices().navigationService;
  const isLoaded = useWearState((state) => state.isLoaded);
  const isDimmed = useWearState((state) => state.isDimmed);
  const isRainLocked = useWearState((state) => state.isRainLocked);
  const page = useWearState((state) => state.page);
  const CurrentPage = PAGES[isDimmed ? 'face' : page];

  if (!isLoaded) return null;

  return (
    <>
      <SwipeArea onSwipeLeft={() => showPage('controls')} onSwipeRight={goBack}>
        <CurrentPage />
      </SwipeArea>
      {isRainLocked && !isDimmed && <RainLockCover />}
    </>
  );
}
