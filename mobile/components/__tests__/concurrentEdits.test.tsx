import { act, screen } from '@testing-library/react-native';

import { insertHunt } from '../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../test-utils/createTestApp';
import { openScreen, typeText } from '../../test-utils/findScreens';
import { insertPermission } from '../../test-utils/insertPermission';
import { pressButton, pressControl } from '../../test-utils/pressButton';
import { advanceTimers, renderComponent } from '../../test-utils/renderApp';
import { buildFix, createRecordingApp } from '../../test-utils/walking';
import { MarkerSheet } from '../map/markers/MarkerSheet';

/** Changes a record behind an open form, as a pull of another phone's edit does. */
function createRecordDriver({ account }, entity, id) {
  return {
    getRecord: () => account.stores[entity].getState().getById(id),
    updateRecord: (changes) => act(() => account.repository.updateRecord(entity, id, changes)),
    deleteRecord: () => act(() => account.repository.deleteRecord(entity, id)),
  };
}

describe('the hunt form', () => {
  async function openHuntForm() {
    const app = await createTestApp();
    const { id } = await insertHunt(app);
    await openScreen(app, `/hunt/${id}`);
    await pressButton('Hunt options');
    await pressButton('Edit name and notes');
    await typeText('Site name', 'Mill Ground');
    return createRecordDriver(app, 'hunt', id);
  }

  test('saves only the edited field', async () => {
    const { getRecord, updateRecord } = await openHuntForm();
    await updateRecord({ notes: 'Damp soil' });

    await pressButton('Save');

    expect(getRecord()).toMatchObject({ siteName: 'Mill Ground', notes: 'Damp soil' });
  });

  test('shows the new value of an unedited field', async () => {
    const { updateRecord } = await openHuntForm();

    await updateRecord({ notes: 'Damp soil' });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Damp soil');
  });
});

describe('the permission form', () => {
  async function openPermissionForm() {
    const app = await createTestApp();
    const { id } = await insertPermission(app);
    await openScreen(app, `/permissions/${id}/edit`);
    await typeText('Site name', 'Mill Ground');
    return createRecordDriver(app, 'permission', id);
  }

  test('saves only the edited field', async () => {
    const { getRecord, updateRecord } = await openPermissionForm();
    await updateRecord({ conditions: 'Shut the gate', boundary: null });

    await pressButton('Save draft');

    expect(getRecord()).toMatchObject({
      siteName: 'Mill Ground',
      conditions: 'Shut the gate',
      boundary: null,
    });
  });

  test('says that another phone sent the request', async () => {
    const { updateRecord } = await openPermissionForm();
    await updateRecord({ status: 'requested' });

    await pressButton('Save draft');

    expect(screen.getByRole('alert')).toHaveTextContent(/sent or revoked on another phone/);
  });

  test('says that another phone deleted the draft', async () => {
    const { deleteRecord } = await openPermissionForm();
    await deleteRecord();

    await pressButton('Save draft');

    expect(screen.getByRole('alert')).toHaveTextContent(/deleted on another phone/);
  });
});

describe('the flag sheet', () => {
  async function openFlagSheet() {
    const app = await createRecordingApp();
    const { id } = await app.account.flagService.createFlag(app.hunt.id, buildFix(app));
    await renderComponent(app, () => <MarkerSheet markerIds={[id]} onClose={jest.fn()} />);
    await advanceTimers(400);
    return createRecordDriver(app, 'flag', id);
  }

  test('does not write back an unedited note', async () => {
    const { getRecord, updateRecord } = await openFlagSheet();
    await updateRecord({ note: 'Deep signal' });

    await pressButton('Log as find');

    expect(getRecord().note).toBe('Deep signal');
  });

  test('says that another phone deleted the flag', async () => {
    const { deleteRecord } = await openFlagSheet();
    await typeText('Note', 'Deep signal');
    await deleteRecord();

    await pressButton('Save note');

    expect(screen.getByRole('alert')).toHaveTextContent(/deleted on another phone/);
  });
});

test('the units sheet saves no other preference', async () => {
  const { account } = await openScreen(await createTestApp(), '/more');
  await pressButton(/Units/);
  await act(() => account.preferencesService.updatePreferences({ region: 'other' }));

  await pressControl(/Imperial/, 'radio');

  expect(account.preferencesService.getPreferences()).toMatchObject({
    unitSystem: 'imperial',
    region: 'other',
  });
});
