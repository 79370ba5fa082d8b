import { FIND_DEFAULTS } from '@furrow/core';

export function buildFindInput(overrides = {}) {
  return {
    ...FIND_DEFAULTS,
    id: crypto.randomUUID(),
    findNumber: 1,
    category: 'coin',
    title: 'Hammered penny',
    lat: 51.972,
    lon: -1.3925,
    accuracyM: 4,
    source: 'phone',
    createdAt: '2027-01-02T09:00:00.000Z',
    ...overrides,
  };
}
