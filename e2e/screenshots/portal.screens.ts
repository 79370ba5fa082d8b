import { drawSampleOldMap } from '@furrow/dev/sampleData/sampleOldMap';

import { test } from '../support/fixtures';
import { routeMapboxStyle } from '../support/mapboxStyle';
import {
  chooseFile,
  createPortalUser,
  openSampleEditor,
  requestLink,
  revokePortalSession,
  signInToPortal,
  waitForEditor,
} from '../support/portalSteps';

const LONG_NAME = 'Enclosure award for the Upper and Lower Glebe, eastern sheet, 1794';

test('portal sign-in', async ({ page, captureScreen }) => {
  const user = await createPortalUser(page);
  await page.goto(user.portalUrl);
  await page.getByRole('textbox').waitFor();
  await captureScreen('portal-landing');
  await page.getByText('Subscribe in the Furrow app').scrollIntoViewIfNeeded();
  await captureScreen('portal-features');

  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await captureScreen('portal-email-error');
  await requestLink(page, user.email);
  await captureScreen('portal-link-sent');

  await page.goto(`${user.portalUrl}/verify?token=unknown`);
  await captureScreen('portal-verify');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Couldn’t sign you in').waitFor();
  await captureScreen('portal-link-invalid');
});

test('portal without Pro', async ({ page, captureScreen }) => {
  const user = await createPortalUser(page);
  await user.setProState('free');
  await signInToPortal(page, user);
  await page.getByText('Overlays come with Furrow Pro').waitFor();
  await captureScreen('portal-free');

  await user.setProState('lapsed');
  await page.getByRole('button', { name: 'Check again' }).click();
  await page.getByText('Your Pro has ended').waitFor();
  await captureScreen('portal-lapsed');
});

test('portal list', async ({ page, captureScreen }) => {
  const user = await createPortalUser(page);
  await signInToPortal(page, user);
  await page.getByText('No overlays yet').waitFor();
  await captureScreen('portal-empty');

  await user.addSampleOverlay(LONG_NAME);
  await user.addSampleOverlay();
  await page.reload();
  await page.locator('img').nth(1).waitFor();
  await captureScreen('portal-list');
  await page.getByRole('button', { name: 'Delete Tithe map 1841' }).click();
  await captureScreen('portal-delete');

  await page.goto(`${user.portalUrl}/overlays/unknown`);
  await page.getByText('Nothing here').waitFor();
  await captureScreen('portal-not-found');

  await page.route('**/overlays', (route) => route.abort());
  await page.goto(user.portalUrl);
  await page.getByText('That didn’t load').waitFor();
  await captureScreen('portal-offline');
  await page.route('**/overlays', () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureScreen('portal-loading');
});

test('portal upload', async ({ page, captureScreen }) => {
  await signInToPortal(page, await createPortalUser(page));
  await page.getByRole('link', { name: 'New overlay' }).click();
  await page.getByLabel('Choose an image').waitFor();
  await captureScreen('portal-upload');

  await chooseFile(page, 'Field notes.pdf', Buffer.from('%PDF-1.7'));
  await page.getByRole('alert').waitFor();
  await captureScreen('portal-upload-refused');

  await page.route('**/overlays/images', async (route) => {
    await captureScreen('portal-uploading');
    await route.continue();
  });
  await page.route('**/map-style', (route) =>
    route.fulfill({ json: { version: 8, sources: {}, layers: [] } }),
  );
  await chooseFile(page, 'Tithe map 1841.jpg', await drawSampleOldMap());
  await waitForEditor(page);
  await captureScreen('portal-editor-no-sites');
});

test('portal editor', async ({ context, page, captureScreen }) => {
  await openSampleEditor(page, { hasSampleData: true });
  await captureScreen('portal-editor');

  await page.getByRole('slider', { name: 'Opacity' }).fill('0.35');
  await page.getByRole('button', { name: 'Lock the image' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save overlay' }).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('portal-save-failed');

  await page.getByRole('button', { name: 'Back to overlays' }).click();
  await captureScreen('portal-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await context.setOffline(false);
  await revokePortalSession(page);
  await page.getByRole('button', { name: 'Save overlay' }).click();
  await page.getByText('Please sign in again').waitFor();
  await captureScreen('portal-session-ended');
});

test('portal editor over Mapbox tiles', async ({ page, captureScreen }) => {
  await routeMapboxStyle(page);
  await openSampleEditor(page, { hasSampleData: true });
  await page.getByRole('combobox', { name: 'Go to a site' }).selectOption('Mill Ground');
  await page.getByRole('button', { name: 'Bring image here' }).click();
  await captureScreen('portal-editor-mapbox');
});
