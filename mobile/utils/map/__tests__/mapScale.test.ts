import { expect, test } from 'vitest';

import { computeMapScale } from '../mapScale';

// At latitude 52, one point spans 0.1838 m at zoom 18.
test.each([
  [18, 'metric', { length: 10, unit: 'meter', widthPoints: 54 }],
  [16, 'metric', { length: 50, unit: 'meter', widthPoints: 68 }],
  [11, 'metric', { length: 2, unit: 'kilometer', widthPoints: 85 }],
  [18, 'imperial', { length: 50, unit: 'foot', widthPoints: 83 }],
  [11, 'imperial', { length: 1, unit: 'mile', widthPoints: 68 }],
])('at zoom %d in %s units is %j', (zoom, unitSystem, expectedScale) => {
  expect(computeMapScale({ center: { lat: 52, lon: 0 }, zoom }, unitSystem)).toEqual(expectedScale);
});
