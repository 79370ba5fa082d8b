import { act, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { openScreen, typeText } from '../../../test-utils/findScreens';
import { doubleTapButton, pressControl } from '../../../test-utils/pressButton';

const QUICK_FIND = { category: 'other', source: 'watch', needsCompletion: true } as const;
const NO_POSITION = { lat: null, lon: null, accuracyM: null };

/** The second has no position. */
async function openThreeQuickFinds() {
  const app = await createTestApp();
  for (const findNumber of [1, 2, 3]) {
    await app.account.findService.createFind(
      buildFindInput({ ...QUICK_FIND, findNumber, ...(findNumber === 2 && NO_POSITION) }),
    );
  }
  await openScreen(app, '/watch/complete');
  return app;
}

test('saves one find for a double tap on "Save and next"', async () => {
  await openThreeQuickFinds();

  await doubleTapButton('Save and next');

  expect(screen.getByRole('heading', { name: /2 of 3/ })).toBeOnTheScreen();
});

test('saves two finds for two separate taps on "Save and next"', async () => {
  await openThreeQuickFinds();

  await pressControl('Save and next');
  await pressControl('Save and next');

  expect(screen.getByRole('heading', { name: /3 of 3/ })).toBeOnTheScreen();
});

test('offers a find without a position next', async () => {
  await openThreeQuickFinds();

  await pressControl('Save and next');

  expect(screen.getByText('No. 2')).toBeOnTheScreen();
});

describe('when the watch undoes the open find', () => {
  async function typeTitleAndUndo() {
    const { account } = await openThreeQuickFinds();
    await typeText('Title', 'Groat');
    const [{ id }] = account.stores.find.getState().getAll();
    await act(() => account.watchItemService.discardItem({ id, type: 'find' }));
    return account;
  }

  test('keeps the typed details', async () => {
    await typeTitleAndUndo();

    expect(screen.getByDisplayValue('Groat')).toBeOnTheScreen();
  });

  test('saves them under the same number', async () => {
    const { stores } = await typeTitleAndUndo();

    await pressControl('Save and next');

    expect(stores.find.getState().getAll()).toContainEqual(
      expect.objectContaining({ findNumber: 1, title: 'Groat' }),
    );
  });
});
