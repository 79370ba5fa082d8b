import { offsetPosition } from '@furrow/core';
import { expect, test } from 'vitest';

import {
  buildFields,
  FIELD_CORNER,
} from '../../../../core/permissions/__tests__/permissionFixtures';
import { checkFields } from '../checkFields';
import { createFieldsState, reduceFields } from '../fieldsState';

const TWO_FIELDS = createFieldsState(buildFields([0, 200]));

function buildTap(eastM, northM) {
  return { type: 'add', position: offsetPosition(FIELD_CORNER, { eastM, northM }) };
}

test('selects the field that is tapped', () => {
  expect(reduceFields(TWO_FIELDS, buildTap(250, 50))).toEqual({ ...TWO_FIELDS, selectedIndex: 1 });
});

test('adds a corner on the far side of a finished field without crossing its outline', () => {
  const [{ vertices }] = reduceFields(TWO_FIELDS, buildTap(120, 50)).fields;

  expect(vertices).toHaveLength(5);
  expect(checkFields([vertices], 0).boundary).not.toBeNull();
});

test('appends the corners of a new field in order, also one inside its neighbor', () => {
  const taps = [buildTap(120, 0), buildTap(180, 0), buildTap(180, 90), buildTap(99, 90)];

  const { fields } = [{ type: 'addField' }, ...taps].reduce(reduceFields, TWO_FIELDS);

  expect(fields[2].vertices).toEqual(taps.map(({ position }) => position));
});
