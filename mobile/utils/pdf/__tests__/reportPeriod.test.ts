import { expect, test } from 'vitest';

import { getPresetPeriods } from '../reportPeriod';

test('ends the period of 12 months on the day of the last record', () => {
  const visits = ['2016-09-13', '2026-10-04'].map((date) => ({
    startedAt: `${date}T09:00:00.000Z`,
    utcOffsetMinutes: 0,
  }));

  const { year } = getPresetPeriods({ visits, finds: [] });

  expect(year).toEqual({ firstDate: '2025-10-05', lastDate: '2026-10-04' });
});
