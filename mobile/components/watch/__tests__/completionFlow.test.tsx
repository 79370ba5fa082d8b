import { screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { openScreen } from '../../../test-utils/findScreens';
import { doubleTapButton, pressControl } from '../../../test-utils/pressButton';

async function openThreeQuickFinds() {
  const app = await createTestApp();
  for (const findNumber of [1, 2, 3]) {
    await app.account.findService.createFind(
      buildFindInput({ findNumber, category: 'other', source: 'watch', needsCompletion: true }),
    );
  }
  await openScreen(app, '/watch/complete');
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
