import { FIND_CATEGORIES } from '@furrow/core';
import { screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { openScreen } from '../../../test-utils/findScreens';
import { pressControl } from '../../../test-utils/pressButton';

function getHeadings() {
  return screen.getAllByRole('heading').map(({ props }) => props.children);
}

test.each(FIND_CATEGORIES)('has a complete article on %s without a network', async (category) => {
  await openScreen(await createTestApp(), `/guidance/${category}`);

  expect(getHeadings()).toEqual(
    expect.arrayContaining(['In the field', 'At home', 'Never', 'By metal', 'Sources']),
  );
});

test.each([
  [/Staying safe/, ['Ordnance', 'Human remains', 'Lead']],
  [/Storing your finds/, ['Build a dry box']],
  [/If you find a hoard/, ['Who to tell']],
  [/Know your metals/, ['By metal']],
])('opens %s from the index', async (title, expectedHeadings) => {
  await openScreen(await createTestApp(), '/guidance');

  await pressControl(title);

  expect(getHeadings()).toEqual(expect.arrayContaining(expectedHeadings));
});

test('links a find to the article on its category', async () => {
  const app = await createTestApp();
  const find = await app.account.findService.createFind(buildFindInput({ category: 'token' }));
  const { getPathname } = await openScreen(app, `/find/${find.id}`);

  await pressControl('Read the full guide');

  expect(getPathname()).toBe('/guidance/token');
});

test('leads from an unknown article to the index', async () => {
  const { getPathname } = await openScreen(await createTestApp(), '/guidance/pottery');

  await pressControl('See all guides');

  expect(getPathname()).toBe('/guidance');
});
