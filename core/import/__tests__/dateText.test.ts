import { expect, test } from 'vitest';

import { parseDateText } from '../dateText';

test.each([
  '2019-09-21',
  '2019/9/21',
  '20190921',
  '21/09/2019',
  '9/21/19',
  '21.9.2019',
  '21-Sep-19',
  '21 Sept 2019',
  'Saturday 21st of September, 2019',
  'SEP 21, 2019',
  '21Sep2019',
  '43729',
])('reads %s', (text) => {
  expect(parseDateText(text, null)).toMatchObject({
    localMs: Date.UTC(2019, 8, 21),
    isPartial: false,
  });
});

test.each([
  ['9/21/2019 2:05 PM', null],
  ['21 Sep 2019 at 14:05', null],
  ['2019-09-21T14:05:00Z', 0],
  ['2019-09-21 14:05:00.0000000-05:30', -330],
])('reads the time and the offset of %s', (text, utcOffsetMinutes) => {
  expect(parseDateText(text, null)).toMatchObject({
    localMs: Date.UTC(2019, 8, 21, 14, 5),
    utcOffsetMinutes,
  });
});

test.each([
  ['dayFirst', Date.UTC(2019, 3, 3)],
  ['monthFirst', Date.UTC(2019, 2, 4)],
  [null, undefined],
])('reads 03/04/2019 with the order %s', (order, expectedMs) => {
  expect(parseDateText('03/04/2019', order)?.localMs).toBe(expectedMs);
});

test('marks a month without a day as partial', () => {
  expect(parseDateText('May 2019', null)).toMatchObject({
    localMs: Date.UTC(2019, 4),
    isPartial: true,
  });
});

test.each(['', 'last spring', '31/02/2019', '1887', '21-Sep', '2019-09-21 25:00'])(
  'rejects "%s"',
  (text) => {
    expect(parseDateText(text, 'dayFirst')).toBeNull();
  },
);
