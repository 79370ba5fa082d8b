import { expect, test } from '../support/fixtures';
import { getPhoneUser } from '../support/portalSteps';

test('overlays on the map', async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('sample');
  const user = await getPhoneUser(page);
  await user.addSampleOverlay();
  await expect(phone.getByTestId('map')).toHaveAttribute('data-sources', /overlay-/);
  await captureScreen('overlays-map');

  await page.route('**/media/overlay-*', (route) => route.abort());
  await user.addSampleOverlay('Enclosure award for the Upper and Lower Glebe, 1794');
  await phone.getByRole('button', { name: 'Map layers' }).click();
  await phone.getByText('Waiting for its image').waitFor();
  await phone.getByRole('button', { name: 'Add an old map' }).scrollIntoViewIfNeeded();
  await captureScreen('overlays-layers');
});

test("the portal's screen", async ({ page, preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/more' });
  await phone.getByRole('button', { name: 'Web portal' }).click();
  await phone.getByText('Walk the old map').waitFor();
  await captureScreen('overlays-portal-free');

  await (await getPhoneUser(page)).addSampleOverlay();
  await phone.getByRole('switch', { name: 'Tithe map 1841' }).waitFor();
  await phone.getByText('It arrives on your map').scrollIntoViewIfNeeded();
  await captureScreen('overlays-portal-pro');

  await preview.setProState('lapsed');
  await phone.getByText('1 overlay is kept').scrollIntoViewIfNeeded();
  await captureScreen('overlays-portal-lapsed');
});
