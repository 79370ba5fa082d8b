import type { ReactElement } from 'react';

import { useWearState } from '../../hooks/useWearServices';
import { selectUnfinishedHunt } from '../../store/selectors';
import { NoticeFace } from '../notices/NoticeFace';
import { DimmedFace } from './DimmedFace';
import { HuntFace } from './HuntFace';
import { NoHuntFace } from './NoHuntFace';
import { NoPhoneFace } from './NoPhoneFace';

export function CurrentFace(): ReactElement {
  const isDimmed = useWearState((state) => state.isDimmed);
  const isPhoneReachable = useWearState((state) => state.isPhoneReachable);
  const notice = useWearState((state) => state.notice);
  const hunt = useWearState(selectUnfinishedHunt);

  if (isDimmed) return <DimmedFace />;
  if (notice) return <NoticeFace notice={notice} />;
  if (hunt) return <HuntFace isPaused={hunt.status === 'paused'} />;
  return isPhoneReachable ? <NoHuntFace /> : <NoPhoneFace />;
}
