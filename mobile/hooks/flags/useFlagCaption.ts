import type { Flag } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { useRecord } from '../useRecords';
import { useAdapters } from '../useServices';

/** "10:29 · from your watch". A flag takes the UTC offset of its hunt, once that has synced. */
export function useFlagCaption(flag: Flag, format: 'time' | 'dateTime'): string {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const hunt = useRecord('hunt', flag.huntId);
  const utcOffsetMinutes =
    hunt?.utcOffsetMinutes ?? clock.getUtcOffsetMinutes(Date.parse(flag.createdAt));
  return joinCaption([
    formatLocalTime(flag.createdAt, utcOffsetMinutes, format),
    flag.source === 'watch' && t('finds.fromWatch'),
  ]);
}
