import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFields } from '../../../../core/permissions/__tests__/permissionFixtures';
import { createTestApp, restartTestApp } from '../../../test-utils/createTestApp';
import { GRANTED, insertPermission } from '../../../test-utils/insertPermission';
import { pressButton, pressControl } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';

async function fillPaperAgreement() {
  const app = await createTestApp();
  app.adapters.photoPicker.selectedUris = ['file:///letter.jpg'];
  await renderApp(app, '/permissions');
  await pressButton('I already have permission');
  fireEvent.press(screen.getByText('On paper'));
  await pressButton('Gallery');
  fireEvent.changeText(screen.getByLabelText('Site name'), 'Home Close');
  fireEvent.changeText(screen.getByLabelText('Landowner'), 'Hill Farm');
  return app;
}

function listPhotoPaths({ adapters }) {
  return [...adapters.fileStore.contentsByPath.keys()].filter((path) => path.endsWith('.jpg'));
}

test('records a paper agreement with its photo, and without a boundary or last day', async () => {
  const app = await fillPaperAgreement();

  await pressButton('Save permission');
  await pressButton('Home Close, On paper, Hill Farm, Until further notice');

  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(listPhotoPaths(app)).toHaveLength(1);
});

test('takes its fields from the outlines of the chosen sites', async () => {
  const { account } = await fillPaperAgreement();
  for (const eastM of [0, 200, 400]) {
    await act(() =>
      account.siteService.createSite(`Field ${eastM}`, { boundary: buildFields([eastM]) }),
    );
  }

  await pressButton('Use your sites’ outlines');
  for (const name of ['Field 0', 'Field 200', 'Field 400', 'Field 200'])
    await pressControl(name, 'switch');
  await pressButton('Done');

  expect(screen.getByText('2 fields · 2 ha')).toBeOnTheScreen();
});

test('renews an expired verbal agreement', async () => {
  const app = await createTestApp();
  const agreement = { status: 'granted', agreementType: 'verbal', validTo: '2027-01-01' };
  const { id } = await insertPermission(app, agreement);
  await renderApp(app, `/permissions/${id}`);

  await pressButton('Renew it');
  await pressControl('Until further notice', 'radio');
  await pressButton('Save permission');

  expect(screen.getByText('Verbal')).toBeOnTheScreen();
});

test('deletes the photo of a discarded form', async () => {
  const app = await fillPaperAgreement();

  await pressButton('Close');
  await pressButton('Discard');

  expect(listPhotoPaths(app)).toEqual([]);
});

describe('a form that is opened again after a kill', () => {
  async function reopenForm(app) {
    // Completes the write of the last change.
    await act(async () => undefined);
    // A kill runs no cleanup, so the writes of `unmount` are reverted.
    const maps = [app.adapters.keyValueStore.valuesByKey, app.adapters.fileStore.contentsByPath];
    const snapshots = maps.map((map) => new Map(map));
    await act(async () => screen.unmount());
    maps.forEach((map, index) => snapshots[index].forEach((value, key) => map.set(key, value)));
    const restartedApp = await restartTestApp(app);
    await renderApp(restartedApp, '/permissions');
    await pressButton('I already have permission');
    return restartedApp;
  }

  test('saves the text and the photo from before the kill', async () => {
    const { account } = await reopenForm(await fillPaperAgreement());

    await pressButton('Save permission');

    expect(account.stores.permission.getState().getAll()).toMatchObject([
      { ownerName: 'Hill Farm', agreementType: 'paper', photoKeys: [expect.any(String)] },
    ]);
  });

  test('deletes the photo from before the kill when it is discarded', async () => {
    const app = await reopenForm(await fillPaperAgreement());

    await pressButton('Close');
    await pressButton('Discard');

    expect(listPhotoPaths(app)).toEqual([]);
  });

  test.each([
    ['saved', ['Save permission']],
    ['discarded', ['Close', 'Discard']],
  ])('is empty when it had been %s', async (_outcome, buttonNames) => {
    const app = await fillPaperAgreement();
    for (const name of buttonNames) await pressButton(name);

    await reopenForm(app);

    expect(screen.getByLabelText('Landowner')).toHaveDisplayValue('');
  });
});

test("displays an answer that the server lost as the user's own copy", async () => {
  const app = await createTestApp();
  const { id } = await insertPermission(app, { ...GRANTED, agreementType: 'copy' });

  await renderApp(app, `/permissions/${id}`);

  expect(screen.getByText('Your own copy · Approved by')).toBeOnTheScreen();
  expect(screen.queryByText(/Granted|signed by/)).toBeNull();
});

describe('a verbal agreement', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    const { id } = await insertPermission(app, { status: 'granted', agreementType: 'verbal' });
    await renderApp(app, `/permissions/${id}`);
  });

  test('is not displayed as granted or signed', () => {
    expect(screen.getByText('Your own record')).toBeOnTheScreen();
    expect(screen.queryByText(/Granted|signed by/)).toBeNull();
  });

  test('can be edited', async () => {
    await pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Home Close');

    await pressButton('Save permission');

    expect(screen.getByText('Home Close')).toBeOnTheScreen();
  });
});
