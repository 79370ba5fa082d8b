import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertHunt } from '../../../test-utils/buildFinishedHunt';
import { createTestApp, throwStorageError } from '../../../test-utils/createTestApp';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';
import { deliverFix } from '../../../test-utils/walking';

async function createAppWithPermission(overrides = {}) {
  const app = await createTestApp();
  return { ...app, permission: await insertPermission(app, overrides) };
}

async function renderDetail(overrides = {}) {
  const app = await createAppWithPermission(overrides);
  await renderApp(app, `/permissions/${app.permission.id}`);
  return app;
}

function getRecords({ account }, entity) {
  return account.stores[entity].getState().getAll();
}

describe('the list', () => {
  test('says that earlier permissions arrive with the first sync', async () => {
    await renderApp(await createTestApp(), '/permissions');

    expect(screen.getByText(/Your earlier permissions appear/)).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    const app = await createAppWithPermission(GRANTED);
    await insertPermission(app, { siteName: 'Home Close' });
    await renderApp(app, '/permissions');

    fireEvent.press(screen.getByRole('radio', { name: 'Draft' }));

    expect(screen.getByText('Home Close')).toBeOnTheScreen();
    expect(screen.queryByText('Long Meadow')).toBeNull();
  });

  test('expires a permission at midnight while it is open', async () => {
    const app = await createAppWithPermission({ ...GRANTED, validTo: '2027-01-02' });
    app.adapters.clock.advanceBy(15 * 3_600_000 - 500);
    await renderApp(app, '/permissions');

    await act(async () => app.adapters.clock.advanceBy(1000));

    expect(screen.getByRole('button', { name: /^Long Meadow, Expired/ })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  async function renderFormWithSiteName() {
    const app = await createTestApp();
    await renderApp(app, '/permissions');
    await pressButton('New request');
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Home Close');
    return app;
  }

  test('saves an incomplete draft and returns to the list', async () => {
    await renderFormWithSiteName();

    await pressButton('Save draft');

    expect(screen.getByRole('button', { name: /^Home Close, Draft/ })).toBeOnTheScreen();
  });

  test('saves the day picked in the calendar', async () => {
    const app = await renderFormWithSiteName();

    await pressButton(/^Last day/);
    await pressButton('20 January 2027');
    await pressButton('Save draft');

    expect(getRecords(app, 'permission')).toMatchObject([{ validTo: '2027-01-20' }]);
  });

  test('names a missing boundary before sending', async () => {
    await renderFormWithSiteName();

    await pressButton('Review and send');

    expect(screen.getByText('Draw the boundary.')).toBeOnTheScreen();
  });

  test('asks before discarding input', async () => {
    await renderFormWithSiteName();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the input when the save fails', async () => {
    const app = await renderFormWithSiteName();
    app.adapters.keyValueStore.beforeWrite = throwStorageError;

    await pressButton('Save draft');

    expect(screen.getByText(/out of space. Couldn’t save this request/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Home Close')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('keeps a draft when the confirm dialog is canceled', async () => {
    const app = await renderDetail();

    await pressButton('Send request');
    await pressButton('Cancel');

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    expect(app.adapters.shareSheet.sentMessages).toEqual([]);
  });

  test('says that sending needs a connection', async () => {
    const app = await renderDetail();
    await act(async () => app.adapters.connectivity.setIsOnline(false));

    await pressButton('Send request');
    await pressButton('Send by email');

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('marks the signed approval as lapsed after a revocation', async () => {
    await renderDetail(GRANTED);

    await pressButton('Revoke permission');
    await pressButton('Revoke');

    expect(screen.getByText('It no longer applies.')).toBeOnTheScreen();
  });

  test('deletes after a confirmation', async () => {
    const app = await renderDetail(GRANTED);

    await pressButton('Delete permission');
    await pressButton('Delete');

    expect(getRecords(app, 'permission')).toEqual([]);
  });

  test('edits a request as a new draft', async () => {
    const app = await renderDetail({ status: 'requested', isLinkUnsent: true });

    await pressButton('Edit');
    await pressButton('Close link and edit');

    expect(screen.getByDisplayValue('Long Meadow')).toBeOnTheScreen();
    expect(getRecords(app, 'permission')).toMatchObject([
      { status: 'revoked' },
      { status: 'draft' },
    ]);
  });

  test('copies an expired permission into the form', async () => {
    await renderDetail({ ...GRANTED, validTo: '2027-01-01' });

    await pressButton('Copy into a new request');

    expect(screen.getByDisplayValue('Long Meadow')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  async function openStartSheet(overrides) {
    const app = await createAppWithPermission(overrides);
    await renderApp(app);
    await act(() => deliverFix(app));
    await pressButton('Start hunt');
    return app;
  }

  function getSourceIds() {
    return screen.getByTestId('map').props.sources.map(({ id }) => id);
  }

  test('links the permission that the user stands in', async () => {
    const app = await openStartSheet(GRANTED);

    await pressButton('Start recording');

    expect(getRecords(app, 'hunt')).toMatchObject([
      { permissionId: app.permission.id, siteName: 'Long Meadow' },
    ]);
  });

  test('starts without the suggested permission when it is deselected', async () => {
    const app = await openStartSheet(GRANTED);

    fireEvent.press(screen.getByRole('radio', { name: 'Don’t link one' }));
    await pressButton('Start recording');

    expect(getRecords(app, 'hunt')).toMatchObject([{ permissionId: null }]);
  });

  test('warns inside an expired boundary', async () => {
    await openStartSheet({ ...GRANTED, validTo: '2027-01-01' });

    expect(screen.getByText('Permission has expired')).toBeOnTheScreen();
  });

  test('warns inside an unanswered request', async () => {
    await openStartSheet({ status: 'requested' });

    expect(screen.getByText('Not answered yet')).toBeOnTheScreen();
  });

  test('warns when the first good fix arrives after the start', async () => {
    const app = await createAppWithPermission({ ...GRANTED, status: 'revoked' });
    await app.account.recordingService.startHunt();
    await renderApp(app);

    await act(() => deliverFix(app));

    expect(screen.getByText('Permission was revoked')).toBeOnTheScreen();
  });

  test('still starts inside a revoked boundary', async () => {
    const app = await openStartSheet({ ...GRANTED, status: 'revoked' });

    await pressButton('Start recording');

    expect(getRecords(app, 'hunt')).toMatchObject([{ status: 'recording' }]);
  });

  test('removes the boundaries when their layer is switched off', async () => {
    await renderApp(await createAppWithPermission(GRANTED));
    const initialSourceIds = getSourceIds();
    await pressButton(/layers/i);

    fireEvent.press(screen.getByRole('switch', { name: /Permissions/ }));
    await pressButton('Close');

    expect(initialSourceIds).toContain('boundaries');
    expect(getSourceIds()).not.toContain('boundaries');
  });
});

test('announces an answer, and opens the permission from the toast', async () => {
  const { account, permission, ...app } = await createAppWithPermission(GRANTED);
  await renderApp(app, '/more');

  await act(async () =>
    account.permissionService.answerStore.setState({ unannouncedAnswers: [permission] }),
  );
  await pressButton('View');

  expect(screen.getByText('Farm Office')).toBeOnTheScreen();
});

test('shares a summary from Hunt Detail with the linked landowner', async () => {
  const app = await createAppWithPermission(GRANTED);
  const hunt = await insertHunt(app, { permissionId: app.permission.id });
  await renderApp(app, `/hunt/${hunt.id}`);

  await pressButton(/options/i);
  await pressButton('Share with landowner');
  await pressButton('Preview message');
  await pressButton('Send by email');

  expect(app.adapters.shareSheet.sentMessages).toMatchObject([
    { target: { address: 'manor-farm@example.com' } },
  ]);
});
