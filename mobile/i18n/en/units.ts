import { UNIT_SYMBOLS } from '@furrow/core';

export const units = {
  symbols: UNIT_SYMBOLS,
  measure: '{{value}} {{unit}}',
  accuracy: '±{{distance}}',
  hoursAndMinutes: '{{hours}}h {{minutes}}m',
  minutes: '{{minutes}} min',
  seconds: '{{seconds}} s',
  /** Day.js format strings. */
  clockFormats: { hour12: 'h:mm\u00a0A', hour24: 'HH:mm' },
  dateFormats: {
    time: '{{clock}}',
    day: 'ddd D MMM',
    date: 'D MMM YYYY',
    dateTime: 'ddd D MMM YYYY · {{clock}}',
    month: 'MMMM YYYY',
    weekdayAndMonth: 'dddd MMMM',
    shortMonth: 'MMM YYYY',
  },
} as const;
