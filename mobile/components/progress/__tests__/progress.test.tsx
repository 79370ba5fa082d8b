import { act, screen } from '@testing-library/react-native';

import { useToast } from '../../../hooks/useToast';
import { buildFindInput } from '../../../test-utils/buildFindInput';
import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../test-utils/createTestApp';
import { pressButton, pressControl } from '../../../test-utils/pressButton';
import { advanceTimers, renderApp, renderComponent } from '../../../test-utils/renderApp';
import { Button } from '../../ui/Button';

async function createPulledApp() {
  const app = await createTestApp();
  app.account.syncService.store.setState({ lastPulledAt: '2027-01-02T09:00:00.000Z' });
  return app;
}

function logTrash({ account }, weightKg) {
  return account.findService.createFind(buildFindInput({ category: 'trash', weightKg }));
}

function SaveButton() {
  const { showToast } = useToast();
  const action = { label: 'Undo', onPress: jest.fn() };
  return <Button label="Save" onPress={() => showToast({ message: 'Saved', action })} />;
}

test('follows the records while it is open', async () => {
  const app = await createPulledApp();
  await renderApp(app, '/progress');

  await act(() => insertHunt(app, { endedAt: '2027-01-02T11:00:00.000Z', pausedSeconds: 1800 }));

  expect(screen.getByLabelText('Hours: 1.5')).toBeOnTheScreen();
});

test('counts finds by metal', async () => {
  const app = await createTestApp();
  await app.account.findService.createFind(buildFindInput({ material: 'silver', quantity: 2 }));
  await renderApp(app, '/progress');

  await pressControl('Metal', 'radio');

  expect(screen.getByLabelText('Silver: 2')).toBeOnTheScreen();
});

test('shows finds an hour by detector', async () => {
  const app = await createTestApp();
  const hunt = await insertHunt(app, { detectorDescription: 'Big coil' });
  await app.account.findService.createFind(buildFindInput({ huntId: hunt.id, quantity: 3 }));
  await renderApp(app, '/progress');

  await pressControl('Detector', 'radio');

  expect(screen.getByLabelText('Big coil: 3, 1 h')).toBeOnTheScreen();
});

test('counts pieces when no trash was weighed', async () => {
  const app = await createTestApp();
  await logTrash(app, null);

  await renderApp(app, '/progress');

  expect(screen.getByText('piece of trash removed')).toBeOnTheScreen();
});

test('shows the progress of a locked achievement in the user’s units', async () => {
  const app = await createTestApp();
  await app.account.preferencesService.updatePreferences({ unitSystem: 'imperial' });
  await logTrash(app, 5);
  await renderApp(app, '/progress');

  await pressButton(/Field Keeper/);

  expect(screen.getByText('11 lb of 55.1 lb')).toBeOnTheScreen();
});

test('announces an achievement only after a toast with Undo has expired', async () => {
  const app = await createPulledApp();
  await renderComponent(app, SaveButton);
  await act(() => logTrash(app, 1));
  await pressButton('Save');

  await advanceTimers(5000);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTimers(1000);
  await advanceTimers(1500);

  expect(screen.getByText('Badge earned: Heavy Pouch')).toBeOnTheScreen();
});

test('holds an announcement until the app is in the foreground', async () => {
  const app = await createPulledApp();
  app.adapters.device.setIsInForeground(false);
  await logTrash(app, 1);
  await renderComponent(app, SaveButton);
  await advanceTimers(10_000);
  await advanceTimers(10_000);

  await act(async () => app.adapters.device.setIsInForeground(true));
  await advanceTimers(1500);

  expect(screen.getByText('Badge earned: Heavy Pouch')).toBeOnTheScreen();
});
