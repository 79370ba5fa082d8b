import { getOutboxCounts } from '@furrow/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import { selectIsPhoneOutdated, selectLastFindLabel } from '../../store/selectors';
import type { WearState } from '../../store/wearStore';
import { IconLabel, type IconLabelProps } from '../ui/IconLabel';
import { Stack } from '../ui/Stack';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';
import { HuntTimer } from './HuntTimer';
import { ItemCounts } from './ItemCounts';

const MAX_HINT_COUNT = 2;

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

/** Most important first. */
function getHints(t: TFunction<'wear'>, state: WearState): string[] {
  if (state.isRainLocked) return [t('hint.crown'), t('hint.unlock')];

  const { waitingCount } = getOutboxCounts(state.outbox);
  const lastFindLabel = selectLastFindLabel(state);
  const hints: string[] = [];
  if (state.hunt?.status === 'paused') hints.push(t('hint.resume'));
  else if (state.gpsStatus === 'denied') hints.push(t('hint.allowLocation'));
  if (selectIsPhoneOutdated(state)) hints.push(t('hint.updatePhone'));
  if (lastFindLabel) hints.push(t('hint.lastFind', { number: lastFindLabel }));
  if (waitingCount > 0) hints.push(t('hint.waiting', { count: waitingCount }));
  return hints.length > 0 ? hints.slice(0, MAX_HINT_COUNT) : [t('hint.tap'), t('hint.doubleTap')];
}

export function HuntFace(): ReactElement {
  const { t } = useTranslation('wear');
  const status = useWearState((state) => getStatus(t, state));
  const hints = useWearState((state) => getHints(t, state));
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
