import { expect, test } from 'vitest';

import { formatTimeInput, parseTimeOfDay } from '../findTime';

test.each([
  [' 14:05 ', '14:05'],
  ['1405', '14:05'],
  ['905', '09:05'],
  ['14,05', '14:05'],
  ['9', '09:00'],
  ['2.05 PM', '14:05'],
  ['12:30am', '00:30'],
])('reads "%s" as %s', (text, expectedTime) => {
  expect(parseTimeOfDay(text)).toBe(Date.parse(`1970-01-01T${expectedTime}Z`));
});

test.each(['', 'noon', '24:00', '9:5', '9:60', '13 pm'])('refuses "%s"', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});

test.each([
  ['205', 'pm', '14:05'],
  ['1230', 'am', '00:30'],
  ['1405', 'am', '14:05'],
  ['9 am', 'pm', '09:00'],
])('reads "%s" with the default %s as %s', (text, defaultMeridiem, expectedTime) => {
  expect(parseTimeOfDay(text, defaultMeridiem)).toBe(Date.parse(`1970-01-01T${expectedTime}Z`));
});

test.each([
  ['00:30', { timeText: '12:30', meridiem: 'am' }],
  ['12:00', { timeText: '12:00', meridiem: 'pm' }],
  ['14:05', { timeText: '2:05', meridiem: 'pm' }],
])('formats %s for a 12-hour clock', (time, expectedInput) => {
  expect(formatTimeInput(new Date(`2027-01-02T${time}Z`), false)).toEqual(expectedInput);
});
