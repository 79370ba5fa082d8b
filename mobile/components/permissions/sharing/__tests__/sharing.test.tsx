import { act, fireEvent, screen } from '@testing-library/react-native';

import { insertHunt } from '../../../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../../../test-utils/createTestApp';
import { insertPermission } from '../../../../test-utils/insertPermission';
import { pressButton } from '../../../../test-utils/pressButton';
import { renderApp } from '../../../../test-utils/renderApp';

const SHARE_URL = 'https://furrow.example.com/p/token';

/** As on iOS, when the user cancels inside the app that they chose in the share sheet. */
async function createAppWithUnsettledShare() {
  const app = await createTestApp();
  app.adapters.shareSheet.shareMessage = () => new Promise(() => undefined);
  return app;
}

/** The request for the link stays pending until `resolveLink` is called. */
async function renderPermission(overrides = {}) {
  const app = await createAppWithUnsettledShare();
  const permission = await insertPermission(app, overrides);
  let resolveRequest;
  app.account.permissionService.requestPermission = () =>
    new Promise((resolve) => {
      resolveRequest = resolve;
    });
  await renderApp(app, `/permissions/${permission.id}`);
  return { resolveLink: () => act(async () => resolveRequest(SHARE_URL)) };
}

test('prevents canceling a request while its link is being created', async () => {
  await renderPermission();
  await pressButton('Send request');

  await pressButton('Send by email');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

test('closes the request dialog although the share sheet never reports a result', async () => {
  const { resolveLink } = await renderPermission();
  await pressButton('Send request');
  await pressButton('Send by email');
  await resolveLink();

  await pressButton('Cancel');

  expect(screen.queryByText('Send this request?')).toBeNull();
});

test('closes the summary dialog although the share sheet never reports a result', async () => {
  const app = await createAppWithUnsettledShare();
  const hunt = await insertHunt(app);
  await renderApp(app, `/hunt/${hunt.id}/summary`);
  await pressButton('Share with landowner');
  await pressButton('Preview message');
  await pressButton('Choose an app');

  await pressButton('Cancel');

  expect(screen.queryByText('Send this summary?')).toBeNull();
});

describe('a typed address', () => {
  async function previewSummary() {
    const app = await createTestApp();
    app.adapters.shareSheet.result = 'dismissed';
    await renderApp(app, `/hunt/${(await insertHunt(app)).id}/summary`);
    await pressButton('Share with landowner');
    fireEvent.changeText(screen.getByLabelText('Email or mobile'), 'hill-farm@example.com');
    await pressButton('Preview message');
  }

  test('is kept when the confirm dialog is canceled', async () => {
    await previewSummary();

    await pressButton('Cancel');

    expect(screen.getByDisplayValue('hill-farm@example.com')).toBeOnTheScreen();
  });

  test('is kept when the composer is canceled', async () => {
    await previewSummary();
    await pressButton('Send by email');

    await pressButton('Share with landowner');

    expect(screen.getByDisplayValue('hill-farm@example.com')).toBeOnTheScreen();
  });
});

test('keeps a dialog that opened while the link was loading', async () => {
  const { resolveLink } = await renderPermission({ status: 'requested' });
  await pressButton('Send the link again');
  await pressButton('Revoke permission');

  await resolveLink();

  expect(screen.getByText('Revoke this permission?')).toBeOnTheScreen();
});
