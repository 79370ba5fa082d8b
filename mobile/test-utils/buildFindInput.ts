export function buildFindInput(overrides = {}) {
  return {
    id: crypto.randomUUID(),
    findNumber: 1,
    huntId: null,
    category: 'coin',
    title: 'Hammered penny',
    notes: '',
    estAge: null,
    depthCm: null,
    weightKg: null,
    photoKeys: [],
    lat: 51.972,
    lon: -1.3925,
    accuracyM: 4,
    source: 'phone',
    needsCompletion: false,
    createdAt: '2027-01-02T09:00:00.000Z',
    ...overrides,
  };
}
