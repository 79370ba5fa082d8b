import { expect, test } from 'vitest';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { listRecentFinds } from '../recentFinds';

function getRepeatedAge(estAge) {
  return listRecentFinds([buildFindInput({ title: 'Penny', estAge })])[0].estAge;
}

test.each(['1944', '1944-D', '1909S'])('does not repeat the year "%s"', (estAge) => {
  expect(getRepeatedAge(estAge)).toBeNull();
});

test.each(['Roman', '1940s', '1909-1958', 'c. 1650'])('repeats the period "%s"', (estAge) => {
  expect(getRepeatedAge(estAge)).toBe(estAge);
});
