import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { buildFinishedHunt } from '../../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../../test-utils/createTestApp';
import { getFinds } from '../../../../test-utils/findDrafts';
import { openLogFind, openScreen, typeText } from '../../../../test-utils/findScreens';
import { pressControl } from '../../../../test-utils/pressButton';

async function openCoinForm() {
  const app = await openLogFind();
  await pressControl('Coin', 'radio');
  return app;
}

async function saveFind(app) {
  await pressControl('Save find');
  return getFinds(app)[0];
}

describe('the time and hunt', () => {
  test('stores a chosen day and a typed time', async () => {
    const app = await openCoinForm();
    await pressControl(/Today, 09:00/);
    await pressControl(/^Date:/);
    await pressControl('1 January 2027');
    await typeText('Time', '1405');
    await pressControl('Done');

    expect((await saveFind(app)).createdAt).toBe('2027-01-01T14:05:00.000Z');
  });

  test('stores an afternoon time on a 12-hour clock', async () => {
    const app = await openCoinForm();
    app.adapters.device.is24HourClock = false;
    await pressControl(/Today/);
    await pressControl(/^Date:/);
    await pressControl('1 January 2027');
    await typeText('Time', '205');
    await pressControl('PM', 'tab');
    await pressControl('Done');

    expect((await saveFind(app)).createdAt).toBe('2027-01-01T14:05:00.000Z');
  });

  test('refuses a time in the future', async () => {
    await openCoinForm();
    await pressControl(/Today, 09:00/);

    await typeText('Time', '14:05');

    expect(screen.getByText('That’s in the future.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('takes the site of a chosen hunt', async () => {
    const app = await openCoinForm();
    const hunt = buildFinishedHunt({ siteId: crypto.randomUUID() });
    await act(() => app.account.repository.insertRecord('hunt', hunt.id, hunt));
    await pressControl(/Today, 09:00/);
    await pressControl(/^Hunt/);
    await pressControl(/Long Meadow/, 'radio');
    await pressControl('Done');

    expect(await saveFind(app)).toMatchObject({ huntId: hunt.id, siteId: hunt.siteId });
  });
});

describe('the pin editor', () => {
  test('takes typed coordinates', async () => {
    const app = await openCoinForm();
    await pressControl(/^Move pin:/);
    await typeText('Grid reference or coordinates', '52.5, -1.25');
    fireEvent(screen.getByLabelText('Grid reference or coordinates'), 'blur');
    await pressControl('Use this spot');

    expect(await saveFind(app)).toMatchObject({ lat: 52.5, lon: -1.25 });
  });

  test('widens the accuracy of a position that is 80 s old', async () => {
    const app = await openCoinForm();
    await pressControl(/^Move pin:/);
    act(() => app.adapters.clock.advanceBy(80_000));
    await pressControl('Move pin to my position');
    await pressControl('Use this spot');

    expect((await saveFind(app)).accuracyM).toBe(116);
  });

  test('removes the pin', async () => {
    const app = await openCoinForm();
    await pressControl(/^Move pin:/);
    await pressControl('Remove pin');

    expect(await saveFind(app)).toMatchObject({ lat: null, lon: null });
  });
});

test('saves the typed details of a find that is deleted while its form is open', async () => {
  const app = await createTestApp();
  const { id } = await app.account.findService.createFind(buildFindInput());
  await openScreen(app, `/find/${id}/edit`);
  await typeText('Title', 'Groat');
  await act(() => app.account.findService.deleteFind(id));

  await pressControl('Save changes');

  expect(getFinds(app)).toMatchObject([{ title: 'Groat' }]);
});
