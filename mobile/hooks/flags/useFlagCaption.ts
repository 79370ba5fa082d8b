import type { Flag } from '@furrow/core';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';

/** "10:29 · from your watch". */
export function useFlagCaption(flag: Flag, format: 'time' | 'dateTime'): string {
  const { t } = useTranslation();
  return joinCaption([
    formatLocalTime(flag.createdAt, flag.utcOffsetMinutes, format),
    flag.source === 'watch' && t('finds.fromWatch'),
  ]);
}
