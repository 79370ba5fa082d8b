import type { WatchItem } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import { formatTimeOfDay } from '../../utils/formatTime';
import { NoticeLayout } from './NoticeLayout';

export function SavedNotice({ item }: { item: WatchItem }): ReactElement {
  const { t } = useTranslation('wear');
  const findNumber = useWearState(
    ({ recentFinds }) => recentFinds.find(({ id }) => id === item.id)?.findNumber,
  );

  if (item.type === 'flag') {
    const detail = item.lat === null ? t('notice.noFix') : undefined;
    return (
      <NoticeLayout
        icon="flag"
        tone="flag"
        title={t('notice.flagged')}
        titleVariant="headline"
        detail={detail}
      />
    );
  }

  // Until the number arrives, the time is what the user can write on the bag.
  const timeText = t('itemAt.find', { time: formatTimeOfDay(item.at) });
  if (!findNumber) {
    return (
      <NoticeLayout icon="find" tone="accent" title={timeText} detail={t('notice.numberPending')} />
    );
  }
  return (
    <NoticeLayout
      icon="find"
      tone="accent"
      title={t('notice.bag', { findNumber })}
      titleVariant="headline"
      detail={timeText}
    />
  );
}
