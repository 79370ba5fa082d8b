import { expect, test } from 'vitest';

import { buildFarmlandStyle } from '../farmlandStyle';

test.each(['satellite', 'outdoors'] as const)(
  'the %s style survives serialization',
  (baseStyle) => {
    const style = buildFarmlandStyle(baseStyle);

    expect(JSON.parse(JSON.stringify(style))).toEqual(style);
  },
);

test('the style refers to no URL', () => {
  expect(JSON.stringify(buildFarmlandStyle('satellite'))).not.toContain('://');
});
