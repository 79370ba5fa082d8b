import { expect, test } from 'vitest';

import { convertUnsentLinks } from '../format2/convertUnsentLinks';

test('moves an unsent link into its request, as an edit to push', () => {
  const record = {
    updatedAt: '2027-01-01T10:00:00.000Z',
    fieldTimes: {},
    payload: { status: 'requested' },
  };
  const values = new Map([
    ['unsentLinkIds', '["unsent", "deleted"]'],
    ['records/permission/unsent', JSON.stringify({ record, isDirty: false })],
  ]);

  convertUnsentLinks(values);

  expect([...values.values()].map((json) => JSON.parse(json))).toMatchObject([
    { isDirty: true, record: { payload: { status: 'requested', isLinkUnsent: true } } },
  ]);
});
