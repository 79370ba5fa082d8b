import { MS_PER_DAY, RESTORE_PERIOD_DAYS } from '@furrow/core';

export const RESTORE_PERIOD_MS = RESTORE_PERIOD_DAYS * MS_PER_DAY;
