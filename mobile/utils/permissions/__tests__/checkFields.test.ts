import { getBoundaryVertices } from '@furrow/core';
import { expect, test } from 'vitest';

import { buildFields } from '../../../../core/permissions/__tests__/permissionFixtures';
import { checkFields } from '../checkFields';

const westField = getBoundaryVertices(buildFields([0]));
const eastField = getBoundaryVertices(buildFields([200]));

test('combines two fields, and leaves out a cleared one', () => {
  expect(checkFields([westField, [], eastField], 1)).toEqual({ boundary: buildFields([0, 200]) });
});

test('names an unfinished field that is not selected', () => {
  expect(checkFields([westField, eastField.slice(0, 2)], 0)).toEqual({
    boundary: null,
    error: 'Field 2: It needs three corners. Finish it, or clear its points.',
  });
});

test('refuses a field that is drawn twice', () => {
  expect(checkFields([westField, westField], 1).error).toMatch('cover the same ground');
});
