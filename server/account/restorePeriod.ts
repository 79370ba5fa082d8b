import { RESTORE_PERIOD_DAYS } from '@furrow/core';

import { MS_PER_DAY } from '../time';

export const RESTORE_PERIOD_MS = RESTORE_PERIOD_DAYS * MS_PER_DAY;
