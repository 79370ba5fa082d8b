import { getRecentItems, type RecentItem } from '@furrow/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ITEM_TONES } from '../../constants/colors';
import { useWearState } from '../../hooks/useWearServices';
import type { SavedNotice } from '../../store/wearStore';
import { formatItemName, formatTimeOfDay } from '../../utils/formats';
import { IconDisc } from '../ui/IconDisc';
import { Stack } from '../ui/Stack';
import { WearText } from '../ui/WearText';
import { NoticeLayout } from './NoticeLayout';

function getPositionHint(
  t: TFunction<'wear'>,
  { item, closedFlag }: SavedNotice,
  recentItem: RecentItem | undefined,
): string | null {
  if (item.lat !== null)
    return closedFlag && t('notice.flagClosed', { number: closedFlag.flagNumber });
  if (recentItem?.hasPosition) return t('notice.placedByPhone');
  const canPhonePlace = item.isPhoneInRange && recentItem?.status === 'queued';
  return t(canPhonePlace ? 'notice.noFix' : 'notice.noPosition');
}

export function SavedFace({ notice }: { notice: SavedNotice }): ReactElement {
  const { t } = useTranslation('wear');
  const { item, nearbyFlag } = notice;
  const recentItem = useWearState(({ outbox }) =>
    getRecentItems(outbox).find(({ id }) => id === item.id),
  );
  const numberLabel = recentItem?.numberLabel ?? null;
  const positionHint = getPositionHint(t, notice, recentItem);
  const tone = ITEM_TONES[item.type];

  return (
    <NoticeLayout tone={tone} buttonCount={nearbyFlag ? 2 : 1}>
      {!nearbyFlag && <IconDisc icon={item.type} tone={tone} diameter={50} />}
      <Stack>
        <WearText variant="headline">
          {formatItemName(t, { type: item.type, numberLabel })}
        </WearText>
        {item.type === 'find' && numberLabel === null && (
          <WearText variant="body" color="secondary">
            {t('notice.numberPending', { time: formatTimeOfDay(item.at) })}
          </WearText>
        )}
        {positionHint && (
          <WearText variant="body" color={recentItem?.hasPosition ? 'secondary' : 'warning'}>
            {positionHint}
          </WearText>
        )}
      </Stack>
    </NoticeLayout>
  );
}
