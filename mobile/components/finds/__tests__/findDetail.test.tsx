import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { getFinds } from '../../../test-utils/findDrafts';
import { openScreen } from '../../../test-utils/findScreens';
import { pressControl } from '../../../test-utils/pressButton';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openFindDetail(overrides) {
  const app = await createTestApp();
  const find = await app.account.findService.createFind(buildFindInput(overrides));
  return openScreen(app, `/find/${find.id}`);
}

test('names an untitled find by its category and number', async () => {
  await openFindDetail({ title: '', findNumber: 214 });

  expect(screen.getByRole('heading', { name: 'Coin 214' })).toBeOnTheScreen();
});

test('shows the New York time of a find that is viewed in London', async () => {
  const app = await createTestApp();
  app.adapters.clock.utcOffsetMinutes = -300;
  const input = buildFindInput({ createdAt: '2027-01-02T04:30:00.000Z' });
  await app.account.findService.createFind(input);
  app.adapters.clock.utcOffsetMinutes = 0;

  await openScreen(app, `/find/${input.id}`);

  expect(screen.getByText('Fri 1 Jan 2027 · 23:30')).toBeOnTheScreen();
});

test('copies the findspot without its accuracy', async () => {
  await openFindDetail({ lat: 42.5, lon: -73.75 });

  await pressControl('Copy findspot');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('42.50000, -73.75000');
});

test('has no link to a hunt that has been deleted', async () => {
  await openFindDetail({ huntId: crypto.randomUUID() });

  expect(screen.getByText('Findspot')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /2 Jan 2027/ })).toBeNull();
});

test('keeps the find when its deletion is canceled', async () => {
  const app = await openFindDetail();
  await pressControl('Delete find');

  await pressControl('Cancel');

  expect(getFinds(app)).toHaveLength(1);
});

test('deletes the find and goes back once the user confirms', async () => {
  const app = await openFindDetail();
  await pressControl('Delete find');

  await pressControl('Delete');

  expect(getFinds(app)).toEqual([]);
  expect(app.getPathname()).toBe('/');
});

test('explains a link to an unknown find', async () => {
  await openScreen(await createTestApp(), '/find/unknown');

  expect(screen.getByText('This find isn’t here')).toBeOnTheScreen();
});
