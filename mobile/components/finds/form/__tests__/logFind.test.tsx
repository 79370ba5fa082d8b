import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestApp, restartTestApp } from '../../../../test-utils/createTestApp';
import {
  allowWrites,
  failWritesTo,
  getFinds,
  openEditDraft,
} from '../../../../test-utils/findDrafts';
import { openLogFind, openScreen, typeText } from '../../../../test-utils/findScreens';
import { pressControl } from '../../../../test-utils/pressButton';
import { advanceTimers } from '../../../../test-utils/renderApp';

describe('saving', () => {
  test('asks for a category', async () => {
    await openLogFind();

    await pressControl('Save find');

    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  });

  test('stores the weight of a trash preset', async () => {
    const app = await openLogFind();
    await pressControl('Trash', 'radio');
    await pressControl('250 g', 'radio');

    await pressControl('Save find');

    expect(getFinds(app)).toMatchObject([{ category: 'trash', weightKg: 0.25 }]);
  });

  test.each([
    ['', null],
    ['3', 0.003],
  ])('restores the weight "%s" when a trash preset gives way to Coin', async (weight, weightKg) => {
    const app = await openLogFind();
    await typeText('Weight (g)', weight);
    await pressControl('Trash', 'radio');
    await pressControl('1 kg', 'radio');
    await pressControl('Coin', 'radio');

    await pressControl('Save find');

    expect(getFinds(app)).toMatchObject([{ category: 'coin', weightKg }]);
  });

  test('shows a failure and keeps the input', async () => {
    const app = await openLogFind();
    await pressControl('Coin', 'radio');
    await typeText('Title', 'Groat');
    failWritesTo(app, /records/);

    await pressControl('Save find');

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Groat');
  });

  test('stores the position of a dragged pin, without an accuracy', async () => {
    const app = await openLogFind();
    await pressControl('Coin', 'radio');
    await pressControl(/^Move pin:/);
    fireEvent(screen.getAllByLabelText('Pin').at(-1), 'dragEnd', { lat: 52, lon: -1 });
    await pressControl('Use this spot');

    await pressControl('Save find');

    expect(getFinds(app)).toMatchObject([{ lat: 52, lon: -1, accuracyM: null }]);
  });
});

describe('opening', () => {
  test('succeeds on a retry after storage has failed', async () => {
    const app = await createTestApp();
    failWritesTo(app, /FindNumber/);
    await openScreen(app, '/log-find');
    allowWrites(app);

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'No. 1' })).toBeOnTheScreen();
  });

  test('returns to an unsaved edit after a relaunch', async () => {
    const app = await createTestApp();
    await (await openEditDraft(app)).updateFields({ title: 'Groat' });

    await openScreen(await restartTestApp(app));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Groat');
  });
});

describe('closing', () => {
  test('leaves an untouched form at once', async () => {
    const app = await openLogFind();

    await pressControl('Close');

    expect(app.getPathname()).toBe('/');
  });

  test('keeps the input when the user goes back and then keeps editing', async () => {
    await openLogFind();
    await typeText('Title', 'Groat');

    act(() => router.back());
    await advanceTimers(500);
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Groat');
  });

  test('leaves once the user confirms the discard', async () => {
    const app = await openLogFind();
    await typeText('Title', 'Groat');
    await pressControl('Close');

    await pressControl('Discard');

    expect(app.getPathname()).toBe('/');
  });
});

describe('camera', () => {
  test('disables the shutter after six photos', async () => {
    await openLogFind();
    await pressControl('Camera');

    for (let photoCount = 0; photoCount < 6; photoCount += 1) await pressControl('Take photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('turns the torch on', async () => {
    await openLogFind();
    await pressControl('Camera');

    await pressControl('Turn light on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  test('zooms to 2×', async () => {
    await openLogFind();
    await pressControl('Camera');

    await pressControl('2×', 'radio');

    expect(screen.getByTestId('camera')).toHaveProp('zoomFactor', 2);
  });

  test('starts again on a retry after an error', async () => {
    await openLogFind();
    await pressControl('Camera');
    fireEvent(screen.getByTestId('camera'), 'error', new Error('Camera in use'));

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('starts once access has been granted in the system settings', async () => {
    const { adapters } = await openLogFind();
    adapters.cameraPermission.access = { permission: 'denied', canAskAgain: false };
    await pressControl('Camera');
    await pressControl('Open Settings');

    adapters.cameraPermission.access = { permission: 'granted', canAskAgain: true };
    await act(async () => adapters.device.setIsInForeground(true));

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
