import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../test-utils/buildFindInput';
import { advanceTimers, renderApp } from '../../test-utils/renderApp';
import { createRecordingApp, walkNorth } from '../../test-utils/walking';

async function selectTabs(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await advanceTimers(500);
  }
}

async function renderEveryTab() {
  const app = await createRecordingApp();
  await renderApp(app);
  await selectTabs('History', 'Finds', 'Progress', 'More', 'Map');
  return app;
}

function createFind({ account }) {
  const { huntId } = account.recordingService.store.getState();
  return act(() => account.findService.createFind(buildFindInput({ huntId, title: 'Groat' })));
}

test('saves a find during a hunt without reading all finds', async () => {
  const app = await renderEveryTab();
  const getAll = jest.spyOn(app.account.stores.find.getState(), 'getAll');

  await createFind(app);

  expect(getAll).not.toHaveBeenCalled();
});

test('records fixes without reading all finds', async () => {
  const app = await renderEveryTab();
  const getAll = jest.spyOn(app.account.stores.find.getState(), 'getAll');

  await act(() => walkNorth(app, { distanceM: 10 }));

  expect(getAll).not.toHaveBeenCalled();
});

test('lists a find that was saved while History was hidden', async () => {
  await createFind(await renderEveryTab());

  await selectTabs('History');

  expect(screen.getByText('Groat')).toBeOnTheScreen();
});
