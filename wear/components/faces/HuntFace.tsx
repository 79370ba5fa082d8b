import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import type { WearState } from '../../store/wearStore';
import { getHuntHints } from '../../utils/faceHints';
import { IconLabel, type IconLabelProps } from '../ui/IconLabel';
import { Stack } from '../ui/Stack';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';
import { HuntTimer } from './HuntTimer';
import { ItemCounts } from './ItemCounts';

/** The most important problem, or else what is recording the trail. */
function getStatus(t: TFunction<'wear'>, state: WearState): IconLabelProps {
  const { hunt, gpsStatus } = state;
  if (hunt?.status === 'paused')
    return { icon: 'pause', color: 'warning', label: t('status.paused') };
  if (gpsStatus === 'denied') return { icon: 'ban', color: 'error', label: t('status.denied') };
  if (state.isTrailSaveFailing)
    return { icon: 'alert-circle', color: 'error', label: t('status.storageFull') };
  if (gpsStatus !== 'ready') return { icon: 'locate', color: 'warning', label: t('status.noGps') };
  if (state.isRainLocked)
    return { icon: 'lock-closed', color: 'info', label: t('status.rainLock') };
  return state.isPhoneReachable && hunt?.siteName
    ? { icon: 'location', color: 'success', label: hunt.siteName }
    : { icon: 'watch-outline', color: 'success', label: t('status.recording') };
}

export function HuntFace(): ReactElement {
  const { t } = useTranslation('wear');
  const status = useWearState((state) => getStatus(t, state));
  const hints = useWearState((state) => getHuntHints(t, state));
  const isPaused = useWearState(({ hunt }) => hunt?.status === 'paused');
  const tone = useWearState(({ isRainLocked }) => (isRainLocked ? 'info' : 'accent'));

  return (
    <FaceLayout glow={isPaused ? undefined : { tone, origin: 'bottom' }}>
      <IconLabel {...status} />
      <HuntTimer />
      <ItemCounts />
      <Stack>
        {hints.map((hint) => (
          <WearText key={hint} variant="body" color="secondary">
            {hint}
          </WearText>
        ))}
      </Stack>
    </FaceLayout>
  );
}
