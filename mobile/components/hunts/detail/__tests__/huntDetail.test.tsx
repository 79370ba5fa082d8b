import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../../test-utils/buildFindInput';
import { insertHunt } from '../../../../test-utils/buildFinishedHunt';
import { createTestApp, throwStorageError } from '../../../../test-utils/createTestApp';
import { tapButton, pressControl, pressButton } from '../../../../test-utils/pressButton';
import { advanceTimers, renderApp } from '../../../../test-utils/renderApp';
import { createRecordingApp, walkNorth } from '../../../../test-utils/walking';

const EMPTY_MAP_TAB = { '(account)/(tabs)/index': () => null };

async function renderInsertedHunt(overrides = {}) {
  const app = await createTestApp();
  const hunt = await insertHunt(app, overrides);
  await renderApp(app, `/hunt/${hunt.id}`, EMPTY_MAP_TAB);
  return { ...app, hunt };
}

/** A walk from 09:00 to 09:20. */
async function renderWalk({ hasTrackFile = true } = {}) {
  const app = await createRecordingApp();
  await walkNorth(app, { distanceM: 1200 });
  await app.recordingService.endHunt();
  if (!hasTrackFile) app.adapters.fileStore.contentsByPath.clear();
  await renderApp(app, `/hunt/${app.hunt.id}`, EMPTY_MAP_TAB);
}

async function typeInEditor(label, text) {
  await pressButton('Hunt options');
  await pressButton('Edit name and notes');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('replay', () => {
  test('plays from the start of the hunt', async () => {
    await renderWalk();

    fireEvent.press(screen.getByRole('button', { name: 'Play replay' }));
    await advanceTimers(3100);

    expect(screen.getByLabelText('Replay time')).toHaveAccessibilityValue({ text: '09:10' });
  });

  test('holds its time while paused', async () => {
    await renderWalk();
    fireEvent.press(screen.getByRole('button', { name: 'Play replay' }));
    await advanceTimers(1600);

    await pressButton('Pause replay');

    expect(screen.getByLabelText('Replay time')).toHaveAccessibilityValue({ text: '09:05' });
  });

  test('steps back with a screen reader', async () => {
    await renderWalk();
    const scrubber = screen.getByLabelText('Replay time');

    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(scrubber).toHaveAccessibilityValue({ text: '09:19' });
  });

  test('is replaced by the simplified track when the track file is not on this phone', async () => {
    await renderWalk({ hasTrackFile: false });

    const trail = screen.getByTestId('map').props.sources.find(({ id }) => id === 'trail');
    expect(trail.data.coordinates[0]).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Play replay' })).toBeNull();
  });
});

describe('editing', () => {
  test('shows the saved notes', async () => {
    await renderInsertedHunt();
    await typeInEditor('Notes', 'Damp soil');

    await pressButton('Save');

    expect(screen.getByText('Damp soil')).toBeOnTheScreen();
  });

  test('names the limit of a site name that is too long', async () => {
    await renderInsertedHunt();
    await typeInEditor('Site name', 'x'.repeat(121));

    await pressButton('Save');

    expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
  });

  test('keeps the text when the save fails', async () => {
    const { adapters } = await renderInsertedHunt();
    await typeInEditor('Notes', 'Damp soil');
    adapters.keyValueStore.beforeWrite = throwStorageError;

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Damp soil')).toBeOnTheScreen();
  });

  test('keeps the text when discarding is declined', async () => {
    await renderInsertedHunt();
    await typeInEditor('Notes', 'Damp soil');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Damp soil')).toBeOnTheScreen();
  });

  test('is not offered for an unfinished hunt from another phone', async () => {
    await renderInsertedHunt({ status: 'recording', endedAt: null });

    await pressButton('Hunt options');

    expect(screen.getByRole('button', { name: 'Delete hunt' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit name and notes' })).toBeNull();
  });
});

describe('finds and flags', () => {
  async function renderHuntWithFind(overrides) {
    const app = await createTestApp();
    const hunt = await insertHunt(app, { bbox: [-1.393, 51.971, -1.392, 51.972] });
    await app.account.findService.createFind(buildFindInput({ huntId: hunt.id, ...overrides }));
    await app.account.flagService.createFlag(hunt.id, null);
    const router = await renderApp(app, `/hunt/${hunt.id}`, {
      ...EMPTY_MAP_TAB,
      '(account)/log-find': () => null,
    });
    return { hunt, router };
  }

  test('frames the trail when a pin is far away', async () => {
    await renderHuntWithFind({ lat: 53, lon: -2 });

    const [, , , north] = screen.getByTestId('map').props.camera.bounds;
    expect(north).toBeCloseTo(51.972, 3);
  });

  test('lists those without a position', async () => {
    await renderHuntWithFind({ lat: null, lon: null, accuracyM: null });

    expect(screen.getAllByRole('button', { name: /No position/ })).toHaveLength(2);
  });

  test('shows the number of a find that has a title', async () => {
    await renderHuntWithFind({ title: 'Wheat penny', findNumber: 31 });

    expect(screen.getByText(/^No\. 31 · /)).toBeOnTheScreen();
  });

  test('counts trash without listing it', async () => {
    await renderHuntWithFind({ category: 'trash', title: 'Pull tab' });

    expect(screen.getByText(/1 piece of trash/)).toBeOnTheScreen();
    expect(screen.queryByText('Pull tab')).toBeNull();
  });

  test('lists trash once its switch is on', async () => {
    await renderHuntWithFind({ category: 'trash', title: 'Pull tab' });

    await pressControl('Show trash', 'switch');

    expect(screen.getByText('Pull tab')).toBeOnTheScreen();
  });

  test('opens from the live figures, newest first', async () => {
    const app = await createRecordingApp();
    await app.account.flagService.createFlag(app.hunt.id, null);
    await walkNorth(app, { distanceM: 5 });
    await app.account.flagService.createFlag(app.hunt.id, null);
    await renderApp(app);

    await tapButton(/^Time/);

    const [firstRow] = screen.getAllByText(/^Flag \d$/);
    expect(firstRow).toHaveTextContent('Flag 2');
  });

  test('opens Log Find for this hunt', async () => {
    const { hunt, router } = await renderHuntWithFind();

    await pressButton('Add find');

    expect(router.getPathname()).toBe('/log-find');
    expect(router.getSearchParams().huntId).toBe(hunt.id);
  });
});

test('says that the hunt is gone when a sync deletes it', async () => {
  const { account, hunt } = await renderInsertedHunt();

  await act(() => account.huntService.deleteHunt(hunt.id));

  expect(screen.getByText('This hunt isn’t here')).toBeOnTheScreen();
});
